export interface EncryptedBytes {
  cipherText: Uint8Array;
  iv: Uint8Array;
  authTag: Uint8Array;
}

export interface CipherParameters {
  /** 32 bytes. */
  key: Uint8Array;
  additionalData: Uint8Array;
}

export interface Cryptography {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  digestSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** Encrypts with AES-256-GCM under a new random 12-byte IV. The tag is 16 bytes. */
  encrypt(plaintext: Uint8Array, parameters: CipherParameters): Promise<EncryptedBytes>;
  /** Rejects when the key, the additional data or any encrypted byte does not match the tag. */
  decrypt(encrypted: EncryptedBytes, parameters: CipherParameters): Promise<Uint8Array>;
}
