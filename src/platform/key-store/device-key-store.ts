import { base64 } from '@scure/base';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod/v4';

import type { EncryptionKey } from './key-store';
import { createLocalKeyStore } from './local-key-store';

/** expo-secure-store cannot enumerate its items, so this one lists every stored `keyId`. */
const INDEX_ITEM = 'encryption-key-ids';

/** Unlike the THIS_DEVICE_ONLY classes, this one moves to a new iPhone. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED };

const indexSchema = z.array(z.string());

function getItemName(keyId: string): string {
  return `encryption-key.${keyId}`;
}

async function readKeyIds(): Promise<string[]> {
  const index = await SecureStore.getItemAsync(INDEX_ITEM, OPTIONS);
  return index === null ? [] : indexSchema.parse(JSON.parse(index));
}

async function readKey(keyId: string): Promise<EncryptionKey | null> {
  const encodedKey = await SecureStore.getItemAsync(getItemName(keyId), OPTIONS);
  return encodedKey === null ? null : { keyId, bytes: base64.decode(encodedKey) };
}

export const deviceKeyStore = createLocalKeyStore({
  async listKeys() {
    const keys = await Promise.all((await readKeyIds()).map(readKey));
    return keys.filter((key) => key !== null);
  },

  // The index is written first and deleted last, so an interruption leaves no unlisted key.
  async saveKey({ keyId, bytes }) {
    const keyIds = new Set(await readKeyIds()).add(keyId);
    await SecureStore.setItemAsync(INDEX_ITEM, JSON.stringify([...keyIds]), OPTIONS);
    await SecureStore.setItemAsync(getItemName(keyId), base64.encode(bytes), OPTIONS);
  },

  async deleteAllKeys() {
    for (const keyId of await readKeyIds()) {
      await SecureStore.deleteItemAsync(getItemName(keyId), OPTIONS);
    }
    await SecureStore.deleteItemAsync(INDEX_ITEM, OPTIONS);
  },
});
