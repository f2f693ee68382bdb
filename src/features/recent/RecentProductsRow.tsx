import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HorizontalScroll } from '@/components/HorizontalScroll';
import { ProductImage } from '@/components/ProductImage';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useBrandCaption } from '@/i18n/useBrandCaption';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import { useClearRecentProducts } from './useClearRecentProducts';
import { useRecentProducts } from './useRecentProducts';

const TILE_WIDTH = 128;

/** The recent products, or nothing when there are none. Its parent has the gutter padding. */
export function RecentProductsRow() {
  const { t } = useTranslation(['recent', 'common']);
  const products = useRecentProducts();
  const formatBrand = useBrandCaption();
  const openProduct = useOpenProduct();
  const clearRecentProducts = useClearRecentProducts();
  const width = TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 1.5);
  if (products.length === 0) return null;

  return (
    <View testID="recent-products">
      <SectionHeader
        title={t('title')}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('common:clear')}
            accessibilityLabel={t('clear')}
            onPress={() => void clearRecentProducts()}
            style={styles.clearButton}
          />
        }
      />
      <HorizontalScroll>
        {products.map((product) => (
          <Card key={product.id} padding={6} onPress={() => openProduct(product)} style={{ width }}>
            <ProductImage url={product.imageUrl} category={product.category} style={styles.image} />
            <View style={styles.texts}>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {formatBrand(product)}
              </Text>
              <Text variant="captionStrong" numberOfLines={2}>
                {getProductName(product)}
              </Text>
            </View>
          </Card>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.lg },
  image: { aspectRatio: 1.5 },
  texts: { padding: 6 },
});
