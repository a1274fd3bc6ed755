import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { Platform } from 'react-native';

import type { Network } from '../DeviceServices';

export const expoNetwork: Network = {
  // Expo's global fetch rejects the file parts of a React Native FormData.
  httpAdapter: 'xhr',
  openSocket: (url) => new WebSocket(url),
  subscribe(listener) {
    let lastState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android also reports each change of signal strength, which would cut every backoff short.
      if (state.isConnected === lastState?.isConnected && state.type === lastState?.type) return;
      // iOS reports the current state to a new listener. Connected is what a session assumes.
      const isInitialState = Platform.OS === 'ios' && lastState === undefined;
      const isConnected = state.isConnected !== false;
      lastState = state;
      if (!(isInitialState && isConnected)) listener(isConnected);
    });
    return () => subscription.remove();
  },
};
