import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBrandCaption } from '@/i18n/useBrandCaption';
import type { Schemas } from '@/services/api/types';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';
import { useIsNarrow } from '@/utils/useIsNarrow';

import { Card } from './Card';
import { ProductImage } from './ProductImage';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Text } from './Text';

const IMAGE_SIZE = { width: 92, height: 76 };
const NARROW_IMAGE_SIZE = { width: 68, height: 68 };

interface ProductRowProps {
  product: Schemas['ProductSummary'];
  /** Shown after the brand. */
  size?: string;
  /** A line under the name, such as the shop. */
  detail: string;
  /** Prices. They form a column at the right, or a line under the name on a narrow screen. */
  prices?: ReactNode;
}

/** A product's picture and name, for the inside of a list's card. */
export function ProductRow({ product, size, detail, prices }: ProductRowProps) {
  const isNarrow = useIsNarrow();
  const brand = useBrandCaption()(product);
  return (
    <View style={styles.row}>
      <ProductImage
        url={product.imageUrl}
        category={product.category}
        style={isNarrow ? NARROW_IMAGE_SIZE : IMAGE_SIZE}
      />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {size ? `${brand} · ${size}` : brand}
        </Text>
        <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {getProductName(product)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
        {prices && isNarrow && <View style={styles.priceLine}>{prices}</View>}
      </View>
      {prices && !isNarrow && <View style={styles.priceColumn}>{prices}</View>}
    </View>
  );
}

export function ProductRowsSkeleton({ count }: { count: number }) {
  const imageSize = useIsNarrow() ? NARROW_IMAGE_SIZE : IMAGE_SIZE;
  return (
    <SkeletonGroup style={styles.skeletonRows}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} padding={spacing.sm} style={styles.row}>
          <Skeleton {...imageSize} radius={radius.image} />
          <View style={[styles.texts, styles.skeletonTexts]}>
            <Skeleton width="35%" height={10} />
            <Skeleton width="90%" />
            <Skeleton width="55%" height={10} />
          </View>
          <Skeleton width={56} height={22} style={styles.priceColumn} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, gap: spacing.xxs },
  name: { lineHeight: 18 },
  priceColumn: { alignItems: 'flex-end', gap: spacing.xxs, marginRight: spacing.xs },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  skeletonRows: { gap: spacing.sm },
  skeletonTexts: { gap: 10 },
});
