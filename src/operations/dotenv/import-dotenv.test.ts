import { listEnvGroups } from '@/db/repositories/env-groups';
import { parseDotenv } from '@/domain/dotenv/parse-dotenv';
import { FreeTierLimitError } from '@/domain/errors';

import { createTestEnvironment } from '../../../test/create-test-environment';
import { importDotenv, loadImportSource, type ImportedVariable } from './import-dotenv';

async function createFixture(values: Record<string, string> = {}) {
  const environment = await createTestEnvironment(values);
  const { context, environmentId } = environment;
  return {
    ...environment,
    loadSource: (text: string) => loadImportSource(context, environmentId, parseDotenv(text)),
    runImport: (variables: ImportedVariable[], targetId = environmentId) =>
      importDotenv(context, { environmentId: targetId, envGroupId: null, variables }),
  };
}

test('creates the default group for new keys', async () => {
  const { database, stagingId, runImport } = await createFixture();

  await runImport([{ key: 'A', value: '1', status: 'new', isSecret: false }], stagingId);

  expect(await listEnvGroups(database, { environmentId: stagingId })).toMatchObject([
    { name: 'General' },
  ]);
});

test('leaves a changed key in its group', async () => {
  const { addValues, getVariable, runImport } = await createFixture();
  const { group } = await addValues({ A: '1' }, 'payments');

  await runImport([{ key: 'A', value: '2', status: 'changed', isSecret: false }]);

  expect(await getVariable('A')).toMatchObject({ value: '2', envGroupId: group.id });
});

test('never replaces an encrypted value with plaintext', async () => {
  const { readValues, runImport } = await createFixture({ API_KEY: 'old' });

  await runImport([{ key: 'API_KEY', value: 'new', status: 'changed', isSecret: false }]);

  expect(await readValues()).toEqual({ API_KEY: 'encrypted:new' });
});

test('does not rotate a credential that the same import links for its old value', async () => {
  const { getVariable, readValues, runImport } = await createFixture({ API_KEY: 'old' });
  const credentialId = (await getVariable('API_KEY')).credentialId ?? undefined;

  await runImport([
    { key: 'API_KEY', value: 'new', status: 'changed', isSecret: true },
    { key: 'PREVIOUS_KEY', value: 'old', status: 'new', isSecret: true, credentialId },
  ]);

  expect(await readValues()).toEqual({ API_KEY: 'encrypted:new', PREVIOUS_KEY: 'encrypted:old' });
});

test('saves nothing past the free credential limit', async () => {
  const { readValues, runImport } = await createFixture({ A: '1' });
  const secrets = Array.from({ length: 11 }, (_, index): ImportedVariable => ({
    key: `SECRET_${index}`,
    value: 'abc',
    status: 'new',
    isSecret: true,
  }));

  await expect(
    runImport([{ key: 'A', value: '2', status: 'changed', isSecret: false }, ...secrets]),
  ).rejects.toThrow(FreeTierLimitError);

  expect(await readValues()).toEqual({ A: '1' });
});

test('refuses to replace a key that was previewed as new', async () => {
  const { runImport } = await createFixture({ A: '1' });

  await expect(
    runImport([{ key: 'A', value: '2', status: 'new', isSecret: false }]),
  ).rejects.toThrow('A was added after this preview');
});

test('finds the credential that already holds a value', async () => {
  const { loadSource } = await createFixture({ API_KEY: 'pässword', OTHER_KEY: 'password1' });

  const { credentialsByValue } = await loadSource('COPY=pässword');

  expect([...credentialsByValue]).toMatchObject([['pässword', { name: 'API_KEY' }]]);
});

test.each([
  ['API_KEY=guess', true],
  ['api.key=guess', true],
  ['OTHER=abc', true],
  ['PORT=3000', false],
])('tells whether the preview of %s involves a credential', async (text, involvesCredentials) => {
  const { loadSource } = await createFixture({ API_KEY: 'abc' });

  expect(await loadSource(text)).toMatchObject({ involvesCredentials });
});
