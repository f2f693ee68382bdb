import { useState } from 'react';

import type { SizeSystem } from '@/features/sizes/formatSize';
import { getSizePreferenceKey, useSizePreference } from '@/features/sizes/useSizePreference';
import type { ProductPreview, StackParamList } from '@/navigation/routes';
import type { Schemas } from '@/services/api/types';

import type { SizeChoice } from './selection';

interface PageState {
  productId: string;
  preview: ProductPreview | undefined;
  /** Where to return when the chosen colourway cannot be loaded. */
  previousColourway: { productId: string; preview: ProductPreview } | undefined;
  sizeChoice: SizeChoice;
  isScanned: boolean;
  system: SizeSystem;
}

/** What the user has picked on the page. New route parameters, or a new own size, reset it. */
export function useProductPageState(params: StackParamList['Product']) {
  const preference = useSizePreference();
  const preferenceKey = getSizePreferenceKey(preference);
  const initialState: PageState = {
    productId: params.productId,
    preview: params.preview,
    previousColourway: undefined,
    sizeChoice: params.sizeKey,
    isScanned: params.isScanned ?? false,
    system: preference.sizeSystem,
  };
  const [page, setPage] = useState(initialState);
  const [inputs, setInputs] = useState({ params, preferenceKey });
  const updatePage = (changes: Partial<PageState>) =>
    setPage((previous) => ({ ...previous, ...changes }));

  if (inputs.params !== params || inputs.preferenceKey !== preferenceKey) {
    setInputs({ params, preferenceKey });
    updatePage(
      inputs.params === params
        ? { sizeChoice: undefined, isScanned: false, system: preference.sizeSystem }
        : initialState,
    );
  }

  const openColourway = (
    product: Schemas['ProductSummary'],
    { id, colourway, imageUrl }: Schemas['Colourway'],
  ) =>
    updatePage({
      productId: id,
      preview: { brand: product.brand, model: product.model, colourway, imageUrl },
      previousColourway: { productId: product.id, preview: product },
      isScanned: false,
    });
  return { page, updatePage, openColourway };
}
