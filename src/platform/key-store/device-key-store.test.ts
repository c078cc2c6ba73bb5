import * as SecureStore from 'expo-secure-store';

import { deviceKeyStore } from './device-key-store';

const mockItems = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED: 'when-unlocked',
  getItemAsync: jest.fn(async (name: string) => mockItems.get(name) ?? null),
  setItemAsync: jest.fn(async (name: string, value: string) => mockItems.set(name, value)),
  deleteItemAsync: async (name: string) => mockItems.delete(name),
}));

const FIRST_KEY = { keyId: 'first', bytes: Uint8Array.of(1, 2, 3) };
const SECOND_KEY = { keyId: 'second', bytes: Uint8Array.of(4, 5, 6) };

beforeEach(() => mockItems.clear());

test('stores a key in its own item, in a class that moves to a new iPhone', async () => {
  await deviceKeyStore.saveKey(FIRST_KEY);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('encryption-key.first', 'AQID', {
    keychainAccessible: 'when-unlocked',
  });
});

test('keeps both of two concurrently saved keys', async () => {
  await Promise.all([deviceKeyStore.saveKey(FIRST_KEY), deviceKeyStore.saveKey(SECOND_KEY)]);
  expect(await deviceKeyStore.listKeys()).toEqual([FIRST_KEY, SECOND_KEY]);
});

test('does not overwrite a stored keyId', async () => {
  await deviceKeyStore.saveKey(FIRST_KEY);
  await deviceKeyStore.saveKey({ ...SECOND_KEY, keyId: 'first' });
  expect(await deviceKeyStore.listKeys()).toEqual([FIRST_KEY]);
});

test('writes nothing after a keychain read error', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('not allowed'));
  await expect(deviceKeyStore.getOrCreateKey(() => FIRST_KEY)).rejects.toThrow('not allowed');
  expect(mockItems.size).toBe(0);
});

test('saves a key again after an interrupted write', async () => {
  mockItems.set('encryption-key-ids', '["first"]');
  await deviceKeyStore.saveKey(FIRST_KEY);
  expect(await deviceKeyStore.listKeys()).toEqual([FIRST_KEY]);
});

test('notifies subscribers of a new key only', async () => {
  const listener = jest.fn();
  const unsubscribe = deviceKeyStore.subscribe(listener);
  await deviceKeyStore.saveKey(FIRST_KEY);
  await deviceKeyStore.saveKey(FIRST_KEY);
  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('deletes every item', async () => {
  await deviceKeyStore.saveKey(FIRST_KEY);
  await deviceKeyStore.saveKey(SECOND_KEY);
  await deviceKeyStore.deleteAllKeys();
  expect(mockItems.size).toBe(0);
});
