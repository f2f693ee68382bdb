import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../types';

export const network: Network = {
  subscribe(listener) {
    let previousState: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const isOnline = isInternetReachable ?? isConnected ?? true;
      // Android also reports capability changes that leave the connection as it is.
      const state = `${type}:${isOnline}`;
      if (state !== previousState) listener(isOnline);
      previousState = state;
    });
    return () => subscription.remove();
  },
};
