import { listLiveRecords, readTombstones } from '@/db/queries/backup-records';
import { readStoredVersions } from '@/db/records/stored-records';
import { getGroupedKey } from '@/db/repositories/variables';
import type { SqlExecutor } from '@/db/sql-executor';
import { selectRecords, type LiveRecord } from '@/domain/backup/backup-contents';
import { groupBy } from '@/domain/group-by';
import { getNextTimestamp, isNewerVersion } from '@/domain/records/versioned-record';

/** A backup's records by their effect on this device. A record in no list is not restored. */
export interface MergePlan {
  added: LiveRecord[];
  /** Newer than this device's live version. */
  updated: LiveRecord[];
  /** Deleted on this device. Each has a new version, which also wins over the synced tombstone. */
  undeleted: LiveRecord[];
}

export async function planMerge(
  executor: SqlExecutor,
  backupRecords: readonly LiveRecord[],
): Promise<MergePlan> {
  const plan: MergePlan = { added: [], updated: [], undeleted: [] };
  const now = executor.clock.now();
  for (const [type, records] of groupBy(backupRecords, (record) => record.type)) {
    const ids = records.map(({ id }) => id);
    const storedVersions = await readStoredVersions(executor, type, ids);
    const tombstones = await readTombstones(executor, type);
    for (const record of records) {
      const storedVersion = storedVersions.get(record.id);
      if (!storedVersion) {
        plan.added.push(record);
      } else if (tombstones.has(record.id)) {
        const updatedAt = getNextTimestamp(
          now,
          Math.max(storedVersion.updatedAt, record.updatedAt),
        );
        plan.undeleted.push({ ...record, updatedAt, deviceId: executor.deviceId });
      } else if (isNewerVersion(record, storedVersion)) {
        plan.updated.push(record);
      }
    }
  }
  return { ...plan, undeleted: await omitEncryptedVariables(executor, plan.undeleted) };
}

/**
 * Encrypting a plain variable tombstones it and creates a linked one with the same key. That is an
 * edit, not a deletion, and undeleting the old record would store and sync the secret as plaintext.
 */
async function omitEncryptedVariables(executor: SqlExecutor, records: LiveRecord[]) {
  const plainVariables = selectRecords(records, 'variable').filter(({ data }) => data.value !== '');
  if (plainVariables.length === 0) return records;

  const linkedKeys = new Set(
    (await listLiveRecords(executor, 'variable'))
      .filter(({ data }) => data.credentialId !== null)
      .map(({ data }) => getGroupedKey(data)),
  );
  const encryptedIds = new Set(
    plainVariables.filter(({ data }) => linkedKeys.has(getGroupedKey(data))).map(({ id }) => id),
  );
  return records.filter(({ id }) => !encryptedIds.has(id));
}
