import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatSizePreference } from '@/features/sizes/formatSize';
import { SizePreferenceSheet } from '@/features/sizes/SizePreferenceSheet';
import { useSizePreference } from '@/features/sizes/useSizePreference';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import {
  type Column,
  compareMetric,
  type Comparison,
  type Metric,
  SLOT_INDEXES,
} from './comparison';
import { useMetricText } from './useMetricText';

const METRICS: Metric[] = ['bestPrice', 'sizePrice', 'shopCount', 'low'];

function MetricCell(props: { metric: Metric; column: Column; isBetter: boolean }) {
  const { metric, column, isBetter } = props;
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const { value, detail, isMissing } = useMetricText()(metric, column);
  const label = [getProductName(column.product), value, detail, isBetter && t('value.better')];

  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.cell, isBetter && styles.betterCell]}
    >
      <View style={styles.value}>
        {isBetter && <Icon name="checkmark-circle" size={16} color="success" />}
        <Text
          variant={isMissing ? 'label' : 'section'}
          color={isMissing ? 'textSecondary' : isBetter ? 'success' : 'text'}
          align="center"
        >
          {value}
        </Text>
      </View>
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary" align="center">
          {detail}
        </Text>
      )}
    </View>
  );
}

function MetricCells({ metric, comparison }: { metric: Metric; comparison: Comparison }) {
  const styles = useStyles();
  const betterIndex = compareMetric(comparison, metric)?.betterIndex;
  return (
    <View style={styles.cells}>
      {comparison.columns.map((column, index) =>
        column ? (
          <MetricCell
            key={index}
            metric={metric}
            column={column}
            isBetter={index === betterIndex}
          />
        ) : (
          <View key={index} aria-hidden style={styles.cell}>
            <Text color="textSecondary">—</Text>
          </View>
        ),
      )}
    </View>
  );
}

export function MetricTable({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation(['compare', 'sizes']);
  const styles = useStyles();
  const preference = useSizePreference();
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  const isSizeMissing = comparison.columns.some(
    (column) => column && !formatSizePreference(preference, column.product.category),
  );
  const getTitle = (metric: Metric) =>
    metric === 'bestPrice' || metric === 'sizePrice'
      ? t(`metric.${metric}`)
      : t(`metric.${metric}.${comparison.scope}`);

  return (
    <Card padding={0}>
      {METRICS.map((metric, index) => (
        <View key={metric}>
          {index > 0 && <Divider inset={spacing.md} />}
          <View style={styles.row} testID={`compare-${metric}`}>
            <Text variant="captionStrong" color="textSecondary" align="center" role="heading">
              {getTitle(metric)}
            </Text>
            {metric === 'sizePrice' && isSizeMissing ? (
              <Button
                size="small"
                variant="text"
                label={t('sizes:setSize')}
                onPress={() => setIsSizeSheetOpen(true)}
              />
            ) : (
              <MetricCells metric={metric} comparison={comparison} />
            )}
          </View>
        </View>
      ))}
      <SizePreferenceSheet isOpen={isSizeSheetOpen} onClose={() => setIsSizeSheetOpen(false)} />
    </Card>
  );
}

export function MetricTableSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Card padding={0}>
        {METRICS.map((metric) => (
          <View key={metric} style={styles.row}>
            <Skeleton width="40%" height={12} style={styles.skeletonTitle} />
            <View style={styles.cells}>
              {SLOT_INDEXES.map((index) => (
                <View key={index} style={styles.cell}>
                  <Skeleton width="60%" height={32} radius={radius.sm} />
                </View>
              ))}
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 6, padding: spacing.sm, paddingTop: 10 },
  cells: { flexDirection: 'row', gap: spacing.md },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
  betterCell: { backgroundColor: colors.successSubtle },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  skeletonTitle: { alignSelf: 'center', marginVertical: spacing.xxs },
}));
