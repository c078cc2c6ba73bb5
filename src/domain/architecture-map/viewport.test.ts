import {
  clampViewport,
  getFitViewport,
  getInitialViewport,
  revealRect,
  toMapPoint,
  zoomViewport,
} from './viewport';

const frame = { x: 10, y: 20, width: 400, height: 600 };
const largeMap = { width: 800, height: 2400 };
const origin = { x: 0, y: 0 };

describe('getFitViewport', () => {
  test('shrinks and centers a large map', () => {
    expect(getFitViewport(largeMap, frame)).toEqual({ x: 110, y: 20, scale: 0.25 });
  });

  test('does not enlarge a small map', () => {
    expect(getFitViewport({ width: 200, height: 100 }, frame)).toEqual({ x: 110, y: 20, scale: 1 });
  });
});

describe('getInitialViewport', () => {
  test('shows the top left of a large map at a legible scale', () => {
    expect(getInitialViewport(largeMap, frame, 1)).toEqual({ x: 10, y: 20, scale: 0.8 });
  });

  test('multiplies the scale by fontScale', () => {
    expect(getInitialViewport(largeMap, frame, 2).scale).toBe(1.6);
  });
});

describe('zoomViewport', () => {
  const viewport = { x: -100, y: -200, scale: 1 };

  test('keeps the map point under the focal point stationary', () => {
    const focalPoint = { x: 150, y: 300 };

    const zoomedViewport = zoomViewport(viewport, { factor: 2, focalPoint }, largeMap, frame);

    expect(toMapPoint(focalPoint, zoomedViewport)).toEqual({ x: 250, y: 500 });
  });

  test.each([
    [100, 3],
    [0.01, 0.25],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    const zoom = { factor, focalPoint: origin };

    expect(zoomViewport(viewport, zoom, largeMap, frame).scale).toBe(expectedScale);
  });
});

describe('clampViewport', () => {
  test('stops an edge of the map at the center of the frame', () => {
    const viewport = clampViewport({ x: 9000, y: -9000, scale: 1 }, largeMap, frame);

    expect(viewport).toEqual({ x: 210, y: -2080, scale: 1 });
  });
});

describe('revealRect', () => {
  const viewport = { x: 10, y: 20, scale: 1 };

  test('pans until a rect below the frame is at its bottom edge', () => {
    const rect = { x: 0, y: 1000, width: 100, height: 50 };

    expect(revealRect(viewport, rect, frame)).toEqual({ x: 10, y: -430, scale: 1 });
  });

  test('does not pan for a visible rect', () => {
    expect(revealRect(viewport, { x: 50, y: 50, width: 100, height: 50 }, frame)).toEqual(viewport);
  });
});
