import { countDaysBetween } from '../dates/calendar-date';
import type { Credential } from '../records/credential';

/** A credential needs attention at least this early, whatever its reminder. */
const MINIMUM_WARNING_DAYS = 7;

export type ExpiryStatus = 'expired' | 'expiring' | 'valid';

/** A credential is valid through `expiresAt`. One without that date is always valid. */
export function getExpiryStatus(
  { expiresAt, remindDaysBefore }: Pick<Credential, 'expiresAt' | 'remindDaysBefore'>,
  today: string,
): ExpiryStatus {
  if (expiresAt === null) return 'valid';
  const remainingDays = countDaysBetween(today, expiresAt);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= Math.max(remindDaysBefore, MINIMUM_WARNING_DAYS) ? 'expiring' : 'valid';
}
