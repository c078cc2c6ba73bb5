import { createStackContext } from '../../../test/create-test-stack';
import {
  createEnvGroup,
  findOrCreateEnvGroup,
  listEnvGroups,
  reorderEnvGroups,
} from './env-groups';
import {
  createEnvironment,
  listEnvironments,
  renameEnvironment,
  reorderEnvironments,
} from './environments';

test('rejects an environment name that differs only in letter case', async () => {
  const { database, projectId } = await createStackContext();
  const { id } = await createEnvironment(database, { projectId, name: 'staging' });

  await expect(renameEnvironment(database, id, 'Production')).rejects.toMatchObject({
    field: 'name',
  });
});

test('reorders environments', async () => {
  const { database, projectId, environmentId } = await createStackContext();
  const { id } = await createEnvironment(database, { projectId, name: 'staging' });

  await reorderEnvironments(database, [id, environmentId]);

  expect(await listEnvironments(database)).toMatchObject([
    { name: 'staging' },
    { name: 'production' },
  ]);
});

test('reorders groups', async () => {
  const { database, environmentId, envGroupId } = await createStackContext();
  const { id } = await createEnvGroup(database, { environmentId, name: 'payments' });

  await reorderEnvGroups(database, [id, envGroupId]);

  expect(await listEnvGroups(database)).toMatchObject([{ name: 'payments' }, { name: 'general' }]);
});

test('finds an existing group in any letter case', async () => {
  const { database, environmentId, envGroupId } = await createStackContext();

  const group = await findOrCreateEnvGroup(database, { environmentId, name: 'General' });

  expect(group.id).toBe(envGroupId);
});
