// The functions marked 'worklet' also run on the UI thread, during gestures.
import type { Point, Rect, Size } from './geometry';

/** A map point `p` is drawn at `p * scale + (x, y)`. */
export type Viewport = Point & { scale: number };

/** The minimum and the maximum of each translation. */
export interface TranslationLimits {
  x: [number, number];
  y: [number, number];
}

const MIN_SCALE = 0.4;
const MAX_SCALE = 3;
/** The map opens no smaller than this, so that its text is legible. */
const MIN_INITIAL_SCALE = 0.8;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Shows the whole map at the top center of `frame`, without enlarging it. */
export function getFitViewport(mapSize: Size, frame: Rect): Viewport {
  'worklet';
  const scale = Math.min(1, frame.width / mapSize.width, frame.height / mapSize.height);
  return { x: frame.x + (frame.width - mapSize.width * scale) / 2, y: frame.y, scale };
}

/** Shows the top of the map at a legible scale. `fontScale` is the system's text size factor. */
export function getInitialViewport(mapSize: Size, frame: Rect, fontScale: number): Viewport {
  const widthScale = clamp(frame.width / mapSize.width, MIN_INITIAL_SCALE, 1);
  const scale = Math.min(widthScale * fontScale, MAX_SCALE);
  const marginX = Math.max(0, (frame.width - mapSize.width * scale) / 2);
  return { x: frame.x + marginX, y: frame.y, scale };
}

/** Each edge of the map can be moved as far as the center of `frame`, so it never leaves view. */
export function getTranslationLimits(mapSize: Size, frame: Rect, scale: number): TranslationLimits {
  'worklet';
  const centerX = frame.x + frame.width / 2;
  const centerY = frame.y + frame.height / 2;
  return {
    x: [Math.min(frame.x, centerX - mapSize.width * scale), centerX],
    y: [Math.min(frame.y, centerY - mapSize.height * scale), centerY],
  };
}

export function clampViewport({ x, y, scale }: Viewport, mapSize: Size, frame: Rect): Viewport {
  'worklet';
  const limits = getTranslationLimits(mapSize, frame, scale);
  return { x: clamp(x, limits.x[0], limits.x[1]), y: clamp(y, limits.y[0], limits.y[1]), scale };
}

/** Multiplies the scale by `factor`, keeping the map point under `focalPoint` stationary. */
export function zoomViewport(
  viewport: Viewport,
  { factor, focalPoint }: { factor: number; focalPoint: Point },
  mapSize: Size,
  frame: Rect,
): Viewport {
  'worklet';
  const minScale = Math.min(MIN_SCALE, getFitViewport(mapSize, frame).scale);
  const scale = clamp(viewport.scale * factor, minScale, MAX_SCALE);
  const ratio = scale / viewport.scale;
  const x = focalPoint.x - (focalPoint.x - viewport.x) * ratio;
  const y = focalPoint.y - (focalPoint.y - viewport.y) * ratio;
  return clampViewport({ x, y, scale }, mapSize, frame);
}

export function toMapPoint(screenPoint: Point, { x, y, scale }: Viewport): Point {
  'worklet';
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** Pans by the shortest distance that brings `rect`, in map units, inside `frame`. */
export function revealRect({ x, y, scale }: Viewport, rect: Rect, frame: Rect): Viewport {
  return {
    x: clamp(x, frame.x - rect.x * scale, frame.x + frame.width - (rect.x + rect.width) * scale),
    y: clamp(y, frame.y - rect.y * scale, frame.y + frame.height - (rect.y + rect.height) * scale),
    scale,
  };
}
