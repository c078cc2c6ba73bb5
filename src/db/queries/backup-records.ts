import { isNotNull, isNull } from 'drizzle-orm';

import type { LiveRecord, RecordCounts } from '@/domain/backup/backup-contents';
import { RECORD_TYPES, type RecordType } from '@/domain/records/record-types';
import type { RecordVersion } from '@/domain/records/versioned-record';

import { countRecords } from '../records/read-records';
import { RECORD_TABLES } from '../records/record-tables';
import { listStoredRecords } from '../records/stored-records';
import type { SqlExecutor } from '../sql-executor';

/** Includes records that are hidden because a parent has not synced yet. */
export async function listLiveRecords<Type extends RecordType>(executor: SqlExecutor, type: Type) {
  const isLive = isNull(RECORD_TABLES[type].deletedAt);
  return (await listStoredRecords(executor, type, isLive)) as LiveRecord<Type>[];
}

export async function readTombstones(
  executor: SqlExecutor,
  type: RecordType,
): Promise<Map<string, RecordVersion>> {
  const isDeleted = isNotNull(RECORD_TABLES[type].deletedAt);
  const tombstones = await listStoredRecords(executor, type, isDeleted);
  return new Map(tombstones.map((tombstone) => [tombstone.id, tombstone]));
}

export async function countRecordsByType(executor: SqlExecutor): Promise<RecordCounts> {
  const recordCounts: RecordCounts = {};
  for (const type of RECORD_TYPES) recordCounts[type] = await countRecords(executor, type);
  return recordCounts;
}
