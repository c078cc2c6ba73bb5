import { z } from 'zod/v4';

import {
  createExactTextSchema,
  createReferenceSchema,
  MAX_VALUE_LENGTH,
  optionalReferenceSchema,
  type RecordMetadata,
} from './fields';

export const VARIABLE_KEY_PATTERN = /^[A-Z_][A-Z0-9_]*$/;

export const variableKeySchema = z
  .string()
  .min(1, 'Enter a key.')
  .max(256, 'Use at most 256 characters.')
  .regex(VARIABLE_KEY_PATTERN, 'Use capital letters, digits and _, and do not start with a digit.');

export const variableValueSchema = createExactTextSchema(MAX_VALUE_LENGTH);

export const variableSchema = z
  .object({
    envGroupId: createReferenceSchema('Choose a group.'),
    projectServiceId: optionalReferenceSchema,
    key: variableKeySchema,
    value: variableValueSchema.default(''),
    credentialId: optionalReferenceSchema,
  })
  .refine(({ value, credentialId }) => credentialId === null || value === '', {
    path: ['value'],
    message: 'A variable that is linked to a credential cannot also have a plain value.',
  });

export type VariableInput = z.input<typeof variableSchema>;

export interface Variable extends z.output<typeof variableSchema>, RecordMetadata {
  /** The linked credential is deleted or not synced yet, so the empty `value` is not the real one. */
  hasMissingCredential: boolean;
}
