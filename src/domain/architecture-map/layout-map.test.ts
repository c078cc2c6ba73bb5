import * as fc from 'fast-check';

import { createTestMap, type ConnectionTuple } from '../../../test/map-fixtures';
import { doRectsOverlap, getDistanceToRect, listSegmentRects, type Rect } from './geometry';
import { layoutMap, type MapLayout } from './layout-map';

function listNodeIds({ nodes }: MapLayout): string[] {
  return nodes.map(({ instance }) => instance.id);
}

describe('layoutMap', () => {
  test('gives each environment a column, including an empty one', () => {
    const { columns } = layoutMap(createTestMap([['web'], []]));

    expect(columns).toMatchObject([
      { rect: { x: 0, width: 176 }, isEmpty: false },
      { rect: { x: 206, width: 176 }, isEmpty: true },
    ]);
  });

  test('puts a source above its target', () => {
    const map = createTestMap(
      [['db', 'api', 'web']],
      [
        ['api', 'db'],
        ['web', 'api'],
      ],
    );

    expect(listNodeIds(layoutMap(map))).toEqual(['web', 'api', 'db']);
  });

  test('keeps a chain together and puts unconnected instances last', () => {
    const map = createTestMap(
      [['idle', 'a', 'x', 'b', 'y']],
      [
        ['a', 'b'],
        ['x', 'y'],
      ],
    );

    expect(listNodeIds(layoutMap(map))).toEqual(['a', 'b', 'x', 'y', 'idle']);
  });

  test('lays out every instance of a cycle', () => {
    const map = createTestMap(
      [['a', 'b', 'c']],
      [
        ['a', 'b'],
        ['b', 'c'],
        ['c', 'a'],
      ],
    );

    expect(listNodeIds(layoutMap(map))).toEqual(['a', 'b', 'c']);
  });

  test('orders rows by orderingConnections', () => {
    const map = createTestMap([['db', 'api']], [['api', 'db']]);

    expect(listNodeIds(layoutMap(map, []))).toEqual(['db', 'api']);
  });

  test('draws a straight arrow to the next row', () => {
    const { arrows } = layoutMap(createTestMap([['a', 'b']], [['a', 'b']]));

    expect(arrows[0]?.points).toEqual([
      { x: 88, y: 104 },
      { x: 88, y: 160 },
    ]);
  });

  test('draws a straight arrow to the same row of the next column', () => {
    const { arrows } = layoutMap(createTestMap([['a'], ['b']], [['a', 'b']]));

    expect(arrows[0]?.points).toEqual([
      { x: 164, y: 76 },
      { x: 218, y: 76 },
    ]);
  });

  test('routes an arrow that skips a row through the gutter', () => {
    const { arrows } = layoutMap(
      createTestMap(
        [['a', 'b', 'c']],
        [
          ['a', 'c'],
          ['a', 'b'],
        ],
      ),
    );

    expect(arrows[0]?.points).toEqual([
      { x: 164, y: 76 },
      { x: 191, y: 76 },
      { x: 191, y: 300 },
      { x: 164, y: 300 },
    ]);
  });

  test('omits a connection whose instance is not on the map', () => {
    expect(layoutMap(createTestMap([['a']], [['a', 'missing']])).arrows).toEqual([]);
  });
});

describe('layoutMap on any map', () => {
  const mapArbitrary = fc
    .record({
      rowCounts: fc.array(fc.nat(6), { minLength: 1, maxLength: 5 }),
      pairs: fc.array(fc.tuple(fc.nat(), fc.nat(), fc.option(fc.string({ maxLength: 30 }))), {
        maxLength: 30,
        size: 'max',
      }),
    })
    .map(({ rowCounts, pairs }) => {
      const columns = rowCounts.map((rowCount, columnIndex) =>
        Array.from({ length: rowCount }, (_, rowIndex) => `${columnIndex}.${rowIndex}`),
      );
      const ids = columns.flat();
      const connections = new Map<string, ConnectionTuple>();
      for (const [fromIndex, toIndex, label] of pairs) {
        const from = ids[fromIndex % ids.length];
        const to = ids[toIndex % ids.length];
        if (from && to && from !== to) connections.set(`${from}>${to}`, [from, to, label]);
      }
      return createTestMap(columns, [...connections.values()]);
    });

  /** Asserts that `listViolations` finds nothing in 200 generated layouts. */
  function assertNoViolations(listViolations: (layout: MapLayout) => unknown[]): void {
    const property = fc.property(mapArbitrary, (map) => {
      expect(listViolations(layoutMap(map))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  }

  function listLabelRects({ arrows }: MapLayout): Rect[] {
    return arrows.flatMap(({ labelRect }) => labelRect ?? []);
  }

  function listArrowSegments({ arrows }: MapLayout): Rect[] {
    return arrows.flatMap(({ points }) => listSegmentRects(points));
  }

  function listOverlaps(rects: Rect[], otherRects: Rect[]): Rect[] {
    return rects.filter((rect) =>
      otherRects.some((otherRect) => otherRect !== rect && doRectsOverlap(rect, otherRect)),
    );
  }

  test('passes no arrow through an instance', () => {
    assertNoViolations((layout) =>
      listOverlaps(
        listArrowSegments(layout),
        layout.nodes.map(({ rect }) => rect),
      ),
    );
  });

  test('covers no instance or other label with a label', () => {
    assertNoViolations((layout) => {
      const labelRects = listLabelRects(layout);
      return listOverlaps(labelRects, [...labelRects, ...layout.nodes.map(({ rect }) => rect)]);
    });
  });

  test('draws no two arrows along the same line', () => {
    assertNoViolations((layout) => {
      const segments = listArrowSegments(layout);
      const horizontal = segments
        .filter(({ height }) => height === 0)
        .map((rect) => ({ ...rect, height: 0.1 }));
      const vertical = segments
        .filter(({ width }) => width === 0)
        .map((rect) => ({ ...rect, width: 0.1 }));
      return [...listOverlaps(horizontal, horizontal), ...listOverlaps(vertical, vertical)];
    });
  });

  test('uses only horizontal and vertical segments', () => {
    assertNoViolations((layout) =>
      listArrowSegments(layout).filter(({ width, height }) => width > 0 && height > 0),
    );
  });

  test('starts each arrow at its source and ends it at its target', () => {
    assertNoViolations(({ nodes, arrows }) => {
      const rects = new Map(nodes.map(({ instance, rect }) => [instance.id, rect]));
      return arrows.filter(({ connection, points }) =>
        [
          { point: points[0], rect: rects.get(connection.fromInstanceId) },
          { point: points.at(-1), rect: rects.get(connection.toInstanceId) },
        ].some(({ point, rect }) => !point || !rect || getDistanceToRect(point, rect) > 0),
      );
    });
  });

  test('keeps arrows and labels within its width and height', () => {
    assertNoViolations((layout) =>
      [...listArrowSegments(layout), ...listLabelRects(layout)].filter(
        ({ x, y, width, height }) =>
          x < 0 || y < 0 || x + width > layout.width || y + height > layout.height,
      ),
    );
  });
});
