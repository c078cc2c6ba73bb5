import { base64 } from '@scure/base';

import { getBlockStoreModule } from '../../../modules/block-store';
import type { KeyStore } from './key-store';

const ENTRY_PREFIX = 'stacktally.encryption-key.';

async function listEntries(): Promise<[name: string, encodedKey: string][]> {
  const entries = Object.entries(await getBlockStoreModule().readEntries());
  return entries.filter(([name]) => name.startsWith(ENTRY_PREFIX));
}

export const blockStoreKeyStore: KeyStore = {
  async listKeys() {
    return (await listEntries()).map(([name, encodedKey]) => ({
      keyId: name.slice(ENTRY_PREFIX.length),
      bytes: base64.decode(encodedKey),
    }));
  },

  async saveKey({ keyId, bytes }) {
    const blockStore = getBlockStoreModule();
    const name = ENTRY_PREFIX + keyId;
    const storedKey = (await blockStore.readEntries())[name];
    // A key goes to Google's backup only end-to-end encrypted, which needs a screen lock. A stored
    // key is written again, so its backup starts after the user adds one.
    const shouldBackUp = await blockStore.isEndToEndEncryptionAvailable();
    await blockStore.writeEntry(name, storedKey ?? base64.encode(bytes), shouldBackUp);
  },

  async deleteAllKeys() {
    const names = (await listEntries()).map(([name]) => name);
    if (names.length > 0) await getBlockStoreModule().deleteEntries(names);
  },
};
