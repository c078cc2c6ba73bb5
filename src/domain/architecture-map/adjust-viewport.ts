import type { Rect } from './geometry';
import type { MapLayout } from './layout-map';
import { clampViewport, getFitViewport, revealRect, type Viewport } from './viewport';

/** Below this scale the map's text is too small to read, so a growing map is not fitted. */
const MIN_AUTOMATIC_SCALE = 0.6;
const ROUNDING_TOLERANCE = 1;

/**
 * Returns the viewport to show after an edit changed `previousLayout` to `layout`. A map that was
 * entirely in view stays in view while it is legible, and an added instance is brought into view.
 */
export function adjustViewport(
  viewport: Viewport,
  previousLayout: MapLayout,
  layout: MapLayout,
  frame: Rect,
): Viewport {
  const fitViewport = getFitViewport(layout, frame);
  const hasOutgrownFrame =
    isEntirelyVisible(previousLayout, viewport, frame) &&
    !isEntirelyVisible(layout, viewport, frame);
  if (hasOutgrownFrame && fitViewport.scale >= MIN_AUTOMATIC_SCALE) return fitViewport;

  const previousIds = new Set(previousLayout.nodes.map(({ instance }) => instance.id));
  const addedNode = layout.nodes.find(({ instance }) => !previousIds.has(instance.id));
  const clampedViewport = clampViewport(viewport, layout, frame);
  return addedNode ? revealRect(clampedViewport, addedNode.rect, frame) : clampedViewport;
}

function isEntirelyVisible(layout: MapLayout, { x, y, scale }: Viewport, frame: Rect): boolean {
  const overflow = Math.max(
    frame.x - x,
    frame.y - y,
    x + layout.width * scale - frame.x - frame.width,
    y + layout.height * scale - frame.y - frame.height,
  );
  return overflow <= ROUNDING_TOLERANCE;
}
