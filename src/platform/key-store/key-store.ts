export interface EncryptionKey {
  keyId: string;
  bytes: Uint8Array;
}

/** Holds encryption keys in a keychain, one item for each `keyId`. */
export interface KeyStore {
  /** Rejects when the keychain cannot be read. An empty list means that no key is stored. */
  listKeys(): Promise<EncryptionKey[]>;
  /** Does nothing when `key.keyId` is already stored. */
  saveKey(key: EncryptionKey): Promise<void>;
  deleteAllKeys(): Promise<void>;
}
