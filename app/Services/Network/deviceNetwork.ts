import { addNetworkStateListener } from 'expo-network';

import type { Network } from './Network';

export const deviceNetwork: Network = {
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
