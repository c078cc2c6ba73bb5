// The queue is the rows whose `isPending` is set, so a change and its marker commit together.
import { and, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '@/domain/records/record-types';
import type { VersionedRecord } from '@/domain/records/versioned-record';

import { RECORD_TABLES } from '../records/record-tables';
import { listStoredRecords } from '../records/stored-records';
import { rejectedRecords } from '../schema';
import type { SqlExecutor } from '../sql-executor';

export type RejectionCode = (typeof rejectedRecords.$inferSelect)['code'];

export interface RejectedRecord extends VersionedRecord {
  code: RejectionCode;
}

// A literal, since SQLite does not use the partial index for a bound value.
const IS_PENDING = sql`"isPending" = 1`;
const IS_REJECTED = sql`("id", "updatedAt") in (select "id", "updatedAt" from ${rejectedRecords})`;
const IS_QUEUED = sql`${IS_PENDING} and ${not(IS_REJECTED)}`;

export async function countQueuedRecords(executor: SqlExecutor): Promise<number> {
  const counts = RECORD_TYPES.map(
    (type) => sql`(select count(*) from ${RECORD_TABLES[type]} where ${IS_QUEUED})`,
  );
  const [row] = await executor.orm.values<[number]>(sql`select ${sql.join(counts, sql` + `)}`);
  return row?.[0] ?? 0;
}

/**
 * Lists live records, parents first, and then tombstones. Were a tombstone sent earlier, a device
 * that pulls between two batches would delete a child whose move to another parent is still queued.
 */
export async function listQueuedRecords(
  executor: SqlExecutor,
  limit: number,
): Promise<VersionedRecord[]> {
  const records: VersionedRecord[] = [];
  for (const matchDeletedAt of [isNull, isNotNull]) {
    for (const type of RECORD_TYPES) {
      if (records.length === limit) return records;
      const where = and(IS_QUEUED, matchDeletedAt(RECORD_TABLES[type].deletedAt));
      records.push(
        ...(await listStoredRecords(
          executor,
          type,
          limitRows(type, where, limit - records.length),
        )),
      );
    }
  }
  return records;
}

/**
 * Keeps the order of creation, which lists on other devices then share. The unary plus makes
 * SQLite use the partial index instead of scanning the table in `rowid` order.
 */
function limitRows(type: RecordType, where: SQL | undefined, limit: number): SQL {
  return sql`rowid in (select rowid from ${RECORD_TABLES[type]} where ${where} order by +rowid limit ${limit})`;
}

/** Clears the marker of these exact versions, so a row that was edited since stays queued. */
export function markPushed(
  executor: SqlExecutor,
  records: readonly VersionedRecord[],
): Promise<void> {
  return executor.transaction(async (transaction) => {
    for (const type of new Set(records.map((record) => record.type))) {
      const versions = records
        .filter((record) => record.type === type)
        .map(({ id, updatedAt, deviceId }) => [id, updatedAt, deviceId]);
      await transaction.orm.update(RECORD_TABLES[type]).set({ isPending: false }).where(sql`
        ("id", "updatedAt", "deviceId") in
        (select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(versions)}))`);
    }
  });
}

export function markAllPending(executor: SqlExecutor): Promise<void> {
  return executor.transaction(async (transaction) => {
    for (const table of Object.values(RECORD_TABLES))
      await transaction.orm.update(table).set({ isPending: true });
    await requeueRejectedRecords(transaction);
  });
}

/** Takes these versions out of the queue. Their rows stay pending. */
export async function markRejected(
  executor: SqlExecutor,
  records: readonly VersionedRecord[],
  code: RejectionCode,
): Promise<void> {
  await executor.orm
    .insert(rejectedRecords)
    .values(records.map(({ id, type, updatedAt }) => ({ id, type, updatedAt, code })))
    .onConflictDoUpdate({
      target: rejectedRecords.id,
      set: { updatedAt: sql`excluded."updatedAt"`, code },
    });
}

export async function requeueRejectedRecords(executor: SqlExecutor): Promise<void> {
  if ((await executor.orm.$count(rejectedRecords)) > 0) await executor.orm.delete(rejectedRecords);
}

export async function listRejectedRecords(executor: SqlExecutor): Promise<RejectedRecord[]> {
  const rows = await executor.orm.select().from(rejectedRecords);
  const codesById = new Map(rows.map(({ id, code }) => [id, code]));
  const rejected: RejectedRecord[] = [];
  for (const type of new Set(rows.map((row) => row.type))) {
    for (const record of await listStoredRecords(executor, type, and(IS_PENDING, IS_REJECTED))) {
      rejected.push({ ...record, code: codesById.get(record.id) ?? 'invalid_records' });
    }
  }
  return rejected;
}
