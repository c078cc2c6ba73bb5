import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import type { SearchEntry } from '@/domain/search/search-entry';
import { InstanceLogo } from '@/features/architecture-map/instance-logo';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { ProjectAvatar } from '@/features/projects/project-avatar';
import { IconTile, Row, sizes } from '@/ui';

import { getResultRoute } from './get-result-route';

function ResultIcon({ entry }: { entry: SearchEntry }) {
  switch (entry.kind) {
    case 'project':
      return <ProjectAvatar project={entry} size={sizes.rowLogo} />;
    case 'service':
      return <ServiceLogo service={entry.service} />;
    case 'instance':
      return <InstanceLogo service={entry.service} />;
    case 'variable':
      return <IconTile icon={entry.credentialId ? 'lock' : 'code'} size={sizes.rowLogo} />;
    case 'credential':
      return <IconTile icon="key" color="amber" size={sizes.rowLogo} />;
  }
}

function describeLocation(entry: SearchEntry): string {
  switch (entry.kind) {
    case 'project':
      return entry.category;
    case 'service':
      return entry.projectName;
    case 'credential':
      return [entry.projectName, entry.tags.join(', ')].filter(Boolean).join(' · ');
    case 'instance':
      return `${entry.projectName} · ${entry.environmentName}`;
    case 'variable':
      return `${entry.projectName} · ${entry.environmentName} · ${entry.groupName}`;
  }
}

export function SearchResultRow({ entry }: { entry: SearchEntry }) {
  const router = useRouter();

  function openResult(): void {
    Keyboard.dismiss();
    router.navigate(getResultRoute(entry));
  }

  return (
    <Row
      leading={<ResultIcon entry={entry} />}
      title={entry.name}
      subtitle={describeLocation(entry)}
      isMonospace={entry.kind === 'variable'}
      hasChevron
      onPress={openResult}
    />
  );
}
