import { z } from 'zod/v4';

import { MAX_VALUE_LENGTH } from '../records/fields';

/** UTF-8 cannot encode an unpaired surrogate, so the value would decrypt to different text. */
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;

/** A credential's plaintext. It is never trimmed or normalized. */
export const secretValueSchema = z
  .string()
  .min(1, 'Enter a value.')
  .max(MAX_VALUE_LENGTH, `Use at most ${MAX_VALUE_LENGTH} characters.`)
  .refine((value) => !UNPAIRED_SURROGATE.test(value), 'Remove the unsupported character.');
