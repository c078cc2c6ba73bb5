import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createTestContext } from '../../test/create-test-context';
import { createTestStack } from '../../test/create-test-stack';
import { createTemporaryDatabasePath, readDatabaseFiles } from '../../test/temporary-database';
import { eraseDatabase } from './erase-database';
import { createVariables, deleteVariables } from './repositories/variables';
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
  const { envGroupId } = await createTestStack(database);
  const variables = await createVariables(
    database,
    Array.from({ length: 600 }, (_, index) => ({
      envGroupId,
      key: `KEY_${index}`,
      value: `<marker-${index}>`.repeat(1 + ((index * 37) % 90)),
    })),
  );

  for (const remainder of [3, 0, 5, 1, 6, 2]) {
    const batch = variables.filter((_, index) => index % 7 === remainder);
    await deleteVariables(
      database,
      batch.map(({ id }) => id),
    );
  }

  const markers = readDatabaseFiles(databasePath).matchAll(/<marker-(\d+)>/g);
  const remainders = new Set([...markers].map((match) => Number(match[1]) % 7));
  expect([...remainders]).toEqual([4]);
});
