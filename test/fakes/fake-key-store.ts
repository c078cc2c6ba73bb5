import type { EncryptionKey, KeyStore } from '@/platform/key-store/key-store';

export class FakeKeyStore implements KeyStore {
  keys: EncryptionKey[] = [];
  isReadable = true;

  async listKeys(): Promise<EncryptionKey[]> {
    if (!this.isReadable) throw new Error('FakeKeyStore.isReadable is false');
    return [...this.keys];
  }

  async saveKey(key: EncryptionKey): Promise<void> {
    if (!this.keys.some(({ keyId }) => keyId === key.keyId)) this.keys.push(key);
  }

  async deleteAllKeys(): Promise<void> {
    this.keys = [];
  }
}
