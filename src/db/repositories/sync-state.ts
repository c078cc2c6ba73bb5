import { pendingLogos, quarantinedRecords, syncState } from '../schema';
import type { SqlExecutor } from '../sql-executor';
import { markAllPending } from './push-queue';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

/** Resolves to null until this database has been linked to an account. */
export async function findSyncState(executor: SqlExecutor): Promise<SyncState | null> {
  return (await executor.orm.select().from(syncState).get()) ?? null;
}

export async function updateSyncState(
  executor: SqlExecutor,
  changes: Partial<SyncState>,
): Promise<void> {
  await executor.orm.update(syncState).set(changes);
}

/** Starts over with an account: the next run pulls all of it and pushes every local row. */
export function resetSyncState(
  executor: SqlExecutor,
  { accountId, email, generation }: Pick<SyncState, 'accountId' | 'email' | 'generation'>,
): Promise<void> {
  return executor.transaction(async (transaction) => {
    for (const table of [syncState, quarantinedRecords, pendingLogos])
      await transaction.orm.delete(table);
    await transaction.orm
      .insert(syncState)
      .values({ id: 1, accountId, email, generation, cursor: 0 });
    await markAllPending(transaction);
  });
}
