import { listCredentials } from '@/db/repositories/credentials';
import {
  deleteProject,
  insertProject,
  listProjects,
  updateProject,
} from '@/db/repositories/projects';
import { findSyncState } from '@/db/repositories/sync-state';
import { createVariable, listVariables, updateVariable } from '@/db/repositories/variables';
import { readCurrentValues } from '@/operations/credentials/read-credential-values';
import { createCredential, updateCredential } from '@/operations/credentials/save-credential';

import { createTestStack, insertTestCredential } from '../../test/create-test-stack';
import {
  createDevicePair,
  createSharedStack,
  listAllRecords,
  syncDevice,
  syncInOrder,
} from '../../test/sync/sync-device';
import { toWireRecord } from './wire-records';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

describe('sync protocol', () => {
  describe("rule 1: the cursor is the server's", () => {
    test('an edit made at 09:00 and pushed at 09:20 reaches a device that pulled at 09:10', async () => {
      const { deviceA, deviceB, projectId } = await createSharedStack();
      await updateProject(deviceA.database, projectId, { name: 'Offline edit' });
      deviceB.dependencies.clock.advance(10 * MINUTE_MS);
      await insertProject(deviceB.database, { name: 'Later' });
      await syncInOrder(deviceB, deviceB);

      await syncInOrder(deviceA, deviceB);

      expect(await listProjects(deviceB.database)).toMatchObject([
        { name: 'Later' },
        { name: 'Offline edit' },
      ]);
    });
  });

  describe('rule 2: last writer wins', () => {
    test.each([
      ["B's clock is 4 minutes slow", 0, -4 * MINUTE_MS],
      ["A's clock is 2 days ahead", 2 * DAY_MS, 0],
    ])("B's rename after pulling A's wins when %s", async (_description, skewA, skewB) => {
      const { deviceA, deviceB, projectId } = await createSharedStack();
      deviceA.dependencies.clock.advance(skewA);
      deviceB.dependencies.clock.advance(skewB);
      await updateProject(deviceA.database, projectId, { name: 'From A' });
      await syncInOrder(deviceA, deviceB);

      await updateProject(deviceB.database, projectId, { name: 'From B' });
      await syncInOrder(deviceB, deviceA);

      expect(await listProjects(deviceA.database)).toMatchObject([{ name: 'From B' }]);
    });

    test('the greater deviceId wins a tie on both devices', async () => {
      const { deviceA, deviceB, projectId } = await createSharedStack();
      const databases = [deviceA.database, deviceB.database];
      for (const database of databases)
        await updateProject(database, projectId, { name: database.deviceId });

      await syncInOrder(deviceA, deviceB, deviceA);

      const name = databases.map(({ deviceId }) => deviceId).sort()[1];
      for (const database of databases)
        expect(await listProjects(database)).toMatchObject([{ name }]);
    });

    test("A's rotation and offline B's rename of one credential both survive", async () => {
      const { deviceA, deviceB } = await createDevicePair();
      const { id } = await createCredential(deviceA, { name: 'Stripe', value: 'old' });
      await syncInOrder(deviceA, deviceB);
      await updateCredential(deviceB, id, { name: 'Stripe live' });
      deviceA.dependencies.clock.advance(MINUTE_MS);
      await updateCredential(deviceA, id, { value: 'rotated' });

      await syncInOrder(deviceA, deviceB, deviceA);

      expect(await listCredentials(deviceA.database)).toMatchObject([{ name: 'Stripe live' }]);
      expect((await readCurrentValues(deviceA)).get(id)).toEqual({
        ok: true,
        plaintext: 'rotated',
      });
    });
  });

  describe('rule 3: deletes are tombstones', () => {
    test('a device that returns after 90 days does not restore a deleted project', async () => {
      const { account, deviceA, deviceB, projectId } = await createSharedStack();
      await deleteProject(deviceA.database, projectId);
      await syncInOrder(deviceA);
      deviceB.dependencies.clock.advance(90 * DAY_MS);

      await syncInOrder(deviceB, deviceA);

      expect(await listProjects(deviceA.database)).toEqual([]);
      expect(await listProjects(deviceB.database)).toEqual([]);
      expect(JSON.stringify([...account.entries.values()])).not.toContain('Acme');
    });
  });

  describe('rule 4: records arrive in any order', () => {
    async function deliverOnlyVariable() {
      const pair = await createDevicePair();
      const { envGroupId, projectServiceId } = await createTestStack(pair.deviceA.database);
      const { id } = await createVariable(pair.deviceA.database, {
        envGroupId,
        projectServiceId,
        key: 'PORT',
      });
      const records = (await listAllRecords(pair.deviceA.database)).map(toWireRecord);
      const deliver = async (...types: string[]) => {
        pair.account.store(records.filter(({ type }) => types.includes(type)));
        await syncInOrder(pair.deviceB);
      };
      await deliver('variable');
      return { database: pair.deviceB.database, deliver, id, projectServiceId };
    }

    test('a child is hidden until its required parents arrive', async () => {
      const { database, deliver } = await deliverOnlyVariable();
      await deliver('envGroup', 'environment');
      expect(await listVariables(database)).toEqual([]);

      await deliver('project');

      expect(await listVariables(database)).toMatchObject([
        { key: 'PORT', projectServiceId: null },
      ]);
    });

    test('an edit keeps the link to an optional parent that has not arrived', async () => {
      const { database, deliver, id, projectServiceId } = await deliverOnlyVariable();
      await deliver('envGroup', 'environment', 'project');

      await updateVariable(database, id, { value: '80', projectServiceId: null });
      await deliver('projectService');

      expect(await listVariables(database)).toMatchObject([{ value: '80', projectServiceId }]);
    });

    test('a child added under a deleted project is tombstoned, but a credential is not', async () => {
      const { deviceA, deviceB, projectId, envGroupId } = await createSharedStack();
      await deleteProject(deviceA.database, projectId);
      await createVariable(deviceB.database, { envGroupId, key: 'PORT' });
      await insertTestCredential(deviceB.database, { projectId });

      await syncInOrder(deviceA, deviceB, deviceA);

      const liveRecords = (await listAllRecords(deviceA.database)).filter(({ data }) => data);
      expect(liveRecords.map(({ type }) => type).sort()).toEqual(['credential', 'credentialValue']);
    });
  });

  describe('rule 5: concurrent duplicates are kept', () => {
    test('one key added to one group on two devices gives two variables', async () => {
      const { deviceA, deviceB, envGroupId } = await createSharedStack();
      await createVariable(deviceA.database, { envGroupId, key: 'PORT', value: '80' });
      await createVariable(deviceB.database, { envGroupId, key: 'PORT', value: '443' });

      await syncInOrder(deviceA, deviceB, deviceA);

      const variables = await listVariables(deviceA.database);
      expect(variables.map(({ value }) => value).sort()).toEqual(['443', '80']);
    });

    test('encrypting a plain variable tombstones it and creates a new ID', async () => {
      const { account, deviceA, envGroupId } = await createSharedStack();
      const { id } = await createVariable(deviceA.database, {
        envGroupId,
        key: 'KEY',
        value: 'marker',
      });
      await syncInOrder(deviceA);
      const credentialId = await insertTestCredential(deviceA.database);

      const newId = await updateVariable(deviceA.database, id, { value: '', credentialId });
      await syncInOrder(deviceA);

      expect(account.entries.get(id)?.record.deleted).toBe(true);
      expect(account.entries.get(newId)?.record).toMatchObject({
        data: { key: 'KEY', value: '', credentialId },
      });
    });
  });

  describe('rule 6: the marker is cleared only for the pushed version', () => {
    test('an edit made during a push is pushed too', async () => {
      const { deviceA, deviceB, projectId } = await createSharedStack();
      await updateProject(deviceA.database, projectId, { name: 'Before the push' });
      deviceA.connection.afterRequest = (route) =>
        route === 'POST /sync' &&
        updateProject(deviceA.database, projectId, { name: 'During the push' });

      await syncInOrder(deviceA, deviceB);

      expect(await listProjects(deviceB.database)).toMatchObject([{ name: 'During the push' }]);
    });

    test('a page whose cursor cannot be saved is rolled back', async () => {
      const { deviceA, deviceB } = await createDevicePair();
      await insertProject(deviceA.database, { name: 'Acme' });
      await syncInOrder(deviceA);
      const driver = await deviceB.dependencies.openSqlDriver();
      await driver.execute(
        "create trigger fail before update on syncState begin select raise(abort, 'disk full'); end",
      );

      expect(await syncDevice(deviceB)).toEqual({ status: 'failed' });

      expect(await listProjects(deviceB.database)).toEqual([]);
      expect(await findSyncState(deviceB.database)).toMatchObject({ cursor: 0 });
    });
  });
});
