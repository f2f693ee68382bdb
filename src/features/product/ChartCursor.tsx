import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { type ChartScale, getDayIndex, getX, getY } from './chartGeometry';
import { type PriceSeries, SERIES_COLORS } from './priceSeries';

const DOT_SIZE = 12;
const GESTURE_SLOP = 8;
const ACCESSIBILITY_STEP_DAYS = 7;

interface ChartCursorProps {
  label: string;
  series: readonly PriceSeries[];
  scale: ChartScale;
  currency: string;
  formatDay: (dayIndex: number) => string;
}

/** The scrubbing layer. It owns the selected day, so scrubbing renders nothing outside it. */
export function ChartCursor({ label, series, scale, currency, formatDay }: ChartCursorProps) {
  const { t } = useTranslation('product');
  const { formatMoney } = useFormat();
  const { haptics } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const [dayIndex, setDayIndex] = useState<number | null>(null);
  const cursorIndex = useSharedValue(-1);
  const tooltipWidth = useSharedValue(0);

  const selectDay = (nextIndex: number) => {
    const hasPriceChanged = series.some(
      ({ prices }) => prices[nextIndex] !== prices[dayIndex ?? -1],
    );
    if (hasPriceChanged) haptics.playSelection();
    setDayIndex(nextIndex);
  };
  const moveCursor = ({ x }: { x: number }) => {
    'worklet';
    const nextIndex = getDayIndex(scale, x);
    if (nextIndex === cursorIndex.get()) return;
    cursorIndex.set(nextIndex);
    scheduleOnRN(selectDay, nextIndex);
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('price-chart-pan')
      .activeOffsetX([-GESTURE_SLOP, GESTURE_SLOP])
      .failOffsetY([-GESTURE_SLOP, GESTURE_SLOP])
      .onStart(moveCursor)
      .onUpdate(moveCursor),
    Gesture.Tap().maxDistance(GESTURE_SLOP).onEnd(moveCursor),
  );

  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getX(scale, cursorIndex.get() + 0.5) }],
  }));
  const tooltipStyle = useAnimatedStyle(() => {
    const left = getX(scale, cursorIndex.get() + 0.5) - tooltipWidth.get() / 2;
    return {
      transform: [{ translateX: Math.max(Math.min(left, scale.width - tooltipWidth.get()), 0) }],
    };
  });

  const shownIndex = dayIndex ?? scale.dayCount - 1;
  const priceTexts = series.map(({ prices, label: seriesLabel }) => {
    const price = prices[shownIndex] ?? null;
    const priceText = price === null ? t('history.noOffer') : formatMoney(price, currency);
    return series.length > 1 && seriesLabel ? `${seriesLabel}: ${priceText}` : priceText;
  });
  const tooltip = [formatDay(shownIndex), ...priceTexts].join(series.length > 1 ? '\n' : ' · ');

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={tooltip}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = ACCESSIBILITY_STEP_DAYS * (nativeEvent.actionName === 'increment' ? 1 : -1);
          moveCursor({ x: getX(scale, shownIndex + step + 0.5) });
        }}
        style={StyleSheet.absoluteFill}
      >
        {dayIndex !== null && (
          <>
            <Animated.View style={[styles.line, lineStyle]}>
              {series.map(({ prices }, index) => {
                const price = prices[dayIndex] ?? null;
                if (price === null) return null;
                const backgroundColor = colors[SERIES_COLORS[index] ?? 'text'];
                const top = getY(scale, price) - DOT_SIZE / 2;
                return <View key={index} style={[styles.dot, { top, backgroundColor }]} />;
              })}
            </Animated.View>
            <Animated.View
              onLayout={({ nativeEvent }) => tooltipWidth.set(nativeEvent.layout.width)}
              style={[styles.tooltip, tooltipStyle]}
            >
              <Text variant="captionStrong" color="onInverse">
                {tooltip}
              </Text>
            </Animated.View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    pointerEvents: 'none',
    backgroundColor: colors.outline,
  },
  dot: {
    position: 'absolute',
    left: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  tooltip: {
    position: 'absolute',
    top: -10,
    maxWidth: '100%',
    pointerEvents: 'none',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.inverse,
  },
}));
