import { createEmitter } from '../emitter';
import { createSerialQueue } from '../serial-queue';
import type { Unsubscribe } from '../unsubscribe';
import type { EncryptionKey, KeyStore } from './key-store';

/** The keys that this device encrypts and decrypts with. Calls run one at a time. */
export interface LocalKeyStore extends KeyStore {
  /** Returns the first key. Stores the result of `createKey` only after a read that found none. */
  getOrCreateKey(createKey: () => EncryptionKey): Promise<EncryptionKey>;
  /** Reports each change to the set of keys. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createLocalKeyStore(keychain: KeyStore): LocalKeyStore {
  const changes = createEmitter();
  const enqueue = createSerialQueue();

  async function addKey(key: EncryptionKey): Promise<EncryptionKey> {
    await keychain.saveKey(key);
    changes.emit();
    return key;
  }

  return {
    subscribe: changes.subscribe,
    listKeys: () => enqueue(() => keychain.listKeys()),
    getOrCreateKey: (createKey) =>
      enqueue(async () => {
        const [firstKey] = await keychain.listKeys();
        return firstKey ?? addKey(createKey());
      }),
    saveKey: (key) =>
      enqueue(async () => {
        const keys = await keychain.listKeys();
        if (!keys.some(({ keyId }) => keyId === key.keyId)) await addKey(key);
      }),
    deleteAllKeys: () =>
      enqueue(async () => {
        await keychain.deleteAllKeys();
        changes.emit();
      }),
  };
}
