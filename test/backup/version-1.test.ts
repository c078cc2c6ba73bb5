// version-1.stacktally stands for the files that users keep. Never regenerate it.
import { createDecipheriv, createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createTestContext } from '../create-test-context';
import { listAllRecords, LOGO_BYTES, LOGO_URI } from '../sync/sync-device';
import { listPlaintexts, restoreFile } from './backup-fixtures';
import expectedRecords from './version-1-records.json';

const RECOVERY_CODE = 'AD54-81B5-1C74-B075-D2F9-5006-6C38-D2EE';
const fileBytes = readFileSync('test/backup/version-1.stacktally');

async function restoreFixture() {
  const context = await createTestContext();
  const file = { name: 'version-1.stacktally', bytes: new Uint8Array(fileBytes) };
  await restoreFile(context, { file, recoveryCode: RECOVERY_CODE });
  return context;
}

test('restores every record of a version 1 file', async () => {
  const { database } = await restoreFixture();
  const records = await listAllRecords(database);
  expect(records.filter(({ deviceId }) => deviceId !== database.deviceId)).toMatchObject(
    expectedRecords,
  );
});

test('restores the values of a version 1 file', async () => {
  expect(await listPlaintexts(await restoreFixture())).toEqual([
    '\ufeff sk_second\r\n"ключ" 🔑\0',
    'sk_first',
  ]);
});

test('restores the logo of a version 1 file', async () => {
  const { dependencies } = await restoreFixture();
  expect(await dependencies.fileStore.readFile(LOGO_URI)).toEqual(LOGO_BYTES);
});

test('node:crypto alone decrypts the file with the layout in docs/backup.md', () => {
  const key = createHash('sha256')
    .update(Buffer.from(`00000001${RECOVERY_CODE.replaceAll('-', '')}`, 'hex'))
    .update(fileBytes.subarray(20, 36))
    .digest();
  const decipher = createDecipheriv('aes-256-gcm', key, fileBytes.subarray(44, 56))
    .setAAD(fileBytes.subarray(0, 44))
    .setAuthTag(fileBytes.subarray(56, 72));
  const payload = Buffer.concat([decipher.update(fileBytes.subarray(76)), decipher.final()]);
  const manifest = JSON.parse(payload.subarray(4, 4 + payload.readUInt32BE(0)).toString());
  expect(manifest.secrets[0].plaintext).toBe('sk_first');
});
