import { skipToken, useQuery } from '@tanstack/react-query';

import { STORED_PRODUCT_KEY } from './queryKeys';
import { readSnapshot } from './recentStorage';

/** The offline copy of a product. `data` is null when there is none. */
export function useStoredProduct(productId: string | undefined) {
  const { data, isLoading } = useQuery({
    queryKey: [STORED_PRODUCT_KEY, productId],
    queryFn: productId === undefined ? skipToken : () => readSnapshot(productId),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { data, isLoading };
}
