import * as SecureStore from 'expo-secure-store';
import { nativeSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

test('writes values that stay readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('sessionToken', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
