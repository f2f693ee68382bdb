import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { dimensions, spacing } from '@/theme/tokens';

export const HEADER_HEIGHT = dimensions.touchTarget + 2 * spacing.sm;

const BACKGROUND_FADE_RANGE = [0, 40];
const TITLE_FADE_RANGE = [190, 240];

interface ProductHeaderProps {
  title: string;
  subtitle: string;
  actions: ReactNode;
  scrollOffset: SharedValue<number>;
}

/** Floats over the picture, and becomes a bar with the product's name as the page scrolls. */
export function ProductHeader({ title, subtitle, actions, scrollOffset }: ProductHeaderProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.header, { paddingTop }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]} />
      <Animated.View aria-hidden style={[styles.titles, titleStyle]}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      </Animated.View>
      <StackHeader trailing={actions} />
    </View>
  );
}

const BUTTON_SLOT_WIDTH = dimensions.touchTarget + spacing.sm;

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  titles: {
    position: 'absolute',
    bottom: 0,
    left: spacing.gutter + BUTTON_SLOT_WIDTH + spacing.xs,
    right: spacing.gutter + 2 * BUTTON_SLOT_WIDTH,
    height: HEADER_HEIGHT,
    justifyContent: 'center',
  },
}));
