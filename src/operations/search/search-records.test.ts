import { deleteCredential } from '@/db/repositories/credentials';
import { createInstance } from '@/db/repositories/instances';
import { deleteProject } from '@/db/repositories/projects';
import { updateSettings } from '@/db/repositories/settings';
import { createVariable } from '@/db/repositories/variables';
import { querySearchIndex } from '@/domain/search/search-index';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { createCredential } from '../credentials/save-credential';
import { loadSearchIndex, searchRecordsForAssistant } from './search-records';

async function createFixture() {
  const context = await createTestContext();
  const { database } = context;
  const stack = await createTestStack(database, 'Acme');
  return {
    database,
    ...stack,
    addCredential: (name: string, aiAccess = true) =>
      createCredential(context, { name, aiAccess, value: 'secret-value' }),
    search: async (query: string) =>
      querySearchIndex(await loadSearchIndex(database), query).flatMap(({ entries }) => entries),
    searchAsAssistant: async (query: string) =>
      (await searchRecordsForAssistant(database, query)).flatMap(({ entries }) => entries),
  };
}

describe('loadSearchIndex', () => {
  test('indexes all five kinds of record', async () => {
    const { database, environmentId, envGroupId, addCredential, search } = await createFixture();
    await createInstance(database, { environmentId, name: 'cache' });
    await createVariable(database, { envGroupId, key: 'CACHE_URL' });
    await addCredential('Certificate');

    const entries = await search('c');

    expect(entries.map(({ kind, name }) => `${kind} ${name}`).sort()).toEqual([
      'credential Certificate',
      'instance cache',
      'project Acme',
      'service Vercel',
      'variable CACHE_URL',
    ]);
  });

  test('says where a variable is', async () => {
    const { database, envGroupId, projectServiceId, search } = await createFixture();
    await createVariable(database, { envGroupId, projectServiceId, key: 'PORT' });

    expect(await search('port')).toMatchObject([
      {
        projectName: 'Acme',
        environmentName: 'production',
        groupName: 'general',
        projectServiceId,
      },
    ]);
  });

  test('does not search values', async () => {
    const { database, envGroupId, addCredential, search } = await createFixture();
    await createVariable(database, { envGroupId, key: 'MODE', value: 'plain-value' });
    await addCredential('Token');

    expect(await search('-value')).toEqual([]);
  });

  test('omits the records of a deleted project', async () => {
    const { database, projectId, envGroupId, search } = await createFixture();
    await createVariable(database, { envGroupId, key: 'VERCEL_URL' });
    await deleteProject(database, projectId);

    expect(await search('vercel')).toEqual([]);
  });

  test('drops the reference from a variable to a deleted credential', async () => {
    const { database, envGroupId, addCredential, search } = await createFixture();
    const { id: credentialId } = await addCredential('Token');
    await createVariable(database, { envGroupId, credentialId, key: 'API_KEY' });
    await deleteCredential(database, credentialId);

    expect(await search('api_key')).toMatchObject([{ credentialId: null }]);
  });
});

describe('searchRecordsForAssistant', () => {
  test('finds no credential while global access is off', async () => {
    const { addCredential, searchAsAssistant } = await createFixture();
    await addCredential('Token');

    expect(await searchAsAssistant('token')).toEqual([]);
  });

  test('omits a credential whose own access is off', async () => {
    const { database, addCredential, searchAsAssistant } = await createFixture();
    await updateSettings(database, { aiCredentialAccessGlobal: true });
    await addCredential('Shared token');
    await addCredential('Private token', false);

    expect(await searchAsAssistant('token')).toMatchObject([{ name: 'Shared token' }]);
  });

  test('drops the reference from a variable to a hidden credential', async () => {
    const { database, envGroupId, addCredential, searchAsAssistant } = await createFixture();
    const { id: credentialId } = await addCredential('Token');
    await createVariable(database, { envGroupId, credentialId, key: 'API_KEY' });

    expect(await searchAsAssistant('api_key')).toMatchObject([{ credentialId: null }]);
  });
});
