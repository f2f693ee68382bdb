import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network, Unsubscribe } from '../types';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The connectivity API can be wrong in both directions, so requests are always attempted.
      // A failure is shown at once, with Retry.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches stale and failed queries when the app is foregrounded or the network returns. */
export function subscribeToRefetchTriggers(network: Network): Unsubscribe {
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    // The manager starts as online and ignores a repeated value, which would hide the first
    // connection of an app that was launched offline.
    onlineManager.setOnline(false);
    onlineManager.setOnline(isOnline);
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
