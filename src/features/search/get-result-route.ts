import type { SearchEntry, VariableEntry } from '@/domain/search/search-entry';

export function getResultRoute(entry: SearchEntry): string {
  switch (entry.kind) {
    case 'project':
      return `/projects/${entry.id}`;
    case 'service':
      return `/projects/service/${entry.id}`;
    case 'instance':
      return `/sheets/instance?instanceId=${entry.id}`;
    case 'credential':
      return `/projects/credential/${entry.id}`;
    case 'variable':
      return `${getVariablePath(entry)}?highlightedVariableId=${entry.id}`;
  }
}

function getVariablePath({ credentialId, projectServiceId, environmentId }: VariableEntry): string {
  if (credentialId !== null) return `/projects/credential/${credentialId}`;
  if (projectServiceId !== null) return `/projects/service/${projectServiceId}`;
  return `/projects/environment/${environmentId}`;
}
