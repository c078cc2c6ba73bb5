import { createTestContext } from '../../../test/create-test-context';
import { insertTestCredential, TEST_ENCRYPTED_VALUE } from '../../../test/create-test-stack';
import {
  addCredentialValues,
  deleteCredentialVersion,
  listCredentialValues,
} from './credential-values';
import { findCredential } from './credentials';

async function createRotatedCredential(elapsedMs: number) {
  const { database, dependencies } = await createTestContext();
  const createdAt = dependencies.clock.now();
  const credentialId = await insertTestCredential(database);
  dependencies.clock.advance(elapsedMs);
  await addCredentialValues(database, [
    { ...TEST_ENCRYPTED_VALUE, credentialId, cipherText: 'bmV3' },
  ]);
  return { database, credentialId, createdAt };
}

test('the free tier allows 10 credentials', async () => {
  const { database } = await createTestContext();
  for (let index = 0; index < 10; index += 1) await insertTestCredential(database);

  await expect(insertTestCredential(database)).rejects.toMatchObject({ limit: 'credentials' });
});

test('a new value is current even when the clock went back', async () => {
  const { database, createdAt } = await createRotatedCredential(-60_000);

  expect(await listCredentialValues(database)).toMatchObject([
    { cipherText: 'bmV3', version: createdAt + 1 },
    { version: createdAt },
  ]);
});

test("a new value moves the credential's Updated date", async () => {
  const { database, credentialId, createdAt } = await createRotatedCredential(5000);

  expect((await findCredential(database, credentialId))?.updatedAt).toBe(createdAt + 5000);
});

test('a previous version can be deleted', async () => {
  const { database, credentialId, createdAt } = await createRotatedCredential(5000);

  await deleteCredentialVersion(database, credentialId, createdAt);

  expect(await listCredentialValues(database)).toMatchObject([{ cipherText: 'bmV3' }]);
});

test('the current version cannot be deleted', async () => {
  const { database, credentialId, createdAt } = await createRotatedCredential(5000);

  await expect(deleteCredentialVersion(database, credentialId, createdAt + 5000)).rejects.toThrow(
    'The current value cannot be deleted.',
  );
});
