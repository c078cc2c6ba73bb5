import type { SqlDriver } from '@/platform/sql/sql-driver';

import { loadSampleData } from '../../../dev/sample-data/load-sample-data';
import { createTestContext } from '../../../test/create-test-context';
import { createTemporaryDatabasePath, readDatabaseFiles } from '../../../test/temporary-database';
import { loadWipeRequest, saveWipeRequest, wipeDevice } from './wipe-device';

async function createUsedDevice(databasePath?: string) {
  const context = await createTestContext({ databasePath });
  await loadSampleData(context, context.dependencies.billing);
  return context;
}

/** Reads the tables from SQLite itself, so a table added later is covered. */
async function listTableNames(driver: SqlDriver) {
  return (await driver.query("select name from sqlite_schema where type = 'table'", []))
    .flat()
    .map(String);
}

async function insertPlaceholderRow(driver: SqlDriver, tableName: string) {
  const columns = await driver.query('select name from pragma_table_info(?)', [tableName]);
  const values = columns.map(() => '1').join(', ');
  await driver.execute(`insert or ignore into "${tableName}" values (${values})`);
}

test('empties every table of the schema', async () => {
  const context = await createTestContext();
  const driver = await context.dependencies.openSqlDriver();
  const tableNames = await listTableNames(driver);
  for (const tableName of tableNames) await insertPlaceholderRow(driver, tableName);
  const countRows = () =>
    Promise.all(
      tableNames.map(
        async (name) => (await driver.query(`select count(*) from "${name}"`, []))[0]?.[0],
      ),
    );
  expect(await countRows()).toEqual(tableNames.map(() => 1));

  await wipeDevice(context);

  expect(await countRows()).toEqual(tableNames.map(() => 0));
});

test('leaves no deleted content in the database files', async () => {
  const databasePath = createTemporaryDatabasePath();
  const context = await createUsedDevice(databasePath);
  expect(readDatabaseFiles(databasePath)).toMatch(/invoicely/i);

  await wipeDevice(context);

  expect(readDatabaseFiles(databasePath)).not.toMatch(/invoicely/i);
});

test('clears the key, session, logos, exports, notifications and preferences', async () => {
  const context = await createUsedDevice();
  const { fileSharing, fileStore, keyStore, notifications, preferences, secureStorage } =
    context.dependencies;
  await secureStorage.setItem('session', 'token');
  await fileStore.writeFile('logos/a.png', new Uint8Array([1]));
  await notifications.replaceScheduled([{ id: 'a', title: '', body: '', deliverAt: 1, path: '/' }]);
  await preferences.setItem('last-currency', 'EUR');

  await wipeDevice(context);

  expect({
    keys: await keyStore.listKeys(),
    session: await secureStorage.getItem('session'),
    fileCount: fileStore.files.size,
    cleanupCount: fileSharing.cleanupCount,
    notifications: notifications.scheduled,
    preferenceCount: preferences.items.size,
  }).toEqual({
    keys: [],
    session: null,
    fileCount: 0,
    cleanupCount: 1,
    notifications: [],
    preferenceCount: 0,
  });
});

test('keeps the wipe request when a step fails', async () => {
  const context = await createUsedDevice();
  await saveWipeRequest(context.dependencies, { includesCloudCopy: false });
  jest.spyOn(context.dependencies.notifications, 'clearAll').mockRejectedValue(new Error('killed'));

  await expect(wipeDevice(context)).rejects.toThrow('killed');

  expect(await loadWipeRequest(context.dependencies)).toEqual({ includesCloudCopy: false });
});
