import { base64 } from '@scure/base';
import {
  ACCESSIBLE,
  getAllInternetCredentialServers,
  getInternetCredentials,
  hasInternetCredentials,
  resetInternetCredentials,
  setInternetCredentials,
} from 'react-native-keychain';

import type { EncryptionKey, KeyStore } from './key-store';

// Keys are internet password items, the only synced class that react-native-keychain enumerates.
const SERVER_PREFIX = 'stacktally.encryption-key.';

async function listServers(): Promise<string[]> {
  const servers = await getAllInternetCredentialServers({ cloudSync: true });
  return servers.filter((server) => server.startsWith(SERVER_PREFIX));
}

async function readKey(server: string): Promise<EncryptionKey | null> {
  const item = await getInternetCredentials(server, { cloudSync: true });
  return item ? { keyId: item.username, bytes: base64.decode(item.password) } : null;
}

export const icloudKeyStore: KeyStore = {
  async listKeys() {
    const keys = await Promise.all((await listServers()).map(readKey));
    return keys.filter((key) => key !== null);
  },

  async saveKey({ keyId, bytes }) {
    const server = SERVER_PREFIX + keyId;
    // A write first deletes the existing item, and iCloud would sync that deletion.
    if (await hasInternetCredentials({ server, cloudSync: true })) return;
    await setInternetCredentials(server, keyId, base64.encode(bytes), {
      accessible: ACCESSIBLE.WHEN_UNLOCKED,
      cloudSync: true,
    });
  },

  async deleteAllKeys() {
    for (const server of await listServers()) {
      await resetInternetCredentials({ server, cloudSync: true });
    }
  },
};
