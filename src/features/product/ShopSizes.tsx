import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { Text } from '@/components/Text';
import { formatSize } from '@/features/sizes/formatSize';
import { useFormat } from '@/i18n/useFormat';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import type { Listing } from './listings';
import type { Selection } from './selection';

const MIN_CELL_WIDTH = 76;

/** One shop's price in each size that it lists. */
export function ShopSizes({ listing, selection }: { listing: Listing; selection: Selection }) {
  const { t } = useTranslation(['product', 'common']);
  const { formatOfferPrice, formatRelativeTime } = useFormat();
  const styles = useStyles();
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  const { product, system } = selection;

  return (
    <FadeInView style={styles.expansion}>
      <View style={styles.stocks}>
        {product.sizes.map((size) => {
          const stock = listing.sizes.find(({ key }) => key === size.key);
          if (!stock) return null;
          const isSoldOut = stock.status === 'sold_out';
          return (
            <View key={size.key} accessible style={[styles.stock, { minWidth }]}>
              <Text variant="captionStrong" color={isSoldOut ? 'textSecondary' : 'text'}>
                {formatSize(size, system, product.sizes)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {isSoldOut
                  ? t('common:soldOut')
                  : formatOfferPrice({ ...listing, priceCents: stock.priceCents })}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('shops.checked', { time: formatRelativeTime(listing.updatedAt) })}
      </Text>
    </FadeInView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  expansion: { gap: spacing.sm },
  stocks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stock: {
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.input,
  },
}));
