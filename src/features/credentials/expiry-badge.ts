import { capitalizeText } from '@/domain/capitalize-text';
import { getExpiryStatus } from '@/domain/credentials/expiry';
import { formatRelativeDate } from '@/domain/dates/format-date';
import type { Credential } from '@/domain/records/credential';
import type { BadgeProps } from '@/ui';

/** Returns a badge only for a credential that needs attention. */
export function getExpiryBadge(credential: Credential, today: string): BadgeProps | undefined {
  const status = getExpiryStatus(credential, today);
  if (credential.expiresAt === null || status === 'valid') return undefined;
  if (status === 'expired') return { label: 'Expired', tone: 'error' };
  const relativeDate = formatRelativeDate(credential.expiresAt, today);
  return { label: capitalizeText(relativeDate), tone: 'warning' };
}
