import { z } from 'zod/v4';

import { isCalendarDate } from '../dates/calendar-date';
import { MAX_AMOUNT_MINOR } from '../money/currencies';

export const MAX_VALUE_LENGTH = 65_536;

/** What a saved record has besides its data. `updatedAt` is in epoch milliseconds. */
export type RecordMetadata = {
  id: string;
  updatedAt: number;
};

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** U+0000 and unpaired surrogates, which SQLite and PostgreSQL cannot store as text. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Text that is stored exactly as given. */
export function createExactTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unsupported character.');
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().pipe(createExactTextSchema(maxLength));
}

/** Trimmed text where blank means null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullable()
    .default(null);
}

export function createNameSchema(maxLength = 80) {
  const message = 'Enter a name.';
  return z.string(message).trim().min(1, message).pipe(createExactTextSchema(maxLength));
}

/** `message` tells the user what to choose when the reference is empty. */
export function createReferenceSchema(message: string) {
  return z.string(message).regex(UUID_PATTERN, message);
}

export const idSchema = z.string().regex(UUID_PATTERN);
export const optionalReferenceSchema = idSchema.nullable().default(null);
export const instantSchema = z.int().min(0);
export const calendarDateSchema = z
  .string('Choose a date.')
  .refine(isCalendarDate, 'Choose a valid date.');
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.');

export const amountMinorSchema = z
  .int('Enter an amount.')
  .min(0, 'The amount cannot be negative.')
  .max(MAX_AMOUNT_MINOR, 'The amount is too large.');

const REMINDER_DAYS_MESSAGE = 'Enter a number of days from 0 to 365.';
export const reminderDaysSchema = z
  .int(REMINDER_DAYS_MESSAGE)
  .min(0, REMINDER_DAYS_MESSAGE)
  .max(365, REMINDER_DAYS_MESSAGE);

/** Returns NaN, which `reminderDaysSchema` rejects, for text that is not a whole number. */
export function parseReminderDays(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Blank and repeated tags are dropped. */
export const tagsSchema = z
  .array(createTextSchema(40))
  .max(30, 'Use at most 30 tags.')
  .transform((tags) => [...new Set(tags.filter((tag) => tag !== ''))])
  .default([]);
