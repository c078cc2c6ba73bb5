import type { EncryptionKey } from '@/platform/key-store/key-store';
import { createLocalKeyStore, type LocalKeyStore } from '@/platform/key-store/local-key-store';

export class FakeKeyStore implements LocalKeyStore {
  keys: EncryptionKey[] = [];
  isReadable = true;

  private readonly store = createLocalKeyStore({
    listKeys: async () => {
      if (!this.isReadable) throw new Error('FakeKeyStore.isReadable is false');
      return [...this.keys];
    },
    saveKey: async (key) => {
      this.keys.push(key);
    },
    deleteAllKeys: async () => {
      this.keys = [];
    },
  });

  readonly listKeys = this.store.listKeys;
  readonly getOrCreateKey = this.store.getOrCreateKey;
  readonly saveKey = this.store.saveKey;
  readonly deleteAllKeys = this.store.deleteAllKeys;
  readonly subscribe = this.store.subscribe;
}
