import { countBy } from '../count-by';
import { groupBy } from '../group-by';
import type { MapConnection, MapInstance } from './architecture-map';

/**
 * Orders instances so that arrows within an environment point down and chains stay together.
 * This is a depth-first topological sort; ties and cycles follow the order of `instances`.
 */
export function orderInstances(
  instances: readonly MapInstance[],
  connections: readonly MapConnection[],
): MapInstance[] {
  const targetsById = groupTargetsBySource(instances, connections);
  const sourceCounts = countBy([...targetsById.values()].flat(), (target) => target);

  const orderedInstances = new Set<MapInstance>();
  function visitInstance(instance: MapInstance): void {
    if (orderedInstances.has(instance)) return;
    orderedInstances.add(instance);
    for (const target of targetsById.get(instance.id) ?? []) {
      const remainingSourceCount = (sourceCounts.get(target) ?? 0) - 1;
      sourceCounts.set(target, remainingSourceCount);
      if (remainingSourceCount === 0) visitInstance(target);
    }
  }

  const connectedInstances = instances.filter(({ id }) => targetsById.has(id));
  const rootInstances = connectedInstances.filter((instance) => !sourceCounts.has(instance));
  // Roots first, then what only a cycle reaches, then the instances without connections.
  [...rootInstances, ...connectedInstances, ...instances].forEach(visitInstance);
  return [...orderedInstances];
}

/** Maps a source's ID to its targets in the same environment, in the order of `instances`. */
function groupTargetsBySource(
  instances: readonly MapInstance[],
  connections: readonly MapConnection[],
): Map<string, MapInstance[]> {
  const environmentIds = new Map(instances.map(({ id, environmentId }) => [id, environmentId]));
  const connectionsByTargetId = groupBy(connections, ({ toInstanceId }) => toInstanceId);
  const targetsById = new Map<string, MapInstance[]>();
  for (const target of instances) {
    for (const { fromInstanceId } of connectionsByTargetId.get(target.id) ?? []) {
      if (environmentIds.get(fromInstanceId) !== target.environmentId) continue;
      targetsById.set(fromInstanceId, [...(targetsById.get(fromInstanceId) ?? []), target]);
    }
  }
  return targetsById;
}
