import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProductImage } from '@/components/ProductImage';
import { Text } from '@/components/Text';
import { formatDrop } from '@/features/deals/formatDrop';
import { formatSize } from '@/features/sizes/formatSize';
import { useFormat } from '@/i18n/useFormat';
import { useShopLabel } from '@/i18n/useShopLabel';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import type { FeedCard } from './stackStore';

export const CARD_PADDING = 10;
export const MIN_IMAGE_HEIGHT = 120;
/** The window width, at the default text size, from which the shop fits beside the price. */
const MIN_SINGLE_ROW_WIDTH = 360;

/** The face of a card: picture, reason, name, price and shop. */
export function OfferCard({ card }: { card: FeedCard }) {
  const { t } = useTranslation(['recommendations', 'sizes']);
  const { product } = card;

  return (
    <Card padding={CARD_PADDING} style={styles.card}>
      <ProductImage url={product.imageUrl} category={product.category} style={styles.image} />
      {/* The picture's tile is light in every theme. */}
      <ThemeProvider name="light">
        <EventBadge card={card} />
      </ThemeProvider>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t(`reason.${card.reason}`, { brand: product.brand })}
        </Text>
        <Text variant="section" numberOfLines={2}>
          {getProductName(product)}
          {product.gender !== 'men' && ` · ${t(`sizes:gender.${product.gender}`)}`}
        </Text>
        <PriceLine card={card} />
      </View>
    </Card>
  );
}

function EventBadge({ card: { priceDrop, reason } }: { card: FeedCard }) {
  const { t } = useTranslation('recommendations');
  const { t: translateDeals } = useTranslation('deals');
  if (priceDrop) {
    const drop = formatDrop(translateDeals, priceDrop.dropPct);
    const label = priceDrop.isToday ? t('badge.dropToday', { drop }) : drop;
    return <Badge tone="success" label={label} style={styles.badge} />;
  }
  if (reason !== 'release' && reason !== 'restock') return null;
  return (
    <Badge
      tone={reason === 'restock' ? 'success' : 'accent'}
      label={t(`badge.${reason}`)}
      style={styles.badge}
    />
  );
}

function PriceLine({ card: { product, priceDrop } }: { card: FeedCard }) {
  const { t } = useTranslation(['recommendations', 'common']);
  const { formatMoney, formatOfferPrice } = useFormat();
  const getShopLabel = useShopLabel();
  const sizeSystem = usePreferencesStore((preferences) => preferences.sizeSystem);
  const { width, fontScale } = useWindowDimensions();
  const offer = product.bestOffer;
  if (!offer) return <Text color="textSecondary">{t('common:soldOut')}</Text>;

  const oldPrice = priceDrop && formatMoney(priceDrop.oldPriceCents, offer.currency);
  const stock = t(`stock.${offer.isPreorder ? 'preorder' : offer.status}`);
  // A converted price is wider, and so is its shop, which then carries the shop's own price.
  const isShopBelow =
    offer.currency !== offer.shopCurrency || width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={styles.priceLine}>
      <View style={styles.prices}>
        <Text variant="price">{formatOfferPrice(offer)}</Text>
        {oldPrice && (
          <Text
            variant="caption"
            color="textSecondary"
            aria-label={t('oldPrice', { price: oldPrice })}
            style={styles.oldPrice}
          >
            {oldPrice}
          </Text>
        )}
      </View>
      <View style={isShopBelow ? styles.shopBelow : styles.shop}>
        <Text variant="bodyStrong" align="right" numberOfLines={1}>
          {getShopLabel(offer)}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {formatSize(offer.size, sizeSystem)} · {stock}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden' },
  image: { flexGrow: 1, minHeight: MIN_IMAGE_HEIGHT },
  badge: { position: 'absolute', top: spacing.gutter, left: spacing.gutter },
  texts: { gap: spacing.xxs, padding: spacing.sm, paddingTop: spacing.md },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  prices: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  oldPrice: { textDecorationLine: 'line-through' },
  shopBelow: { width: '100%', alignItems: 'flex-start' },
  shop: { flexGrow: 1, flexBasis: 100 },
});
