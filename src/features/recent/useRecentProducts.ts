import { useQuery } from '@tanstack/react-query';

import { RECENT_LIST_KEY } from './queryKeys';
import { listRecentProducts, type RecentProduct } from './recentStorage';

/** The products that can be opened offline, most recently opened first. */
export function useRecentProducts(): RecentProduct[] {
  const { data } = useQuery({
    queryKey: RECENT_LIST_KEY,
    queryFn: listRecentProducts,
    staleTime: Infinity,
  });
  return data ?? [];
}
