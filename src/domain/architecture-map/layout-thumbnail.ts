import type { ArchitectureMap } from './architecture-map';
import { doRectsOverlap, listSegmentRects, type Rect, type Size } from './geometry';
import { layoutMap, type MapLayout } from './layout-map';
import { clamp, type Viewport } from './viewport';

const MIN_SCALE = 0.5;
const MAX_SCALE = 0.875;

export interface ThumbnailLayout {
  layout: MapLayout;
  viewport: Viewport;
  height: number;
}

/** Lays out the top left of the map within `maxSize`, and omits what is out of view. */
export function layoutThumbnail(
  map: ArchitectureMap,
  maxSize: Size,
  padding: number,
): ThumbnailLayout {
  const layout = layoutMap(map);
  const scale = clamp((maxSize.width - 2 * padding) / layout.width, MIN_SCALE, MAX_SCALE);
  const visibleRect = { x: 0, y: 0, width: maxSize.width / scale, height: maxSize.height / scale };
  const isVisible = (rect: Rect) => doRectsOverlap(rect, visibleRect);

  return {
    layout: {
      ...layout,
      nodes: layout.nodes.filter(({ rect }) => isVisible(rect)),
      arrows: layout.arrows.filter(({ points }) => listSegmentRects(points).some(isVisible)),
    },
    viewport: {
      x: Math.max(padding, (maxSize.width - layout.width * scale) / 2),
      y: padding,
      scale,
    },
    height: Math.min(maxSize.height, layout.height * scale + 2 * padding),
  };
}
