import { compareStrings } from '@/domain/compare-strings';
import { getExpiryStatus } from '@/domain/credentials/expiry';
import type { Credential } from '@/domain/records/credential';
import type { ListSection } from '@/ui';

/** Puts expired and expiring credentials first, by date. The rest keep their order. */
export function buildCredentialSections<Item extends Credential>(
  credentials: readonly Item[],
  today: string,
): ListSection<Item>[] {
  const urgentItems: Item[] = [];
  const otherItems: Item[] = [];
  for (const credential of credentials) {
    const isValid = getExpiryStatus(credential, today) === 'valid';
    (isValid ? otherItems : urgentItems).push(credential);
  }
  urgentItems.sort((first, second) =>
    compareStrings(first.expiresAt ?? '', second.expiresAt ?? ''),
  );
  return [
    { key: 'attention', title: 'Needs attention', items: urgentItems },
    { key: 'all', title: 'All credentials', items: otherItems },
  ];
}
