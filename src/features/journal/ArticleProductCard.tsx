import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ProductRow } from '@/components/ProductRow';
import { Text } from '@/components/Text';
import { formatSize } from '@/features/sizes/formatSize';
import { useFormat } from '@/i18n/useFormat';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import type { Schemas } from '@/services/api/types';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

export function ArticleProductCard({ product }: { product: Schemas['PricedProduct'] }) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatMoney, formatOfferPrice } = useFormat();
  const openProduct = useOpenProduct();
  const sizeSystem = usePreferencesStore((preferences) => preferences.sizeSystem);
  const { bestOffer: offer, isSizeApplied } = product;

  const getDetail = () => {
    if (!offer) return isSizeApplied ? t('product.noOffersInSize') : t('common:noOffers');
    if (offer.currency === offer.shopCurrency) return offer.shop.name;
    return `${offer.shop.name} · ${formatMoney(offer.shopPriceCents, offer.shopCurrency)}`;
  };

  return (
    <Card padding={spacing.sm} onPress={() => openProduct(product)} testID="article-product">
      <ProductRow
        product={product}
        size={offer && isSizeApplied ? formatSize(offer.size, sizeSystem) : undefined}
        detail={getDetail()}
        prices={
          offer && (
            <>
              <Text variant="caption" color="textSecondary">
                {t('product.bestPrice')}
              </Text>
              <Text variant="subtitle">{formatOfferPrice(offer)}</Text>
            </>
          )
        }
      />
    </Card>
  );
}
