import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/platform/cryptography/cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  digestSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  async encrypt(plaintext, { key, additionalData }) {
    const iv = new Uint8Array(randomBytes(12));
    const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
    const cipherText = new Uint8Array(Buffer.concat([cipher.update(plaintext), cipher.final()]));
    return { cipherText, iv, authTag: new Uint8Array(cipher.getAuthTag()) };
  },
  async decrypt({ cipherText, iv, authTag }, { key, additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv)
      .setAAD(additionalData)
      .setAuthTag(authTag);
    return new Uint8Array(Buffer.concat([decipher.update(cipherText), decipher.final()]));
  },
};
