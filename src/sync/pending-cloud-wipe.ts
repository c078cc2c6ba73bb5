import { z } from 'zod/v4';

import { findSyncState } from '@/db/repositories/sync-state';
import type { OperationContext } from '@/operations/operation-context';
import type { AppDependencies } from '@/platform/app-dependencies';

import { hasStatus } from './api-error';
import { loadSession, revokeToken, type Session } from './session';
import { throwIfAborted, type SyncRun } from './sync-run';

const pendingWipeSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  idempotencyKey: z.string(),
  /** Null when the session had ended: the wipe then waits for a sign-in to the same account. */
  token: z.string().nullable(),
});

export type PendingCloudWipe = z.infer<typeof pendingWipeSchema>;

export async function listPendingCloudWipes({
  secureStorage,
}: AppDependencies): Promise<PendingCloudWipe[]> {
  const json = await secureStorage.getItem('pending-cloud-wipe');
  return json === null ? [] : z.array(pendingWipeSchema).parse(JSON.parse(json));
}

/** Replaces the account's pending wipe with `wipe`, or removes it when `wipe` is null. */
export async function setPendingCloudWipe(
  dependencies: AppDependencies,
  accountId: string,
  wipe: PendingCloudWipe | null,
): Promise<void> {
  const otherWipes = (await listPendingCloudWipes(dependencies)).filter(
    (other) => other.accountId !== accountId,
  );
  const wipes = wipe ? [...otherWipes, wipe] : otherWipes;
  if (wipes.length === 0) await dependencies.secureStorage.removeItem('pending-cloud-wipe');
  else await dependencies.secureStorage.setItem('pending-cloud-wipe', JSON.stringify(wipes));
}

/** Keeps what `DELETE /sync` needs. Call it before the database is erased; it can be repeated. */
export async function recordPendingCloudWipe({
  database,
  dependencies,
}: OperationContext): Promise<void> {
  const state = await findSyncState(database);
  if (!state) return;
  const { accountId, email } = state;
  const session = await loadSession(dependencies);
  await setPendingCloudWipe(dependencies, accountId, {
    accountId,
    email,
    idempotencyKey: dependencies.cryptography.createUuid(),
    token: session?.accountId === accountId ? session.token : null,
  });
}

/** Rejects unless `session`'s account is left with no pending wipe, so nothing is pulled before it. */
export async function finishPendingCloudWipes(
  run: SyncRun,
  session: Session | null,
): Promise<void> {
  for (const wipe of await listPendingCloudWipes(run.dependencies)) {
    const isCurrentAccount = wipe.accountId === session?.accountId;
    const token = isCurrentAccount ? session.token : wipe.token;
    if (token === null) continue;

    let remainingWipe: PendingCloudWipe | null = null;
    try {
      await run.api.wipeRecords({ token, signal: run.signal }, wipe.idempotencyKey);
    } catch (error) {
      if (isCurrentAccount || !hasStatus(error, 401)) throw error;
      remainingWipe = { ...wipe, token: null };
    }
    throwIfAborted(run);
    await setPendingCloudWipe(run.dependencies, wipe.accountId, remainingWipe);
    if (wipe.token !== null && !remainingWipe) void revokeToken(run.api, wipe.token);
  }
}
