import { addNetworkStateListener } from 'expo-network';

import type { Network } from '../DeviceServices';

export const expoNetwork: Network = {
  // Expo's global fetch rejects the file parts of a React Native FormData.
  httpAdapter: 'xhr',
  openSocket: (url) => new WebSocket(url),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
