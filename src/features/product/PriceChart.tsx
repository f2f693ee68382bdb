import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { ChartCursor } from './ChartCursor';
import { buildScale, buildStepPaths, type ChartScale, getY } from './chartGeometry';
import { type PriceSeries, SERIES_COLORS, useDayFormat } from './priceSeries';

export { type PriceSeries, SERIES_COLORS } from './priceSeries';

const CHART_HEIGHT = 156;
const INITIAL_WIDTH = 300;
const END_MARKER_RADIUS = 4;
/** Larger labels would cover the line. The tooltip and the tiles give the same figures. */
const MAX_AXIS_FONT_SCALE = 1.3;

interface PriceChartProps {
  /** One or two series, drawn in `SERIES_COLORS`. The second is dashed. */
  series: readonly PriceSeries[];
  /** The date of each series' first price, as `YYYY-MM-DD`. */
  startDate: string;
  currency: string;
}

/** Daily prices as a step chart that can be scrubbed. Renders nothing when there is no price. */
export function PriceChart({ series, startDate, currency }: PriceChartProps) {
  const { t } = useTranslation('product');
  const { formatMoney } = useFormat();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const scale = buildScale(
    series.map(({ prices }) => prices),
    width - END_MARKER_RADIUS,
    CHART_HEIGHT,
  );
  const formatDay = useDayFormat(startDate);
  if (!scale) return null;

  const lastIndex = scale.dayCount - 1;
  const range = {
    low: formatMoney(scale.lowCents, currency),
    high: formatMoney(scale.highCents, currency),
  };
  return (
    <View style={styles.chart}>
      <View
        onLayout={({ nativeEvent }) => setWidth((previous) => nativeEvent.layout.width || previous)}
      >
        <Plot series={series} scale={scale} />
        <View aria-hidden style={styles.priceAxis}>
          <Text variant="tab" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
            {range.high}
          </Text>
          {scale.lowCents !== scale.highCents && (
            <Text variant="tab" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
              {range.low}
            </Text>
          )}
        </View>
        <ChartCursor
          label={t('history.chart', range)}
          series={series}
          scale={scale}
          currency={currency}
          formatDay={formatDay}
        />
      </View>
      <View aria-hidden style={styles.dateAxis}>
        {[0, Math.floor(lastIndex / 2), lastIndex].map((dayIndex, position) => (
          <Text
            key={position}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          >
            {formatDay(dayIndex)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Plot({ series, scale }: { series: readonly PriceSeries[]; scale: ChartScale }) {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const gridPrices = new Set([
    scale.highCents,
    (scale.highCents + scale.lowCents) / 2,
    scale.lowCents,
  ]);

  return (
    <Svg width="100%" height={scale.height} aria-hidden>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={0}
          y1={0}
          x2={0}
          y2={scale.height}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {[...gridPrices].map((price) => {
        const y = getY(scale, price);
        return (
          <Line
            key={price}
            x1={0}
            x2={scale.width}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
        );
      })}
      {series.map(({ prices }, index) => {
        const { line, area } = buildStepPaths(scale, prices);
        const color = colors[SERIES_COLORS[index] ?? 'text'];
        const lastPrice = prices.at(-1) ?? null;
        return (
          <G key={index}>
            {series.length === 1 && <Path d={area} fill={`url(#${gradientId})`} />}
            <Path
              d={line}
              fill="none"
              stroke={color}
              strokeWidth={2.25}
              strokeLinejoin="round"
              strokeDasharray={index === 0 ? undefined : '5 3'}
            />
            {lastPrice !== null && (
              <Circle
                cx={scale.width}
                cy={getY(scale, lastPrice)}
                r={END_MARKER_RADIUS}
                fill={color}
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  priceAxis: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    justifyContent: 'space-between',
  },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
