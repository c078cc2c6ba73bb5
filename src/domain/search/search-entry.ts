import type { CatalogService } from '../catalog/catalog';

export const SEARCH_KINDS = ['project', 'service', 'instance', 'variable', 'credential'] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

type NamedRecord = { id: string; name: string };
type InProject = { projectId: string; projectName: string };
type InEnvironment = InProject & { environmentId: string; environmentName: string };

export type ProjectEntry = NamedRecord & {
  kind: 'project';
  category: string;
  logoUri: string | null;
};

/** `id` is the project service's, and `name` is its catalog entry's. */
export type ServiceEntry = NamedRecord & InProject & { kind: 'service'; service: CatalogService };

export type InstanceEntry = NamedRecord &
  InEnvironment & { kind: 'instance'; service: CatalogService | null };

/** `name` is the variable's key. A reference is null when its record no longer exists. */
export type VariableEntry = NamedRecord &
  InEnvironment & {
    kind: 'variable';
    groupName: string;
    projectServiceId: string | null;
    credentialId: string | null;
  };

export type CredentialEntry = NamedRecord & {
  kind: 'credential';
  projectName: string | null;
  tags: readonly string[];
  aiAccess: boolean;
};

/** What search knows about a record. It has no value field, so values cannot be searched. */
export type SearchEntry =
  ProjectEntry | ServiceEntry | InstanceEntry | VariableEntry | CredentialEntry;
