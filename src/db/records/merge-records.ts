import { RECORD_TYPES } from '@/domain/records/record-types';
import { isNewerVersion, type VersionedRecord } from '@/domain/records/versioned-record';

import type { SqlExecutor } from '../sql-executor';
import { readStoredVersions, writeStoredRecords } from './stored-records';

/**
 * Stores each record that wins over the stored version, with its own `updatedAt` and `deviceId`.
 * The caller has validated `records`. The free tier does not apply, and parents may be missing.
 */
export function mergeRecords(
  executor: SqlExecutor,
  records: readonly VersionedRecord[],
  options: { isPending: boolean },
): Promise<void> {
  return executor.transaction(async (transaction) => {
    for (const type of RECORD_TYPES) {
      const candidates = records.filter((record) => record.type === type);
      if (candidates.length === 0) continue;
      const ids = candidates.map(({ id }) => id);
      const versions = await readStoredVersions(transaction, type, ids);
      const winners: VersionedRecord[] = [];
      for (const record of candidates) {
        if (!isNewerVersion(record, versions.get(record.id))) continue;
        versions.set(record.id, record);
        winners.push(record);
      }
      await writeStoredRecords(transaction, type, winners, options);
    }
  });
}
