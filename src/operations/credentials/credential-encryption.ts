import { base64 } from '@scure/base';

import type { EncryptedCredentialValue } from '@/domain/records/credential-value';
import type { AppDependencies } from '@/platform/app-dependencies';
import type { CipherParameters, Cryptography } from '@/platform/cryptography/cryptography';
import type { EncryptionKey } from '@/platform/key-store/key-store';

const KEY_BYTE_COUNT = 32;

export type EncryptionDependencies = Pick<AppDependencies, 'cryptography' | 'keyStore'>;

export interface PlaintextValue {
  credentialId: string;
  plaintext: string;
}

export type DecryptionResult =
  { ok: true; plaintext: string } | { ok: false; reason: 'key-unavailable' | 'corrupt' };

/** Encrypts under this device's key, creating it on first use. Rejects on a keychain error. */
export async function encryptCredentialValue(
  dependencies: EncryptionDependencies,
  value: PlaintextValue,
): Promise<EncryptedCredentialValue> {
  return encryptWithKey(dependencies.cryptography, await getOrCreateKey(dependencies), value);
}

/** Like `encryptCredentialValue`, with one keychain read. Results are in the order of `values`. */
export async function encryptCredentialValues(
  dependencies: EncryptionDependencies,
  values: readonly PlaintextValue[],
): Promise<EncryptedCredentialValue[]> {
  if (values.length === 0) return [];
  const key = await getOrCreateKey(dependencies);
  return Promise.all(values.map((value) => encryptWithKey(dependencies.cryptography, key, value)));
}

/** Reports a missing key or a failed tag check in the result. Rejects on a keychain error. */
export async function decryptCredentialValue(
  { cryptography, keyStore }: EncryptionDependencies,
  value: EncryptedCredentialValue,
): Promise<DecryptionResult> {
  return decryptWithKeys(cryptography, await keyStore.listKeys(), value);
}

/** Like `decryptCredentialValue`, with one keychain read. Results are in the order of `values`. */
export async function decryptCredentialValues(
  { cryptography, keyStore }: EncryptionDependencies,
  values: readonly EncryptedCredentialValue[],
): Promise<DecryptionResult[]> {
  if (values.length === 0) return [];
  const keys = await keyStore.listKeys();
  return Promise.all(values.map((value) => decryptWithKeys(cryptography, keys, value)));
}

function getOrCreateKey({ cryptography, keyStore }: EncryptionDependencies) {
  return keyStore.getOrCreateKey(() => ({
    keyId: cryptography.createUuid(),
    bytes: cryptography.getRandomBytes(KEY_BYTE_COUNT),
  }));
}

/** `credentialId` is the additional data, so a ciphertext decrypts only for its own credential. */
function getCipherParameters(key: EncryptionKey, credentialId: string): CipherParameters {
  return { key: key.bytes, additionalData: new TextEncoder().encode(credentialId) };
}

async function encryptWithKey(
  cryptography: Cryptography,
  key: EncryptionKey,
  { credentialId, plaintext }: PlaintextValue,
): Promise<EncryptedCredentialValue> {
  const { cipherText, iv, authTag } = await cryptography.encrypt(
    new TextEncoder().encode(plaintext),
    getCipherParameters(key, credentialId),
  );
  return {
    credentialId,
    keyId: key.keyId,
    cipherText: base64.encode(cipherText),
    iv: base64.encode(iv),
    authTag: base64.encode(authTag),
  };
}

async function decryptWithKeys(
  cryptography: Cryptography,
  keys: readonly EncryptionKey[],
  value: EncryptedCredentialValue,
): Promise<DecryptionResult> {
  const key = keys.find(({ keyId }) => keyId === value.keyId);
  if (!key) return { ok: false, reason: 'key-unavailable' };
  try {
    const bytes = await cryptography.decrypt(
      {
        cipherText: base64.decode(value.cipherText),
        iv: base64.decode(value.iv),
        authTag: base64.decode(value.authTag),
      },
      getCipherParameters(key, value.credentialId),
    );
    // Without `ignoreBOM`, the decoder drops a leading U+FEFF from the value.
    return { ok: true, plaintext: new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes) };
  } catch {
    return { ok: false, reason: 'corrupt' };
  }
}
