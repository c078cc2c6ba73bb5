import { createTestMap } from '../../../test/map-fixtures';
import { layoutThumbnail } from './layout-thumbnail';

const maxSize = { width: 360, height: 200 };

describe('layoutThumbnail', () => {
  test('centers a small map and shrinks to its height', () => {
    expect(layoutThumbnail(createTestMap([['a']]), maxSize, 10)).toMatchObject({
      viewport: { x: 103, y: 10, scale: 0.875 },
      height: 121.5,
    });
  });

  test('omits the instances and arrows below the visible area', () => {
    const map = createTestMap(
      [['a', 'b', 'c', 'd']],
      [
        ['a', 'b'],
        ['c', 'd'],
      ],
    );

    const { layout } = layoutThumbnail(map, maxSize, 10);

    expect(layout.nodes.map(({ instance }) => instance.id)).toEqual(['a', 'b']);
    expect(layout.arrows.map(({ connection }) => connection.id)).toEqual(['a>b']);
  });
});
