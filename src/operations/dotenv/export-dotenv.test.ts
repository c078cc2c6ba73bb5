import { deleteCredential } from '@/db/repositories/credentials';
import type { DotenvTarget } from '@/domain/dotenv/dotenv-target';

import { createTestEnvironment } from '../../../test/create-test-environment';
import { exportDotenv } from './export-dotenv';
import { readExportTarget } from './export-target';

async function createFixture(values: Record<string, string>) {
  const environment = await createTestEnvironment(values);
  const { context, environmentId } = environment;
  const runExport = (target: DotenvTarget | null = null) =>
    exportDotenv(context, { environmentId, target });
  return { ...environment, runExport };
}

test('shares plain and decrypted values of every group', async () => {
  const { addValues, runExport, listSharedTexts } = await createFixture({ PORT: '3000' });
  await addValues({ API_KEY: 'abc' }, 'payments');

  await runExport();

  expect(listSharedTexts()).toEqual(['API_KEY=abc\nPORT=3000\n']);
});

test('names the file after the project and the environment', async () => {
  const { dependencies, runExport } = await createFixture({ PORT: '3000' });

  await runExport();

  expect(dependencies.fileSharing.sharedFiles).toMatchObject([{ name: 'acme-production.env' }]);
});

test('writes once a key that two groups define with equal values', async () => {
  const { addValues, runExport, listSharedTexts } = await createFixture({ API_KEY: 'abc' });
  await addValues({ API_KEY: 'abc' }, 'payments');

  await runExport();

  expect(listSharedTexts()).toEqual(['API_KEY=abc\n']);
});

describe('stops and names the key', () => {
  test('when two groups define it differently', async () => {
    const { addValues, runExport, listSharedTexts } = await createFixture({ PORT: '3000' });
    await addValues({ PORT: '4000' }, 'payments');

    expect(await runExport()).toMatchObject({ status: 'blocked', conflictingKeys: ['PORT'] });
    expect(listSharedTexts()).toEqual([]);
  });

  test('when its credential was deleted', async () => {
    const { database, getVariable, runExport } = await createFixture({ API_KEY: 'abc' });
    await deleteCredential(database, (await getVariable('API_KEY')).credentialId ?? '');

    expect(await runExport()).toMatchObject({
      status: 'blocked',
      missingCredentialKeys: ['API_KEY'],
    });
  });

  test('when the encryption key is missing', async () => {
    const { dependencies, runExport } = await createFixture({ API_KEY: 'abc' });
    await dependencies.keyStore.deleteAllKeys();

    expect(await runExport()).toMatchObject({ status: 'blocked', undecryptableKeys: ['API_KEY'] });
  });

  test('when its value depends on a target that is not chosen', async () => {
    const { runExport } = await createFixture({ API_KEY: 'pa$$word', PORT: '3000' });

    expect(await runExport()).toEqual({ status: 'needs-target', dependentKeys: ['API_KEY'] });
  });

  test('when the target cannot read its value', async () => {
    const { runExport, listSharedTexts } = await createFixture({ NOTE: 'a\r\nb' });

    expect(await runExport('node')).toMatchObject({
      status: 'unsupported',
      unsupportedKeys: ['NOTE'],
    });
    expect(listSharedTexts()).toEqual([]);
  });
});

test('remembers the target for the project', async () => {
  const { dependencies, projectId, runExport } = await createFixture({ NOTE: '$5' });

  await runExport('compose');

  expect(await readExportTarget(dependencies.preferences, projectId)).toBe('compose');
});

test('writes the standard format when no value depends on the target', async () => {
  const { runExport, listSharedTexts } = await createFixture({ NAME: 'two words' });

  await runExport('shell');

  expect(listSharedTexts()).toEqual(['NAME="two words"\n']);
});
