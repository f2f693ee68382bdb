import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/services/api/types';

/**
 * Returns a formatter of a product's brand, such as "Nike · Kids". The women's and children's
 * editions of a shoe often have the same name as the men's, which also stands for unisex.
 */
export function useBrandCaption() {
  const { t } = useTranslation('sizes');
  return ({ brand, gender = 'men' }: { brand: string; gender?: Schemas['Gender'] }) =>
    gender === 'men' ? brand : `${brand} · ${t(`gender.${gender}`)}`;
}
