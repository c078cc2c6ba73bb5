import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v4';

import { secretValueSchema } from '@/domain/credentials/secret-value';
import { credentialInputSchema, type Credential } from '@/domain/records/credential';
import { parseReminderDays, reminderDaysSchema } from '@/domain/records/fields';

export const credentialFormSchema = credentialInputSchema.extend({
  /** Null keeps the current value, which the form then never holds. */
  value: secretValueSchema.nullable(),
  remindDaysBefore: z.string().transform(parseReminderDays).pipe(reminderDaysSchema),
});

export type CredentialFormInput = z.input<typeof credentialFormSchema>;
export type CredentialFormOutput = z.output<typeof credentialFormSchema>;
export type CredentialForm = UseFormReturn<CredentialFormInput, unknown, CredentialFormOutput>;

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
