import type { MapConnection } from './architecture-map';
import { createCenteredRect, type Point, type Rect } from './geometry';
import type { ColumnLayout } from './layout-columns';
import type { RowLayout } from './layout-rows';
import {
  ARROWHEAD_LENGTH,
  COLUMN_PADDING,
  LABEL_HEIGHT,
  NODE_HEIGHT,
  NODE_WIDTH,
  ROW_GAP,
} from './map-metrics';
import { isRowGap, type Cell, type GutterSegment, type Route } from './plan-routes';

type Grid = ColumnLayout & RowLayout;

export interface MapArrow {
  connection: MapConnection;
  /** A polyline of horizontal and vertical segments, from the source's edge to the target's. */
  points: Point[];
  labelRect: Rect | null;
}

export function getNodeRect(grid: Grid, { columnIndex, rowIndex }: Cell): Rect {
  return {
    x: (grid.columnXs[columnIndex] ?? 0) + COLUMN_PADDING,
    y: grid.rowYs[rowIndex] ?? 0,
    width: NODE_WIDTH,
    height: NODE_HEIGHT,
  };
}

export function layoutArrow(grid: Grid, route: Route): MapArrow {
  const { connection, labelWidth } = route;
  const points = listRoutePoints(grid, route);
  if (labelWidth === 0) return { connection, points, labelRect: null };

  const labelSize = { width: labelWidth, height: LABEL_HEIGHT };
  return {
    connection,
    points,
    labelRect: createCenteredRect(getLabelCenter(grid, route), labelSize),
  };
}

function listRoutePoints(grid: Grid, route: Route): Point[] {
  const source = getNodeRect(grid, route.from);
  const target = getNodeRect(grid, route.to);
  const corners = route.gutterSegments.flatMap((segment) => getSegmentCorners(grid, segment));
  const firstCorner = corners[0];
  const lastCorner = corners[corners.length - 1];

  if (!firstCorner || !lastCorner) {
    const x = source.x + NODE_WIDTH / 2;
    return [
      { x, y: source.y + NODE_HEIGHT },
      { x, y: target.y },
    ];
  }

  const start = getPort(source, firstCorner);
  const end = getPort(target, lastCorner);
  const isHorizontal = corners.every(({ y }) => y === start.y);
  return isHorizontal ? [start, end] : [start, ...corners, end];
}

function getSegmentCorners(grid: Grid, segment: GutterSegment): [Point, Point] {
  const x = grid.segmentXs.get(segment) ?? 0;
  return [
    { x, y: grid.trackYs.get(segment.start) ?? 0 },
    { x, y: grid.trackYs.get(segment.end) ?? 0 },
  ];
}

/** Returns the point on the side of `node` that faces `corner`. */
function getPort(node: Rect, corner: Point): Point {
  return { x: corner.x < node.x ? node.x : node.x + node.width, y: corner.y };
}

/** A label is in a row gap where its route has one, because no tracks attach to nodes there. */
function getLabelCenter(grid: Grid, { from, to, gutterSegments: [segment] }: Route): Point {
  if (!segment) {
    return { x: getNodeRect(grid, from).x + NODE_WIDTH / 2, y: getLabelY(grid, to.rowIndex) };
  }

  const [, endCorner] = getSegmentCorners(grid, segment);
  if (segment.start === segment.end || isRowGap(segment.end.level)) return endCorner;

  const middleRowIndex = Math.ceil((from.rowIndex + to.rowIndex) / 2);
  return { x: endCorner.x, y: getLabelY(grid, middleRowIndex) };
}

/** Returns the center of the gap above row `rowIndex`, less the height of an arrowhead. */
function getLabelY(grid: Grid, rowIndex: number): number {
  return (grid.rowYs[rowIndex] ?? 0) - (ROW_GAP + ARROWHEAD_LENGTH) / 2;
}
