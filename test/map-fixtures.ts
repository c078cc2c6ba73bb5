import type { ArchitectureMap } from '@/domain/architecture-map/architecture-map';

/** `[fromInstanceId, toInstanceId, label]` */
export type ConnectionTuple = readonly [string, string, (string | null)?];

/** Builds a map from columns of instance IDs. A connection's ID is `from>to`. */
export function createTestMap(
  columns: readonly (readonly string[])[],
  connections: readonly ConnectionTuple[] = [],
): ArchitectureMap {
  return {
    environments: columns.map((_, index) => ({ id: `column-${index}`, name: `Column ${index}` })),
    instances: columns.flatMap((ids, index) =>
      ids.map((id) => ({
        id,
        environmentId: `column-${index}`,
        name: id,
        host: null,
        region: null,
        service: null,
      })),
    ),
    connections: connections.map(([fromInstanceId, toInstanceId, label = null]) => ({
      id: `${fromInstanceId}>${toInstanceId}`,
      fromInstanceId,
      toInstanceId,
      label,
    })),
  };
}
