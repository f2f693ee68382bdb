import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

const FRAME_HEIGHT = 170;
const SWEEP_DISTANCE = FRAME_HEIGHT / 2 - 26;
const SWEEP_DURATION_MS = 1_400;

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function Viewfinder({ hasHint }: { hasHint: boolean }) {
  const { t } = useTranslation('scanner');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : -SWEEP_DISTANCE);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    offset.set(withRepeat(withTiming(SWEEP_DISTANCE, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [isMotionReduced, offset]);

  return (
    <View style={styles.viewfinder}>
      <View style={styles.frame}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
        <Animated.View style={[styles.sweepLine, sweepStyle]} />
      </View>
      {hasHint && (
        <View style={styles.hint}>
          <Text variant="label" align="center">
            {t('hint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  frame: {
    width: 280,
    maxWidth: '92%',
    height: FRAME_HEIGHT,
    flexShrink: 1,
    overflow: 'hidden',
    justifyContent: 'center',
  },
  corner: {
    position: 'absolute',
    width: 42,
    height: 42,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
    borderColor: colors.accent,
  },
  sweepLine: {
    height: 2,
    marginHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 10px ${colors.accent}`,
  },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.scrim,
  },
}));
