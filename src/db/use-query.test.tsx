import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createTestContext } from '../../test/create-test-context';
import { createStackContext } from '../../test/create-test-stack';
import type { Database } from './database';
import { DatabaseContext } from './database-context';
import { listEnvGroups } from './repositories/env-groups';
import { deleteProject, findProject, insertProject, listProjects } from './repositories/projects';
import { updateSettings } from './repositories/settings';
import { useQuery } from './use-query';

function createWrapper(database: Database) {
  return function Wrapper({ children }: PropsWithChildren) {
    return <DatabaseContext value={database}>{children}</DatabaseContext>;
  };
}

describe('useQuery', () => {
  test('reloads after a commit changes a table that it read', async () => {
    const { database, projectId } = await createStackContext();
    const { result } = await renderHook(() => useQuery(listEnvGroups, { projectId }), {
      wrapper: createWrapper(database),
    });
    await waitFor(() => expect(result.current).toMatchObject({ data: [{ name: 'general' }] }));

    await act(() => deleteProject(database, projectId));

    await waitFor(() => expect(result.current).toEqual({ status: 'success', data: [] }));
  });

  test('ignores a commit to other tables', async () => {
    const { database } = await createTestContext();
    const load = jest.fn(listProjects);
    const { result } = await renderHook(() => useQuery(load), { wrapper: createWrapper(database) });
    await waitFor(() => expect(result.current.status).toBe('success'));

    await act(() => updateSettings(database, { lockCredentials: true }));

    expect(load).toHaveBeenCalledTimes(1);
  });

  test('reloads when an argument changes', async () => {
    const { database } = await createTestContext();
    const first = await insertProject(database, { name: 'First' });
    const second = await insertProject(database, { name: 'Second' });
    const { result, rerender } = await renderHook((id: string) => useQuery(findProject, id), {
      initialProps: first.id,
      wrapper: createWrapper(database),
    });

    await rerender(second.id);

    await waitFor(() => expect(result.current).toMatchObject({ data: { name: 'Second' } }));
  });

  test('reports a failure and loads again on retry', async () => {
    const { database } = await createTestContext();
    const load = jest.fn(listProjects).mockRejectedValueOnce(new Error('disk I/O error'));
    const { result } = await renderHook(() => useQuery(load), { wrapper: createWrapper(database) });
    await waitFor(() => expect(result.current.status).toBe('error'));

    await act(() => (result.current.status === 'error' ? result.current.retry() : undefined));

    await waitFor(() => expect(result.current).toEqual({ status: 'success', data: [] }));
  });
});
