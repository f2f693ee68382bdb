import { useTranslation } from 'react-i18next';

import type { Selection } from '@/features/product/selection';
import { useFormat } from '@/i18n/useFormat';
import { useShopLabel } from '@/i18n/useShopLabel';

import type { Column, Metric } from './comparison';

export interface MetricText {
  value: string;
  detail?: string;
  /** True when `value` explains why there is no figure. */
  isMissing?: boolean;
}

/** Returns a function that words one cell of the table. */
export function useMetricText() {
  const { t } = useTranslation(['compare', 'common']);
  const { formatMoney, formatOfferPrice } = useFormat();
  const getShopLabel = useShopLabel();

  const describePrice = ({ product, bestListing, sizeLabel }: Selection): MetricText => {
    const detail = [sizeLabel, bestListing && getShopLabel(bestListing)]
      .filter(Boolean)
      .join(' · ');
    if (bestListing) return { value: formatOfferPrice(bestListing), detail };
    const value = t(product.offers.length > 0 ? 'common:soldOut' : 'common:noOffers');
    return { value, detail, isMissing: true };
  };

  return (metric: Metric, { product, anySize, inSize, scoped, values }: Column): MetricText => {
    switch (metric) {
      case 'bestPrice':
        return describePrice(anySize);
      case 'sizePrice':
        return inSize
          ? describePrice(inSize)
          : { value: t('common:notInYourSize'), isMissing: true };
      case 'shopCount':
        return { value: String(values.shopCount) };
      case 'low':
        if (values.low === null) return { value: t('value.noHistory'), isMissing: true };
        return {
          value: formatMoney(values.low, product.currency),
          detail: scoped.ranking.history.isAtLow ? t('value.atLow') : undefined,
        };
    }
  };
}
