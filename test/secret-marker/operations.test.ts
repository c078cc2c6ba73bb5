import { deleteCredential } from '@/db/repositories/credentials';
import { updateSettings } from '@/db/repositories/settings';
import { createVariable } from '@/db/repositories/variables';
import { parseEnvelope } from '@/domain/backup/backup-envelope';
import { parseRecoveryCode } from '@/domain/backup/recovery-code';
import { MCP_TOOLS } from '@/mcp/tools/mcp-tools';
import { decryptPayload } from '@/operations/backup/backup-encryption';
import { createBackup } from '@/operations/backup/create-backup';
import { createCredential, updateCredential } from '@/operations/credentials/save-credential';
import { exportDotenv } from '@/operations/dotenv/export-dotenv';
import { importDotenv } from '@/operations/dotenv/import-dotenv';
import { startReminderScheduler } from '@/operations/reminders/reminder-scheduler';
import { loadSearchIndex } from '@/operations/search/search-records';
import { saveVariable } from '@/operations/variables/save-variable';
import { wipeDevice } from '@/operations/wipe/wipe-device';
import { signIn } from '@/sync/account';
import { createSyncApi } from '@/sync/sync-api';

import { restoreFile } from '../backup/backup-fixtures';
import { FakeConnection } from '../sync/fake-connection';
import { FakeSyncServer } from '../sync/fake-sync-server';
import { createFakeSession, syncInOrder, TEST_EMAIL } from '../sync/sync-device';
import { createMarkerDevice, findMarker, MARKER } from './marker-device';

type MarkerDevice = Awaited<ReturnType<typeof createMarkerDevice>>;

async function callTool(device: MarkerDevice, name: string, toolArguments: object) {
  const result = await MCP_TOOLS.find((tool) => tool.name === name)?.callTool(
    device,
    toolArguments,
  );
  if (!result || result.isError) throw new Error(`The tool ${name} failed`);
  return result;
}

/** Stores the marker through every way in which a secret enters the app. */
async function createDeviceWithSecrets() {
  const device = await createMarkerDevice();
  const { database, environmentId, envGroupId } = device;
  const location = { environmentId, envGroupId, projectServiceId: null };
  startReminderScheduler(device, { onScheduled: jest.fn(), onError: jest.fn() });

  const { id } = await createCredential(device, {
    name: 'Key',
    value: `${MARKER}1`,
    expiresAt: '2027-06-01',
  });
  await updateCredential(device, id, { value: `${MARKER}2` });
  await saveVariable(device, {
    ...location,
    key: 'LINKED',
    content: { kind: 'link', credentialId: id },
  });

  const plain = await createVariable(database, {
    envGroupId,
    key: 'CONVERTED',
    value: `${MARKER}3`,
  });
  await saveVariable(device, {
    ...location,
    variableId: plain.id,
    key: plain.key,
    content: { kind: 'secret', value: plain.value, rotation: 'never' },
  });

  await importDotenv(device, {
    environmentId,
    envGroupId,
    variables: [{ key: 'IMPORTED', value: `${MARKER}4`, status: 'new', isSecret: true }],
  });

  await callTool(device, 'add_variables', {
    project: 'Acme',
    environment: 'production',
    group: 'payments',
    variables: [{ key: 'API_SECRET', value: `${MARKER}5` }],
  });
  return { ...device, credentialId: id };
}

test('the search for leaks finds a plain variable', async () => {
  const { database, envGroupId, findLeaks } = await createMarkerDevice();
  await createVariable(database, { envGroupId, key: 'PLAIN', value: MARKER });
  expect(findLeaks()).toEqual(['database']);
});

test('saving, rotating, converting and importing leave no plaintext', async () => {
  const { findLeaks } = await createDeviceWithSecrets();
  expect(findLeaks()).toEqual([]);
});

test('an export gives the plaintext only to the share sheet', async () => {
  const device = await createDeviceWithSecrets();
  const result = await exportDotenv(device, { environmentId: device.environmentId, target: null });
  const [file] = device.dependencies.fileSharing.sharedFiles;
  expect(new TextDecoder().decode(file?.bytes)).toBe(
    `API_SECRET=${MARKER}5\nCONVERTED=${MARKER}3\nIMPORTED=${MARKER}4\nLINKED=${MARKER}2\n`,
  );
  expect([...findMarker({ result }), ...device.findLeaks()]).toEqual([]);
});

test('the search index and assistant results hold no plaintext', async () => {
  const device = await createDeviceWithSecrets();
  await updateSettings(device.database, { aiCredentialAccessGlobal: true });
  const results = {
    searchIndex: await loadSearchIndex(device.database),
    listCredentials: await callTool(device, 'list_credentials', {}),
    getProject: await callTool(device, 'get_project', { project: 'Acme' }),
    search: await callTool(device, 'search', { query: 'e' }),
  };
  expect([...findMarker(results), ...device.findLeaks()]).toEqual([]);
});

test('sync sends no plaintext to the server or another device', async () => {
  const server = new FakeSyncServer();
  const devices = [await createDeviceWithSecrets(), await createMarkerDevice()];
  for (const device of devices) {
    const api = createSyncApi(device.dependencies, new FakeConnection(server));
    await signIn({ ...device, api }, createFakeSession(server));
    await syncInOrder({ ...device, api });
  }
  const records = [...server.getAccount(TEST_EMAIL).entries.values()].map(({ record }) => record);
  expect(records.filter(({ type }) => type === 'credentialValue')).toHaveLength(5);
  expect([...findMarker({ records }), ...devices.flatMap(({ findLeaks }) => findLeaks())]).toEqual(
    [],
  );
});

test('a backup and its restore leave no plaintext in the file or on either device', async () => {
  const source = await createDeviceWithSecrets();
  const target = await createMarkerDevice();
  const backup = await createBackup(source);
  const counts = await restoreFile(target, backup);
  const file = Buffer.from(backup.file.bytes).toString('latin1');
  expect(counts.reencryptedCount).toBe(5);
  expect([
    ...findMarker({ file, summary: backup.summary }),
    ...source.findLeaks(),
    ...target.findLeaks(),
  ]).toEqual([]);
});

test('a decrypted backup holds the plaintext but not the device key', async () => {
  const device = await createDeviceWithSecrets();
  const { cryptography, keyStore } = device.dependencies;
  const { file, recoveryCode } = await createBackup(device);
  const payload = Buffer.from(
    await decryptPayload(cryptography, parseEnvelope(file.bytes), parseRecoveryCode(recoveryCode)),
  );
  const key = Buffer.concat(keyStore.keys.map(({ bytes }) => bytes));
  const encodedKeys = [key, key.toString('base64'), key.toString('hex')];
  expect(payload.includes(MARKER)).toBe(true);
  expect(encodedKeys.filter((encodedKey) => payload.includes(encodedKey))).toEqual([]);
});

test('the error of a failed save holds no plaintext', async () => {
  const device = await createMarkerDevice();
  const error = await createCredential(device, { name: '', value: MARKER }).catch((cause) => cause);
  expect(error).toMatchObject({ field: 'name' });
  expect([...findMarker({ error }), ...device.findLeaks()]).toEqual([]);
});

test('deleting and wiping leave no plaintext', async () => {
  const device = await createDeviceWithSecrets();
  await deleteCredential(device.database, device.credentialId);
  await wipeDevice(device);
  expect(device.findLeaks()).toEqual([]);
});
