import type { MapConnection } from './architecture-map';
import { MAX_GUTTER_LABEL_WIDTH, NODE_WIDTH } from './map-metrics';

export interface Cell {
  columnIndex: number;
  rowIndex: number;
}

/**
 * A horizontal segment. `level` is a row's index when the segment attaches to a node, and that
 * index plus 0.5 when it crosses columns in the gap below that row.
 */
export interface Track {
  level: number;
  gutterIndex: number;
  /** The level at which the route continues. It orders the tracks that share a row. */
  nextLevel: number;
}

/** A vertical segment in a gutter, between two tracks. */
export interface GutterSegment {
  gutterIndex: number;
  start: Track;
  end: Track;
  labelWidth: number;
  /** True when the route returns to the column that it left. */
  isLoop: boolean;
}

/** A route without gutter segments goes straight down to the next row. */
export interface Route {
  connection: MapConnection;
  from: Cell;
  to: Cell;
  gutterSegments: GutterSegment[];
  labelWidth: number;
}

const LABEL_CHARACTER_WIDTH = 7.5;
/** The label's own padding, and a margin for the capital letters of a short label. */
const LABEL_PADDING = 24;
/** CJK characters, which are about twice as wide as Latin letters. */
const WIDE_CHARACTERS = /[\u2e80-\ud7ff\uff00-\uffef]/g;

/** Chooses the gutters and row gaps of a connection. Neither contains nodes. */
export function planRoute(connection: MapConnection, from: Cell, to: Cell): Route {
  const isStraight = from.columnIndex === to.columnIndex && to.rowIndex === from.rowIndex + 1;
  const labelWidth = Math.min(
    estimateLabelWidth(connection.label),
    isStraight ? NODE_WIDTH : MAX_GUTTER_LABEL_WIDTH,
  );
  const gutterSegments = isStraight ? [] : planGutterSegments(from, to, labelWidth);
  return { connection, from, to, gutterSegments, labelWidth };
}

export function isRowGap(level: number): boolean {
  return !Number.isInteger(level);
}

function planGutterSegments(from: Cell, to: Cell, labelWidth: number): GutterSegment[] {
  const firstGutter = to.columnIndex < from.columnIndex ? from.columnIndex - 1 : from.columnIndex;
  const lastGutter = to.columnIndex > from.columnIndex ? to.columnIndex - 1 : to.columnIndex;

  if (firstGutter === lastGutter) {
    const start = { level: from.rowIndex, gutterIndex: firstGutter, nextLevel: to.rowIndex };
    const end = { level: to.rowIndex, gutterIndex: firstGutter, nextLevel: from.rowIndex };
    // Neighbors in one row share a track, which makes their arrow a straight line.
    const isSameRow = from.rowIndex === to.rowIndex;
    const isLoop = from.columnIndex === to.columnIndex;
    return [{ gutterIndex: firstGutter, start, end: isSameRow ? start : end, labelWidth, isLoop }];
  }

  const gapLevel = from.rowIndex + (to.rowIndex < from.rowIndex ? -0.5 : 0.5);
  const start = { level: from.rowIndex, gutterIndex: firstGutter, nextLevel: gapLevel };
  const crossing = { level: gapLevel, gutterIndex: firstGutter, nextLevel: to.rowIndex };
  const end = { level: to.rowIndex, gutterIndex: lastGutter, nextLevel: gapLevel };
  return [
    { gutterIndex: firstGutter, start, end: crossing, labelWidth, isLoop: false },
    { gutterIndex: lastGutter, start: crossing, end, labelWidth: 0, isLoop: false },
  ];
}

/** Layout runs without font metrics, so this is an upper estimate for most text. */
function estimateLabelWidth(label: string | null): number {
  if (!label) return 0;
  const wideCharacterCount = label.match(WIDE_CHARACTERS)?.length ?? 0;
  return (label.length + wideCharacterCount) * LABEL_CHARACTER_WIDTH + LABEL_PADDING;
}
