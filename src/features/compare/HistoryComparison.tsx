import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { PriceChart } from '@/features/product/PriceChart';
import { SERIES_COLORS } from '@/features/product/priceSeries';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import { alignHistories, type Comparison } from './comparison';

const SWATCH_WIDTH = 21;

function LegendEntry({ seriesIndex, label }: { seriesIndex: number; label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.legendEntry}>
      <Svg width={SWATCH_WIDTH} height={4} aria-hidden>
        <Line
          x1={0}
          x2={SWATCH_WIDTH}
          y1={2}
          y2={2}
          stroke={colors[SERIES_COLORS[seriesIndex] ?? 'text']}
          strokeWidth={2.5}
          strokeDasharray={seriesIndex === 0 ? undefined : '5 3'}
        />
      </Svg>
      <Text variant="captionStrong" numberOfLines={2} style={styles.legendLabel}>
        {label}
      </Text>
    </View>
  );
}

/** Both price histories on one chart. */
export function HistoryComparison({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation(['compare', 'product']);
  const loadedColumns = comparison.columns.filter((column) => column !== undefined);
  const currency = loadedColumns[0]?.product.currency;
  if (!currency) return null;

  // An offline copy can be in the currency of a previous delivery country.
  const columns = loadedColumns.filter(({ product }) => product.currency === currency);
  const { startDate, histories } = alignHistories(columns);
  // The tooltip covers the chart, so it uses only the part of each name that differs.
  const isSameModel = columns[0]?.product.model === columns[1]?.product.model;
  const series = columns.map(({ product }, index) => ({
    label: isSameModel ? product.colourway : product.model,
    prices: histories[index] ?? [],
  }));
  const hasPrice = histories.flat().some((price) => price !== null);

  return (
    <View style={styles.section} testID="compare-history">
      <SectionHeader title={t('product:history.title')} detail={t(`history.${comparison.scope}`)} />
      <Card style={styles.section}>
        {hasPrice ? (
          <>
            <PriceChart series={series} startDate={startDate} currency={currency} />
            <View style={styles.legend}>
              {columns.map(({ product }, index) => (
                <LegendEntry key={index} seriesIndex={index} label={getProductName(product)} />
              ))}
            </View>
          </>
        ) : (
          <EmptyState
            isCompact
            icon="analytics-outline"
            tone="neutral"
            title={t('product:history.emptyTitle')}
            message={t('product:history.emptyMessage')}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  legend: { gap: 6 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
});
