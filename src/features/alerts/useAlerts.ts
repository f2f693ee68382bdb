import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { useOfflineQuery } from '@/services/api/useOfflineQuery';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useUserKey } from '@/stores/sessionStore';

import { type Alert, alertListSchema, firedAlertListSchema } from './alertSchemas';

const ROOT_KEY = 'alerts';

function useAlertsQueryOptions() {
  const api = useApi();
  const userKey = useUserKey();
  return {
    queryKey: [ROOT_KEY, userKey, 'list'],
    queryFn: ({ signal }: { signal: AbortSignal }) => api.get('/alerts', { signal }),
  };
}

/** The user's alerts, readable offline. */
export function useAlerts() {
  return useOfflineQuery({
    ...useAlertsQueryOptions(),
    storage: { name: 'alerts', version: 1, schema: alertListSchema },
  });
}

/** One product's alerts. It touches no storage, so that every row of a list can call it. */
export function useProductAlerts(productId: string): Alert[] {
  const { data } = useQuery(useAlertsQueryOptions());
  return data?.items.filter((alert) => alert.productId === productId) ?? [];
}

/** The latest fired alerts, readable offline. */
export function useFiredAlerts() {
  const api = useApi();
  return useOfflineQuery({
    queryKey: [ROOT_KEY, useUserKey(), 'fired'],
    queryFn: ({ signal }) => api.get('/notifications', { signal }),
    storage: { name: 'firedAlerts', version: 1, schema: firedAlertListSchema },
  });
}

/** The current price and what each threshold would make of it. */
export function useAlertOptions(productId: string, sizeKey: string | null, isEnabled: boolean) {
  const api = useApi();
  const country = usePreferencesStore((preferences) => preferences.country);
  return useQuery({
    queryKey: ['alertOptions', productId, sizeKey, country],
    queryFn: ({ signal }) =>
      api.get('/products/{product_id}/alert-options', {
        path: { product_id: productId },
        query: { country, size: sizeKey ?? undefined },
        signal,
      }),
    enabled: isEnabled,
    staleTime: 0,
    // By default only a change in a property that was already read renders again. The sheet's
    // content mounts late, so it would miss an error that arrives before it first reads `error`.
    notifyOnChangeProps: 'all',
  });
}

/** Which channels the server can send on. */
export function useChannelsQueryOptions() {
  const api = useApi();
  return queryOptions({
    queryKey: ['alertChannels'],
    queryFn: ({ signal }) => api.get('/notifications/channels', { signal }),
  });
}

export function useAlertCache() {
  const queryClient = useQueryClient();
  const { queryKey } = useAlertsQueryOptions();
  const refreshAlerts = () => void queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });

  /** Shows a change that the server confirmed at once, and then loads the lists again. */
  function updateAlerts(getItems: (items: Alert[]) => Alert[]): void {
    queryClient.setQueryData<Schemas['AlertList']>(
      queryKey,
      (list) => list && { ...list, items: getItems(list.items) },
    );
    refreshAlerts();
  }

  return {
    refreshAlerts,
    removeAlert: (id: string) => updateAlerts((items) => items.filter((item) => item.id !== id)),
    putAlert: (alert: Alert, replacedId?: string) =>
      updateAlerts((items) =>
        items.some((item) => item.id === alert.id)
          ? items.map((item) => (item.id === alert.id ? alert : item))
          : [alert, ...items.filter((item) => item.id !== replacedId)],
      ),
  };
}
