import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { dimensions, motion, radius } from '@/theme/tokens';

import { PressableScale } from './PressableScale';

const THUMB_TRAVEL = 18;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
}

export function Toggle({ label, value, onChange, isDisabled, testID }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fadeDurationMs }) },
    ],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      testID={testID}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: dimensions.touchTarget, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
}));
