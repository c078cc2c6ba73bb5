// Keys travel only through the platform's cloud keychain, never through the sync server.
import type { KeyStore } from '@/platform/key-store/key-store';

import { throwIfAborted, type SyncRun } from './sync-run';

/** Resolves to false when a keychain is unavailable, which does not stop records from syncing. */
async function copyKeys(run: SyncRun, source: KeyStore, target: KeyStore): Promise<boolean> {
  try {
    for (const key of await source.listKeys()) {
      throwIfAborted(run);
      await target.saveKey(key);
    }
    return true;
  } catch {
    return false;
  }
}

export function importCloudKeys(run: SyncRun): Promise<boolean> {
  return copyKeys(run, run.dependencies.cloudKeyStore, run.dependencies.keyStore);
}

export function publishLocalKeys(run: SyncRun): Promise<boolean> {
  return copyKeys(run, run.dependencies.keyStore, run.dependencies.cloudKeyStore);
}
