import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/theme/createStyles';
import { radius } from '@/theme/tokens';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ value, max, label }: ProgressBarProps) {
  const styles = useStyles();
  const fraction = max > 0 ? Math.min(value / max, 1) : 0;
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(fraction) }] }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 4, transformOrigin: 'left', backgroundColor: colors.accent },
}));
