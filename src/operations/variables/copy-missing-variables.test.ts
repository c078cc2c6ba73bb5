import { listEnvGroups } from '@/db/repositories/env-groups';

import { createTestEnvironment } from '../../../test/create-test-environment';
import { copyMissingVariables } from './copy-missing-variables';

async function createFixture() {
  const environment = await createTestEnvironment({ API_KEY: 'abc', PORT: '3000' });
  const { database, environmentId, stagingId } = environment;
  const copyKeys = (keys: string[], copiesValues: boolean) =>
    copyMissingVariables(database, {
      sourceEnvironmentId: environmentId,
      targetEnvironmentId: stagingId,
      keys,
      copiesValues,
    });
  return { ...environment, copyKeys };
}

test('adds keys with empty values', async () => {
  const { stagingId, copyKeys, readValues } = await createFixture();

  await copyKeys(['API_KEY', 'PORT'], false);

  expect(await readValues(stagingId)).toEqual({ API_KEY: '', PORT: '' });
});

test('copies plain values and links the same credentials', async () => {
  const { stagingId, copyKeys, readValues } = await createFixture();

  await copyKeys(['API_KEY', 'PORT'], true);

  expect(await readValues(stagingId)).toEqual({ API_KEY: 'encrypted:abc', PORT: '3000' });
});

test('creates only the groups of the copied keys', async () => {
  const { database, stagingId, addValues, copyKeys } = await createFixture();
  await addValues({ CURRENCY: 'usd' }, 'payments');

  await copyKeys(['CURRENCY'], true);

  expect(await listEnvGroups(database, { environmentId: stagingId })).toMatchObject([
    { name: 'payments' },
  ]);
});

test('leaves a key that the target has', async () => {
  const { stagingId, addValues, copyKeys, readValues } = await createFixture();
  await addValues({ PORT: '4000' }, 'app', stagingId);

  await copyKeys(['PORT'], true);

  expect(await readValues(stagingId)).toEqual({ PORT: '4000' });
});
