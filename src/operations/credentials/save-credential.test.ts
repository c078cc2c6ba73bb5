import { createRecord } from '@/db/records/write-records';
import { listCredentialValues } from '@/db/repositories/credential-values';
import { deleteCredential, findCredential, listCredentials } from '@/db/repositories/credentials';
import { FreeTierLimitError, NotFoundError } from '@/domain/errors';

import { createTestContext } from '../../../test/create-test-context';
import { createTestDependencies } from '../../../test/create-test-dependencies';
import { encryptCredentialValue } from './credential-encryption';
import { loadCredentialDetail } from './load-credentials';
import { readCurrentValues } from './read-credential-values';
import { createCredential, restoreCredentialVersion, updateCredential } from './save-credential';

async function createFixture() {
  const context = await createTestContext();
  const { id, updatedAt } = await createCredential(context, { name: 'API key', value: 'first' });
  context.dependencies.clock.advance(1_000);
  return {
    ...context,
    context,
    id,
    createdAt: updatedAt,
    readValue: async () => (await readCurrentValues(context, [id])).get(id),
    readUpdatedAt: async () => (await findCredential(context.database, id))?.updatedAt,
  };
}

describe('createCredential', () => {
  test('keeps a multi-line value unchanged', async () => {
    const context = await createTestContext();
    const value = ' -----BEGIN-----\r\nabc\n-----END-----\n';
    const { id } = await createCredential(context, { name: 'Certificate', value });
    expect((await readCurrentValues(context)).get(id)).toEqual({ ok: true, plaintext: value });
  });

  test.each([
    ['an empty value', '', 'Enter a value.'],
    ['a value over the limit', 'a'.repeat(65_537), 'Use at most 65536 characters.'],
    ['an unpaired surrogate', 'a\ud800', 'Remove the unsupported character.'],
  ])('rejects %s', async (_title, value, message) => {
    const context = await createTestContext();
    await expect(createCredential(context, { name: 'Key', value })).rejects.toMatchObject({
      field: 'value',
      message,
    });
  });

  test('saves nothing when the keychain cannot be read', async () => {
    const context = await createTestContext();
    context.dependencies.keyStore.isReadable = false;
    await expect(createCredential(context, { name: 'Key', value: 'a' })).rejects.toThrow(
      'isReadable',
    );
    expect(await listCredentials(context.database)).toEqual([]);
  });

  test('rejects an eleventh credential on the free tier', async () => {
    const context = await createTestContext();
    const input = { name: 'Key', value: 'a' };
    await Promise.all(Array.from({ length: 10 }, () => createCredential(context, input)));
    await expect(createCredential(context, input)).rejects.toThrow(FreeTierLimitError);
  });
});

describe('updateCredential', () => {
  test('makes a new value current', async () => {
    const { context, id, readValue } = await createFixture();
    await updateCredential(context, id, { value: 'second' });
    expect(await readValue()).toEqual({ ok: true, plaintext: 'second' });
  });

  test.each([{ name: 'Renamed' }, { value: 'second' }])(
    'moves updatedAt for %j',
    async (changes) => {
      const { context, id, createdAt, readUpdatedAt } = await createFixture();
      await updateCredential(context, id, changes);
      expect(await readUpdatedAt()).toBe(createdAt + 1_000);
    },
  );

  test('keeps updatedAt when the saved name and value are unchanged', async () => {
    const { context, id, createdAt, readUpdatedAt } = await createFixture();
    await updateCredential(context, id, { name: 'API key', value: 'first' });
    expect(await readUpdatedAt()).toBe(createdAt);
  });

  test('keeps the ciphertext and creates no key on a rename without the key', async () => {
    const { context, database, dependencies, id } = await createFixture();
    const valuesBefore = await listCredentialValues(database);
    await dependencies.keyStore.deleteAllKeys();
    await updateCredential(context, id, { name: 'Renamed' });
    expect(await listCredentialValues(database)).toEqual(valuesBefore);
    expect(dependencies.keyStore.keys).toEqual([]);
  });

  test('keeps an unreadable value as a previous version when it is replaced', async () => {
    const { context, database, dependencies, id } = await createFixture();
    const [original] = await listCredentialValues(database);
    await dependencies.keyStore.deleteAllKeys();
    await updateCredential(context, id, { value: 'second' });
    expect((await listCredentialValues(database))[1]).toEqual(original);
  });

  test('saves no value when a field is invalid', async () => {
    const { context, id, readValue } = await createFixture();
    await expect(updateCredential(context, id, { name: '', value: 'second' })).rejects.toThrow(
      'Enter a name.',
    );
    expect(await readValue()).toEqual({ ok: true, plaintext: 'first' });
  });

  test('rejects a deleted credential', async () => {
    const { context, database, id } = await createFixture();
    await deleteCredential(database, id);
    await expect(updateCredential(context, id, { value: 'second' })).rejects.toThrow(NotFoundError);
  });
});

describe('restoreCredentialVersion', () => {
  async function createRotatedFixture() {
    const fixture = await createFixture();
    const { context, database, id } = fixture;
    const [firstVersion] = (await loadCredentialDetail(database, id))?.versions ?? [];
    if (!firstVersion) throw new Error(`credential ${id} has no version`);
    await updateCredential(context, id, { value: 'second' });
    return { ...fixture, restore: () => restoreCredentialVersion(context, id, firstVersion) };
  }

  test('makes the previous value current', async () => {
    const { restore, readValue } = await createRotatedFixture();
    await restore();
    expect(await readValue()).toEqual({ ok: true, plaintext: 'first' });
  });

  test('adds a version with its own iv', async () => {
    const { restore, database } = await createRotatedFixture();
    await restore();
    expect(new Set((await listCredentialValues(database)).map(({ iv }) => iv)).size).toBe(3);
  });

  test('rejects without the key', async () => {
    const { restore, dependencies } = await createRotatedFixture();
    await dependencies.keyStore.deleteAllKeys();
    await expect(restore()).rejects.toThrow('Cannot decrypt — key unavailable on this device');
  });
});

describe('readCurrentValues', () => {
  async function addForeignCopy(
    { database, id }: Awaited<ReturnType<typeof createFixture>>,
    version: number,
  ) {
    const value = { credentialId: id, plaintext: 'first' };
    const copy = await encryptCredentialValue(createTestDependencies(), value);
    await createRecord(database, 'credentialValue', { ...copy, version });
  }

  test('reads the copy whose key is on this device', async () => {
    const fixture = await createFixture();
    await addForeignCopy(fixture, fixture.createdAt);
    expect(await fixture.readValue()).toEqual({ ok: true, plaintext: 'first' });
  });

  test('does not fall back to a previous version when the current key is missing', async () => {
    const fixture = await createFixture();
    await addForeignCopy(fixture, fixture.createdAt + 1);
    expect(await fixture.readValue()).toEqual({ ok: false, reason: 'key-unavailable' });
  });
});
