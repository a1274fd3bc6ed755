import { addEventListener, getInitialURL } from 'expo-linking';

import type { Links } from '../DeviceServices';

export const expoLinks: Links = {
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
