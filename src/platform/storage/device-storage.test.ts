import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from './device-storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores an item in a keychain class that stays on this device', async () => {
  await deviceSecureStorage.setItem('device-id', 'device-1');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('device-id', 'device-1', {
    keychainAccessible: 'this-device-only',
  });
});

test('rejects on a keychain error instead of reporting a missing item', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('keychain is locked'));
  await expect(deviceSecureStorage.getItem('session')).rejects.toThrow('keychain is locked');
});
