import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from './cryptography';

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const deviceCryptography: Cryptography = {
  createUuid: () => randomUUID(),

  // expo-crypto's `getRandomBytes` falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async digestSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes)));
  },

  async encrypt(plaintext, { key, additionalData }) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
      nonce: { length: IV_BYTE_COUNT },
      tagLength: TAG_BYTE_COUNT,
    });
    const [cipherText, iv, authTag] = await Promise.all([
      sealedData.ciphertext(),
      sealedData.iv(),
      sealedData.tag(),
    ]);
    return { cipherText, iv, authTag };
  },

  async decrypt({ cipherText, iv, authTag }, { key, additionalData }) {
    // GCM accepts a truncated tag, which is easier to forge.
    if (authTag.length !== TAG_BYTE_COUNT) {
      throw new Error(`authTag has ${authTag.length} bytes, expected ${TAG_BYTE_COUNT}`);
    }
    return aesDecryptAsync(
      AESSealedData.fromParts(iv, cipherText, authTag),
      await AESEncryptionKey.import(key),
      { additionalData },
    );
  },
};
