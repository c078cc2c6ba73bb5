import { addDays } from '../dates/calendar-date';
import { formatRelativeDate } from '../dates/format-date';
import type { Credential } from '../records/credential';

export interface CredentialReminder {
  credentialId: string;
  /** The calendar date of delivery, which may be in the past. */
  remindOn: string;
  text: string;
}

/** With `shouldHideNames`, `text` names no credential, since a notification bypasses the lock. */
export function listCredentialReminders(
  credentials: readonly Credential[],
  { shouldHideNames }: { shouldHideNames: boolean },
): CredentialReminder[] {
  return credentials.flatMap(({ id, name, expiresAt, remindDaysBefore }) => {
    if (expiresAt === null) return [];
    const remindOn = addDays(expiresAt, -remindDaysBefore);
    const subject = shouldHideNames ? 'A credential' : name;
    const text = `${subject} expires ${formatRelativeDate(expiresAt, remindOn)}.`;
    return [{ credentialId: id, remindOn, text }];
  });
}
