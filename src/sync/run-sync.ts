import { getSettings } from '@/db/repositories/settings';
import { findSyncState, updateSyncState } from '@/db/repositories/sync-state';

import { ApiError } from './api-error';
import { finishPendingCloudWipes } from './pending-cloud-wipe';
import { pullRecords } from './pull-records';
import { pushRecords } from './push-records';
import { loadSession } from './session';
import { importCloudKeys, publishLocalKeys } from './sync-keys';
import { downloadMissingLogos, uploadPendingLogos } from './sync-logos';
import { commitUnlessAborted, type SyncRun } from './sync-run';

export type SyncOutcome =
  | { status: 'off' }
  | { status: 'synced'; hasUnfinishedLogos: boolean; areKeysShared: boolean }
  | { status: 'offline' }
  | { status: 'failed'; retryAfterMs?: number }
  | { status: 'sign-in-required' }
  /** Another device wiped the account, whose generation is now `generation`. */
  | { status: 'cloud-wiped'; generation: number };

/** Runs one sync: pending wipes, then pull, then push. Every failure becomes an outcome. */
export async function runSync(run: SyncRun): Promise<SyncOutcome> {
  try {
    return await runSteps(run);
  } catch (error) {
    return toFailureOutcome(error);
  }
}

async function runSteps(run: SyncRun): Promise<SyncOutcome> {
  const { syncEnabled } = await getSettings(run.database);
  const session = await loadSession(run.dependencies);
  await finishPendingCloudWipes(run, session);
  if (!syncEnabled) return { status: 'off' };

  const state = await findSyncState(run.database);
  if (!session || session.accountId !== state?.accountId) return { status: 'sign-in-required' };
  const authorizedRun = { ...run, token: session.token };

  const areKeysImported = await importCloudKeys(run);
  const generation = await pullRecords(authorizedRun, state);
  // Only after the pull has shown that no wipe, which deletes the cloud keys, has happened.
  const areKeysPublished = await publishLocalKeys(run);
  await pushRecords(authorizedRun, generation);
  const areLogosUploaded = await uploadPendingLogos(authorizedRun, generation);
  const areLogosDownloaded = await downloadMissingLogos(authorizedRun);

  await commitUnlessAborted(run, (transaction) =>
    updateSyncState(transaction, { lastSyncedAt: transaction.clock.now() }),
  );
  return {
    status: 'synced',
    hasUnfinishedLogos: !areLogosUploaded || !areLogosDownloaded,
    areKeysShared: areKeysImported && areKeysPublished,
  };
}

function toFailureOutcome(error: unknown): SyncOutcome {
  if (!(error instanceof ApiError)) return { status: 'failed' };
  const { status, problem, retryAfterMs } = error;
  if (status === null) return { status: 'offline' };
  if (status === 401) return { status: 'sign-in-required' };
  if (problem?.code === 'stale_generation' && problem.generation !== undefined) {
    return { status: 'cloud-wiped', generation: problem.generation };
  }
  return { status: 'failed', retryAfterMs };
}
