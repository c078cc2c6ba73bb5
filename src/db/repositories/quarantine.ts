import { isAnyOf } from '../records/json-sql';
import { quarantinedRecords } from '../schema';
import type { SqlExecutor } from '../sql-executor';

export type QuarantinedRecord = typeof quarantinedRecords.$inferSelect;

export async function listQuarantinedRecords(executor: SqlExecutor): Promise<QuarantinedRecord[]> {
  return executor.orm.select().from(quarantinedRecords);
}

export async function countQuarantinedRecords(executor: SqlExecutor): Promise<number> {
  return executor.orm.$count(quarantinedRecords);
}

export async function quarantineRecord(
  executor: SqlExecutor,
  { id, payload }: QuarantinedRecord,
): Promise<void> {
  await executor.orm
    .insert(quarantinedRecords)
    .values({ id, payload })
    .onConflictDoUpdate({ target: quarantinedRecords.id, set: { payload } });
}

export async function deleteQuarantinedRecords(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await executor.orm.delete(quarantinedRecords).where(isAnyOf(quarantinedRecords.id, ids));
}
