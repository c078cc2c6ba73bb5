import { nodeCryptography } from '../../../test/node-cryptography';
import { deviceCryptography } from './device-cryptography';

// expo-crypto's TypeScript layer runs unchanged, over its own Web Crypto implementation.
jest.mock('expo-crypto/src/aes/ExpoCryptoAES', () => ({
  __esModule: true,
  default: new (jest.requireActual('expo-crypto/src/aes/ExpoCryptoAES.web').default)(),
}));
jest.mock('expo', () => ({
  NativeModule: class {},
  registerWebModule: (moduleClass: unknown) => moduleClass,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/src/aes'),
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: BufferSource) => crypto.subtle.digest(algorithm, bytes),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(9),
}));

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const PARAMETERS = { key: new Uint8Array(32).fill(7), additionalData: Uint8Array.of(4, 5) };

test('encrypts what node:crypto decrypts', async () => {
  const encrypted = await deviceCryptography.encrypt(PLAINTEXT, PARAMETERS);
  expect([...(await nodeCryptography.decrypt(encrypted, PARAMETERS))]).toEqual([1, 2, 3]);
});

test('decrypts what node:crypto encrypts', async () => {
  const encrypted = await nodeCryptography.encrypt(PLAINTEXT, PARAMETERS);
  expect([...(await deviceCryptography.decrypt(encrypted, PARAMETERS))]).toEqual([1, 2, 3]);
});

test('produces a 12-byte iv and a 16-byte authTag', async () => {
  const { iv, authTag } = await deviceCryptography.encrypt(PLAINTEXT, PARAMETERS);
  expect([iv.length, authTag.length]).toEqual([12, 16]);
});

test('uses a new iv for each call', async () => {
  const first = await deviceCryptography.encrypt(PLAINTEXT, PARAMETERS);
  const second = await deviceCryptography.encrypt(PLAINTEXT, PARAMETERS);
  expect([...first.iv]).not.toEqual([...second.iv]);
});

test.each([
  ['key', { key: new Uint8Array(32) }],
  ['additionalData', { additionalData: Uint8Array.of(6) }],
])('rejects a different %s', async (_title, change) => {
  const encrypted = await deviceCryptography.encrypt(PLAINTEXT, PARAMETERS);
  await expect(
    deviceCryptography.decrypt(encrypted, { ...PARAMETERS, ...change }),
  ).rejects.toMatchObject({ name: 'OperationError' });
});

test('rejects a truncated authTag', async () => {
  const encrypted = await deviceCryptography.encrypt(PLAINTEXT, PARAMETERS);
  const truncated = { ...encrypted, authTag: encrypted.authTag.slice(0, 4) };
  await expect(deviceCryptography.decrypt(truncated, PARAMETERS)).rejects.toThrow(
    'authTag has 4 bytes, expected 16',
  );
});

test('takes random bytes from getRandomValues', () => {
  expect([...deviceCryptography.getRandomBytes(3)]).toEqual([9, 9, 9]);
});

test('computes SHA-256', async () => {
  const digest = await deviceCryptography.digestSha256(new TextEncoder().encode('abc'));
  expect(Buffer.from(digest).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
