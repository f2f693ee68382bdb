import { useTranslation } from 'react-i18next';

import { findBestListing, isSizeListed } from '@/features/product/listings';
import { useFormat } from '@/i18n/useFormat';
import type { Schemas } from '@/services/api/types';

import { buildSizeOption } from './buildSizeOption';
import type { SizeSystem } from './formatSize';
import type { SizeOption } from './SizeChip';
import { SizePicker, type SizePickerProps } from './SizePicker';

interface ProductSizePickerProps extends Pick<SizePickerProps, 'value' | 'onChange' | 'layout'> {
  product: Schemas['ProductDetail'];
  system: SizeSystem;
}

/** "Any size" and each of a product's sizes, with its best price. */
export function ProductSizePicker({ product, system, ...props }: ProductSizePickerProps) {
  const { t } = useTranslation(['sizes', 'common']);
  const { formatOfferPrice } = useFormat();

  const addPrice = (option: SizeOption): SizeOption => {
    const listing = findBestListing(product, option.key);
    const detail = listing
      ? formatOfferPrice(listing)
      : t(isSizeListed(product, option.key) ? 'common:soldOut' : 'common:noOffers');
    const isPreferred = option.key !== null && product.preferredSizeKeys?.includes(option.key);
    const accessibilityLabel = [option.accessibilityLabel, detail, isPreferred && t('yourSize')]
      .filter(Boolean)
      .join(', ');
    return { ...option, detail, accessibilityLabel, isPreferred, isSoldOut: !listing };
  };

  const options = [
    { key: null, label: t('any'), accessibilityLabel: t('anySize') },
    ...product.sizes.map((size) => buildSizeOption(size, system, product.sizes)),
  ];
  return <SizePicker label={t('size')} options={options.map(addPrice)} {...props} />;
}
