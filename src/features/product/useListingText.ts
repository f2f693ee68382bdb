import { useTranslation } from 'react-i18next';

import type { Tone } from '@/components/tones';
import { useFormat } from '@/i18n/useFormat';

import type { Listing } from './listings';

const STOCK_TONES = {
  in_stock: 'success',
  low: 'warning',
  preorder: 'accent',
  sold_out: 'neutral',
} as const satisfies Record<string, Tone>;

/** The texts that describe a listing's price, stock and delivery. */
export function useListingText(listing: Listing) {
  const { t } = useTranslation('product');
  const { formatMoney, formatOfferPrice } = useFormat();
  const { deliveryCents, status } = listing;
  const stock = listing.isPreorder && status !== 'sold_out' ? 'preorder' : status;

  const getDeliveryText = () => {
    if (deliveryCents === null) return t('delivery.unpublished');
    if (deliveryCents === 0) return t('delivery.free');
    return t('delivery.cost', {
      cost: formatOfferPrice({ ...listing, priceCents: deliveryCents }),
    });
  };

  return {
    price: formatOfferPrice(listing),
    /** The shop's own price, when `price` was converted from it. */
    shopPrice:
      listing.currency === listing.shopCurrency
        ? null
        : formatMoney(listing.shopPriceCents, listing.shopCurrency),
    delivery: getDeliveryText(),
    stock: t(`stock.${stock}`),
    stockTone: STOCK_TONES[stock],
  };
}
