import { createTestMap } from '../../../test/map-fixtures';
import { adjustViewport } from './adjust-viewport';
import { layoutMap } from './layout-map';

const frame = { x: 0, y: 0, width: 176, height: 255 };
const viewport = { x: 0, y: 0, scale: 1 };

/** One column, which is 4 units higher than 112 times `rowCount`. */
function layoutColumn(rowCount: number) {
  return layoutMap(createTestMap([Array.from({ length: rowCount }, (_, index) => String(index))]));
}

describe('adjustViewport', () => {
  test('keeps the viewport while the map fits', () => {
    expect(adjustViewport(viewport, layoutColumn(1), layoutColumn(2), frame)).toEqual(viewport);
  });

  test('fits a map that outgrows the frame', () => {
    expect(adjustViewport(viewport, layoutColumn(2), layoutColumn(3), frame).scale).toBe(0.75);
  });

  test('pans to an instance added to a map that was partly out of view', () => {
    expect(adjustViewport(viewport, layoutColumn(4), layoutColumn(5), frame)).toEqual({
      x: 0,
      y: -297,
      scale: 1,
    });
  });

  test('pans back to a map that shrank out of view', () => {
    const bottomViewport = { ...viewport, y: -800 };

    expect(adjustViewport(bottomViewport, layoutColumn(9), layoutColumn(2), frame).y).toBe(-100.5);
  });
});
