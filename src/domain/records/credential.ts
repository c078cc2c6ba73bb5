import { z } from 'zod/v4';

import {
  calendarDateSchema,
  createNameSchema,
  instantSchema,
  optionalReferenceSchema,
  reminderDaysSchema,
  tagsSchema,
  type RecordMetadata,
} from './fields';

export const DEFAULT_CREDENTIAL_REMINDER_DAYS = 7;

export const credentialInputSchema = z.object({
  projectId: optionalReferenceSchema,
  projectServiceId: optionalReferenceSchema,
  name: createNameSchema(256),
  tags: tagsSchema,
  expiresAt: calendarDateSchema.nullable().default(null),
  remindDaysBefore: reminderDaysSchema.default(DEFAULT_CREDENTIAL_REMINDER_DAYS),
  aiAccess: z.boolean().default(true),
});

export const credentialDataSchema = credentialInputSchema.extend({ createdAt: instantSchema });

export type CredentialInput = z.input<typeof credentialInputSchema>;
export type Credential = z.output<typeof credentialDataSchema> & RecordMetadata;
