import type { CatalogService } from '../catalog/catalog';

export type MapEnvironment = { id: string; name: string };

export type MapInstance = {
  id: string;
  environmentId: string;
  name: string;
  host: string | null;
  region: string | null;
  service: CatalogService | null;
};

export type MapConnection = {
  id: string;
  fromInstanceId: string;
  toInstanceId: string;
  label: string | null;
};

/** One project's map. `environments` are in display order, and `instances` oldest first. */
export type ArchitectureMap = {
  environments: readonly MapEnvironment[];
  instances: readonly MapInstance[];
  connections: readonly MapConnection[];
};
