import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import { blockStoreKeyStore } from './block-store-key-store';
import { deviceCloudKeyStore } from './device-cloud-key-store';
import { icloudKeyStore } from './icloud-key-store';

const mockBlockStore = {
  readEntries: jest.fn(),
  isEndToEndEncryptionAvailable: jest.fn(),
  writeEntry: jest.fn(),
  deleteEntries: jest.fn(),
};
jest.mock('../../../modules/block-store', () => ({ getBlockStoreModule: () => mockBlockStore }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED: 'when-unlocked' },
  getAllInternetCredentialServers: jest.fn(),
  getInternetCredentials: jest.fn(),
  hasInternetCredentials: jest.fn(),
  resetInternetCredentials: jest.fn(),
  setInternetCredentials: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const KEY = { keyId: 'first', bytes: Uint8Array.of(1, 2, 3) };
const ITEM_NAME = 'stacktally.encryption-key.first';

beforeEach(() => jest.clearAllMocks());

test('selects the store of the platform', () => {
  expect(deviceCloudKeyStore).toBe(Platform.OS === 'ios' ? icloudKeyStore : blockStoreKeyStore);
});

describe('icloudKeyStore', () => {
  beforeEach(() => {
    keychain.getAllInternetCredentialServers.mockResolvedValue([ITEM_NAME, 'example.com']);
    keychain.hasInternetCredentials.mockResolvedValue(false);
  });

  test('lists the synced keys', async () => {
    const item = { username: 'first', password: 'AQID' } as Keychain.InternetCredentials;
    keychain.getInternetCredentials.mockResolvedValue(item);
    expect(await icloudKeyStore.listKeys()).toEqual([KEY]);
    expect(keychain.getAllInternetCredentialServers).toHaveBeenCalledWith({ cloudSync: true });
    expect(keychain.getInternetCredentials).toHaveBeenCalledWith(ITEM_NAME, { cloudSync: true });
  });

  test('skips an item that is deleted during the read', async () => {
    keychain.getInternetCredentials.mockResolvedValue(false);
    expect(await icloudKeyStore.listKeys()).toEqual([]);
  });

  test('saves a synchronizable item', async () => {
    await icloudKeyStore.saveKey(KEY);
    expect(keychain.setInternetCredentials).toHaveBeenCalledWith(ITEM_NAME, 'first', 'AQID', {
      accessible: 'when-unlocked',
      cloudSync: true,
    });
  });

  test('does not rewrite an existing item', async () => {
    keychain.hasInternetCredentials.mockResolvedValue(true);
    await icloudKeyStore.saveKey(KEY);
    expect(keychain.setInternetCredentials).not.toHaveBeenCalled();
  });

  test('writes nothing after a read error', async () => {
    keychain.hasInternetCredentials.mockRejectedValue(new Error('not allowed'));
    await expect(icloudKeyStore.saveKey(KEY)).rejects.toThrow('not allowed');
    expect(keychain.setInternetCredentials).not.toHaveBeenCalled();
  });

  test('deletes only key items', async () => {
    await icloudKeyStore.deleteAllKeys();
    expect(keychain.resetInternetCredentials.mock.calls).toEqual([
      [{ server: ITEM_NAME, cloudSync: true }],
    ]);
  });
});

describe('blockStoreKeyStore', () => {
  beforeEach(() => {
    mockBlockStore.readEntries.mockResolvedValue({ [ITEM_NAME]: 'AQID', other: 'value' });
    mockBlockStore.isEndToEndEncryptionAvailable.mockResolvedValue(true);
  });

  test('lists the stored keys', async () => {
    expect(await blockStoreKeyStore.listKeys()).toEqual([KEY]);
  });

  test.each([true, false])(
    'sets shouldBackUp to end-to-end availability %s',
    async (isAvailable) => {
      mockBlockStore.readEntries.mockResolvedValue({});
      mockBlockStore.isEndToEndEncryptionAvailable.mockResolvedValue(isAvailable);
      await blockStoreKeyStore.saveKey(KEY);
      expect(mockBlockStore.writeEntry).toHaveBeenCalledWith(ITEM_NAME, 'AQID', isAvailable);
    },
  );

  test('keeps the bytes of a stored keyId', async () => {
    await blockStoreKeyStore.saveKey({ keyId: 'first', bytes: Uint8Array.of(9) });
    expect(mockBlockStore.writeEntry).toHaveBeenCalledWith(ITEM_NAME, 'AQID', true);
  });

  test('rejects when the store is full', async () => {
    mockBlockStore.writeEntry.mockRejectedValueOnce(new Error('TOO_MANY_ENTRIES'));
    await expect(blockStoreKeyStore.saveKey(KEY)).rejects.toThrow('TOO_MANY_ENTRIES');
  });

  test('deletes only key entries', async () => {
    await blockStoreKeyStore.deleteAllKeys();
    expect(mockBlockStore.deleteEntries).toHaveBeenCalledWith([ITEM_NAME]);
  });

  test('makes no delete request without entries', async () => {
    mockBlockStore.readEntries.mockResolvedValue({});
    await blockStoreKeyStore.deleteAllKeys();
    expect(mockBlockStore.deleteEntries).not.toHaveBeenCalled();
  });
});
