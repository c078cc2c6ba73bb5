import { z } from 'zod/v4';

import { idSchema, instantSchema, type RecordMetadata } from './fields';

const base64Schema = z.string().regex(/^[A-Za-z0-9+/]*={0,2}$/);

/** AES-256-GCM output in base64, with the ID of the key that produced it. */
const encryptedValueSchema = z.object({
  keyId: z.string().min(1).max(64),
  cipherText: base64Schema.max(360_000, 'This value is too long.'),
  iv: base64Schema.min(1).max(64),
  authTag: base64Schema.min(1).max(64),
});

/** Immutable. The highest `version` is current, and a version may have one copy for each key. */
export const credentialValueSchema = encryptedValueSchema.extend({
  credentialId: idSchema,
  version: instantSchema,
});

export type EncryptedValue = z.output<typeof encryptedValueSchema>;
export type EncryptedCredentialValue = EncryptedValue & { credentialId: string };
export type CredentialValue = z.output<typeof credentialValueSchema> & RecordMetadata;
