import { getDistanceToRect, listSegmentRects, type Point, type Rect } from './geometry';
import type { MapColumn, MapLayout } from './layout-map';
import { COLUMN_HEADER_HEIGHT, COLUMN_PADDING, NODE_HEIGHT, NODE_WIDTH } from './map-metrics';

export interface MapTarget {
  kind: 'instance' | 'connection' | 'emptyColumn';
  id: string;
}

interface Candidate {
  target: MapTarget;
  rects: Rect[];
}

/**
 * Returns the target closest to `point`, if it is within `tolerance` (both in map units).
 * On a tie an instance wins over a label, and a label over a line that passes behind it.
 */
export function findMapTarget(
  layout: MapLayout,
  point: Point,
  tolerance: number,
): MapTarget | null {
  let closestTarget: MapTarget | null = null;
  let closestDistance = Infinity;
  for (const { target, rects } of listCandidates(layout)) {
    const distance = Math.min(...rects.map((rect) => getDistanceToRect(point, rect)));
    if (distance <= tolerance && distance < closestDistance) {
      closestTarget = target;
      closestDistance = distance;
    }
  }
  return closestTarget;
}

/** Returns the area in which an empty column offers to add an instance. */
export function getPlaceholderRect({ rect }: MapColumn): Rect {
  const x = rect.x + COLUMN_PADDING;
  return { x, y: COLUMN_HEADER_HEIGHT, width: NODE_WIDTH, height: NODE_HEIGHT };
}

function listCandidates({ nodes, columns, arrows }: MapLayout): Candidate[] {
  return [
    ...nodes.map(({ instance, rect }) => createCandidate('instance', instance.id, [rect])),
    ...columns
      .filter(({ isEmpty }) => isEmpty)
      .map((column) =>
        createCandidate('emptyColumn', column.environment.id, [getPlaceholderRect(column)]),
      ),
    ...arrows.map(({ connection, labelRect }) =>
      createCandidate('connection', connection.id, labelRect ? [labelRect] : []),
    ),
    ...arrows.map(({ connection, points }) =>
      createCandidate('connection', connection.id, listSegmentRects(points)),
    ),
  ];
}

function createCandidate(kind: MapTarget['kind'], id: string, rects: Rect[]): Candidate {
  return { target: { kind, id }, rects };
}
