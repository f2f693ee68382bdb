import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { ResponseBody } from '@/services/api/operationTypes';
import { cursorPaging, listPageItems } from '@/services/api/paging';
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
    ...cursorPaging,
    placeholderData: keepPreviousData,
    select: listProducts,
  });
}

function listProducts(data: { pages: ResponseBody<'get', '/products'>[] }) {
  return listPageItems(data, (product) => product.id);
}
