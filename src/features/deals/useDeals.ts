import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cursorPaging } from '@/services/api/paging';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { usePriceParameters } from '@/stores/preferencesStore';

export type Deal = Schemas['DealItem'];

export interface DealFilters {
  category: Schemas['Category'] | null;
  isMySizeOnly: boolean;
}

const QUERY_KEY = 'deals';

export function useDeals({ category, isMySizeOnly }: DealFilters) {
  const api = useApi();
  const query = {
    ...usePriceParameters(),
    category: category ?? undefined,
    mySizeOnly: isMySizeOnly,
  };
  return useInfiniteQuery({
    queryKey: [QUERY_KEY, query],
    queryFn: ({ pageParam, signal }) =>
      api.get('/deals', { query: { ...query, cursor: pageParam }, signal }),
    ...cursorPaging,
  });
}

/** Refetches stale deals when the screen gains focus. Returns a function that refetches all. */
export function useDealsRefresh() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    void queryClient.refetchQueries(
      { queryKey: [QUERY_KEY], type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }, [isFocused, queryClient]);
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}
