import { listLiveRecords } from '@/db/queries/backup-records';
import { mergeRecords } from '@/db/records/merge-records';
import {
  getVersionKey,
  selectRecords,
  type BackupContents,
  type BackupLogo,
  type BackupSecret,
  type LiveRecord,
} from '@/domain/backup/backup-contents';
import { indexById } from '@/domain/index-by-id';
import type { FileStore } from '@/platform/files/file-store';

import { encryptCredentialValues } from '../credentials/credential-encryption';
import type { OperationContext } from '../operation-context';
import { decryptCopies } from './decrypt-copies';
import { planMerge, type MergePlan } from './plan-merge';

export interface RestoreCounts {
  addedCount: number;
  updatedCount: number;
  undeletedCount: number;
  /** Records of which this device has the same version or a newer one. */
  keptCount: number;
  /** Credential versions that get a copy under this device's key. */
  reencryptedCount: number;
}

/** Counts what `restoreBackup` would do, and writes nothing. */
export async function previewRestore(
  context: OperationContext,
  backup: BackupContents,
): Promise<RestoreCounts> {
  const secrets = await listSecretsToEncrypt(context, backup);
  const plan = await context.database.read((executor) => planMerge(executor, backup.records));
  return countChanges(backup, plan, secrets.length);
}

/** Merges in one transaction and queues each written record for sync. No free-tier limit applies. */
export async function restoreBackup(
  context: OperationContext,
  backup: BackupContents,
): Promise<RestoreCounts> {
  const copies = await encryptCopies(context, await listSecretsToEncrypt(context, backup));
  // Logos are named by content, and the next launch deletes those that a failed restore leaves.
  await writeMissingLogos(context.dependencies.fileStore, backup.logos);
  return context.database.transaction(async (transaction) => {
    const plan = await planMerge(transaction, backup.records);
    const records = [...plan.added, ...plan.updated, ...plan.undeleted, ...copies];
    await mergeRecords(transaction, records, { isPending: true });
    return countChanges(backup, plan, copies.length);
  });
}

/** Lists the versions of which this device can decrypt no copy, in its database or in `backup`. */
async function listSecretsToEncrypt(
  { database, dependencies }: OperationContext,
  backup: BackupContents,
): Promise<BackupSecret[]> {
  const copies = [
    ...selectRecords(backup.records, 'credentialValue'),
    ...(await listLiveRecords(database, 'credentialValue')),
  ];
  // The stored copy replaces the backup's copy with the same ID, as it does in the merge.
  const copiesById = indexById(copies);
  const decryptedSecrets = await decryptCopies(dependencies, [...copiesById.values()]);
  return backup.secrets.filter((secret) => !decryptedSecrets.has(getVersionKey(secret)));
}

/** A copy keeps its `version`, so it never displaces a value that was saved after the backup. */
async function encryptCopies(
  { database, dependencies }: OperationContext,
  secrets: readonly BackupSecret[],
): Promise<LiveRecord<'credentialValue'>[]> {
  const encryptedValues = await encryptCredentialValues(dependencies, secrets);
  const updatedAt = database.clock.now();
  return secrets.map(({ version }, index) => {
    const encryptedValue = encryptedValues[index];
    if (!encryptedValue) throw new Error(`encryptedValues has no entry at index ${index}`);
    return {
      type: 'credentialValue',
      id: database.createUuid(),
      updatedAt,
      deviceId: database.deviceId,
      data: { ...encryptedValue, version },
    };
  });
}

async function writeMissingLogos(fileStore: FileStore, logos: readonly BackupLogo[]) {
  for (const { path, bytes } of logos) {
    // A failed write, such as on a full disk, can leave a shorter file.
    const storedBytes = await fileStore.readFile(path);
    if (storedBytes?.length !== bytes.length) await fileStore.writeFile(path, bytes);
  }
}

function countChanges(
  backup: BackupContents,
  { added, updated, undeleted }: MergePlan,
  reencryptedCount: number,
): RestoreCounts {
  return {
    addedCount: added.length,
    updatedCount: updated.length,
    undeletedCount: undeleted.length,
    keptCount: backup.records.length - added.length - updated.length - undeleted.length,
    reencryptedCount,
  };
}
