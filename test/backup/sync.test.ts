import { deleteProject, listProjects } from '@/db/repositories/projects';
import { createBackup } from '@/operations/backup/create-backup';

import {
  createDevicePair,
  listAllRecords,
  LOGO_BYTES,
  LOGO_URI,
  syncInOrder,
} from '../sync/sync-device';
import {
  createSeededDevice,
  CURRENT_VALUE,
  listPlaintexts,
  PREVIOUS_VALUE,
  restoreFile,
  seedEveryRecordType,
} from './backup-fixtures';

test('restored records and logos reach another device', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await restoreFile(deviceA, await createBackup(await createSeededDevice()));
  await syncInOrder(deviceA, deviceB);
  const records = await listAllRecords(deviceB.database);
  expect(records).toHaveLength(17);
  expect(records).toEqual(await listAllRecords(deviceA.database));
  expect(await deviceB.dependencies.fileStore.readFile(LOGO_URI)).toEqual(LOGO_BYTES);
});

test('an undeleted project wins over its synced tombstone', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  const { projectId } = await seedEveryRecordType(deviceA);
  const backup = await createBackup(deviceA);
  await syncInOrder(deviceA, deviceB);
  await deleteProject(deviceB.database, projectId);
  await syncInOrder(deviceB, deviceA);

  await restoreFile(deviceA, backup);
  await syncInOrder(deviceA, deviceB);
  expect(await listProjects(deviceB.database)).toMatchObject([{ name: 'Acme' }]);
  expect(await listAllRecords(deviceB.database)).toEqual(await listAllRecords(deviceA.database));
});

test('a restore makes synced values readable on a device that shares no keychain', async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await seedEveryRecordType(deviceA);
  await syncInOrder(deviceA, deviceB);
  expect(await listPlaintexts(deviceB)).toEqual(['key-unavailable', 'key-unavailable']);

  await restoreFile(deviceB, await createBackup(deviceA));
  await syncInOrder(deviceB, deviceA);
  expect(await listPlaintexts(deviceB)).toEqual([CURRENT_VALUE, PREVIOUS_VALUE]);
  expect(await listPlaintexts(deviceA)).toEqual([CURRENT_VALUE, PREVIOUS_VALUE]);
});
