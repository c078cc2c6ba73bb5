import { router } from 'expo-router';

import type { CredentialUsage } from '@/operations/credentials/load-credentials';
import { Row } from '@/ui';

export function UsageRow({
  usage,
  isHighlighted,
}: {
  usage: CredentialUsage;
  isHighlighted: boolean;
}) {
  const { key, variableId, environmentId, projectName, environmentName, groupName } = usage;

  function openVariable(): void {
    router.push(`/projects/environment/${environmentId}?highlightedVariableId=${variableId}`, {
      withAnchor: true,
    });
  }

  return (
    <Row
      title={key}
      isMonospace
      subtitle={[projectName, environmentName, groupName].filter(Boolean).join(' · ')}
      isHighlighted={isHighlighted}
      hasChevron
      onPress={openVariable}
    />
  );
}
