import { setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 7, setItemAsync: jest.fn() }));

it('stores values that stay readable while the phone is locked', async () => {
  await expoSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 7 });
});
