import { formatShortDate } from '@/domain/dates/format-date';
import type { CredentialSummary } from '@/operations/credentials/load-credentials';
import { useDependencies } from '@/platform/dependencies-context';
import { Row, sizes, Text } from '@/ui';

import { CredentialIcon } from './credential-icon';
import { getExpiryBadge } from './expiry-badge';

interface CredentialRowProps {
  credential: CredentialSummary;
  today: string;
  onPress: () => void;
}

export function CredentialRow({ credential, today, onPress }: CredentialRowProps) {
  const { locale } = useDependencies().localization;
  const { name, projectName, tags, expiresAt, catalogService } = credential;
  const subtitle = [projectName, tags.join(', ')].filter(Boolean).join(' · ');
  const attentionBadge = getExpiryBadge(credential, today);
  const dateBadge =
    expiresAt === null
      ? undefined
      : { label: `Until ${formatShortDate(expiresAt, today, locale)}` };
  const badge = attentionBadge ?? dateBadge;
  return (
    <Row
      title={name}
      subtitle={
        subtitle && (
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        )
      }
      leading={<CredentialIcon service={catalogService} size={sizes.rowLogo} />}
      badge={badge}
      hasChevron={!badge}
      onPress={onPress}
    />
  );
}
