import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ProductRow } from '@/components/ProductRow';
import { Text } from '@/components/Text';
import { ReleaseReminderButton } from '@/features/alerts/ReleaseReminderButton';
import { useFormat } from '@/i18n/useFormat';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { spacing } from '@/theme/tokens';

import type { Release } from './useReleases';

const MAX_NAMED_SHOP_COUNT = 2;

export function ReleaseCard({ release: { product, shops } }: { release: Release }) {
  const { t } = useTranslation('releases');
  const { formatOfferPrice } = useFormat();
  const openProduct = useOpenProduct();
  const { bestOffer } = product;

  const names = shops
    .slice(0, MAX_NAMED_SHOP_COUNT)
    .map((shop) => shop.name)
    .join(', ');
  const otherCount = shops.length - MAX_NAMED_SHOP_COUNT;
  const shopsText = otherCount > 0 ? t('shopsAndMore', { names, otherCount }) : names;
  const missingPriceText = shops.length > 0 ? t('notOnSale') : t('noPrice');

  return (
    <Card padding={spacing.sm} testID="release" style={styles.card}>
      <View style={styles.row}>
        <PressableScale
          pressedScale={0.98}
          onPress={() => openProduct(product)}
          style={styles.fill}
        >
          <ProductRow
            product={product}
            detail={
              bestOffer ? t('priceFrom', { price: formatOfferPrice(bestOffer) }) : missingPriceText
            }
          />
        </PressableScale>
        <ReleaseReminderButton product={product} />
      </View>
      <Divider inset={spacing.xs} />
      <View style={[styles.row, styles.shops]}>
        <Icon name="storefront-outline" size={14} color="textSecondary" />
        <Text variant="caption" color={shopsText ? 'text' : 'textSecondary'} style={styles.fill}>
          {shopsText || t('noShops')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  shops: { paddingHorizontal: 6, paddingBottom: spacing.xxs },
});
