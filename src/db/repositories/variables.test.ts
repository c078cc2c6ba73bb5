import { createTestContext } from '../../../test/create-test-context';
import { createTestStack, insertTestCredential } from '../../../test/create-test-stack';
import { listStoredRecords } from '../records/stored-records';
import { deleteCredential } from './credentials';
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
import {
  createVariable,
  createVariables,
  deleteVariables,
  findVariable,
  listVariables,
  updateVariable,
} from './variables';

async function createStack() {
  const { database } = await createTestContext();
  return { database, ...(await createTestStack(database)) };
}

describe('variables', () => {
  test.each([' padded ', 'line 1\r\nline 2', '"quoted" \\ $x', '[1, 2]', 'null', '1e3', ''])(
    'keeps the value %j exactly',
    async (value) => {
      const { database, envGroupId } = await createStack();

      const { id } = await createVariable(database, { envGroupId, key: 'KEY', value });

      expect((await findVariable(database, id))?.value).toBe(value);
    },
  );

  test('saves nothing from a batch with a duplicate key', async () => {
    const { database, envGroupId } = await createStack();

    const result = createVariables(
      database,
      ['A', 'B', 'A'].map((key) => ({ envGroupId, key })),
    );

    await expect(result).rejects.toThrow('A is already in this group.');
    expect(await listVariables(database)).toEqual([]);
  });

  test('rejects a rename to a key of the same group', async () => {
    const { database, envGroupId } = await createStack();
    await createVariable(database, { envGroupId, key: 'A' });
    const { id } = await createVariable(database, { envGroupId, key: 'B' });

    await expect(updateVariable(database, id, { key: 'A' })).rejects.toMatchObject({
      field: 'key',
    });
  });

  test('accepts the key of a deleted variable', async () => {
    const { database, envGroupId } = await createStack();
    const { id } = await createVariable(database, { envGroupId, key: 'A' });
    await deleteVariables(database, [id]);

    await createVariable(database, { envGroupId, key: 'A', value: 'new' });

    expect(await listVariables(database)).toMatchObject([{ value: 'new' }]);
  });

  test('filters by project', async () => {
    const { database, envGroupId, projectId } = await createStack();
    const other = await createTestStack(database, 'Other');
    await createVariable(database, { envGroupId, key: 'A' });
    await createVariable(database, { envGroupId: other.envGroupId, key: 'B' });

    expect(await listVariables(database, { projectId })).toMatchObject([{ key: 'A' }]);
  });

  test('rejects a plain value on a linked variable', async () => {
    const { database, envGroupId } = await createStack();
    const credentialId = await insertTestCredential(database);

    const result = createVariable(database, { envGroupId, key: 'A', value: 'plain', credentialId });

    await expect(result).rejects.toMatchObject({ field: 'value' });
  });

  test('flags a variable whose credential was deleted', async () => {
    const { database, envGroupId } = await createStack();
    const credentialId = await insertTestCredential(database);
    await createVariable(database, { envGroupId, key: 'A', credentialId });

    await deleteCredential(database, credentialId);

    expect(await listVariables(database)).toMatchObject([
      { credentialId: null, hasMissingCredential: true },
    ]);
  });

  test('drops the link to a missing credential when a plain value is saved', async () => {
    const { database, envGroupId } = await createStack();
    const credentialId = await insertTestCredential(database);
    const { id } = await createVariable(database, { envGroupId, key: 'A', credentialId });
    await deleteCredential(database, credentialId);

    await updateVariable(database, id, { value: 'plain' });

    expect(await listStoredRecords(database, 'variable')).toMatchObject([
      { data: { value: 'plain', credentialId: null } },
    ]);
  });
});

describe('environments and groups', () => {
  test('rejects an environment name that differs only in letter case', async () => {
    const { database, projectId } = await createStack();
    const { id } = await createEnvironment(database, { projectId, name: 'staging' });

    await expect(renameEnvironment(database, id, 'Production')).rejects.toMatchObject({
      field: 'name',
    });
  });

  test('reorders environments', async () => {
    const { database, projectId, environmentId } = await createStack();
    const { id } = await createEnvironment(database, { projectId, name: 'staging' });

    await reorderEnvironments(database, [id, environmentId]);

    expect(await listEnvironments(database)).toMatchObject([
      { name: 'staging' },
      { name: 'production' },
    ]);
  });

  test('reorders groups', async () => {
    const { database, environmentId, envGroupId } = await createStack();
    const { id } = await createEnvGroup(database, { environmentId, name: 'payments' });

    await reorderEnvGroups(database, [id, envGroupId]);

    expect(await listEnvGroups(database)).toMatchObject([
      { name: 'payments' },
      { name: 'general' },
    ]);
  });

  test('finds an existing group in any letter case', async () => {
    const { database, environmentId, envGroupId } = await createStack();

    const group = await findOrCreateEnvGroup(database, { environmentId, name: 'General' });

    expect(group.id).toBe(envGroupId);
  });
});
