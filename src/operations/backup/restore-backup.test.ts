import { listCredentialValues } from '@/db/repositories/credential-values';
import { deleteCredential } from '@/db/repositories/credentials';
import { listPayments } from '@/db/repositories/payments';
import {
  deleteProject,
  findProject,
  insertProject,
  listProjects,
  updateProject,
} from '@/db/repositories/projects';
import { listVariables, updateVariable } from '@/db/repositories/variables';
import { credentialValues } from '@/db/schema';

import {
  createSeededDevice,
  CURRENT_VALUE,
  listPlaintexts,
  openFile,
  PREVIOUS_VALUE,
  restoreFile,
} from '../../../test/backup/backup-fixtures';
import { createTestContext } from '../../../test/create-test-context';
import { listAllRecords, LOGO_BYTES, LOGO_URI } from '../../../test/sync/sync-device';
import { createCredential, updateCredential } from '../credentials/save-credential';
import { createBackup } from './create-backup';
import { previewRestore, restoreBackup } from './restore-backup';

const HOUR_MS = 3_600_000;
const NO_CHANGES = {
  addedCount: 0,
  updatedCount: 0,
  undeletedCount: 0,
  keptCount: 0,
  reencryptedCount: 0,
};

/** `target` is a fresh install on the free plan, an hour after the backup. */
async function createScenario() {
  const source = await createSeededDevice();
  const backup = await createBackup(source);
  const target = await createTestContext();
  for (const { dependencies } of [source, target]) dependencies.clock.advance(HOUR_MS);
  return { source, backup, target };
}

describe('into a fresh install', () => {
  test('stores the original records with their timestamps, and two value copies', async () => {
    const { source, backup, target } = await createScenario();
    await restoreFile(target, backup);
    const records = await listAllRecords(target.database);
    const copies = records.filter(({ deviceId }) => deviceId === target.database.deviceId);
    expect(records.filter((record) => !copies.includes(record))).toEqual(
      await listAllRecords(source.database),
    );
    expect(copies.map(({ type }) => type)).toEqual(['credentialValue', 'credentialValue']);
  });

  test('makes every version readable under another key', async () => {
    const { source, backup, target } = await createScenario();
    await restoreFile(target, backup);
    const [sourceKey] = source.dependencies.keyStore.keys;
    expect(await listPlaintexts(target)).toEqual([CURRENT_VALUE, PREVIOUS_VALUE]);
    expect(target.dependencies.keyStore.keys).toHaveLength(1);
    expect(target.dependencies.keyStore.keys[0]?.bytes).not.toEqual(sourceKey?.bytes);
  });

  test('stores the logos', async () => {
    const { backup, target } = await createScenario();
    await restoreFile(target, backup);
    expect([...target.dependencies.fileStore.files]).toEqual([[LOGO_URI, LOGO_BYTES]]);
  });

  test('keeps the order of projects, above the free limit', async () => {
    const { source, target } = await createScenario();
    for (const name of ['D', 'B', 'E', 'C']) await insertProject(source.database, { name });
    await restoreFile(target, await createBackup(source));
    expect(await listProjects(target.database)).toEqual(await listProjects(source.database));
  });

  test('keeps an undecrypted value, which is readable once its key arrives', async () => {
    const { source, target } = await createScenario();
    const keys = source.dependencies.keyStore.keys.splice(0);
    await restoreFile(target, await createBackup(source));
    expect(await listPlaintexts(target)).toEqual(['key-unavailable', 'key-unavailable']);
    target.dependencies.keyStore.keys.push(...keys);
    expect(await listPlaintexts(target)).toEqual([CURRENT_VALUE, PREVIOUS_VALUE]);
  });

  test('a preview counts the changes and writes nothing', async () => {
    const { backup, target } = await createScenario();
    const counts = await previewRestore(target, await openFile(target, backup));
    expect(counts).toEqual({ ...NO_CHANGES, addedCount: 15, reencryptedCount: 2 });
    expect(await listAllRecords(target.database)).toEqual([]);
    expect(target.dependencies.keyStore.keys).toEqual([]);
  });

  test('a second restore changes nothing', async () => {
    const { backup, target } = await createScenario();
    await restoreFile(target, backup);
    const records = await listAllRecords(target.database);
    target.dependencies.clock.advance(HOUR_MS);
    expect(await restoreFile(target, backup)).toEqual({ ...NO_CHANGES, keptCount: 15 });
    expect(await listAllRecords(target.database)).toEqual(records);
  });
});

describe('over existing data', () => {
  test('changes nothing on the device that created the backup', async () => {
    const { source, backup } = await createScenario();
    expect(await restoreFile(source, backup)).toEqual({ ...NO_CHANGES, keptCount: 15 });
  });

  test('keeps a newer live record', async () => {
    const { source, backup } = await createScenario();
    await updateProject(source.database, source.projectId, { name: 'Renamed' });
    await restoreFile(source, backup);
    expect((await findProject(source.database, source.projectId))?.name).toBe('Renamed');
  });

  test("replaces an older live record, with the backup's timestamp", async () => {
    const { source, backup, target } = await createScenario();
    await restoreFile(target, backup);
    await updateProject(source.database, source.projectId, { name: 'Renamed' });
    target.dependencies.clock.advance(HOUR_MS);
    await restoreFile(target, await createBackup(source));
    expect(await listProjects(target.database)).toEqual(await listProjects(source.database));
  });

  test('keeps a record that the backup has deleted', async () => {
    const { source, backup, target } = await createScenario();
    await restoreFile(target, backup);
    await deleteProject(source.database, source.projectId);
    await restoreFile(target, await createBackup(source));
    expect(await listProjects(target.database)).toHaveLength(1);
  });

  test('undeletes a project and its children with a new updatedAt', async () => {
    const { source, backup } = await createScenario();
    await deleteProject(source.database, source.projectId);
    source.dependencies.clock.advance(HOUR_MS);
    await restoreFile(source, backup);
    const updatedAt = source.dependencies.clock.now();
    expect(await listProjects(source.database)).toMatchObject([{ name: 'Acme', updatedAt }]);
    expect(await listPayments(source.database)).toMatchObject([{ amountMinor: 2000, updatedAt }]);
  });

  test('dates an undeleted record after its tombstone when the clock is behind', async () => {
    const { source, backup } = await createScenario();
    const deletedAt = source.dependencies.clock.now();
    await deleteProject(source.database, source.projectId);
    source.dependencies.clock.advance(-5 * HOUR_MS);
    await restoreFile(source, backup);
    expect(await listProjects(source.database)).toMatchObject([{ updatedAt: deletedAt + 1 }]);
  });

  test('undeletes a credential with readable values', async () => {
    const { source, backup, target } = await createScenario();
    await restoreFile(target, backup);
    await deleteCredential(target.database, source.credentialId);
    await restoreFile(target, backup);
    expect(await listPlaintexts(target)).toEqual([CURRENT_VALUE, PREVIOUS_VALUE]);
  });

  test('keeps a value that was rotated after the backup as the current one', async () => {
    const { source, backup, target } = await createScenario();
    await restoreFile(target, backup);
    await updateCredential(target, source.credentialId, { value: 'rotated' });
    target.dependencies.clock.advance(HOUR_MS);
    await restoreFile(target, backup);
    expect(await listPlaintexts(target)).toEqual(['rotated', CURRENT_VALUE, PREVIOUS_VALUE]);
  });

  test('repairs a value whose stored ciphertext is corrupt', async () => {
    const { source, backup } = await createScenario();
    await source.database.orm.update(credentialValues).set({ cipherText: 'AAAA' });
    await restoreFile(source, backup);
    expect(await listPlaintexts(source)).toEqual([CURRENT_VALUE, PREVIOUS_VALUE]);
  });

  test('does not undelete the plaintext of a variable that was encrypted since', async () => {
    const { source, backup } = await createScenario();
    const { id: credentialId } = await createCredential(source, { name: 'URL', value: 'a' });
    await updateVariable(source.database, source.variableId, { value: '', credentialId });
    await restoreFile(source, backup);
    expect(await listVariables(source.database)).toMatchObject([{ value: '', credentialId }]);
  });
});

describe('on failure', () => {
  test('a failed write of the last table rolls back every record', async () => {
    const { backup, target } = await createScenario();
    const driver = await target.dependencies.openSqlDriver();
    await driver.execute(
      `create trigger fail before insert on payments begin select raise(abort, 'disk full'); end`,
    );
    await expect(restoreFile(target, backup)).rejects.toThrow('payments');
    expect(await listAllRecords(target.database)).toEqual([]);
  });

  test('an unreadable keychain leaves the database and the files unchanged', async () => {
    const { backup, target } = await createScenario();
    const contents = await openFile(target, backup);
    target.dependencies.keyStore.isReadable = false;
    await expect(restoreBackup(target, contents)).rejects.toThrow('isReadable is false');
    expect(await listCredentialValues(target.database)).toEqual([]);
    expect(target.dependencies.fileStore.files.size).toBe(0);
  });
});
