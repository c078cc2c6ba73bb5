import assert from 'node:assert';

import { insertProject, listProjects } from '@/db/repositories/projects';
import { listRejectedRecords } from '@/db/repositories/push-queue';

import { FakeSyncServer } from '../../test/sync/fake-sync-server';
import {
  createDevicePair,
  createFakeSession,
  createSyncDevice,
  syncInOrder,
  type SyncDevice,
} from '../../test/sync/sync-device';
import { getRetryDelayMs } from './retry-delay';
import { createSyncEngine } from './sync-engine';
import { KEY_CHECK_INTERVAL_MS, PUSH_DELAY_MS } from './sync-triggers';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startEngine(device: SyncDevice) {
  const engine = createSyncEngine(device);
  const stop = engine.start();
  await jest.advanceTimersByTimeAsync(0);
  return { engine, stop, getStatus: () => engine.store.getState().outcome?.status };
}

/** Device A's engine is running and has synced. Device B syncs only when a test says so. */
async function startEngineOnDeviceA() {
  const pair = await createDevicePair();
  const running = await startEngine(pair.deviceA);
  pair.deviceA.connection.requests.length = 0;
  return { ...pair, ...running, ...pair.deviceA };
}

async function pushProjectFrom(device: SyncDevice): Promise<void> {
  await insertProject(device.database, { name: 'Remote' });
  await syncInOrder(device);
  await jest.advanceTimersByTimeAsync(0);
}

describe('while sync is off', () => {
  test('nothing makes a request', async () => {
    const device = await createSyncDevice(new FakeSyncServer());
    const { engine } = await startEngine(device);

    await insertProject(device.database, { name: 'Acme' });
    device.dependencies.network.setState({ isOnline: true });
    device.dependencies.appState.setStatus('background');
    device.dependencies.appState.setStatus('active');
    engine.syncNow();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.connection.requests).toEqual([]);
  });

  test('a signed-in device closes its socket and makes no request', async () => {
    const { engine, database, connection } = await startEngineOnDeviceA();

    await engine.setEnabled(false);
    await insertProject(database, { name: 'Acme' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(connection.requests).toEqual([]);
    expect(connection.openSockets.size).toBe(0);
  });
});

describe('triggers', () => {
  test('changes in quick succession share one push', async () => {
    const { account, database, connection } = await startEngineOnDeviceA();

    for (const name of ['A', 'B', 'C']) await insertProject(database, { name });
    await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);

    expect(account.entries.size).toBe(3);
    expect(connection.requests.filter((route) => route === 'POST /sync')).toHaveLength(1);
  });

  test('leaving the app pushes at once', async () => {
    const { account, database, dependencies } = await startEngineOnDeviceA();
    await insertProject(database, { name: 'Acme' });

    dependencies.appState.setStatus('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(account.entries.size).toBe(1);
  });

  test('a socket event pulls, and then the engine is idle', async () => {
    const { deviceB, database, connection } = await startEngineOnDeviceA();

    await pushProjectFrom(deviceB);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(await listProjects(database)).toHaveLength(1);
    expect(connection.requests).toEqual(['GET /sync']);
  });

  test('a dropped socket reconnects', async () => {
    const { connection } = await startEngineOnDeviceA();

    for (const socket of [...connection.openSockets]) socket.close();
    await jest.advanceTimersByTimeAsync(2000);

    expect(connection.openSockets.size).toBe(1);
  });

  test('a network change replaces the socket, which may be half-open', async () => {
    const { connection, dependencies } = await startEngineOnDeviceA();
    const [previousSocket] = connection.openSockets;
    assert(previousSocket);

    dependencies.network.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(connection.openSockets.has(previousSocket)).toBe(false);
    expect(connection.openSockets.size).toBe(1);
  });

  test('returning to the app pulls', async () => {
    const { deviceB, database, dependencies } = await startEngineOnDeviceA();
    dependencies.appState.setStatus('background');
    await pushProjectFrom(deviceB);
    expect(await listProjects(database)).toEqual([]);

    dependencies.appState.setStatus('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(await listProjects(database)).toHaveLength(1);
  });

  test('reconnecting ends the backoff', async () => {
    const { account, database, dependencies, getStatus } = await startEngineOnDeviceA();
    dependencies.network.setState({ isOnline: false });
    await insertProject(database, { name: 'Acme' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(getStatus()).toBe('offline');

    dependencies.network.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(account.entries.size).toBe(1);
  });

  test('a key that reaches the cloud keychain later is imported', async () => {
    const { dependencies } = await startEngineOnDeviceA();

    await dependencies.cloudKeyStore.saveKey({ keyId: 'late', bytes: new Uint8Array(32) });
    await jest.advanceTimersByTimeAsync(KEY_CHECK_INTERVAL_MS);

    expect(await dependencies.keyStore.listKeys()).toMatchObject([{ keyId: 'late' }]);
  });

  test('Sync now sends a refused record again', async () => {
    const { account, database, engine } = await startEngineOnDeviceA();
    account.refusedIds.add((await insertProject(database, { name: 'Acme' })).id);
    await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS);
    account.refusedIds.clear();

    engine.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(account.entries.size).toBe(1);
    expect(await listRejectedRecords(database)).toEqual([]);
  });
});

describe('scheduling', () => {
  test('requests during a run cause one more run, after it', async () => {
    const { engine, connection } = await startEngineOnDeviceA();
    connection.delayMs = 1000;

    for (let index = 0; index < 5; index += 1) {
      engine.syncNow();
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(connection.requests).toEqual(['GET /sync']);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(connection.requests).toEqual(['GET /sync', 'GET /sync']);
  });

  test('a request times out after 15 s and is retried', async () => {
    const { engine, connection, getStatus } = await startEngineOnDeviceA();
    connection.delayMs = HOUR_MS;
    engine.syncNow();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(getStatus()).toBe('synced');
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatus()).toBe('offline');
    connection.delayMs = 0;
    await jest.advanceTimersByTimeAsync(2000);

    expect(getStatus()).toBe('synced');
  });

  test('Retry-After holds back even Sync now', async () => {
    const { engine, connection, getStatus } = await startEngineOnDeviceA();
    connection.stubbedResponses.set('GET /sync', {
      status: 429,
      headers: { 'retry-after': '120' },
    });
    engine.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    connection.stubbedResponses.clear();

    engine.syncNow();
    await jest.advanceTimersByTimeAsync(119_999);
    expect(connection.requests).toEqual(['GET /sync']);
    await jest.advanceTimersByTimeAsync(1);

    expect(getStatus()).toBe('synced');
  });

  test.each([
    [1, 0, 1000],
    [1, 1, 2000],
    [4, 0.5, 12_000],
    [2000, 1, 300_000],
  ])('the delay after failure %i with random %d is %i ms', (failureCount, random, expected) => {
    expect(getRetryDelayMs(failureCount, random)).toBe(expected);
  });

  test('a 401 stops requests, and the queue is sent after the next sign-in', async () => {
    const { server, account, engine, database, connection, getStatus } =
      await startEngineOnDeviceA();
    connection.isUnauthorized = true;
    await insertProject(database, { name: 'Acme' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(getStatus()).toBe('sign-in-required');
    expect(connection.requests).toEqual(['GET /sync']);

    connection.isUnauthorized = false;
    await engine.signIn(createFakeSession(server));
    await jest.advanceTimersByTimeAsync(0);

    expect(account.entries.size).toBe(1);
  });

  test('a stopped engine applies nothing and leaves no timer', async () => {
    const { deviceB, database, connection, stop } = await startEngineOnDeviceA();
    connection.delayMs = 1000;
    await pushProjectFrom(deviceB);

    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
    expect(await listProjects(database)).toEqual([]);
  });
});
