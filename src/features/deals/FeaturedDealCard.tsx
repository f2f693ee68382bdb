import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { PressableScale } from '@/components/PressableScale';
import { ProductImage } from '@/components/ProductImage';
import { Text } from '@/components/Text';
import { heroGradient } from '@/theme/colors';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';
import { useIsNarrow } from '@/utils/useIsNarrow';

import { useDealPresentation } from './useDealPresentation';
import type { Deal } from './useDeals';

export const FEATURED_CARD_HEIGHT = 184;

interface FeaturedDealCardProps {
  deal: Deal;
  /** 1 for the largest fall. */
  rank: number;
  width: number;
}

export function FeaturedDealCard({ deal, rank, width }: FeaturedDealCardProps) {
  const { t } = useTranslation('deals');
  const { colors, isDark } = useTheme();
  const isNarrow = useIsNarrow();
  const { brand, price, oldPrice, drop, shop, size, accessibilityLabel, openDeal } =
    useDealPresentation(deal);
  const { product } = deal;
  const rankLabel = rank === 1 ? t('featured.biggest') : t('featured.rank', { rank });

  return (
    <PressableScale
      pressedScale={0.98}
      onPress={openDeal}
      aria-label={`${rankLabel}. ${accessibilityLabel}`}
      testID="featured-deal"
      style={[styles.card, { width }, isDark && { borderWidth: 1, borderColor: colors.border }]}
    >
      <LinearGradient
        colors={heroGradient}
        start={{ x: 0.15, y: 0.1 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <ThemeProvider name="dark">
        <View style={styles.texts}>
          <View style={styles.names}>
            <Text variant="captionStrong" color="accent" style={styles.rank}>
              {rankLabel}
            </Text>
            <Text variant={isNarrow ? 'subtitle' : 'section'} numberOfLines={2}>
              {product.model}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${brand} · ${size}\n${shop}`}
            </Text>
          </View>
          <View>
            <Text variant="label" style={styles.oldPrice}>
              {oldPrice}
            </Text>
            <Text variant={isNarrow ? 'heading' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
              {price}
            </Text>
          </View>
        </View>
      </ThemeProvider>
      <ThemeProvider name="light">
        <View style={isNarrow ? styles.narrowPicture : styles.picture}>
          <ProductImage url={product.imageUrl} category={product.category} style={styles.image} />
          <Badge label={drop} tone="success" style={styles.drop} />
        </View>
      </ThemeProvider>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: FEATURED_CARD_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: 10,
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
  texts: { flex: 1, justifyContent: 'space-between', gap: spacing.xs, padding: 6, paddingRight: 0 },
  names: { gap: spacing.xs },
  rank: { letterSpacing: 0.8, textTransform: 'uppercase' },
  oldPrice: { opacity: 0.75, textDecorationLine: 'line-through' },
  picture: { width: '50%' },
  narrowPicture: { width: '44%' },
  image: { flex: 1, borderRadius: radius.button },
  drop: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
