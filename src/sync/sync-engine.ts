import { requeueRejectedRecords } from '@/db/repositories/push-queue';
import { updateSettings } from '@/db/repositories/settings';
import type { Unsubscribe } from '@/platform/unsubscribe';

import { deleteAccount, queueUploadAfterWipe, signIn, signOut } from './account';
import { openEventStream } from './event-stream';
import { setPendingCloudWipe } from './pending-cloud-wipe';
import { retryQuarantinedRecords } from './pull-records';
import { createRunScheduler, type RetryRequest } from './run-scheduler';
import { runSync, type SyncOutcome } from './run-sync';
import type { Session } from './session';
import { commitUnlessAborted, type SyncContext, type SyncRun } from './sync-run';
import { createSyncStore, refreshKeychainState } from './sync-store';
import { watchCloudKeys, watchQueue } from './sync-triggers';

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Outcomes after which nothing runs until the user acts or the app is launched again. */
const IDLE_STATUSES: readonly SyncOutcome['status'][] = ['off', 'sign-in-required', 'cloud-wiped'];

/** Decides when to sync. Nothing happens before `start`. */
export function createSyncEngine(context: SyncContext) {
  const { api, database, dependencies } = context;
  const store = createSyncStore();
  const scheduler = createRunScheduler(executeRun);
  let isStarted = false;
  let shouldRetryUnsyncedRecords = true;
  let connections: Unsubscribe[] | null = null;

  function isActive(): boolean {
    const { outcome } = store.getState();
    return isStarted && !(outcome && IDLE_STATUSES.includes(outcome.status));
  }

  function requestSync(): void {
    if (isActive()) scheduler.requestRun();
  }

  function disconnect(): void {
    for (const close of connections ?? []) close();
    connections = null;
  }

  async function executeRun(signal: AbortSignal): Promise<RetryRequest | null> {
    if (!isActive()) return null;
    store.setState({ isRunning: true });
    const { outcome, token } = await attemptSync({ ...context, signal }).catch(() => ({
      outcome: { status: 'failed' } as const,
      token: null,
    }));
    if (signal.aborted) return null;
    store.setState({ outcome, isRunning: false });

    if (outcome.status === 'synced' && token !== null && dependencies.appPresence.isPresent()) {
      connections ??= [openEventStream(api, token, requestSync), watchCloudKeys(context)];
    } else {
      disconnect();
    }
    return getRetryRequest(outcome);
  }

  /** Rejects only when the device's own keychain or database fails. */
  async function attemptSync(run: SyncRun) {
    await refreshKeychainState(store, dependencies);
    if (shouldRetryUnsyncedRecords) {
      shouldRetryUnsyncedRecords = false;
      await commitUnlessAborted(run, async (transaction) => {
        await retryQuarantinedRecords(transaction);
        await requeueRejectedRecords(transaction);
      });
    }
    const outcome = await runSync(run);
    return { outcome, token: await refreshKeychainState(store, dependencies) };
  }

  function handleQueuedChange(): void {
    const { outcome } = store.getState();
    // A backoff for logos alone does not delay records.
    if (outcome?.status === 'synced' || !scheduler.isWaitingToRetry()) requestSync();
  }

  function handlePresence(isPresent: boolean): void {
    if (isPresent) requestSync();
    else disconnect();
  }

  /** A socket on the previous network can stay open and receive nothing. The run opens a new one. */
  function handleNetworkChange(): void {
    disconnect();
    requestSync();
  }

  /** Aborts the current run, applies `change`, and starts over. */
  async function reconfigure(change: () => Promise<void>): Promise<void> {
    disconnect();
    await scheduler.interrupt(() =>
      change().finally(() => {
        store.setState({ outcome: null, isRunning: false });
        requestSync();
      }),
    );
  }

  function start(): Unsubscribe {
    isStarted = true;
    const subscriptions = [
      dependencies.appPresence.subscribe(handlePresence),
      dependencies.network.subscribe(handleNetworkChange),
      watchQueue(context, { isActive, onQueuedChange: handleQueuedChange }),
    ];
    requestSync();
    return () => {
      isStarted = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      disconnect();
      void scheduler.interrupt();
    };
  }

  return {
    api,
    store,
    start,
    /** Also sends the records that the server refused earlier. */
    syncNow(): void {
      shouldRetryUnsyncedRecords = true;
      requestSync();
    },
    setEnabled: (syncEnabled: boolean) =>
      reconfigure(() => updateSettings(database, { syncEnabled })),
    signIn: (session: Session) => reconfigure(() => signIn(context, session)),
    signOut: () => reconfigure(() => signOut(context)),
    deleteAccount: () => reconfigure(() => deleteAccount(context)),
    uploadAfterWipe: (generation: number) =>
      reconfigure(() => queueUploadAfterWipe(context, generation)),
    cancelCloudWipe: (accountId: string) =>
      reconfigure(() => setPendingCloudWipe(dependencies, accountId, null)),
  };
}

function getRetryRequest(outcome: SyncOutcome): RetryRequest | null {
  if (outcome.status === 'failed') return { retryAfterMs: outcome.retryAfterMs };
  const isUnfinished =
    outcome.status === 'offline' || (outcome.status === 'synced' && outcome.hasUnfinishedLogos);
  return isUnfinished ? {} : null;
}
