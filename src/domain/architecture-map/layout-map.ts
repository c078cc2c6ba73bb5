import { groupBy } from '../group-by';
import type { ArchitectureMap, MapEnvironment, MapInstance } from './architecture-map';
import type { Rect, Size } from './geometry';
import { layoutArrow, getNodeRect, type MapArrow } from './layout-arrow';
import { layoutColumns } from './layout-columns';
import { layoutRows } from './layout-rows';
import { COLUMN_WIDTH } from './map-metrics';
import { orderInstances } from './order-instances';
import { planRoute, type Cell } from './plan-routes';

export interface MapColumn {
  environment: MapEnvironment;
  rect: Rect;
  isEmpty: boolean;
}

export interface MapNode {
  instance: MapInstance;
  rect: Rect;
}

export type MapLayout = Size & { columns: MapColumn[]; nodes: MapNode[]; arrows: MapArrow[] };

/**
 * Lays out environments as columns of instances, with arrows that pass through no instance.
 * `orderingConnections` determine the row order: pass an earlier list to keep instances in their
 * rows while connections are added.
 */
export function layoutMap(map: ArchitectureMap, orderingConnections = map.connections): MapLayout {
  const instancesByEnvironmentId = groupBy(
    orderInstances(map.instances, orderingConnections),
    ({ environmentId }) => environmentId,
  );
  const cells = map.environments.flatMap((environment, columnIndex) =>
    (instancesByEnvironmentId.get(environment.id) ?? []).map((instance, rowIndex) => ({
      instance,
      columnIndex,
      rowIndex,
    })),
  );

  const cellsById = new Map<string, Cell>(cells.map((cell) => [cell.instance.id, cell]));
  const routes = map.connections.flatMap((connection) => {
    const from = cellsById.get(connection.fromInstanceId);
    const to = cellsById.get(connection.toInstanceId);
    return from && to ? [planRoute(connection, from, to)] : [];
  });

  const segments = routes.flatMap((route) => route.gutterSegments);
  const tracks = [...new Set(segments.flatMap(({ start, end }) => [start, end]))];
  const rowCount = cells.reduce((count, { rowIndex }) => Math.max(count, rowIndex + 1), 1);
  const grid = {
    ...layoutColumns(map.environments.length, segments),
    ...layoutRows(rowCount, tracks),
  };

  return {
    width: grid.width,
    height: grid.height,
    columns: map.environments.map((environment, index) => ({
      environment,
      rect: { x: grid.columnXs[index] ?? 0, y: 0, width: COLUMN_WIDTH, height: grid.height },
      isEmpty: !instancesByEnvironmentId.has(environment.id),
    })),
    nodes: cells.map((cell) => ({ instance: cell.instance, rect: getNodeRect(grid, cell) })),
    arrows: routes.map((route) => layoutArrow(grid, route)),
  };
}
