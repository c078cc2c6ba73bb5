import type { ArchitectureMap, MapInstance } from '@/domain/architecture-map/architecture-map';
import { formatCount } from '@/domain/format-count';

/** "5 instances, 4 connections" */
export function describeMap({ instances, connections }: ArchitectureMap): string {
  return `${formatCount(instances.length, 'instance')}, ${formatCount(connections.length, 'connection')}`;
}

/** Lists what is known about an instance, shortest first, without repeating its name. */
export function listInstanceDetails({ name, region, host, service }: MapInstance): string[] {
  return [region, host, service?.name].filter(
    (detail): detail is string => typeof detail === 'string' && detail !== name,
  );
}
