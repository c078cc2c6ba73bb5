import assert from 'node:assert';
import { inspect } from 'node:util';

import { base64 } from '@scure/base';

import { createEnvGroup, deleteEnvGroup } from '@/db/repositories/env-groups';
import { listProjectServices } from '@/db/repositories/project-services';
import { insertProject, listProjects } from '@/db/repositories/projects';
import { countQueuedRecords } from '@/db/repositories/push-queue';
import { createVariables, listVariables, updateVariables } from '@/db/repositories/variables';
import { readCurrentValues } from '@/operations/credentials/read-credential-values';
import { createCredential } from '@/operations/credentials/save-credential';
import { createProject } from '@/operations/projects/create-project';

import { createTestStack } from '../../test/create-test-stack';
import {
  createDevicePair,
  LOGO_BYTES,
  LOGO_SHA256,
  LOGO_URI,
  syncDevice,
  syncInOrder,
} from '../../test/sync/sync-device';
import { runSync } from './run-sync';
import type { SyncApi } from './sync-api';

describe('batches', () => {
  async function createVariablePair(count: number, value = '') {
    const pair = await createDevicePair();
    const stack = await createTestStack(pair.deviceA.database);
    const inputs = Array.from({ length: count }, (_, index) => ({
      envGroupId: stack.envGroupId,
      key: `KEY_${index}`,
      value,
    }));
    return { ...pair, ...stack, variables: await createVariables(pair.deviceA.database, inputs) };
  }

  test.each([
    ['1,200 small records', 1200, ''],
    ['40 large records', 40, 'x'.repeat(65_536)],
  ])('%s are pushed in 3 batches', async (_description, count, value) => {
    const { deviceA, deviceB } = await createVariablePair(count, value);

    await syncInOrder(deviceA, deviceB);

    expect(deviceA.connection.requests.filter((route) => route === 'POST /sync')).toHaveLength(3);
    expect(await listVariables(deviceB.database)).toHaveLength(count);
  });

  test('a pull between two batches does not delete children that moved out of a deleted parent', async () => {
    const { deviceA, deviceB, environmentId, envGroupId, variables } =
      await createVariablePair(600);
    await syncInOrder(deviceA, deviceB);
    const group = await createEnvGroup(deviceA.database, { environmentId, name: 'moved' });
    await updateVariables(
      deviceA.database,
      variables.map(({ id }) => ({ id, changes: { envGroupId: group.id } })),
    );
    await deleteEnvGroup(deviceA.database, envGroupId);
    deviceB.dependencies.clock.advance(1000);
    deviceA.connection.afterRequest = () => syncInOrder(deviceB);

    await syncInOrder(deviceA, deviceB);

    expect(await listVariables(deviceB.database)).toHaveLength(600);
  });
});

describe('failures', () => {
  test.each([
    [{ status: 401 }, { status: 'sign-in-required' }],
    [{ status: 500 }, { status: 'failed' }],
    [{ status: 422 }, { status: 'failed' }],
    [{ status: 200, data: '<html>Sign in to this Wi-Fi</html>' }, { status: 'failed' }],
    [
      { status: 429, headers: { 'retry-after': '30' } },
      { status: 'failed', retryAfterMs: 30_000 },
    ],
  ])('the response %j to a push gives %j and keeps the queue', async (response, expected) => {
    const { deviceA } = await createDevicePair();
    await insertProject(deviceA.database, { name: 'Acme' });
    deviceA.connection.stubbedResponses.set('POST /sync', response);

    expect(await syncDevice(deviceA)).toEqual(expected);

    expect(await countQueuedRecords(deviceA.database)).toBe(1);
  });

  test('an aborted run does not apply a page that has already arrived', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    await insertProject(deviceA.database, { name: 'Acme' });
    await syncInOrder(deviceA);
    const controller = new AbortController();
    const api = {
      ...deviceB.api,
      pullRecords: (...request: Parameters<SyncApi['pullRecords']>) =>
        deviceB.api.pullRecords(...request).finally(() => controller.abort()),
    };

    await runSync({ ...deviceB, api, signal: controller.signal });

    expect(await listProjects(deviceB.database)).toEqual([]);
  });

  test('an API error does not contain the token', async () => {
    const { deviceA } = await createDevicePair();
    deviceA.connection.isOffline = true;

    const error = await deviceA.api
      .deleteSession({ token: 'marker-token' })
      .catch((caught) => caught);

    expect(inspect(error, { depth: null })).not.toContain('marker-token');
  });
});

describe('logos', () => {
  async function createProjectWithLogo() {
    const pair = await createDevicePair();
    await pair.deviceA.dependencies.fileStore.writeFile(LOGO_URI, LOGO_BYTES);
    await insertProject(pair.deviceA.database, { name: 'Acme', logoUri: LOGO_URI });
    return pair;
  }

  test('a failed upload does not block the project, and is finished by a later run', async () => {
    const { deviceA, deviceB } = await createProjectWithLogo();
    deviceA.connection.stubbedResponses.set('PUT /files', { status: 503 });
    await syncInOrder(deviceA);
    expect(await syncDevice(deviceB)).toMatchObject({ status: 'synced', hasUnfinishedLogos: true });
    expect(await listProjects(deviceB.database)).toHaveLength(1);

    deviceA.connection.stubbedResponses.clear();
    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.dependencies.fileStore.readFile(LOGO_URI)).toEqual(LOGO_BYTES);
  });

  test('a refused logo is not uploaded again', async () => {
    const { deviceA } = await createProjectWithLogo();
    deviceA.connection.stubbedResponses.set('PUT /files', { status: 422 });

    await syncInOrder(deviceA, deviceA);

    expect(deviceA.connection.requests.filter((route) => route.startsWith('PUT'))).toHaveLength(1);
  });

  test('a download with the wrong hash is not stored', async () => {
    const { account, deviceA, deviceB } = await createProjectWithLogo();
    await syncInOrder(deviceA);
    account.files.set(LOGO_SHA256, new Uint8Array([1, 2, 3]));

    await syncInOrder(deviceB);

    expect(await deviceB.dependencies.fileStore.readFile(LOGO_URI)).toBeNull();
  });
});

describe('keys', () => {
  async function createSyncedCredential() {
    const pair = await createDevicePair();
    const { id } = await createCredential(pair.deviceA, { name: 'Stripe', value: 'marker-secret' });
    await syncInOrder(pair.deviceA, pair.deviceB);
    return { ...pair, id };
  }

  test('a credential becomes readable when its key reaches the cloud keychain', async () => {
    const { deviceA, deviceB, id } = await createSyncedCredential();
    expect((await readCurrentValues(deviceB)).get(id)).toEqual({
      ok: false,
      reason: 'key-unavailable',
    });

    deviceB.dependencies.cloudKeyStore.keys = deviceA.dependencies.cloudKeyStore.keys;
    await syncInOrder(deviceB);

    expect((await readCurrentValues(deviceB)).get(id)).toEqual({
      ok: true,
      plaintext: 'marker-secret',
    });
  });

  test('the server receives neither the value nor the key', async () => {
    const { account, deviceA } = await createSyncedCredential();
    const [key] = await deviceA.dependencies.keyStore.listKeys();

    const serverData = JSON.stringify([...account.entries.values()]);

    assert(key);
    expect(serverData).toContain('Stripe');
    expect(serverData).not.toContain('marker-secret');
    expect(serverData).not.toContain(base64.encode(key.bytes));
  });

  test('records sync while the cloud keychain is unavailable', async () => {
    const { deviceA } = await createSyncedCredential();
    deviceA.dependencies.cloudKeyStore.isReadable = false;

    expect(await syncDevice(deviceA)).toMatchObject({ status: 'synced', areKeysShared: false });
  });
});

test("a second device lists a template's services in the same order", async () => {
  const { deviceA, deviceB } = await createDevicePair();
  await createProject(deviceA.database, { name: 'Acme', templateId: 'saas-starter' });

  await syncInOrder(deviceA, deviceB);

  const services = await listProjectServices(deviceB.database);
  expect(services.map(({ catalogServiceId }) => catalogServiceId)).toEqual([
    'nextjs',
    'vercel',
    'postgresql',
    'clerk',
    'stripe',
    'resend',
    'sentry',
  ]);
});
