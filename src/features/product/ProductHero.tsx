import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProductImage } from '@/components/ProductImage';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useBrandCaption } from '@/i18n/useBrandCaption';
import type { ProductPreview } from '@/navigation/routes';
import type { Schemas } from '@/services/api/types';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import { HEADER_HEIGHT } from './ProductHeader';

const MAX_IMAGE_HEIGHT = 220;
const MAX_HEADING_LENGTH = 44;

interface ProductHeroProps {
  /** Undefined while a link that has no preview is loading. */
  product: (ProductPreview & Partial<Schemas['ProductSummary']>) | undefined;
  /** Shown after the name. */
  trailing: ReactNode;
}

export function ProductHero({ product, trailing }: ProductHeroProps) {
  const styles = useStyles();
  const formatBrand = useBrandCaption();
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;
  const height = Math.min(useWindowDimensions().height * 0.23, MAX_IMAGE_HEIGHT);

  return (
    <>
      <View style={[styles.backdrop, { paddingTop }]}>
        {product ? (
          <ProductImage
            url={product.imageUrl}
            category={product.category}
            style={[styles.image, { height }]}
          />
        ) : (
          <View style={[styles.image, styles.emptyImage, { height }]} />
        )}
      </View>
      <View style={styles.titleLine}>
        {product ? (
          <View style={styles.titles}>
            <Text variant="caption" color="textSecondary" selectable>
              {[formatBrand(product), product.styleCode].filter(Boolean).join(' · ')}
            </Text>
            <Text
              variant={getProductName(product).length > MAX_HEADING_LENGTH ? 'section' : 'heading'}
              role="heading"
            >
              {getProductName(product)}
            </Text>
          </View>
        ) : (
          <View style={[styles.titles, styles.skeletonTitles]}>
            <Skeleton width="35%" height={10} />
            <Skeleton width="75%" height={22} />
          </View>
        )}
        {trailing}
      </View>
    </>
  );
}

// Pictures always sit on a light tile. A dark theme insets it, to keep the status bar legible.
const useStyles = createStyles(({ colors, isDark }) => ({
  backdrop: {
    paddingHorizontal: spacing.gutter,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: isDark ? colors.background : colors.imageBackground,
  },
  image: {
    marginTop: isDark ? 0 : -spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.imageBackground,
  },
  emptyImage: { backgroundColor: isDark ? colors.input : colors.imageBackground },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  skeletonTitles: { gap: spacing.sm, paddingVertical: spacing.xxs },
}));
