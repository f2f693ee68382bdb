import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { tones } from '@/components/tones';
import { createStyles } from '@/theme/createStyles';
import { dimensions, spacing } from '@/theme/tokens';
import { useIsNarrow } from '@/utils/useIsNarrow';

import { formatSizeRanges } from './formatSizeRanges';
import type { Listing } from './listings';
import type { Selection } from './selection';
import { ShopSizes } from './ShopSizes';
import { useIsWide } from './useIsWide';
import { useListingText } from './useListingText';

const MONOGRAM_SIZE = 36;
/** With less room than this, as with the largest text, the price and Buy move under the details. */
const MIN_DETAILS_WIDTH = 88;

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
  const { fontScale } = useWindowDimensions();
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
  const buyButton = !isSoldOut && (
    <Button
      size="small"
      variant={listing.id === selection.bestListing?.id ? 'inverse' : 'secondary'}
      label={t('buy')}
      accessibilityLabel={t('buyAt', { shop: listing.shop.name, price: text.price })}
      onPress={() => onBuy(listing)}
      style={styles.buyButton}
    />
  );

  return (
    <View testID="shop-row" style={styles.row}>
      <View style={styles.summary}>
        <PressableScale
          aria-expanded={isExpanded}
          accessibilityHint={t('shops.expandHint')}
          pressedScale={0.99}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.details, { minWidth: MIN_DETAILS_WIDTH * fontScale }]}
        >
          {isWide && (
            <View aria-hidden style={styles.monogram}>
              <Text variant="captionStrong">{getMonogram(listing.shop.name)}</Text>
            </View>
          )}
          <View style={styles.texts}>
            <View style={styles.line}>
              <Text variant="bodyStrong" color={titleColor} style={styles.leadingText}>
                {listing.shop.name}
              </Text>
              {!isStacked && price}
            </View>
            <View style={isStacked ? styles.stackedLines : styles.line}>
              <Text
                variant="caption"
                color="textSecondary"
                style={!isStacked && styles.leadingText}
              >
                {text.delivery}
              </Text>
              <Text variant="captionStrong" color={tones[text.stockTone].foreground}>
                {text.stock}
              </Text>
            </View>
            <View style={styles.line}>
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={3}
                style={styles.leadingText}
              >
                {!isSoldOut && (
                  <>
                    {formatSizeRanges(selection.product.sizes, availableKeys, selection.system)}
                    {'\u00a0'}
                    <Icon
                      name={isExpanded ? 'chevron-up' : 'chevron-down'}
                      size={11}
                      color="textSecondary"
                    />
                  </>
                )}
              </Text>
              {!isStacked && shopPrice}
            </View>
          </View>
        </PressableScale>
        {isStacked ? (
          <View style={styles.purchase}>
            <View style={styles.prices}>
              {price}
              {shopPrice}
            </View>
            {buyButton}
          </View>
        ) : (
          buyButton
        )}
      </View>
      {isExpanded && <ShopSizes listing={listing} selection={selection} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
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
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  stackedLines: { flexDirection: 'column-reverse', gap: 1 },
  leadingText: { flex: 1 },
  purchase: { alignItems: 'flex-end', gap: spacing.xs },
  prices: { alignItems: 'flex-end' },
  buyButton: { minWidth: 52, paddingHorizontal: 10 },
}));
