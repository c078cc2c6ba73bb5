import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createTestContext } from '../../test/create-test-context';
import { createTestStack } from '../../test/create-test-stack';
import { createTemporaryDatabasePath, readDatabaseFiles } from '../../test/temporary-database';
import { eraseDatabase } from './erase-database';
import {
  createVariables,
  deleteVariables,
  listVariables,
  updateVariables,
} from './repositories/variables';
import * as schema from './schema';

test('eraseDatabase empties every table and leaves no content in the file', async () => {
  const databasePath = createTemporaryDatabasePath();
  const { database } = await createTestContext({ databasePath });
  const tables: SQLiteTable[] = Object.values(schema);
  for (const table of tables) {
    const fields = Object.values(getTableColumns(table)).map(({ name, dataType }) => [
      name,
      dataType === 'string' ? 'marker-content' : 1,
    ]);
    await database.orm.insert(table).values(Object.fromEntries(fields));
  }
  expect(readDatabaseFiles(databasePath)).toContain('marker-content');

  await eraseDatabase(database);

  for (const table of tables) expect(await database.orm.$count(table)).toBe(0);
  expect(readDatabaseFiles(databasePath)).not.toContain('marker-content');
});

test('a deleted value leaves no copy in the file, also after its page was rebalanced', async () => {
  const databasePath = createTemporaryDatabasePath();
  const { database } = await createTestContext({ databasePath });
  await database.orm.run(sql`pragma synchronous = off`);
  const { envGroupId } = await createTestStack(database);
  const createValue = (index: number, step: number) =>
    `<marker-${index}>${'x'.repeat((index * step) % 900)}`;
  const variables = await createVariables(
    database,
    Array.from({ length: 600 }, (_, index) => ({
      envGroupId,
      key: `KEY_${index}`,
      value: createValue(index, 37),
    })),
  );
  for (const step of [101, 13, 257]) {
    const updates = variables.map(({ id }, index) => ({
      id,
      changes: { value: createValue(index, step) },
    }));
    await updateVariables(database, updates);
  }

  await deleteVariables(
    database,
    variables.filter((_, index) => index % 7 === 0).map(({ id }) => id),
  );

  expect(await listVariables(database)).toHaveLength(514);
  const markers = readDatabaseFiles(databasePath).matchAll(/<marker-(\d+)>/g);
  expect(
    [...markers].filter((match) => Number(match[1]) % 7 === 0).map(([marker]) => marker),
  ).toEqual([]);
});
