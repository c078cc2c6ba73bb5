import { addCredentialValues } from '@/db/repositories/credential-values';
import { deleteProject } from '@/db/repositories/projects';

import { createSeededDevice, openFile } from '../../../test/backup/backup-fixtures';
import { insertTestCredential, TEST_ENCRYPTED_VALUE } from '../../../test/create-test-stack';
import { updateCredential } from '../credentials/save-credential';
import { createBackup } from './create-backup';

test('names the file by the local date', async () => {
  const { file } = await createBackup(await createSeededDevice());
  expect(file.name).toBe('backup-2027-01-11.stacktally');
});

test('generates a new 128-bit code for each backup', async () => {
  const device = await createSeededDevice();
  const { recoveryCode } = await createBackup(device);
  expect(recoveryCode).toMatch(/^[0-9A-F]{4}(-[0-9A-F]{4}){7}$/);
  expect((await createBackup(device)).recoveryCode).not.toBe(recoveryCode);
});

test('omits deleted records and their logos', async () => {
  const device = await createSeededDevice();
  await deleteProject(device.database, device.projectId);
  const backup = await createBackup(device);
  expect(backup.summary.recordCounts).toEqual({
    catalogService: 1,
    credential: 1,
    credentialValue: 2,
  });
  expect((await openFile(device, backup)).logos).toEqual([]);
});

test('omits a logo that has not been downloaded', async () => {
  const device = await createSeededDevice();
  device.dependencies.fileStore.files.clear();
  expect((await openFile(device, await createBackup(device))).logos).toEqual([]);
});

test('names a credential whose key is unavailable', async () => {
  const device = await createSeededDevice();
  const id = await insertTestCredential(device.database, { name: 'Other phone' });
  expect((await createBackup(device)).summary.undecryptedCredentials).toEqual([
    { id, name: 'Other phone', hasCurrentValue: false },
  ]);
});

test('names a credential of which only a previous value is undecryptable', async () => {
  const device = await createSeededDevice();
  const id = await insertTestCredential(device.database, { name: 'Rotated' });
  await updateCredential(device, id, { value: 'new' });
  expect((await createBackup(device)).summary.undecryptedCredentials).toEqual([
    { id, name: 'Rotated', hasCurrentValue: true },
  ]);
});

test('names a credential whose current value is undecryptable above a readable one', async () => {
  const device = await createSeededDevice();
  const { credentialId } = device;
  await addCredentialValues(device.database, [{ credentialId, ...TEST_ENCRYPTED_VALUE }]);
  expect((await createBackup(device)).summary.undecryptedCredentials).toEqual([
    { id: credentialId, name: 'Stripe key', hasCurrentValue: false },
  ]);
});

test('rejects when the keychain cannot be read, instead of omitting every value', async () => {
  const device = await createSeededDevice();
  device.dependencies.keyStore.isReadable = false;
  await expect(createBackup(device)).rejects.toThrow('isReadable is false');
});
