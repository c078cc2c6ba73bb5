import { createTestContext } from '../../test/create-test-context';
import { insertProject, listProjects } from './repositories/projects';
import { watchQuery } from './watch-query';

async function startPausedWatcher() {
  const { database } = await createTestContext({ isPro: true });
  const load = jest.fn(listProjects);
  const watcher = watchQuery(database, load, { onData: jest.fn(), onError: jest.fn() });
  const waitForReads = () => database.read(async () => undefined);
  await waitForReads();
  watcher.setPaused(true);
  load.mockClear();
  return { database, load, watcher, waitForReads };
}

describe('a paused watchQuery', () => {
  test('does not reload after a commit', async () => {
    const { database, load, waitForReads } = await startPausedWatcher();

    await insertProject(database, { name: 'First' });
    await waitForReads();

    expect(load).not.toHaveBeenCalled();
  });

  test('reloads once on resume, after any number of commits', async () => {
    const { database, load, watcher, waitForReads } = await startPausedWatcher();
    await insertProject(database, { name: 'First' });
    await insertProject(database, { name: 'Second' });

    watcher.setPaused(false);
    await waitForReads();

    expect(load).toHaveBeenCalledTimes(1);
  });

  test('does not reload on resume when nothing changed', async () => {
    const { load, watcher, waitForReads } = await startPausedWatcher();

    watcher.setPaused(false);
    await waitForReads();

    expect(load).not.toHaveBeenCalled();
  });
});
