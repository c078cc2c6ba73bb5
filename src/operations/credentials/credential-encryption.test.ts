import { createCipheriv, createDecipheriv } from 'node:crypto';

import { FakeKeyStore } from '../../../test/fakes/fake-key-store';
import { nodeCryptography } from '../../../test/node-cryptography';
import {
  decryptCredentialValue,
  decryptCredentialValues,
  encryptCredentialValue,
  encryptCredentialValues,
} from './credential-encryption';

const KEY = { keyId: 'key-1', bytes: new Uint8Array(32).fill(7) };
const VALUE = { credentialId: 'credential-1', plaintext: 'sk_live_123' };

function createDependencies(keys = [KEY]) {
  const keyStore = new FakeKeyStore();
  keyStore.keys = [...keys];
  return { cryptography: nodeCryptography, keyStore };
}

describe('encryption', () => {
  test('produces AES-256-GCM that node:crypto decrypts with the credentialId as additional data', async () => {
    const { cipherText, iv, authTag } = await encryptCredentialValue(createDependencies(), VALUE);
    const decipher = createDecipheriv('aes-256-gcm', KEY.bytes, Buffer.from(iv, 'base64'))
      .setAAD(Buffer.from('credential-1'))
      .setAuthTag(Buffer.from(authTag, 'base64'));
    expect(decipher.update(cipherText, 'base64', 'utf8') + decipher.final('utf8')).toBe(
      'sk_live_123',
    );
  });

  test('uses a new IV for each write of one value', async () => {
    const encrypted = await encryptCredentialValues(createDependencies(), [VALUE, VALUE, VALUE]);
    expect(new Set(encrypted.map(({ iv }) => iv)).size).toBe(3);
  });

  test('creates one 32-byte key on concurrent first use', async () => {
    const dependencies = createDependencies([]);
    await Promise.all([1, 2, 3].map(() => encryptCredentialValue(dependencies, VALUE)));
    expect(dependencies.keyStore.keys.map(({ bytes }) => bytes.length)).toEqual([32]);
  });

  test('creates no key when the keychain cannot be read', async () => {
    const dependencies = createDependencies([]);
    dependencies.keyStore.isReadable = false;
    await expect(encryptCredentialValue(dependencies, VALUE)).rejects.toThrow('isReadable');
    expect(dependencies.keyStore.keys).toEqual([]);
  });

  test('uses the existing key after a keychain error', async () => {
    const dependencies = createDependencies();
    dependencies.keyStore.isReadable = false;
    await expect(encryptCredentialValue(dependencies, VALUE)).rejects.toThrow('isReadable');
    dependencies.keyStore.isReadable = true;
    expect(await encryptCredentialValue(dependencies, VALUE)).toMatchObject({ keyId: 'key-1' });
  });

  test('creates no key for an empty list', async () => {
    const dependencies = createDependencies([]);
    await encryptCredentialValues(dependencies, []);
    expect(dependencies.keyStore.keys).toEqual([]);
  });
});

describe('decryption', () => {
  test('reads a value that node:crypto encrypted', async () => {
    const iv = Buffer.alloc(12, 1);
    const cipher = createCipheriv('aes-256-gcm', KEY.bytes, iv).setAAD(Buffer.from('credential-1'));
    const cipherText = Buffer.concat([cipher.update('pässword'), cipher.final()]);
    const result = await decryptCredentialValue(createDependencies(), {
      credentialId: 'credential-1',
      keyId: 'key-1',
      cipherText: cipherText.toString('base64'),
      iv: iv.toString('base64'),
      authTag: cipher.getAuthTag().toString('base64'),
    });
    expect(result).toEqual({ ok: true, plaintext: 'pässword' });
  });

  test.each([
    ['an empty value', ''],
    ['surrounding whitespace', '  value\t\n'],
    ['mixed line endings', 'a\r\nb\nc\r'],
    ['a leading byte order mark', '\uFEFFvalue'],
    ['a NUL character', 'a\0b'],
    ['a decomposed accent and an emoji', 'e\u0301🔑'],
    ['65,536 characters', '鍵'.repeat(65_536)],
  ])('round-trips %s', async (_title, plaintext) => {
    const dependencies = createDependencies();
    const encrypted = await encryptCredentialValue(dependencies, { ...VALUE, plaintext });
    expect(await decryptCredentialValue(dependencies, encrypted)).toEqual({ ok: true, plaintext });
  });

  test.each([
    ['another credentialId', { credentialId: 'credential-2' }],
    ['a changed cipherText', { cipherText: 'AAAAAAAAAAAAAAA=' }],
    ['a malformed iv', { iv: '*' }],
  ])('reports %s as corrupt', async (_title, change) => {
    const dependencies = createDependencies();
    const encrypted = await encryptCredentialValue(dependencies, VALUE);
    expect(await decryptCredentialValue(dependencies, { ...encrypted, ...change })).toEqual({
      ok: false,
      reason: 'corrupt',
    });
  });

  test('reports a missing key for its own value only', async () => {
    const dependencies = createDependencies();
    const foreign = await encryptCredentialValue(createDependencies([]), VALUE);
    const local = await encryptCredentialValue(dependencies, VALUE);
    expect(await decryptCredentialValues(dependencies, [foreign, local])).toEqual([
      { ok: false, reason: 'key-unavailable' },
      { ok: true, plaintext: 'sk_live_123' },
    ]);
  });

  test('creates no key when the key is missing', async () => {
    const dependencies = createDependencies([]);
    await decryptCredentialValue(
      dependencies,
      await encryptCredentialValue(createDependencies(), VALUE),
    );
    expect(dependencies.keyStore.keys).toEqual([]);
  });
});
