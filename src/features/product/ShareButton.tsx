import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toastStore';
import { useFormat } from '@/i18n/useFormat';
import { buildProductLink } from '@/navigation/deepLinks';
import { useServices } from '@/services/ServicesContext';
import { getProductName } from '@/utils/getProductName';

import type { Selection } from './selection';

export function ShareButton({ selection }: { selection: Selection }) {
  const { t } = useTranslation('product');
  const { formatOfferPrice } = useFormat();
  const { system } = useServices();
  const { product, sizeKey, sizeLabel, bestListing } = selection;

  const shareProduct = () => {
    const name = [`${product.brand} ${getProductName(product)}`, sizeLabel]
      .filter(Boolean)
      .join(', ');
    const summary = bestListing
      ? t('share.message', {
          name,
          price: formatOfferPrice(bestListing),
          shop: bestListing.shop.name,
        })
      : name;
    system
      .share(`${summary}\n${buildProductLink(product.id, sizeKey)}`)
      .catch(() => showToast({ message: t('share.failure') }));
  };

  return <IconButton icon="share-outline" label={t('share.label')} onPress={shareProduct} />;
}
