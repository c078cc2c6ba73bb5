import type { CatalogService } from '../catalog/catalog';

export interface MapEnvironment {
  id: string;
  name: string;
}

export interface MapInstance {
  id: string;
  environmentId: string;
  name: string;
  host: string | null;
  region: string | null;
  service: CatalogService | null;
}

export interface MapConnection {
  id: string;
  fromInstanceId: string;
  toInstanceId: string;
  label: string | null;
}

/** One project's map. `environments` are in display order, and `instances` oldest first. */
export interface ArchitectureMap {
  environments: readonly MapEnvironment[];
  instances: readonly MapInstance[];
  connections: readonly MapConnection[];
}
