import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { ProductImage } from '@/components/ProductImage';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useBrandCaption } from '@/i18n/useBrandCaption';
import { useFormat } from '@/i18n/useFormat';
import type { Schemas } from '@/services/api/types';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

const IMAGE_SIZE = { width: 72, height: 56 };
const SKELETON_ROW_COUNT = 5;

interface PickerRowProps {
  /** A recent product has no `bestOffer`, since its current price is unknown. */
  product: Pick<
    Schemas['ProductSummary'],
    'brand' | 'model' | 'colourway' | 'category' | 'imageUrl'
  > &
    Partial<Pick<Schemas['PricedProduct'], 'bestOffer' | 'isSizeApplied'>>;
  onPress: () => void;
}

export function PickerRow({ product, onPress }: PickerRowProps) {
  const { t } = useTranslation();
  const { formatOfferPrice } = useFormat();
  const brand = useBrandCaption()(product);
  const { bestOffer, isSizeApplied } = product;
  return (
    <PressableScale pressedScale={0.98} onPress={onPress} style={styles.row}>
      <ProductImage url={product.imageUrl} category={product.category} style={IMAGE_SIZE} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {brand}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getProductName(product)}
        </Text>
      </View>
      {bestOffer && <Text variant="bodyStrong">{formatOfferPrice(bestOffer)}</Text>}
      {bestOffer === null && (
        <Text variant="caption" color="textSecondary">
          {t(isSizeApplied ? 'notInYourSize' : 'noOffers')}
        </Text>
      )}
    </PressableScale>
  );
}

export function PickerRowsSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton {...IMAGE_SIZE} radius={radius.image} />
          <View style={[styles.texts, styles.skeletonTexts]}>
            <Skeleton width="30%" height={10} />
            <Skeleton width="70%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  texts: { flex: 1 },
  skeletonTexts: { gap: spacing.sm },
});
