import { getDistance, type Point } from './geometry';
import type { MapArrow } from './layout-arrow';
import { ARROWHEAD_LENGTH } from './map-metrics';

const CORNER_RADIUS = 14;
const ARROWHEAD_HALF_WIDTH = 4.5;

/** SVG path data: `lines` is stroked and `heads` is filled. */
export interface ArrowPaths {
  lines: string;
  heads: string;
}

/** Joins all `arrows` into two paths, so that the canvas draws any number in two calls. */
export function formatArrowPaths(arrows: readonly MapArrow[]): ArrowPaths {
  let lines = '';
  let heads = '';
  for (const { points } of arrows) {
    const tip = points[points.length - 1];
    const lastCorner = points[points.length - 2];
    if (!tip || !lastCorner) continue;

    const headBase = moveToward(tip, lastCorner, ARROWHEAD_LENGTH);
    lines += formatRoundedLine([...points.slice(0, -1), headBase]);
    heads += formatArrowhead(headBase, tip);
  }
  return { lines, heads };
}

function formatRoundedLine(points: Point[]): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous) return `M${formatPoint(point)}`;
    if (!next) return `L${formatPoint(point)}`;

    const shortestSide = Math.min(getDistance(previous, point), getDistance(point, next));
    const radius = Math.min(CORNER_RADIUS, shortestSide / 2);
    const curveStart = moveToward(point, previous, radius);
    const curveEnd = moveToward(point, next, radius);
    return `L${formatPoint(curveStart)}Q${formatPoint(point)} ${formatPoint(curveEnd)}`;
  });
  return commands.join('');
}

function formatArrowhead(base: Point, tip: Point): string {
  const offsetX = Math.sign(tip.y - base.y) * ARROWHEAD_HALF_WIDTH;
  const offsetY = Math.sign(base.x - tip.x) * ARROWHEAD_HALF_WIDTH;
  const leftCorner = { x: base.x + offsetX, y: base.y + offsetY };
  const rightCorner = { x: base.x - offsetX, y: base.y - offsetY };
  return `M${formatPoint(tip)}L${formatPoint(leftCorner)}L${formatPoint(rightCorner)}Z`;
}

/** `start` and `end` are on one horizontal or vertical line. */
function moveToward(start: Point, end: Point, distance: number): Point {
  return {
    x: start.x + Math.sign(end.x - start.x) * distance,
    y: start.y + Math.sign(end.y - start.y) * distance,
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x} ${y}`;
}
