import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';
import { useIsNarrow } from '@/utils/useIsNarrow';

import type { Listing } from './listings';
import type { Selection } from './selection';
import { useListingText } from './useListingText';

interface BestPriceCardProps {
  selection: Selection;
  listing: Listing;
  /** True for a stored copy whose refresh is in flight. Its stock and 90-day low may be false. */
  isUpdating: boolean;
}

export function BestPriceCard({ selection, listing, isUpdating }: BestPriceCardProps) {
  const { t } = useTranslation('product');
  const text = useListingText(listing);
  const isNarrow = useIsNarrow();
  const align = isNarrow ? 'left' : 'right';
  const { ranking, sizeLabel } = selection;
  const bestHeading = sizeLabel ? t('best.inSize', { size: sizeLabel }) : t('best.anySize');
  // A price with no recent exchange rate cannot be compared, so it is never called the best.
  const heading = ranking.bestPriceCents === null ? t('best.unconverted') : bestHeading;

  return (
    <Card accessible testID="best-price" style={styles.card}>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {heading}
        </Text>
        <View style={styles.badges}>
          {isUpdating && <Badge tone="neutral" label={t('best.updating')} />}
          {!isUpdating && ranking.history.isAtLow && (
            <Badge tone="success" icon="trending-down" label={t('best.low')} />
          )}
          {!isUpdating && (text.stockTone !== 'success' || !ranking.history.isAtLow) && (
            <Badge tone={text.stockTone} label={text.stock} />
          )}
        </View>
      </View>
      <View style={styles.line}>
        <Text variant="price">{text.price}</Text>
        <View style={isNarrow ? [styles.line, styles.shopLine] : styles.shop}>
          <Text variant="bodyStrong" align={align}>
            {listing.shop.name}
          </Text>
          <Text variant="caption" color="textSecondary" align={align}>
            {text.delivery}
          </Text>
        </View>
      </View>
      {text.shopPrice && (
        <Text variant="caption" color="textSecondary">
          {t('best.shopPrice', { price: text.shopPrice })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
  line: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
  text: { flexShrink: 1 },
  shopLine: { width: '100%' },
  shop: { flexGrow: 1, flexBasis: 80 },
});
