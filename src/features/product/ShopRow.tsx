import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { FadeInView } from '@/components/FadeInView';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { formatSize } from '@/features/sizes/formatSize';
import { useFormat } from '@/i18n/useFormat';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { formatSizeRanges } from './formatSizeRanges';
import type { Listing } from './listings';
import type { Selection } from './selection';
import { useListingText } from './useListingText';

const MONOGRAM_SIZE = 36;
const MIN_WIDTH_FOR_MONOGRAM = 370;
const MIN_WIDTH_FOR_COLUMNS = 300;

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
  const { width, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const isSoldOut = listing.status === 'sold_out';
  const isStacked = width / fontScale < MIN_WIDTH_FOR_COLUMNS;
  const availableKeys = listing.sizes
    .filter(({ status }) => status !== 'sold_out')
    .map(({ key }) => key);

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
          {width / fontScale >= MIN_WIDTH_FOR_MONOGRAM && (
            <View aria-hidden style={styles.monogram}>
              <Text variant="captionStrong">{getMonogram(listing.shop.name)}</Text>
            </View>
          )}
          <View style={styles.texts}>
            <View style={!isStacked && styles.line}>
              <Text
                variant="bodyStrong"
                color={isSoldOut ? 'textSecondary' : 'text'}
                style={styles.shrinking}
              >
                {listing.shop.name}
              </Text>
              <Text variant="subtitle" color={isSoldOut ? 'textSecondary' : 'text'}>
                {text.price}
              </Text>
            </View>
            <View style={!isStacked && styles.line}>
              <Text variant="caption" color="textSecondary" style={styles.shrinking}>
                {text.delivery}
              </Text>
              <Text variant="captionStrong" color={text.stockColor}>
                {text.stock}
              </Text>
            </View>
            <View style={!isStacked && styles.line}>
              {!isSoldOut && (
                <View style={styles.sizes}>
                  <Text
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={1}
                    style={styles.shrinking}
                  >
                    {formatSizeRanges(selection.product.sizes, availableKeys, selection.system)}
                  </Text>
                  <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={12}
                    color="textSecondary"
                  />
                </View>
              )}
              {text.shopPrice && (
                <Text variant="caption" color="textSecondary">
                  {text.shopPrice}
                </Text>
              )}
            </View>
          </View>
        </PressableScale>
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
  row: { paddingHorizontal: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  monogram: {
    width: MONOGRAM_SIZE,
    height: MONOGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MONOGRAM_SIZE / 3,
    backgroundColor: colors.input,
  },
  texts: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  sizes: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  buyButton: { paddingHorizontal: spacing.md },
  expansion: { gap: spacing.sm, paddingBottom: spacing.md },
  stocks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stock: {
    minWidth: 76,
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.input,
  },
}));
