import type { BackupContents, LiveRecord } from '@/domain/backup/backup-contents';
import {
  MAX_BACKUP_BYTE_COUNT,
  parseEnvelope,
  type BackupEnvelope,
} from '@/domain/backup/backup-envelope';
import { BackupError } from '@/domain/backup/backup-error';
import { parseBackupRecord, parsePayload } from '@/domain/backup/backup-payload';
import { parseRecoveryCode } from '@/domain/backup/recovery-code';
import type { Cryptography } from '@/platform/cryptography/cryptography';
import type { FilePicker } from '@/platform/files/file-picker';
import { yieldToEventLoop } from '@/platform/yield-to-event-loop';

import { decryptPayload } from './backup-encryption';

/** Records validated between two turns of the event loop. */
const BATCH_RECORD_COUNT = 1000;

export interface PickedBackup {
  name: string;
  envelope: BackupEnvelope;
}

export interface OpenedBackup extends BackupContents {
  /** Records that failed validation. They are not in `records`, and block no other record. */
  invalidRecordCount: number;
}

/** Resolves to null when the picker is cancelled, and rejects with a `BackupError`. */
export async function pickBackup(filePicker: FilePicker): Promise<PickedBackup | null> {
  const result = await filePicker.pickDocument(MAX_BACKUP_BYTE_COUNT);
  if (result.status === 'cancelled') return null;
  if (result.status === 'too-large') throw new BackupError('too-large');
  return { name: result.name, envelope: parseEnvelope(result.bytes) };
}

/** Decrypts and validates in memory. `onProgress` receives a fraction from 0 to 1. */
export async function openBackup(
  cryptography: Cryptography,
  envelope: BackupEnvelope,
  recoveryCode: string,
  onProgress?: (fraction: number) => void,
): Promise<OpenedBackup> {
  const codeBytes = parseRecoveryCode(recoveryCode);
  const payload = parsePayload(await decryptPayload(cryptography, envelope, codeBytes));
  const records: LiveRecord[] = [];
  for (const [index, input] of payload.records.entries()) {
    if (index > 0 && index % BATCH_RECORD_COUNT === 0) {
      onProgress?.(index / payload.records.length);
      await yieldToEventLoop();
    }
    const record = parseBackupRecord(input);
    if (record) records.push(record);
  }
  return { ...payload, records, invalidRecordCount: payload.records.length - records.length };
}
