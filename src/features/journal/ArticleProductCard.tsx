import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ProductRow } from '@/components/ProductRow';
import { Text } from '@/components/Text';
import { formatSize } from '@/features/sizes/formatSize';
import { useFormat } from '@/i18n/useFormat';
import { useShopLabel } from '@/i18n/useShopLabel';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import type { Schemas } from '@/services/api/types';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

export function ArticleProductCard({ product }: { product: Schemas['PricedProduct'] }) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatOfferPrice } = useFormat();
  const getShopLabel = useShopLabel();
  const openProduct = useOpenProduct();
  const sizeSystem = usePreferencesStore((preferences) => preferences.sizeSystem);
  const { bestOffer: offer, isSizeApplied } = product;

  const noOfferText = t(isSizeApplied ? 'product.noOffersInSize' : 'common:noOffers');

  return (
    <Card padding={spacing.sm} onPress={() => openProduct(product)} testID="article-product">
      <ProductRow
        product={product}
        size={offer && isSizeApplied ? formatSize(offer.size, sizeSystem) : undefined}
        detail={offer ? getShopLabel(offer) : noOfferText}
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
