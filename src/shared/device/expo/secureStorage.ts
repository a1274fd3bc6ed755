import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../DeviceServices';

// The default, WHEN_UNLOCKED, fails for an upload that continues after the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const expoSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
