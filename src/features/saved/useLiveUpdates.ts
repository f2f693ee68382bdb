import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { openLiveConnection } from './liveConnection';

/** Calls `onChange` when a price or stock status of `productIds` changes. */
export function useLiveUpdates(productIds: string[], onChange: () => void): void {
  const { apiUrl, network } = useServices();
  const handleChange = useEffectEvent(onChange);
  const joinedIds = [...productIds].sort().join(',');

  useEffect(() => {
    if (joinedIds === '') return;
    const connection = openLiveConnection(apiUrl, joinedIds.split(','), () => handleChange());
    // A suspended app or a change of network leaves a dead socket that reports no close.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') connection.reconnect();
      if (state === 'background') connection.close();
    });
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline && AppState.currentState === 'active') connection.reconnect();
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      connection.close();
    };
  }, [apiUrl, joinedIds, network]);
}
