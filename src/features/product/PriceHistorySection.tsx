import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { PriceChart } from './PriceChart';
import type { Selection } from './selection';

export function PriceHistorySection({ selection }: { selection: Selection }) {
  const { t } = useTranslation(['product', 'sizes']);
  const { formatMoney } = useFormat();
  const styles = useStyles();
  const { product, sizeLabel } = selection;
  const { prices, lowCents, averageCents, highCents } = selection.ranking.history;
  const hasPrices = lowCents !== null && averageCents !== null && highCents !== null;

  const renderTile = (name: 'low' | 'average' | 'high', cents: number) => (
    <View accessible style={styles.tile}>
      <Text variant="caption" color="textSecondary">
        {t(`history.${name}`)}
      </Text>
      <Text variant="bodyStrong">{formatMoney(cents, product.currency)}</Text>
    </View>
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('history.title')}
        detail={t('history.period', { size: sizeLabel ?? t('sizes:anySize') })}
      />
      {hasPrices ? (
        <Card style={styles.card}>
          <PriceChart
            series={[{ prices }]}
            startDate={product.historyStartDate}
            currency={product.currency}
          />
          <View style={styles.tiles}>
            {renderTile('low', lowCents)}
            {renderTile('average', averageCents)}
            {renderTile('high', highCents)}
          </View>
        </Card>
      ) : (
        <Card padding={0}>
          <EmptyState
            isCompact
            icon="analytics-outline"
            tone="neutral"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  card: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.input,
  },
}));
