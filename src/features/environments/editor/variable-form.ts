import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v4';

import { createReferenceSchema } from '@/domain/records/fields';
import { variableKeySchema, variableValueSchema, type Variable } from '@/domain/records/variable';
import { hasSecretValue, isLikelySecret } from '@/domain/variables/detect-secret';
import { isLinkedVariable } from '@/domain/variables/linked-variable';

export const variableFormSchema = z.object({
  key: z.string().trim().pipe(variableKeySchema),
  value: variableValueSchema,
  /** Null until the user touches the switch. */
  encryptionChoice: z.boolean().nullable(),
  /** While set, `value` is ignored. */
  credentialId: z.string().nullable(),
  environmentId: createReferenceSchema('Add an environment to this project first.'),
  envGroupId: z.string().nullable(),
  projectServiceId: z.string().nullable(),
});

export type VariableFormValues = z.output<typeof variableFormSchema>;

export type VariableForm = UseFormReturn<VariableFormValues>;

/** Follows the user's choice, including an earlier one to keep a secret-looking value plain. */
export function shouldEncrypt(
  { key, value, encryptionChoice }: Pick<VariableFormValues, 'key' | 'value' | 'encryptionChoice'>,
  savedVariable: Variable | null,
): boolean {
  if (encryptionChoice !== null) return encryptionChoice;
  if (savedVariable && isLinkedVariable(savedVariable)) return true;
  const wasKeptPlain = savedVariable !== null && hasSecretValue(savedVariable);
  return !wasKeptPlain && isLikelySecret({ key, value });
}
