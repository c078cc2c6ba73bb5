import { groupBy } from '../group-by';
import { COLUMN_WIDTH, GUTTER_PADDING, MIN_LANE_WIDTH } from './map-metrics';
import type { GutterSegment } from './plan-routes';

export interface ColumnLayout {
  columnXs: number[];
  segmentXs: Map<GutterSegment, number>;
  width: number;
}

interface Interval {
  segment: GutterSegment;
  minLevel: number;
  maxLevel: number;
}

/** Computes every x coordinate. A gutter widens to hold its lanes, and a lane its labels. */
export function layoutColumns(columnCount: number, segments: GutterSegment[]): ColumnLayout {
  const segmentsByGutter = groupBy(segments, ({ gutterIndex }) => gutterIndex);
  const columnXs: number[] = [];
  const segmentXs = new Map<GutterSegment, number>();
  let x = 0;

  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    columnXs.push(x);
    x += COLUMN_WIDTH;

    const lanes = assignLanes(segmentsByGutter.get(columnIndex) ?? []);
    if (lanes.length === 0 && columnIndex === columnCount - 1) break;

    x += GUTTER_PADDING;
    for (const lane of lanes) {
      const laneWidth = Math.max(MIN_LANE_WIDTH, ...lane.map(({ segment }) => segment.labelWidth));
      for (const { segment } of lane) segmentXs.set(segment, x + laneWidth / 2);
      x += laneWidth;
    }
    x += GUTTER_PADDING + (lanes.length === 0 ? MIN_LANE_WIDTH : 0);
  }
  return { columnXs, segmentXs, width: x };
}

/** Loops are nearest to their column, and short segments inside long ones, to avoid crossings. */
function compareIntervals(first: Interval, second: Interval): number {
  if (first.segment.isLoop !== second.segment.isLoop) return first.segment.isLoop ? -1 : 1;
  return first.maxLevel - first.minLevel - (second.maxLevel - second.minLevel);
}

/** First-fit interval packing. */
function assignLanes(segments: GutterSegment[]): Interval[][] {
  const intervals = segments
    .map((segment) => ({
      segment,
      minLevel: Math.min(segment.start.level, segment.end.level),
      maxLevel: Math.max(segment.start.level, segment.end.level),
    }))
    .sort(compareIntervals);

  const lanes: Interval[][] = [];
  for (const interval of intervals) {
    const isDisjoint = ({ minLevel, maxLevel }: Interval) =>
      maxLevel < interval.minLevel || minLevel > interval.maxLevel;
    const freeLane = lanes.find((lane) => lane.every(isDisjoint));
    if (freeLane) freeLane.push(interval);
    else lanes.push([interval]);
  }
  return lanes;
}
