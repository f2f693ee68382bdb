import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useBrandCaption } from '@/i18n/useBrandCaption';
import { useFormat } from '@/i18n/useFormat';
import type { Schemas } from '@/services/api/types';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import { Card } from './Card';
import { ProductImage } from './ProductImage';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const IMAGE_ASPECT_RATIO = 1.3;

interface ProductTileProps {
  product: Schemas['PricedProduct'];
  /** Precedes the brand, such as a style code. */
  caption?: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A product with its best price, for a two-column grid. */
export function ProductTile({ product, caption, onPress, style }: ProductTileProps) {
  const { t } = useTranslation();
  const { formatOfferPrice } = useFormat();
  const brand = useBrandCaption()(product);
  const { bestOffer } = product;

  return (
    <Card padding={spacing.sm} onPress={onPress} style={style} testID="product-tile">
      <ProductImage url={product.imageUrl} category={product.category} style={styles.image} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {caption ? `${caption} · ${brand}` : brand}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {getProductName(product)}
        </Text>
        {bestOffer ? (
          <View style={styles.priceLine}>
            <Text variant="subtitle">{formatOfferPrice(bestOffer)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('shopCount', { count: bestOffer.shopCount })}
            </Text>
          </View>
        ) : (
          <Text variant="label" color="textSecondary">
            {t(product.isSizeApplied ? 'notInYourSize' : 'noOffers')}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function ProductTileSkeleton({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <Card padding={spacing.sm} style={style}>
      <Skeleton height="auto" radius={radius.image} style={styles.image} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width="40%" height={10} />
        <Skeleton width="85%" />
        <Skeleton width="50%" height={16} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: IMAGE_ASPECT_RATIO },
  texts: { flexGrow: 1, gap: spacing.xxs, padding: spacing.xs, paddingTop: spacing.sm },
  name: { flexGrow: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  skeletonTexts: { gap: 10 },
});
