import { getTableName } from 'drizzle-orm';

import { RECORD_TABLES } from '@/db/records/record-tables';
import { countQueuedRecords } from '@/db/repositories/push-queue';
import type { Unsubscribe } from '@/platform/unsubscribe';

import { importCloudKeys } from './sync-keys';
import type { SyncContext } from './sync-run';

/** Changes made within this time share one run. */
export const PUSH_DELAY_MS = 500;
/** Neither cloud keychain announces a new key. */
export const KEY_CHECK_INTERVAL_MS = 20_000;

const SYNCED_TABLE_NAMES = Object.values(RECORD_TABLES).map(getTableName);

interface QueueObserver {
  isActive: () => boolean;
  onQueuedChange: () => void;
}

/** Reports a local change shortly after it, or at once when the user leaves the app. */
export function watchQueue(
  { database, dependencies }: SyncContext,
  { isActive, onQueuedChange }: QueueObserver,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkQueue(): void {
    clearTimeout(timer);
    timer = undefined;
    // A run's own writes change these tables too, and queue nothing. A run reports a failed read.
    countQueuedRecords(database).then((count) => count > 0 && onQueuedChange(), onQueuedChange);
  }

  const stopWatchingDatabase = database.subscribe((changedTables) => {
    if (isActive() && SYNCED_TABLE_NAMES.some((tableName) => changedTables.has(tableName))) {
      timer ??= setTimeout(checkQueue, PUSH_DELAY_MS);
    }
  });
  const stopWatchingPresence = dependencies.appPresence.subscribe((isPresent) => {
    if (!isPresent && timer !== undefined) checkQueue();
  });

  return () => {
    clearTimeout(timer);
    stopWatchingDatabase();
    stopWatchingPresence();
  };
}

/** Imports keys that reach the cloud keychain after their records have arrived. */
export function watchCloudKeys(context: SyncContext): Unsubscribe {
  const controller = new AbortController();
  const timer = setInterval(() => {
    void importCloudKeys({ ...context, signal: controller.signal });
  }, KEY_CHECK_INTERVAL_MS);

  return () => {
    controller.abort();
    clearInterval(timer);
  };
}
