// The unencrypted layout of a backup file, as docs/backup.md specifies it.
import { BackupError } from './backup-error';
import { concatBytes, createByteReader, encodeUint32 } from '../bytes';

/** Increment it for any change that an earlier release cannot read, and keep reading the old one. */
const FORMAT_VERSION = 1;
const SIGNATURE = new TextEncoder().encode('STACKTALLYBACKUP');
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const SALT_BYTE_COUNT = 16;
export const CODE_VERIFIER_BYTE_COUNT = 8;
export const MAX_BACKUP_BYTE_COUNT = 200 * 1024 * 1024;

export interface BackupHeader {
  formatVersion: number;
  salt: Uint8Array;
  /** Distinguishes a wrong recovery code from a damaged file, which both fail the tag check. */
  codeVerifier: Uint8Array;
}

export interface BackupEnvelope extends BackupHeader {
  iv: Uint8Array;
  authTag: Uint8Array;
  cipherText: Uint8Array;
}

export function createHeader(salt: Uint8Array, codeVerifier: Uint8Array): BackupHeader {
  return { formatVersion: FORMAT_VERSION, salt, codeVerifier };
}

/** The start of the file, which is also the cipher's additional data. */
export function encodeHeader({ formatVersion, salt, codeVerifier }: BackupHeader): Uint8Array {
  return concatBytes([SIGNATURE, encodeUint32(formatVersion), salt, codeVerifier]);
}

export function encodeEnvelope({ iv, authTag, cipherText, ...header }: BackupEnvelope): Uint8Array {
  return concatBytes([
    encodeHeader(header),
    iv,
    authTag,
    encodeUint32(cipherText.length),
    cipherText,
  ]);
}

/** Throws a `BackupError` for every defect that is detectable without the recovery code. */
export function parseEnvelope(bytes: Uint8Array): BackupEnvelope {
  const reader = createByteReader(bytes, () => new BackupError('truncated'));
  // A prefix of the signature, such as an empty download, is a truncated backup.
  if (bytes.subarray(0, SIGNATURE.length).some((byte, index) => byte !== SIGNATURE[index])) {
    throw new BackupError('not-a-backup');
  }
  reader.readBytes(SIGNATURE.length);

  const formatVersion = reader.readUint32();
  if (formatVersion > FORMAT_VERSION) throw new BackupError('newer-format');

  const salt = reader.readBytes(SALT_BYTE_COUNT);
  const codeVerifier = reader.readBytes(CODE_VERIFIER_BYTE_COUNT);
  const iv = reader.readBytes(IV_BYTE_COUNT);
  const authTag = reader.readBytes(TAG_BYTE_COUNT);
  const cipherText = reader.readBytes(reader.readUint32());
  if (!reader.isAtEnd()) throw new BackupError('damaged');
  return { formatVersion, salt, codeVerifier, iv, authTag, cipherText };
}
