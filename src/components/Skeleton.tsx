import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeProvider';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One grey block. Compose blocks inside a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.input }, style]} />
  );
}

/** Pulses its blocks together, and reads as one "Loading" element. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
