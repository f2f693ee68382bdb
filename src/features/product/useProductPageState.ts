import { useState } from 'react';

import type { SizeSystem } from '@/features/sizes/formatSize';
import { getSizePreferenceKey, useSizePreference } from '@/features/sizes/useSizePreference';
import type { ProductPreview, StackParamList } from '@/navigation/routes';

import type { SizeChoice } from './selection';

interface PageState {
  productId: string;
  preview: ProductPreview | undefined;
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
    sizeChoice: params.sizeKey,
    isScanned: params.isScanned ?? false,
    system: preference.sizeSystem,
  };
  const [state, setState] = useState(initialState);
  const [inputs, setInputs] = useState({ params, preferenceKey });
  const updateState = (changes: Partial<PageState>) =>
    setState((previous) => ({ ...previous, ...changes }));

  if (inputs.params !== params || inputs.preferenceKey !== preferenceKey) {
    setInputs({ params, preferenceKey });
    updateState(
      inputs.params === params
        ? { sizeChoice: undefined, isScanned: false, system: preference.sizeSystem }
        : initialState,
    );
  }
  return [state, updateState] as const;
}
