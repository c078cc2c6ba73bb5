import { readFileSync, writeFileSync } from 'node:fs';

import { getTableName } from 'drizzle-orm';

import { createTestDependencies } from '../../test/create-test-dependencies';
import { createTemporaryDatabasePath } from '../../test/temporary-database';
import { openDatabase } from './open-database';
import { insertProject, listProjects } from './repositories/projects';
import * as schema from './schema';

describe('openDatabase', () => {
  test('creates exactly the tables that the schema exports, under their export names', async () => {
    const dependencies = createTestDependencies();
    await openDatabase(dependencies);
    const driver = await dependencies.openSqlDriver();

    const rows = await driver.query("select name from sqlite_schema where type = 'table'", []);

    expect(rows.flat().sort()).toEqual(Object.keys(schema).sort());
    expect(Object.values(schema).map(getTableName)).toEqual(Object.keys(schema));
  });

  test('keeps the data and the device ID across a restart', async () => {
    const dependencies = createTestDependencies();
    const first = await openDatabase(dependencies);
    await insertProject(first, { name: 'Acme' });

    const second = await openDatabase(dependencies);

    expect(await listProjects(second)).toMatchObject([{ name: 'Acme' }]);
    expect(second.deviceId).toBe(first.deviceId);
  });

  test('rejects a newer database and leaves its file untouched', async () => {
    const databasePath = createTemporaryDatabasePath();
    const dependencies = createTestDependencies({ databasePath });
    await (await dependencies.openSqlDriver()).execute('pragma user_version = 999');
    const bytes = readFileSync(databasePath);

    await expect(openDatabase(dependencies)).rejects.toMatchObject({ reason: 'newer' });
    expect(readFileSync(databasePath)).toEqual(bytes);
  });

  test('rejects an unreadable file and leaves it untouched', async () => {
    const databasePath = createTemporaryDatabasePath();
    const content = 'This text is not an SQLite database.'.repeat(100);
    writeFileSync(databasePath, content);

    await expect(openDatabase(createTestDependencies({ databasePath }))).rejects.toMatchObject({
      reason: 'unreadable',
    });
    expect(readFileSync(databasePath, 'utf8')).toBe(content);
  });

  test('rolls back a migration that fails', async () => {
    const dependencies = createTestDependencies();
    const driver = await dependencies.openSqlDriver();
    await driver.execute('create table variables (id)');

    await expect(openDatabase(dependencies)).rejects.toMatchObject({ reason: 'unreadable' });
    expect(await driver.query('select name from sqlite_schema', [])).toEqual([['variables']]);
  });
});
