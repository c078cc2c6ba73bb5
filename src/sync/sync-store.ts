import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from '@/platform/app-dependencies';

import { listPendingCloudWipes } from './pending-cloud-wipe';
import type { SyncOutcome } from './run-sync';
import { loadSession } from './session';

/** What screens show of the engine. It holds no token. */
export interface SyncSnapshot {
  /** The last run's outcome; null before the first run ends and after the account changes. */
  outcome: SyncOutcome | null;
  isRunning: boolean;
  hasSession: boolean;
  pendingWipes: { accountId: string; email: string; needsSignIn: boolean }[];
}

export type SyncStore = StoreApi<SyncSnapshot>;

export function createSyncStore(): SyncStore {
  return createStore<SyncSnapshot>(() => ({
    outcome: null,
    isRunning: false,
    hasSession: false,
    pendingWipes: [],
  }));
}

/** Copies the keychain's state into `store`, and resolves to the session's token. */
export async function refreshKeychainState(
  store: SyncStore,
  dependencies: AppDependencies,
): Promise<string | null> {
  const session = await loadSession(dependencies);
  const wipes = await listPendingCloudWipes(dependencies);
  store.setState({
    hasSession: session !== null,
    pendingWipes: wipes.map(({ accountId, email, token }) => ({
      accountId,
      email,
      needsSignIn: token === null && accountId !== session?.accountId,
    })),
  });
  return session?.token ?? null;
}
