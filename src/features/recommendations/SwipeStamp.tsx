import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { palettes } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

export const SWIPE_DISTANCE = 110;

interface SwipeStampProps {
  reaction: 'like' | 'pass';
  translationX: SharedValue<number>;
}

/** Fades in as the card is dragged towards `reaction`, and is opaque where a release answers. */
export function SwipeStamp({ reaction, translationX }: SwipeStampProps) {
  const { t } = useTranslation('recommendations');
  const direction = reaction === 'like' ? 1 : -1;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      direction * translationX.get(),
      [spacing.gutter, SWIPE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[reaction], fadeStyle]}>
      <Icon name={reaction === 'like' ? 'heart' : 'close'} size={22} color="switchThumb" />
      <Text variant="section" color="switchThumb">
        {t(reaction)}
      </Text>
    </Animated.View>
  );
}

// A stamp lies on the picture's tile, which is light in every theme.
const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    pointerEvents: 'none',
  },
  like: {
    left: spacing.xl,
    backgroundColor: palettes.light.accent,
    transform: [{ rotate: '-12deg' }],
  },
  pass: {
    right: spacing.xl,
    backgroundColor: palettes.light.inverse,
    transform: [{ rotate: '12deg' }],
  },
});
