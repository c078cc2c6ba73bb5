import { aesDecryptAsync, aesEncryptAsync, digest } from 'expo-crypto';

import { deviceCryptography } from './device-cryptography';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (bytes: Uint8Array) => ({ bytes }) },
  AESSealedData: { fromParts: (...parts: Uint8Array[]) => ({ parts }) },
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  aesDecryptAsync: jest.fn(async () => Uint8Array.of(1)),
  aesEncryptAsync: jest.fn(async () => ({
    ciphertext: async () => Uint8Array.of(2),
    iv: async () => new Uint8Array(12),
    tag: async () => new Uint8Array(16),
  })),
  digest: jest.fn(async () => Uint8Array.of(3).buffer),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(9),
}));

const PLAINTEXT = Uint8Array.of(1);
const ENCRYPTED = {
  cipherText: Uint8Array.of(2),
  iv: new Uint8Array(12),
  authTag: new Uint8Array(16),
};
const PARAMETERS = { key: new Uint8Array(32).fill(7), additionalData: Uint8Array.of(4, 5) };

test('encrypts with a generated 12-byte nonce, a 16-byte tag and the additional data', async () => {
  expect(await deviceCryptography.encrypt(PLAINTEXT, PARAMETERS)).toEqual(ENCRYPTED);
  expect(aesEncryptAsync).toHaveBeenCalledWith(
    PLAINTEXT,
    { bytes: PARAMETERS.key },
    { additionalData: PARAMETERS.additionalData, nonce: { length: 12 }, tagLength: 16 },
  );
});

test('decrypts from the iv, cipherText and authTag with the additional data', async () => {
  expect(await deviceCryptography.decrypt(ENCRYPTED, PARAMETERS)).toEqual(PLAINTEXT);
  expect(aesDecryptAsync).toHaveBeenCalledWith(
    { parts: [ENCRYPTED.iv, ENCRYPTED.cipherText, ENCRYPTED.authTag] },
    { bytes: PARAMETERS.key },
    { additionalData: PARAMETERS.additionalData },
  );
});

test('rejects when the tag check fails', async () => {
  jest.mocked(aesDecryptAsync).mockRejectedValueOnce(new Error('DecryptionFailed'));
  await expect(deviceCryptography.decrypt(ENCRYPTED, PARAMETERS)).rejects.toThrow('Decryption');
});

test('rejects a truncated authTag', async () => {
  const truncated = { ...ENCRYPTED, authTag: new Uint8Array(4) };
  await expect(deviceCryptography.decrypt(truncated, PARAMETERS)).rejects.toThrow(
    'authTag has 4 bytes, expected 16',
  );
});

test('takes random bytes from getRandomValues', () => {
  expect(deviceCryptography.getRandomBytes(3)).toEqual(Uint8Array.of(9, 9, 9));
});

test('returns the SHA-256 digest as bytes', async () => {
  expect(await deviceCryptography.digestSha256(PLAINTEXT)).toEqual(Uint8Array.of(3));
  expect(digest).toHaveBeenCalledWith('SHA-256', PLAINTEXT);
});
