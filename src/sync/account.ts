import { countRecords } from '@/db/records/read-records';
import { updateSettings } from '@/db/repositories/settings';
import { findSyncState, resetSyncState } from '@/db/repositories/sync-state';
import type { SqlExecutor } from '@/db/sql-executor';
import { UserFacingError } from '@/domain/errors';
import { RECORD_TYPES } from '@/domain/records/record-types';

import { listPendingCloudWipes, setPendingCloudWipe } from './pending-cloud-wipe';
import { loadSession, revokeToken, saveSession, type Session } from './session';
import type { SyncContext } from './sync-run';

/** True when signing in would upload data that this device synced with a different account. */
export async function needsUploadConsent(
  executor: SqlExecutor,
  session: Session,
): Promise<boolean> {
  const state = await findSyncState(executor);
  if (!state || state.accountId === session.accountId) return false;
  for (const type of RECORD_TYPES) {
    if ((await countRecords(executor, type)) > 0) return true;
  }
  return false;
}

/** Stores the session and turns sync on. The same account keeps its cursor and generation. */
export async function signIn(
  { database, dependencies }: SyncContext,
  session: Session,
): Promise<void> {
  const { accountId, email } = session;
  for (const wipe of await listPendingCloudWipes(dependencies)) {
    // An address gets a new account only after its earlier one was deleted, with all its data.
    if (wipe.email === email && wipe.accountId !== accountId) {
      await setPendingCloudWipe(dependencies, wipe.accountId, null);
    }
  }
  await saveSession(dependencies, session);
  await database.transaction(async (transaction) => {
    if ((await findSyncState(transaction))?.accountId !== accountId) {
      await resetSyncState(transaction, { accountId, email, generation: null });
    }
    await updateSettings(transaction, { syncEnabled: true });
  });
}

/** Keeps the local data, its queue and the cursor. Does not wait for the server. */
export async function signOut(context: SyncContext): Promise<void> {
  const session = await loadSession(context.dependencies);
  await discardSession(context);
  if (session) void revokeToken(context.api, session.token);
}

/** Deletes the account and its cloud copy, and keeps the local data. */
export async function deleteAccount(context: SyncContext): Promise<void> {
  const session = await loadSession(context.dependencies);
  if (!session) throw new UserFacingError('Sign in again to delete your account.');
  await context.api.deleteAccount(session);
  await setPendingCloudWipe(context.dependencies, session.accountId, null);
  await discardSession(context);
}

/** Accepts the wipe that led to `generation`, and queues all local data for upload. */
export function queueUploadAfterWipe({ database }: SyncContext, generation: number): Promise<void> {
  return database.transaction(async (transaction) => {
    const state = await findSyncState(transaction);
    if (state) await resetSyncState(transaction, { ...state, generation });
  });
}

async function discardSession({ database, dependencies }: SyncContext): Promise<void> {
  await updateSettings(database, { syncEnabled: false });
  await dependencies.secureStorage.removeItem('session');
}
