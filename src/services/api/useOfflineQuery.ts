import { type QueryFunction, type QueryKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod/v3';

import { useUserKey } from '@/stores/sessionStore';
import { readStoredValue, writeStoredValue } from '@/stores/storedValue';

interface OfflineQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data>;
  refetchOnMount?: boolean | 'always';
  /** One stored result per `name`. Raise `version` when the shape of `Data` changes. */
  storage: { name: string; version: number; schema: z.ZodType<Data, z.ZodTypeDef, unknown> };
}

/**
 * `useQuery`, with the current user's last result kept on the phone. `data` is the stored result
 * until a request succeeds; `error` then tells why it is old, and `dataUpdatedAt` since when.
 */
export function useOfflineQuery<Data>({ storage, ...queryOptions }: OfflineQueryOptions<Data>) {
  const userKey = useUserKey();
  const { version } = storage;
  const storageKey = `lastResult.${storage.name}`;

  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(queryOptions);
  const stored = useQuery({
    queryKey: [storageKey, userKey],
    queryFn: () =>
      readStoredValue(
        storageKey,
        version,
        z.object({ userKey: z.literal(userKey), savedAt: z.number(), data: storage.schema }),
      ),
    enabled: data === undefined,
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(() => {
    if (data === undefined) return;
    void writeStoredValue(storageKey, version, { userKey, savedAt: dataUpdatedAt, data });
  }, [data, storageKey, dataUpdatedAt, userKey, version]);

  if (data !== undefined) return { data, dataUpdatedAt, error, isFetching, refetch };
  return {
    data: stored.data?.data,
    dataUpdatedAt: stored.data?.savedAt ?? 0,
    // Withheld until storage was read, so that an error view does not flash before the list.
    error: stored.isPending ? null : error,
    isFetching,
    refetch,
  };
}
