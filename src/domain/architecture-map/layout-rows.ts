import { groupBy } from '../group-by';
import {
  COLUMN_HEADER_HEIGHT,
  COLUMN_PADDING,
  NODE_HEIGHT,
  PORT_RANGE,
  ROW_GAP,
  TRACK_SPACING,
} from './map-metrics';
import type { Track } from './plan-routes';

export interface RowLayout {
  rowYs: number[];
  trackYs: Map<Track, number>;
  height: number;
}

/** Computes every y coordinate. A row gap grows to hold the tracks that cross it. */
export function layoutRows(rowCount: number, tracks: Track[]): RowLayout {
  const tracksByLevel = groupBy(tracks, ({ level }) => level);
  const rowYs: number[] = [];
  const trackYs = new Map<Track, number>();
  let y = COLUMN_HEADER_HEIGHT;

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    if (rowIndex > 0) y += ROW_GAP;
    rowYs.push(y);

    const centerY = y + NODE_HEIGHT / 2;
    const rowTracks = tracksByLevel.get(rowIndex) ?? [];
    // The nodes on both sides of a gutter share its offsets, so that no two tracks coincide.
    for (const gutterTracks of groupBy(rowTracks, ({ gutterIndex }) => gutterIndex).values()) {
      const spacing = Math.min(TRACK_SPACING, PORT_RANGE / gutterTracks.length);
      gutterTracks.sort(compareTracks).forEach((track, index) => {
        trackYs.set(track, centerY + (index - (gutterTracks.length - 1) / 2) * spacing);
      });
    }
    y += NODE_HEIGHT;

    for (const track of tracksByLevel.get(rowIndex + 0.5) ?? []) {
      y += TRACK_SPACING;
      trackYs.set(track, y);
    }
  }
  return { rowYs, trackYs, height: y + COLUMN_PADDING };
}

/** Puts upward routes above downward ones and short routes outermost, to avoid crossings. */
function compareTracks(first: Track, second: Track): number {
  return getSortKey(first) - getSortKey(second);
}

function getSortKey({ level, nextLevel }: Track): number {
  return nextLevel === level ? 0 : 1 / (nextLevel - level);
}
