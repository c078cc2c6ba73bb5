import type { TransactionOptions } from '@/db/database';
import type { SqlExecutor } from '@/db/sql-executor';
import type { OperationContext } from '@/operations/operation-context';

import type { SyncApi } from './sync-api';

export interface SyncContext extends OperationContext {
  api: SyncApi;
}

/** One run. Once `signal` aborts it writes nothing more, because a wipe or sign-out follows. */
export interface SyncRun extends SyncContext {
  signal: AbortSignal;
}

export interface AuthorizedRun extends SyncRun {
  token: string;
}

export function throwIfAborted({ signal }: SyncRun): void {
  if (signal.aborted) throw new Error('The sync run was aborted');
}

export function commitUnlessAborted(
  run: SyncRun,
  write: (transaction: SqlExecutor) => Promise<void>,
  options?: TransactionOptions,
): Promise<void> {
  return run.database.transaction((transaction) => {
    throwIfAborted(run);
    return write(transaction);
  }, options);
}
