import * as schema from '@/db/schema';
import { createProjectTool } from '@/mcp/tools/create-project';
import { watchEntitlement } from '@/operations/billing/entitlement';
import { createCredential } from '@/operations/credentials/save-credential';
import { startReminderScheduler } from '@/operations/reminders/reminder-scheduler';
import { addVariables } from '@/operations/variables/add-variables';
import type { Entitlement } from '@/platform/billing/billing';

import { createTestDependencies } from '../../test/create-test-dependencies';
import { createTestStack } from '../../test/create-test-stack';
import { createStartupStore } from './startup-store';

const EMPTY_DEVICE = { rowCount: 0, keys: [], notifications: [] };

async function startApp() {
  const dependencies = createTestDependencies();
  const store = createStartupStore(dependencies);

  function getDatabase() {
    const { phase } = store.getState();
    if (phase.status !== 'ready') throw new Error(`phase.status is ${phase.status}, not ready`);
    return phase.database;
  }

  await store.getState().start();
  return {
    /** What the features hold until the wipe unmounts them. */
    context: { database: getDatabase(), dependencies },
    async wipeDevice() {
      await store.getState().requestWipe({ includesCloudCopy: false });
      await store.getState().start();
    },
    async readDevice() {
      await new Promise(setImmediate);
      let rowCount = 0;
      for (const table of Object.values(schema)) rowCount += await getDatabase().orm.$count(table);
      const keys = await dependencies.keyStore.listKeys();
      return { rowCount, keys, notifications: dependencies.notifications.scheduled };
    },
  };
}

test('an assistant call that was authorized before a wipe saves nothing after it', async () => {
  const { context, wipeDevice, readDevice } = await startApp();

  await wipeDevice();
  await createProjectTool.callTool(context, { name: 'Acme' });

  expect(await readDevice()).toEqual(EMPTY_DEVICE);
});

test('an assistant call that encrypts a value during a wipe leaves no key', async () => {
  const { context, wipeDevice, readDevice } = await startApp();
  const { environmentId } = await createTestStack(context.database);
  const variables = [{ key: 'TOKEN', value: 'secret', isSecret: true }];

  await Promise.all([
    addVariables(context, { environmentId, groupName: 'general', variables }),
    wipeDevice(),
  ]);

  expect(await readDevice()).toEqual(EMPTY_DEVICE);
});

test('a reminder refresh that is running during a wipe schedules nothing', async () => {
  const { context, wipeDevice, readDevice } = await startApp();
  await createCredential(context, { name: 'API key', value: 'secret', expiresAt: '2027-03-21' });
  const stopScheduler = startReminderScheduler(context, {
    onScheduled: jest.fn(),
    onError: jest.fn(),
  });

  stopScheduler();
  await wipeDevice();

  expect(await readDevice()).toEqual(EMPTY_DEVICE);
});

test('an entitlement read that resolves after a wipe saves nothing', async () => {
  const { context, wipeDevice, readDevice } = await startApp();
  const entitlement = Promise.withResolvers<Entitlement>();
  jest.spyOn(context.dependencies.billing, 'getEntitlement').mockReturnValue(entitlement.promise);
  const stopWatching = watchEntitlement(context);

  stopWatching();
  await wipeDevice();
  entitlement.resolve('pro');

  expect(await readDevice()).toEqual(EMPTY_DEVICE);
});
