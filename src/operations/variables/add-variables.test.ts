import { listCredentialValues } from '@/db/repositories/credential-values';
import { listCredentials, updateCredentialFields } from '@/db/repositories/credentials';
import { listEnvGroups } from '@/db/repositories/env-groups';
import { createVariable, listVariables } from '@/db/repositories/variables';
import { FreeTierLimitError, ValidationError } from '@/domain/errors';

import { createTestEnvironment } from '../../../test/create-test-environment';
import { addVariables, type AddVariablesInput } from './add-variables';

async function createFixture() {
  const environment = await createTestEnvironment();
  const { context, environmentId } = environment;
  return {
    ...environment,
    addValues: (values: Record<string, string>, options: Partial<AddVariablesInput> = {}) =>
      addVariables(context, {
        environmentId,
        groupName: 'payments',
        variables: Object.entries(values).map(([key, value]) => ({ key, value })),
        ...options,
      }),
    async readFirstCredentialId() {
      const [credential] = await listCredentials(context.database);
      return credential?.id ?? '';
    },
  };
}

test('creates a missing group and adds every variable to it', async () => {
  const { database, addValues } = await createFixture();

  const { group } = await addValues({ A: '1', B: '2', C: '3' });

  expect(group.name).toBe('payments');
  expect(await listVariables(database, { envGroupId: group.id })).toHaveLength(3);
});

test('finds an existing group in any letter case', async () => {
  const { envGroupId, addValues } = await createFixture();

  expect((await addValues({ A: '1' }, { groupName: 'GENERAL' })).group.id).toBe(envGroupId);
});

test('encrypts only the non-empty values that look secret', async () => {
  const { addValues, readValues } = await createFixture();

  await addValues({ API_KEY: 'abc', EMPTY_TOKEN: '', PORT: '3000' });

  expect(await readValues()).toEqual({ API_KEY: 'encrypted:abc', EMPTY_TOKEN: '', PORT: '3000' });
});

test('names a new credential after its key and tags it with the environment', async () => {
  const { database, projectId, addValues } = await createFixture();

  await addValues({ API_KEY: 'abc' });

  expect(await listCredentials(database)).toMatchObject([
    { name: 'API_KEY', tags: ['production'], projectId },
  ]);
});

test('saves nothing when one key is invalid', async () => {
  const { database, addValues } = await createFixture();

  await expect(addValues({ API_KEY: 'abc', 'db.host': 'x' })).rejects.toThrow(ValidationError);

  expect(await listCredentials(database)).toEqual([]);
  expect(await listEnvGroups(database)).toMatchObject([{ name: 'general' }]);
});

test('saves nothing, in plaintext or otherwise, past the free credential limit', async () => {
  const { addValues, readValues } = await createFixture();
  const secrets = Array.from({ length: 11 }, (_, index) => [`SECRET_${index}`, 'abc']);

  await expect(addValues(Object.fromEntries(secrets))).rejects.toThrow(FreeTierLimitError);

  expect(await readValues()).toEqual({});
});

test('rejects a key that is listed twice', async () => {
  const { addValues } = await createFixture();
  const variables = ['1', '2'].map((value) => ({ key: 'A', value }));

  await expect(addValues({}, { variables })).rejects.toThrow('Listed more than once: A.');
});

test('rejects an existing key without overwrite', async () => {
  const { addValues } = await createFixture();
  await addValues({ A: '1' });

  await expect(addValues({ A: '2', B: '2' })).rejects.toThrow('“payments” already has A.');
});

test('reports a key that another group also defines', async () => {
  const { addValues } = await createFixture();
  await addValues({ A: '1' }, { groupName: 'general' });

  expect((await addValues({ A: '2', B: '2' })).keysInOtherGroups).toEqual(['A']);
});

describe('with overwrite', () => {
  test('replaces a plain value', async () => {
    const { addValues, readValues } = await createFixture();
    await addValues({ A: '1' });

    const result = await addValues({ A: '2', B: '3' }, { overwrite: true });

    expect(result).toMatchObject({ addedKeys: ['B'], overwrittenKeys: ['A'] });
    expect(await readValues()).toEqual({ A: '2', B: '3' });
  });

  test('keeps an encrypted variable encrypted when the new value looks plain', async () => {
    const { addValues, readValues } = await createFixture();
    await addValues({ DATABASE_URL: 'postgres://app:pw@db/app' });

    await addValues({ DATABASE_URL: 'local' }, { overwrite: true });

    expect(await readValues()).toEqual({ DATABASE_URL: 'encrypted:local' });
  });

  test('adds a version to a credential that no other variable uses', async () => {
    const { database, addValues, readFirstCredentialId } = await createFixture();
    await addValues({ API_KEY: 'old' });

    await addValues({ API_KEY: 'new' }, { overwrite: true });

    expect(await listCredentialValues(database, [await readFirstCredentialId()])).toHaveLength(2);
  });

  test('adds no version for an equal value', async () => {
    const { database, addValues } = await createFixture();
    await addValues({ API_KEY: 'same' });

    await addValues({ API_KEY: 'same' }, { overwrite: true });

    expect(await listCredentialValues(database)).toHaveLength(1);
  });

  test('leaves a credential that another variable uses as it is', async () => {
    const { database, envGroupId, addValues, readValues, readFirstCredentialId } =
      await createFixture();
    await addValues({ API_KEY: 'old' });
    const credentialId = await readFirstCredentialId();
    await createVariable(database, { envGroupId, key: 'OTHER', credentialId });

    await addValues({ API_KEY: 'new' }, { overwrite: true });

    expect(await readValues()).toEqual({ API_KEY: 'encrypted:new', OTHER: 'encrypted:old' });
  });

  test('leaves a credential without assistant access as it is', async () => {
    const { database, addValues, readFirstCredentialId } = await createFixture();
    await addValues({ API_KEY: 'old' });
    const credentialId = await readFirstCredentialId();
    await updateCredentialFields(database, credentialId, { aiAccess: false });

    await addValues({ API_KEY: 'new' }, { overwrite: true });

    expect(await listCredentialValues(database, [credentialId])).toHaveLength(1);
  });
});
