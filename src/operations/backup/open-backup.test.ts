import {
  encodeEnvelope,
  MAX_BACKUP_BYTE_COUNT,
  parseEnvelope,
} from '@/domain/backup/backup-envelope';
import type { BackupError } from '@/domain/backup/backup-error';
import { encodePayload, type BackupPayload } from '@/domain/backup/backup-payload';
import { concatBytes, encodeUint32 } from '@/domain/bytes';

import { createSeededDevice } from '../../../test/backup/backup-fixtures';
import { FakeFilePicker } from '../../../test/fakes/fake-files';
import { nodeCryptography } from '../../../test/node-cryptography';
import { encryptPayload } from './backup-encryption';
import { createBackup, type CreatedBackup } from './create-backup';
import { openBackup, pickBackup } from './open-backup';

const ZERO_CODE = '0'.repeat(32);
const SERVICE_RECORD = {
  type: 'catalogService',
  id: '00000000-0000-4000-8000-000000000001',
  updatedAt: 1,
  deviceId: 'device-a',
  data: { name: 'Relay', category: 'other', iconKey: null, isCustom: true },
};

let backup: CreatedBackup;
beforeAll(async () => {
  backup = await createBackup(await createSeededDevice());
});

async function getFailureReason(bytes: Uint8Array, recoveryCode = backup.recoveryCode) {
  try {
    await openBackup(nodeCryptography, parseEnvelope(bytes), recoveryCode);
    return null;
  } catch (error) {
    return (error as BackupError).reason;
  }
}

function flipBit(offset: number): Uint8Array {
  return backup.file.bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte));
}

function encryptContents(contents: Partial<BackupPayload>) {
  const payload = encodePayload({ createdAt: 1, records: [], secrets: [], logos: [], ...contents });
  return encryptPayload(nodeCryptography, payload, new Uint8Array(16));
}

test('reports a wrong code', async () => {
  expect(await getFailureReason(backup.file.bytes, ZERO_CODE)).toBe('wrong-code');
});

test('reports a file that is truncated at any length', async () => {
  const { bytes } = backup.file;
  const reasons = await Promise.all(
    Array.from(bytes, (_, length) => getFailureReason(bytes.subarray(0, length))),
  );
  expect([...new Set(reasons)]).toEqual(['truncated']);
});

test('reports a newer format from the version field alone', async () => {
  const bytes = concatBytes([backup.file.bytes.subarray(0, 16), encodeUint32(2)]);
  expect(await getFailureReason(bytes)).toBe('newer-format');
});

test('reports a file of another kind', async () => {
  expect(await getFailureReason(new TextEncoder().encode('KEY=value\n'))).toBe('not-a-backup');
});

test.each([
  ['version', 19],
  ['IV', 44],
  ['tag', 56],
  ['ciphertext', 500],
])('reports a changed bit in the %s as damage', async (_, offset) => {
  expect(await getFailureReason(flipBit(offset))).toBe('damaged');
});

test('reports trailing bytes as damage', async () => {
  const bytes = concatBytes([backup.file.bytes, new Uint8Array(1)]);
  expect(await getFailureReason(bytes)).toBe('damaged');
});

test('rejects a logo path outside the logo directory', async () => {
  const envelope = await encryptContents({
    logos: [{ path: '../data.db', bytes: new Uint8Array(1) }],
  });
  expect(await getFailureReason(encodeEnvelope(envelope), ZERO_CODE)).toBe('damaged');
});

test('counts invalid records and keeps the valid ones', async () => {
  const invalidRecords = [
    { ...SERVICE_RECORD, type: 'invoice' },
    { ...SERVICE_RECORD, data: { ...SERVICE_RECORD.data, color: 'red' } },
    { ...SERVICE_RECORD, data: null },
  ];
  const envelope = await encryptContents({ records: [...invalidRecords, SERVICE_RECORD] });
  expect(await openBackup(nodeCryptography, envelope, ZERO_CODE)).toMatchObject({
    records: [SERVICE_RECORD],
    invalidRecordCount: 3,
  });
});

test('reports progress after each 1,000 records', async () => {
  const onProgress = jest.fn();
  const envelope = await encryptContents({ records: Array(2500).fill(SERVICE_RECORD) });
  await openBackup(nodeCryptography, envelope, ZERO_CODE, onProgress);
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

test('refuses a file above the size limit', async () => {
  const filePicker = new FakeFilePicker();
  filePicker.document = { name: 'video.mov', bytes: new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1) };
  await expect(pickBackup(filePicker)).rejects.toMatchObject({ reason: 'too-large' });
});
