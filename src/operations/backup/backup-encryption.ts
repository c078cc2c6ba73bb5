import {
  CODE_VERIFIER_BYTE_COUNT,
  createHeader,
  encodeHeader,
  SALT_BYTE_COUNT,
  type BackupEnvelope,
} from '@/domain/backup/backup-envelope';
import { BackupError } from '@/domain/backup/backup-error';
import { concatBytes, encodeUint32 } from '@/domain/bytes';
import type { Cryptography } from '@/platform/cryptography/cryptography';

export async function encryptPayload(
  cryptography: Cryptography,
  payload: Uint8Array,
  codeBytes: Uint8Array,
): Promise<BackupEnvelope> {
  const salt = cryptography.getRandomBytes(SALT_BYTE_COUNT);
  const { key, codeVerifier } = await deriveKey(cryptography, codeBytes, salt);
  const header = createHeader(salt, codeVerifier);
  const additionalData = encodeHeader(header);
  return { ...header, ...(await cryptography.encrypt(payload, { key, additionalData })) };
}

/** Rejects with a `BackupError` whose reason is `wrong-code` or `damaged`. */
export async function decryptPayload(
  cryptography: Cryptography,
  envelope: BackupEnvelope,
  codeBytes: Uint8Array,
): Promise<Uint8Array> {
  const { key, codeVerifier } = await deriveKey(cryptography, codeBytes, envelope.salt);
  if (codeVerifier.some((byte, index) => byte !== envelope.codeVerifier[index])) {
    throw new BackupError('wrong-code');
  }
  try {
    return await cryptography.decrypt(envelope, { key, additionalData: encodeHeader(envelope) });
  } catch {
    throw new BackupError('damaged');
  }
}

/** SHA-256 in counter mode. `codeBytes` is 128 random bits, so it needs no password stretching. */
async function deriveKey(cryptography: Cryptography, codeBytes: Uint8Array, salt: Uint8Array) {
  const deriveBlock = (counter: number) =>
    cryptography.digestSha256(concatBytes([encodeUint32(counter), codeBytes, salt]));
  return {
    key: await deriveBlock(1),
    codeVerifier: (await deriveBlock(2)).slice(0, CODE_VERIFIER_BYTE_COUNT),
  };
}
