import { updateCredentialFields } from '@/db/repositories/credentials';
import { useSettings } from '@/db/use-settings';
import { formatShortDate } from '@/domain/dates/format-date';
import { formatCount } from '@/domain/format-count';
import type { Credential } from '@/domain/records/credential';
import { useToday } from '@/features/costs/use-today';
import { useOperationContext } from '@/operations/operation-context';
import { Row, Section, showErrorToast, SwitchRow } from '@/ui';

import { getExpiryBadge } from '../expiry-badge';

function describeReminder(remindDaysBefore: number): string {
  if (remindDaysBefore === 0) return 'On the day';
  return `${formatCount(remindDaysBefore, 'day')} before`;
}

export function CredentialFieldsSection({ credential }: { credential: Credential }) {
  const { database, dependencies } = useOperationContext();
  const today = useToday();
  const settings = useSettings();
  const { id, tags, expiresAt, remindDaysBefore, aiAccess } = credential;
  const { locale } = dependencies.localization;
  const isGlobalAccessOff =
    settings.status === 'success' && !settings.data.aiCredentialAccessGlobal;

  return (
    <Section
      footer={
        aiAccess && isGlobalAccessOff
          ? 'Assistants see no credentials while Credential access is off in Settings.'
          : undefined
      }
    >
      {tags.length > 0 && <Row title="Tags" value={tags.join(', ')} />}
      <Row
        title="Expires"
        value={expiresAt === null ? 'Never' : formatShortDate(expiresAt, today, locale)}
        badge={getExpiryBadge(credential, today)}
      />
      {expiresAt !== null && <Row title="Remind me" value={describeReminder(remindDaysBefore)} />}
      <SwitchRow
        title="Assistant access"
        subtitle="Name, tags and expiry only"
        value={aiAccess}
        onChange={(isOn) =>
          void updateCredentialFields(database, id, { aiAccess: isOn }).catch(showErrorToast)
        }
      />
    </Section>
  );
}
