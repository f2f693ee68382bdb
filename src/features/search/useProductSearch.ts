import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { usePriceParameters } from '@/stores/preferencesStore';

/** Debounce typed text by this long before passing it to `useProductSearch`. */
export const SEARCH_DEBOUNCE_MS = 200;

export interface SearchFilters {
  category?: Schemas['Category'];
  mySizeOnly?: boolean;
}

/**
 * The products that match `query`, or the popular ones for an empty query. While a new query
 * loads, `data` is the previous result and `isPlaceholderData` is true.
 */
export function useProductSearch(query: string, filters: SearchFilters = {}) {
  const api = useApi();
  const parameters = { ...usePriceParameters(), ...filters, query: query.trim() };

  return useInfiniteQuery({
    queryKey: ['productSearch', parameters],
    queryFn: ({ pageParam, signal }) =>
      api.get('/products', { query: { ...parameters, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: listDistinctProducts,
  });
}

/** An ingest between two page requests can move a product onto both pages. */
function listDistinctProducts({ pages }: { pages: { items: Schemas['PricedProduct'][] }[] }) {
  const products = pages.flatMap((page) => page.items);
  return [...new Map(products.map((product) => [product.id, product])).values()];
}
