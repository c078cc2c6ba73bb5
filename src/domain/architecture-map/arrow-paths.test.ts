import { createTestMap } from '../../../test/map-fixtures';
import { formatArrowPaths } from './arrow-paths';
import { layoutMap } from './layout-map';

describe('formatArrowPaths', () => {
  test('ends the line at the base of an arrowhead that touches the target', () => {
    const { arrows } = layoutMap(createTestMap([['a', 'b']], [['a', 'b']]));

    expect(formatArrowPaths(arrows)).toEqual({
      lines: 'M88 104L88 151',
      heads: 'M88 160L92.5 151L83.5 151Z',
    });
  });

  test('rounds corners', () => {
    const { arrows } = layoutMap(createTestMap([['a', 'b']], [['b', 'a']]), []);

    expect(formatArrowPaths(arrows).lines).toBe(
      'M164 188L177.5 188Q191 188 191 174.5L191 85Q191 76 182 76L173 76',
    );
  });
});
