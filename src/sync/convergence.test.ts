import * as fc from 'fast-check';
import assert from 'node:assert';

import { openDatabase } from '@/db/open-database';
import { listEnvGroups } from '@/db/repositories/env-groups';
import { deleteProject, listProjects, updateProject } from '@/db/repositories/projects';
import { countQueuedRecords } from '@/db/repositories/push-queue';
import {
  createVariable,
  deleteVariables,
  listVariables,
  updateVariable,
} from '@/db/repositories/variables';
import type { VersionedRecord } from '@/domain/records/versioned-record';

import { createTestStack } from '../../test/create-test-stack';
import { FakeSyncServer } from '../../test/sync/fake-sync-server';
import {
  createSignedInDevice,
  listAllRecords,
  syncDevice,
  syncInOrder,
  type SyncDevice,
} from '../../test/sync/sync-device';
import { runSync } from './run-sync';

const DAY_MS = 86_400_000;

/** `choice` selects a record; `text` is unique to the step. */
type Action = (device: SyncDevice, choice: number, text: string) => Promise<unknown>;

async function applyToOne<Item>(
  items: Promise<Item[]>,
  choice: number,
  apply: (item: Item) => Promise<unknown>,
) {
  const candidates = await items;
  const item = candidates[choice % candidates.length];
  if (item) await apply(item);
}

const ACTIONS = {
  createProject: ({ database }, _choice, text) => createTestStack(database, text),
  renameProject: ({ database }, choice, name) =>
    applyToOne(listProjects(database), choice, ({ id }) => updateProject(database, id, { name })),
  deleteProject: ({ database }, choice) =>
    applyToOne(listProjects(database), choice, ({ id }) => deleteProject(database, id)),
  createVariable: ({ database }, choice, key) =>
    applyToOne(listEnvGroups(database), choice, ({ id }) =>
      createVariable(database, { envGroupId: id, key }),
    ),
  editVariable: ({ database }, choice, value) =>
    applyToOne(listVariables(database), choice, ({ id }) =>
      updateVariable(database, id, { value }),
    ),
  deleteVariable: ({ database }, choice) =>
    applyToOne(listVariables(database), choice, ({ id }) => deleteVariables(database, [id])),
  sync: (device) => syncDevice(device),
  toggleOffline: async ({ connection }) => (connection.isOffline = !connection.isOffline),
  syncWithLostResponse(device, choice) {
    device.connection.loseNextResponse(choice % 3 === 0 ? 'GET /sync' : 'POST /sync');
    return syncDevice(device);
  },
  async restartDuringSync(device, choice) {
    const controller = new AbortController();
    const killedRoute = choice % 3 === 0 ? 'GET /sync' : 'POST /sync';
    device.connection.afterRequest = (route) => route === killedRoute && controller.abort();
    await runSync({ ...device, signal: controller.signal });
    device.database = await openDatabase(device.dependencies);
  },
} satisfies Record<string, Action>;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(
    ...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
    'sync',
    'sync',
    'renameProject',
    'editVariable',
  ),
  choice: fc.nat(11),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});
const skewArbitrary = fc.constantFrom(-2 * DAY_MS, -240_000, 0, 1, 2 * DAY_MS);

async function createSkewedDevice(server: FakeSyncServer, skewMs: number) {
  const device = await createSignedInDevice(server);
  device.dependencies.clock.advance(skewMs);
  return device;
}

/** Independent of the app's own comparison. */
function getSortKey({ updatedAt, deviceId }: VersionedRecord): string {
  return `${String(updatedAt).padStart(16, '0')} ${deviceId}`;
}

test('three devices converge, and each record holds its winning write', async () => {
  const skews = fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary);
  const steps = fc.array(stepArbitrary, { minLength: 15, maxLength: 45 });

  await fc.assert(
    fc.asyncProperty(skews, steps, async (skewsMs, scenario) => {
      const server = new FakeSyncServer();
      const devices = await Promise.all(
        skewsMs.map((skewMs) => createSkewedDevice(server, skewMs)),
      );
      const [firstDevice] = devices;
      assert(firstDevice);
      const { envGroupId } = await createTestStack(firstDevice.database);
      await createVariable(firstDevice.database, { envGroupId, key: 'SHARED' });
      await syncInOrder(...devices);

      const winningWrites = new Map<string, VersionedRecord>();
      async function recordWrites({ database }: SyncDevice) {
        for (const record of await listAllRecords(database)) {
          const winner = winningWrites.get(record.id);
          if (!winner || getSortKey(record) > getSortKey(winner))
            winningWrites.set(record.id, record);
        }
      }

      for (const [index, { deviceIndex, action, choice, elapsedMs }] of scenario.entries()) {
        for (const { dependencies } of devices) dependencies.clock.advance(elapsedMs);
        const device = devices[deviceIndex];
        assert(device);
        await ACTIONS[action](device, choice, `STEP_${index}`);
        await recordWrites(device);
      }
      // The second round carries the tombstones of orphans that the first one found.
      for (const device of [...devices, ...devices, ...devices]) {
        Object.assign(device.connection, { isOffline: false, afterRequest: () => undefined });
        await syncInOrder(device);
        await recordWrites(device);
      }

      const expected = [...winningWrites.values()].sort((first, second) =>
        first.id.localeCompare(second.id),
      );
      for (const { database } of devices) {
        expect(await listAllRecords(database)).toEqual(expected);
        expect(await countQueuedRecords(database)).toBe(0);
      }
    }),
    { seed: 20270111, numRuns: 30 },
  );
});
