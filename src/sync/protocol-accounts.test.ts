import { openDatabase } from '@/db/open-database';
import { insertProject, listProjects } from '@/db/repositories/projects';
import { countQueuedRecords } from '@/db/repositories/push-queue';
import { createCredential } from '@/operations/credentials/save-credential';
import { wipeDevice } from '@/operations/wipe/wipe-device';

import { createTestDependencies } from '../../test/create-test-dependencies';
import {
  createDevicePair,
  createFakeSession,
  createSyncDevice,
  syncDevice,
  syncInOrder,
  type SyncDevice,
} from '../../test/sync/sync-device';
import {
  deleteAccount,
  needsUploadConsent,
  queueUploadAfterWipe,
  signIn,
  signOut,
} from './account';
import { listPendingCloudWipes, recordPendingCloudWipe } from './pending-cloud-wipe';
import { loadSession } from './session';

async function createSharedProject() {
  const pair = await createDevicePair();
  await insertProject(pair.deviceA.database, { name: 'Acme' });
  await syncInOrder(pair.deviceA, pair.deviceB);
  return pair;
}

async function wipeWithCloudCopy(device: SyncDevice): Promise<void> {
  await recordPendingCloudWipe(device);
  await wipeDevice(device);
}

describe('sync protocol', () => {
  describe('rule 8: a wipe is never undone silently', () => {
    async function wipeFromDeviceA() {
      const pair = await createSharedProject();
      await wipeWithCloudCopy(pair.deviceA);
      await syncDevice(pair.deviceA);
      return pair;
    }

    test('the other device stops, with its data, and uploads nothing', async () => {
      const { account, deviceB } = await wipeFromDeviceA();
      await insertProject(deviceB.database, { name: 'Queued' });

      expect(await syncDevice(deviceB)).toEqual({ status: 'cloud-wiped', generation: 2 });

      expect(account.entries.size).toBe(0);
      expect(await listProjects(deviceB.database)).toHaveLength(2);
    });

    test('it stays stopped after signing out and in again', async () => {
      const { server, deviceB } = await wipeFromDeviceA();
      await signOut(deviceB);
      await signIn(deviceB, createFakeSession(server));

      expect(await syncDevice(deviceB)).toMatchObject({ status: 'cloud-wiped' });
    });

    test('it does not publish its keys again', async () => {
      const { deviceB } = await wipeFromDeviceA();
      await createCredential(deviceB, { name: 'Stripe', value: 'secret' });

      await syncDevice(deviceB);

      expect(await deviceB.dependencies.cloudKeyStore.listKeys()).toEqual([]);
    });

    test('it uploads everything once the user chooses to keep its data', async () => {
      const { account, deviceB } = await wipeFromDeviceA();

      await queueUploadAfterWipe(deviceB, 2);
      await syncInOrder(deviceB);

      expect([...account.entries.values()]).toMatchObject([{ record: { data: { name: 'Acme' } } }]);
    });
  });

  describe('rule 9: an offline wipe', () => {
    async function wipeOffline() {
      const pair = await createSharedProject();
      pair.deviceA.connection.isOffline = true;
      await wipeWithCloudCopy(pair.deviceA);
      expect(await syncDevice(pair.deviceA)).toEqual({ status: 'offline' });
      return pair;
    }

    test('keeps only the pending wipe', async () => {
      const { deviceA } = await wipeOffline();

      expect(await listProjects(deviceA.database)).toEqual([]);
      expect([...deviceA.dependencies.secureStorage.items.keys()].sort()).toEqual([
        'device-id',
        'pending-cloud-wipe',
      ]);
    });

    test('finishes when the device is online', async () => {
      const { account, deviceA } = await wipeOffline();

      deviceA.connection.isOffline = false;
      await syncDevice(deviceA);

      expect(account.entries.size).toBe(0);
      expect(await listPendingCloudWipes(deviceA.dependencies)).toEqual([]);
    });

    test('pulls nothing from the account until the wipe is done', async () => {
      const { server, deviceA } = await createSharedProject();
      await wipeWithCloudCopy(deviceA);
      deviceA.connection.stubbedResponses.set('DELETE /sync', { status: 503 });
      await signIn(deviceA, createFakeSession(server));

      expect(await syncDevice(deviceA)).toEqual({ status: 'failed' });

      expect(await listProjects(deviceA.database)).toEqual([]);
    });

    test('retried after a lost response, deletes nothing newer', async () => {
      const { account, deviceA, deviceB } = await createSharedProject();
      await wipeWithCloudCopy(deviceA);
      deviceA.connection.loseNextResponse('DELETE /sync');
      await syncDevice(deviceA);
      await queueUploadAfterWipe(deviceB, 2);
      await syncInOrder(deviceB);

      expect(await syncDevice(deviceA)).toEqual({ status: 'off' });

      expect(account.entries.size).toBe(1);
    });

    test('with an expired token, waits for the next sign-in', async () => {
      const { server, account, deviceA } = await createSharedProject();
      await wipeWithCloudCopy(deviceA);
      server.sessions.clear();
      await syncDevice(deviceA);
      expect(await listPendingCloudWipes(deviceA.dependencies)).toMatchObject([{ token: null }]);

      await signIn(deviceA, createFakeSession(server));
      await syncInOrder(deviceA);

      expect(account.generation).toBe(2);
      expect(await listProjects(deviceA.database)).toEqual([]);
    });
  });

  describe('rule 10: sign-out keeps local data', () => {
    test('signing out keeps the data and the queue', async () => {
      const { deviceA } = await createSharedProject();
      await insertProject(deviceA.database, { name: 'Queued' });

      await signOut(deviceA);

      expect(await listProjects(deviceA.database)).toHaveLength(2);
      expect(await countQueuedRecords(deviceA.database)).toBe(1);
    });

    test('signing out turns sync off and revokes the token', async () => {
      const { server, deviceA } = await createSharedProject();

      await signOut(deviceA);

      expect(await syncDevice(deviceA)).toEqual({ status: 'off' });
      expect(server.sessions.size).toBe(1);
    });

    test('only a different account needs consent', async () => {
      const { server, deviceA } = await createSharedProject();

      expect(await needsUploadConsent(deviceA.database, createFakeSession(server))).toBe(false);
      expect(
        await needsUploadConsent(deviceA.database, createFakeSession(server, 'other@example.com')),
      ).toBe(true);
    });

    test('a new account receives the rows that the previous one already had', async () => {
      const { server, deviceA } = await createSharedProject();
      await deleteAccount(deviceA);
      const session = createFakeSession(server);

      await signIn(deviceA, session);
      await syncInOrder(deviceA);

      expect(server.getAccount(session.email).entries.size).toBe(1);
    });

    test('a first sign-in merges both sets, past the free tier', async () => {
      const { server, deviceA } = await createSharedProject();
      const freeDevice = await createSyncDevice(server, { isPro: false });
      for (const name of ['Beta', 'Gamma']) await insertProject(freeDevice.database, { name });

      await signIn(freeDevice, createFakeSession(server));
      await syncInOrder(freeDevice, deviceA);

      expect(await listProjects(freeDevice.database)).toHaveLength(3);
      expect(await listProjects(deviceA.database)).toHaveLength(3);
    });
  });

  describe('rule 11: device identity does not travel', () => {
    test("a new database discards an earlier install's session and device ID", async () => {
      const { deviceA } = await createSharedProject();
      const reinstall = {
        ...createTestDependencies(),
        secureStorage: deviceA.dependencies.secureStorage,
      };

      const database = await openDatabase(reinstall);

      expect(await loadSession(reinstall)).toBeNull();
      expect(database.deviceId).not.toBe(deviceA.database.deviceId);
    });

    test('a database restored to another phone gets a new device ID and must sign in', async () => {
      const { deviceA } = await createSharedProject();
      const dependencies = {
        ...createTestDependencies(),
        openSqlDriver: deviceA.dependencies.openSqlDriver,
      };

      const database = await openDatabase(dependencies);

      expect(database.deviceId).not.toBe(deviceA.database.deviceId);
      expect(await syncDevice({ database, dependencies, api: deviceA.api })).toEqual({
        status: 'sign-in-required',
      });
    });
  });
});
