import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FadeInView } from '@/components/FadeInView';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { tones } from '@/components/tones';
import { formatSize } from '@/features/sizes/formatSize';
import { useFormat } from '@/i18n/useFormat';
import { createStyles } from '@/theme/createStyles';
import { dimensions, radius, spacing } from '@/theme/tokens';
import { useIsNarrow } from '@/utils/useIsNarrow';

import { formatSizeRanges } from './formatSizeRanges';
import type { Listing } from './listings';
import type { Selection } from './selection';
import { useIsWide } from './useIsWide';
import { useListingText } from './useListingText';

const MONOGRAM_SIZE = 36;

interface ShopRowProps {
  listing: Listing;
  selection: Selection;
  onBuy: (listing: Listing) => void;
}

function getMonogram(shopName: string): string {
  const [firstWord = [], secondWord] = shopName
    .split(/[\s&-]+/)
    .filter(Boolean)
    .map((word) => [...word]);
  return [firstWord[0], secondWord?.[0]?.toUpperCase() ?? firstWord[1]].join('');
}

/** A shop's price, stock and delivery. Pressing it lists the shop's price in every size. */
export function ShopRow({ listing, selection, onBuy }: ShopRowProps) {
  const { t } = useTranslation('product');
  const styles = useStyles();
  const text = useListingText(listing);
  const isStacked = useIsNarrow();
  const isWide = useIsWide();
  const [isExpanded, setIsExpanded] = useState(false);
  const isSoldOut = listing.status === 'sold_out';
  const availableKeys = listing.sizes
    .filter(({ status }) => status !== 'sold_out')
    .map(({ key }) => key);

  const titleColor = isSoldOut ? 'textSecondary' : 'text';

  const price = (
    <Text variant="subtitle" color={titleColor}>
      {text.price}
    </Text>
  );
  const shopPrice = text.shopPrice && (
    <Text variant="caption" color="textSecondary">
      {text.shopPrice}
    </Text>
  );
  const stock = (
    <Text variant="captionStrong" color={tones[text.stockTone].foreground}>
      {text.stock}
    </Text>
  );

  return (
    <View testID="shop-row" style={styles.row}>
      <View style={styles.summary}>
        <PressableScale
          aria-expanded={isExpanded}
          accessibilityHint={t('shops.expandHint')}
          pressedScale={0.99}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.details}
        >
          {isWide && (
            <View aria-hidden style={styles.monogram}>
              <Text variant="captionStrong">{getMonogram(listing.shop.name)}</Text>
            </View>
          )}
          <View style={styles.texts}>
            <View style={styles.columns}>
              <View style={styles.texts}>
                <Text variant="bodyStrong" color={titleColor}>
                  {listing.shop.name}
                </Text>
                {isStacked && stock}
                <Text variant="caption" color="textSecondary">
                  {text.delivery}
                </Text>
              </View>
              {!isStacked && (
                <View style={styles.prices}>
                  {price}
                  {stock}
                </View>
              )}
            </View>
            <View style={styles.columns}>
              {!isSoldOut && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={3}
                  style={styles.ranges}
                >
                  {formatSizeRanges(selection.product.sizes, availableKeys, selection.system)}
                  {'\u00a0'}
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={11}
                    color="textSecondary"
                  />
                </Text>
              )}
              {!isStacked && shopPrice}
            </View>
          </View>
        </PressableScale>
        <View style={styles.prices}>
          {isStacked && price}
          {isStacked && shopPrice}
          {!isSoldOut && (
            <Button
              size="small"
              variant={listing.id === selection.bestListing?.id ? 'inverse' : 'secondary'}
              label={t('buy')}
              accessibilityLabel={t('buyAt', { shop: listing.shop.name, price: text.price })}
              onPress={() => onBuy(listing)}
              style={styles.buyButton}
            />
          )}
        </View>
      </View>
      {isExpanded && <ShopSizes listing={listing} selection={selection} />}
    </View>
  );
}

function ShopSizes({ listing, selection }: Omit<ShopRowProps, 'onBuy'>) {
  const { t } = useTranslation(['product', 'common']);
  const { formatOfferPrice, formatRelativeTime } = useFormat();
  const styles = useStyles();
  const { product, system } = selection;

  return (
    <FadeInView style={styles.expansion}>
      <View style={styles.stocks}>
        {product.sizes.map((size) => {
          const stock = listing.sizes.find(({ key }) => key === size.key);
          if (!stock) return null;
          const isSoldOut = stock.status === 'sold_out';
          return (
            <View key={size.key} accessible style={styles.stock}>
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
  row: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: {
    flex: 1,
    minHeight: dimensions.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  monogram: {
    width: MONOGRAM_SIZE,
    height: MONOGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MONOGRAM_SIZE / 3,
    backgroundColor: colors.input,
  },
  texts: { flex: 1, gap: 1 },
  prices: { alignItems: 'flex-end' },
  columns: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  ranges: { flex: 1 },
  buyButton: { minWidth: 52, paddingHorizontal: spacing.md },
  expansion: { gap: spacing.sm },
  stocks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stock: {
    minWidth: 76,
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.input,
  },
}));
