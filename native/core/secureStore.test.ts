import * as ExpoSecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

test('a token stays readable for background sync on a locked phone', async () => {
  await secureStore.setItem('refreshToken', 'token');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'token', {
    keychainAccessible: 'after-first-unlock',
  });
});
