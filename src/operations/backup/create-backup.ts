import { listLiveRecords } from '@/db/queries/backup-records';
import type { SqlExecutor } from '@/db/sql-executor';
import {
  selectRecords,
  summarizeBackup,
  type BackupContents,
  type BackupLogo,
  type BackupSummary,
  type LiveRecord,
} from '@/domain/backup/backup-contents';
import { encodeEnvelope, MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backup-envelope';
import { BackupError } from '@/domain/backup/backup-error';
import { encodePayload } from '@/domain/backup/backup-payload';
import { formatRecoveryCode, RECOVERY_CODE_BYTE_COUNT } from '@/domain/backup/recovery-code';
import { toCalendarDate } from '@/domain/dates/calendar-date';
import { RECORD_TYPES } from '@/domain/records/record-types';
import type { SharedFile } from '@/platform/files/file-sharing';
import type { FileStore } from '@/platform/files/file-store';

import type { OperationContext } from '../operation-context';
import { encryptPayload } from './backup-encryption';
import { decryptCopies } from './decrypt-copies';

export interface CreatedBackup {
  file: SharedFile;
  /** The only copy. It must not reach a route, a store or a log. */
  recoveryCode: string;
  summary: BackupSummary;
}

/** Builds the file in memory under a new recovery code, and writes nothing. */
export async function createBackup(context: OperationContext): Promise<CreatedBackup> {
  const { cryptography } = context.dependencies;
  const contents = await collectContents(context);
  const codeBytes = cryptography.getRandomBytes(RECOVERY_CODE_BYTE_COUNT);
  const envelope = await encryptPayload(cryptography, encodePayload(contents), codeBytes);
  const bytes = encodeEnvelope(envelope);
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) throw new BackupError('too-large');
  return {
    file: { name: `backup-${toCalendarDate(contents.createdAt)}.stacktally`, bytes },
    recoveryCode: formatRecoveryCode(codeBytes),
    summary: summarizeBackup(contents),
  };
}

async function collectContents(context: OperationContext): Promise<BackupContents> {
  const { database, dependencies } = context;
  const records = await database.read(listAllLiveRecords);
  const secrets = await decryptCopies(dependencies, selectRecords(records, 'credentialValue'));
  return {
    createdAt: dependencies.clock.now(),
    records,
    secrets: [...secrets.values()],
    logos: await readLogos(dependencies.fileStore, selectRecords(records, 'project')),
  };
}

async function listAllLiveRecords(executor: SqlExecutor): Promise<LiveRecord[]> {
  const recordsByType: LiveRecord[][] = [];
  for (const type of RECORD_TYPES) recordsByType.push(await listLiveRecords(executor, type));
  return recordsByType.flat();
}

/** Skips a logo that sync has not downloaded yet. */
async function readLogos(fileStore: FileStore, projects: readonly LiveRecord<'project'>[]) {
  const logos: BackupLogo[] = [];
  for (const path of new Set(projects.flatMap(({ data }) => data.logoUri ?? []))) {
    const bytes = await fileStore.readFile(path);
    if (bytes) logos.push({ path, bytes });
  }
  return logos;
}
