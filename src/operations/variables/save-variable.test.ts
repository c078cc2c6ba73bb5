import { deleteCredential } from '@/db/repositories/credentials';
import { createVariable } from '@/db/repositories/variables';

import { createTestEnvironment } from '../../../test/create-test-environment';
import { createTemporaryDatabasePath, readDatabaseFiles } from '../../../test/temporary-database';
import { saveVariable } from './save-variable';
import type { VariableContent } from './write-variables';

async function createFixture(values: Record<string, string>, databasePath?: string) {
  const environment = await createTestEnvironment(values, { databasePath });
  async function editVariable(key: string, content: VariableContent, newKey = key) {
    const { id: variableId, envGroupId } = await environment.getVariable(key);
    const { context, environmentId } = environment;
    await saveVariable(context, {
      variableId,
      environmentId,
      envGroupId,
      projectServiceId: null,
      key: newKey,
      content,
    });
  }
  return { ...environment, editVariable };
}

test('erases the plain value from the database file when it is encrypted', async () => {
  const databasePath = createTemporaryDatabasePath();
  const { editVariable } = await createFixture({ NOTE: 'marker-plaintext' }, databasePath);
  expect(readDatabaseFiles(databasePath)).toContain('marker-plaintext');

  await editVariable('NOTE', { kind: 'secret', value: 'marker-plaintext', rotation: 'never' });

  expect(readDatabaseFiles(databasePath)).not.toContain('marker-plaintext');
});

test('changes every variable of a credential in a confirmed rotation', async () => {
  const { database, envGroupId, getVariable, editVariable, readValues } = await createFixture({
    API_KEY: 'old',
  });
  const { credentialId } = await getVariable('API_KEY');
  await createVariable(database, { envGroupId, key: 'OTHER', credentialId });

  await editVariable('API_KEY', { kind: 'secret', value: 'new', rotation: 'always' });

  expect(await readValues()).toEqual({ API_KEY: 'encrypted:new', OTHER: 'encrypted:new' });
});

test('keeps the link to a missing credential when only the key changes', async () => {
  const { database, getVariable, editVariable } = await createFixture({ API_KEY: 'abc' });
  await deleteCredential(database, (await getVariable('API_KEY')).credentialId ?? '');

  await editVariable('API_KEY', { kind: 'unchanged' }, 'RENAMED');

  expect(await getVariable('RENAMED')).toMatchObject({ hasMissingCredential: true });
});

test.each<VariableContent>([
  { kind: 'plain', value: 'new' },
  { kind: 'secret', value: 'new', rotation: 'never' },
])('replaces a missing credential with a $kind value', async (content) => {
  const { database, getVariable, editVariable } = await createFixture({ API_KEY: 'abc' });
  await deleteCredential(database, (await getVariable('API_KEY')).credentialId ?? '');

  await editVariable('API_KEY', content);

  expect(await getVariable('API_KEY')).toMatchObject({ hasMissingCredential: false });
});

test('saves nothing when the keychain cannot be read', async () => {
  const { dependencies, getVariable, editVariable } = await createFixture({ NOTE: 'old' });
  dependencies.keyStore.isReadable = false;

  await expect(
    editVariable('NOTE', { kind: 'secret', value: 'new', rotation: 'never' }),
  ).rejects.toThrow();

  expect(await getVariable('NOTE')).toMatchObject({ value: 'old' });
});
