import { type QueryKey, useQuery } from '@tanstack/react-query';

const RETRY_INTERVAL_MS = 20_000;

/**
 * Calls `sync` on mount, when `syncKey` changes, on foreground and on reconnection, and again at
 * an interval while it rejects.
 */
export function useBackgroundSync(syncKey: QueryKey, sync: () => Promise<void>): void {
  useQuery({
    queryKey: syncKey,
    queryFn: () => sync().then(() => null),
    staleTime: 0,
    gcTime: 0,
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}
