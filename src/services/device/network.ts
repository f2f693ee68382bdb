import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../types';

export const network: Network = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) =>
      listener(state.isInternetReachable ?? state.isConnected ?? true),
    );
    return () => subscription.remove();
  },
};
