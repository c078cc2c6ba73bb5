import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { secretValueSchema } from '@/domain/credentials/secret-value';
import { credentialInputSchema, type Credential } from '@/domain/records/credential';
import { reminderDaysSchema } from '@/domain/records/fields';

export const credentialFormSchema = credentialInputSchema.extend({
  /** Null keeps the current value, which the form then never holds. */
  value: secretValueSchema.nullable(),
  remindDaysBefore: z
    .string()
    .trim()
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN))
    .pipe(reminderDaysSchema),
});

export type CredentialFormInput = z.input<typeof credentialFormSchema>;
export type CredentialFormOutput = z.output<typeof credentialFormSchema>;
export type CredentialForm = UseFormReturn<CredentialFormInput, unknown, CredentialFormOutput>;
export type CredentialFields = Omit<CredentialFormOutput, 'value'>;

export function getFormValues(credential: Credential): CredentialFormInput {
  const { name, projectId, projectServiceId, tags, expiresAt, aiAccess } = credential;
  const remindDaysBefore = String(credential.remindDaysBefore);
  return {
    name,
    value: null,
    projectId,
    projectServiceId,
    tags,
    expiresAt,
    remindDaysBefore,
    aiAccess,
  };
}

/** Leaves out untouched fields, so a save does not undo a change that synced during the edit. */
export function pickEditedFields(
  fields: CredentialFields,
  initialFields: CredentialFields,
): Partial<CredentialFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof CredentialFields]),
    ),
  );
}
