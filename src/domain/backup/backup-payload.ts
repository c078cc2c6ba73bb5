// The plaintext of a backup file: a JSON manifest, then each logo's bytes. Logos stay out of the
// JSON because base64 in JavaScript takes seconds for a few megabytes.
import { z } from 'zod/v4';

import { secretValueSchema } from '../credentials/secret-value';
import { idSchema, instantSchema } from '../records/fields';
import { parseStrictData, recordEnvelopeSchema } from '../records/parse-record';
import { logoUriSchema } from '../records/project';
import type { BackupContents, LiveRecord } from './backup-contents';
import { BackupError } from './backup-error';
import { concatBytes, createByteReader, encodeUint32 } from '../bytes';

const manifestSchema = z.object({
  createdAt: instantSchema,
  records: z.custom<unknown[]>(Array.isArray),
  secrets: z.array(
    z.object({ credentialId: idSchema, version: instantSchema, plaintext: secretValueSchema }),
  ),
  logos: z.array(z.object({ path: logoUriSchema, byteCount: z.int().min(0) })),
});

/** Each of `records` still needs `parseBackupRecord`. */
export type BackupPayload = Omit<BackupContents, 'records'> & { records: unknown[] };

export function encodePayload({ createdAt, records, secrets, logos }: BackupPayload): Uint8Array {
  const manifest: z.input<typeof manifestSchema> = {
    createdAt,
    records,
    secrets,
    logos: logos.map(({ path, bytes }) => ({ path, byteCount: bytes.length })),
  };
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  return concatBytes([
    encodeUint32(manifestBytes.length),
    manifestBytes,
    ...logos.map(({ bytes }) => bytes),
  ]);
}

export function parsePayload(bytes: Uint8Array): BackupPayload {
  const reader = createByteReader(bytes, () => new BackupError('damaged'));
  const manifest = parseManifest(reader.readBytes(reader.readUint32()));
  const logos = manifest.logos.map(({ path, byteCount }) => ({
    path,
    bytes: reader.readBytes(byteCount),
  }));
  return { ...manifest, logos };
}

/** Returns null for a record that this version of the app cannot read. */
export function parseBackupRecord(input: unknown): LiveRecord | null {
  const envelope = recordEnvelopeSchema.safeParse(input).data;
  if (!envelope) return null;
  const { type, id, updatedAt, deviceId } = envelope;
  const data = parseStrictData(type, envelope.data);
  return data ? { type, id, updatedAt, deviceId, data } : null;
}

function parseManifest(bytes: Uint8Array) {
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    // The cause is discarded, because a parser's message can quote a secret.
    throw new BackupError('damaged');
  }
}
