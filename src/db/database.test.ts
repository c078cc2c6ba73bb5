import { inspect } from 'node:util';

import { sql } from 'drizzle-orm';

import { createTestContext } from '../../test/create-test-context';
import { insertProject, listProjects } from './repositories/projects';
import { updateSettings } from './repositories/settings';

describe('transaction', () => {
  test('rolls back every write and reports no change when the action rejects', async () => {
    const { database } = await createTestContext();
    const listener = jest.fn();
    database.subscribe(listener);

    const result = database.transaction(async (transaction) => {
      await insertProject(transaction, { name: 'Acme' });
      throw new Error('action failed');
    });

    await expect(result).rejects.toThrow('action failed');
    expect(await listProjects(database)).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the written tables once, after the commit', async () => {
    const { database } = await createTestContext();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.transaction(async (transaction) => {
      await insertProject(transaction, { name: 'Acme' });
      await updateSettings(transaction, { lockCredentials: true });
    });

    expect(listener.mock.calls).toEqual([[new Set(['projects', 'settings'])]]);
  });

  test('hides uncommitted rows from a concurrent read', async () => {
    const { database } = await createTestContext();
    let concurrentRead: Promise<unknown> | undefined;

    const result = database.transaction(async (transaction) => {
      await insertProject(transaction, { name: 'Acme' });
      concurrentRead = listProjects(database);
      throw new Error('action failed');
    });

    await expect(result).rejects.toThrow('action failed');
    expect(await concurrentRead).toEqual([]);
  });

  test('rejects a transaction handle that is used after the commit', async () => {
    const { database } = await createTestContext();

    const handle = await database.transaction(async (transaction) => transaction);

    await expect(listProjects(handle)).rejects.toMatchObject({
      cause: { message: 'The executor was used after its transaction or read ended' },
    });
  });
});

test('a read cannot write', async () => {
  const { database } = await createTestContext();

  const result = database.read((executor) => insertProject(executor, { name: 'Acme' }));

  await expect(result).rejects.toThrow();
  expect(await listProjects(database)).toEqual([]);
});

test('an SQL error contains no bound parameter', async () => {
  const { database } = await createTestContext();

  const error = await database.orm
    .run(sql`insert into missingTable values (${'marker-secret'})`)
    .catch((caught: unknown) => caught);

  expect(inspect(error)).toContain('no such table');
  expect(inspect(error)).not.toContain('marker-secret');
});
