import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProductRow } from '@/components/ProductRow';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { useDealPresentation } from './useDealPresentation';
import type { Deal } from './useDeals';

export function DealRow({ deal }: { deal: Deal }) {
  const { price, oldPrice, drop, shop, size, accessibilityLabel, openDeal } =
    useDealPresentation(deal);
  return (
    <Card
      padding={spacing.sm}
      onPress={openDeal}
      aria-label={accessibilityLabel}
      testID="deal-row"
      style={styles.card}
    >
      <ProductRow
        product={deal.product}
        size={size}
        detail={shop}
        prices={
          <>
            <Badge label={drop} tone="success" />
            <Text variant="subtitle">{price}</Text>
            <Text variant="caption" color="textSecondary" style={styles.oldPrice}>
              {oldPrice}
            </Text>
          </>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  oldPrice: { textDecorationLine: 'line-through' },
});
