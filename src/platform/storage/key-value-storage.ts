/** Small settings that are neither secret nor synced. */
export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Keychain items are not enumerable, so every key is declared here. */
export type SecureStorageKey = 'device-id' | 'session' | 'pending-cloud-wipe';

/** Keychain items that stay on this device and are left out of its backups. */
export interface SecureStorage {
  getItem(key: SecureStorageKey): Promise<string | null>;
  setItem(key: SecureStorageKey, value: string): Promise<void>;
  removeItem(key: SecureStorageKey): Promise<void>;
}
