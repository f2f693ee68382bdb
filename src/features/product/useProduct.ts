import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSnapshot } from '@/features/recent/productSnapshot';
import { useStoredProduct } from '@/features/recent/useStoredProduct';
import { ONE_SIZE_KEY } from '@/features/sizes/formatSize';
import {
  getSizePreferenceKey,
  type SizePreference,
  useSizePreference,
} from '@/features/sizes/useSizePreference';
import { hasErrorCode } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { usePriceParameters } from '@/stores/preferencesStore';

import { matchStoredSizes } from './matchStoredSizes';

/** A weak signal can recover without any connectivity event. */
const RECOVERY_INTERVAL_MS = 15_000;
const MAX_SIZE_KEY_LENGTH = 40;

/** An unknown id, or one that is not a UUID, as a damaged link has. */
function isNotFoundError(error: unknown): boolean {
  if (hasErrorCode(error, 'product_not_found')) return true;
  const fieldErrors = hasErrorCode(error, 'validation_failed') ? error.body.errors : undefined;
  return Array.isArray(fieldErrors) && fieldErrors.some(({ field }) => field === 'path.product_id');
}

function getDisplayedProduct(
  { product, sizePreferenceKey }: ProductSnapshot,
  preference: SizePreference,
  oneSizeLabel: string,
): Schemas['ProductDetail'] {
  return {
    ...product,
    sizes: product.sizes.map((size) =>
      size.key === ONE_SIZE_KEY ? { ...size, label: oneSizeLabel } : size,
    ),
    preferredSizeKeys:
      sizePreferenceKey === getSizePreferenceKey(preference)
        ? product.preferredSizeKeys
        : matchStoredSizes(product, preference),
  };
}

/**
 * A product with its offers in every size. `data` is the copy among the recent products until a
 * request succeeds; `error` then tells why it is old, and `dataUpdatedAt` since when.
 * `initialSizeKey` only sets the size in which the response prices the colourways.
 */
export function useProduct(productId: string | undefined, initialSizeKey?: string) {
  const { t } = useTranslation('sizes');
  const api = useApi();
  const { clock, network } = useServices();
  const parameters = {
    ...usePriceParameters(),
    sizeKey: initialSizeKey?.slice(0, MAX_SIZE_KEY_LENGTH) || undefined,
  };
  const preference = useSizePreference();
  const stored = useStoredProduct(productId);

  const { data, error, errorUpdateCount, isFetching, isPending, refetch } = useQuery({
    queryKey: ['product', productId, parameters],
    queryFn: async ({ signal }): Promise<ProductSnapshot> => ({
      product: await api.get('/products/{product_id}', {
        path: { product_id: productId ?? '' },
        query: parameters,
        signal,
      }),
      fetchedAt: clock.now().getTime(),
      sizePreferenceKey: getSizePreferenceKey(preference),
    }),
    enabled: productId !== undefined,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.error && (state.data ?? stored.data) ? RECOVERY_INTERVAL_MS : false,
  });

  // Only a failed request proves an outage, so losing the connection triggers one.
  useEffect(() => {
    if (productId === undefined) return;
    return network.subscribe((isOnline) => void (isOnline || refetch()));
  }, [network, productId, refetch]);

  // A query without data forgets its error while it retries, but the stored copy is still old.
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);
  const isRetrying = isPending && errorUpdateCount > 0;

  const isNotFound = isNotFoundError(error);
  const snapshot = isNotFound ? undefined : (data ?? stored.data);
  const visibleError = snapshot && isRetrying ? lastError : error;
  return {
    data: snapshot ? getDisplayedProduct(snapshot, preference, t('oneSize')) : undefined,
    dataUpdatedAt: snapshot?.fetchedAt ?? 0,
    // Withheld until storage was read, so that an error view does not flash before the copy.
    error: !snapshot && stored.isLoading ? null : visibleError,
    /** The server's response for the current preferences, once there is one. */
    fetchedSnapshot: data,
    isFetching,
    isNotFound,
    refetch,
  };
}

export type ProductQuery = ReturnType<typeof useProduct>;
