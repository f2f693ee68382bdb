import { useTranslation } from 'react-i18next';

import { formatSize } from '@/features/sizes/formatSize';
import { useBrandCaption } from '@/i18n/useBrandCaption';
import { useFormat } from '@/i18n/useFormat';
import { useShopLabel } from '@/i18n/useShopLabel';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { getProductName } from '@/utils/getProductName';

import { formatDrop } from './formatDrop';
import type { Deal } from './useDeals';

/** The texts of a deal, and the function that opens its product in the size that has the price. */
export function useDealPresentation(deal: Deal) {
  const { t } = useTranslation('deals');
  const { formatMoney } = useFormat();
  const getShopLabel = useShopLabel();
  const brand = useBrandCaption()(deal.product);
  const openProduct = useOpenProduct();
  const sizeSystem = usePreferencesStore((preferences) => preferences.sizeSystem);

  const isApproximate = deal.currency !== deal.shopCurrency;
  const price = formatMoney(deal.newPriceCents, deal.currency, { isApproximate });
  const oldPrice = formatMoney(deal.oldPriceCents, deal.currency);
  const drop = formatDrop(t, deal.dropPct);
  const size =
    deal.isInRequestedSize || deal.sizeCount === 1
      ? formatSize(deal.size, sizeSystem)
      : t('sizeCount', { count: deal.sizeCount });
  const shop = getShopLabel(deal);
  const name = `${brand} ${getProductName(deal.product)}`;

  return {
    brand,
    price,
    oldPrice,
    shop,
    size,
    drop,
    accessibilityLabel: t('dealLabel', { name, price, oldPrice, drop, shop, size }),
    openDeal: () => openProduct(deal.product, deal.size.key),
  };
}
