import {
  createStackContext,
  createTestStack,
  insertTestCredential,
} from '../../../test/create-test-stack';
import { listStoredRecords } from '../records/stored-records';
import { deleteCredential } from './credentials';
import {
  createVariable,
  createVariables,
  deleteVariables,
  findVariable,
  listVariables,
  updateVariable,
} from './variables';

describe('variables', () => {
  test.each([' padded ', 'line 1\r\nline 2', '"quoted" \\ $x', '[1, 2]', 'null', '1e3', ''])(
    'keeps the value %j exactly',
    async (value) => {
      const { database, envGroupId } = await createStackContext();

      const { id } = await createVariable(database, { envGroupId, key: 'KEY', value });

      expect((await findVariable(database, id))?.value).toBe(value);
    },
  );

  test('saves nothing from a batch with a duplicate key', async () => {
    const { database, envGroupId } = await createStackContext();

    const result = createVariables(
      database,
      ['A', 'B', 'A'].map((key) => ({ envGroupId, key })),
    );

    await expect(result).rejects.toThrow('A is already in this group.');
    expect(await listVariables(database)).toEqual([]);
  });

  test('rejects a rename to a key of the same group', async () => {
    const { database, envGroupId } = await createStackContext();
    await createVariable(database, { envGroupId, key: 'A' });
    const { id } = await createVariable(database, { envGroupId, key: 'B' });

    await expect(updateVariable(database, id, { key: 'A' })).rejects.toMatchObject({
      field: 'key',
    });
  });

  test('accepts the key of a deleted variable', async () => {
    const { database, envGroupId } = await createStackContext();
    const { id } = await createVariable(database, { envGroupId, key: 'A' });
    await deleteVariables(database, [id]);

    await createVariable(database, { envGroupId, key: 'A', value: 'new' });

    expect(await listVariables(database)).toMatchObject([{ value: 'new' }]);
  });

  test('filters by project', async () => {
    const { database, envGroupId, projectId } = await createStackContext();
    const other = await createTestStack(database, 'Other');
    await createVariable(database, { envGroupId, key: 'A' });
    await createVariable(database, { envGroupId: other.envGroupId, key: 'B' });

    expect(await listVariables(database, { projectId })).toMatchObject([{ key: 'A' }]);
  });

  test('rejects a plain value on a linked variable', async () => {
    const { database, envGroupId } = await createStackContext();
    const credentialId = await insertTestCredential(database);

    const result = createVariable(database, { envGroupId, key: 'A', value: 'plain', credentialId });

    await expect(result).rejects.toMatchObject({ field: 'value' });
  });

  test('flags a variable whose credential was deleted', async () => {
    const { database, envGroupId } = await createStackContext();
    const credentialId = await insertTestCredential(database);
    await createVariable(database, { envGroupId, key: 'A', credentialId });

    await deleteCredential(database, credentialId);

    expect(await listVariables(database)).toMatchObject([
      { credentialId: null, hasMissingCredential: true },
    ]);
  });

  test('drops the link to a missing credential when a plain value is saved', async () => {
    const { database, envGroupId } = await createStackContext();
    const credentialId = await insertTestCredential(database);
    const { id } = await createVariable(database, { envGroupId, key: 'A', credentialId });
    await deleteCredential(database, credentialId);

    await updateVariable(database, id, { value: 'plain' });

    expect(await listStoredRecords(database, 'variable')).toMatchObject([
      { data: { value: 'plain', credentialId: null } },
    ]);
  });
});
