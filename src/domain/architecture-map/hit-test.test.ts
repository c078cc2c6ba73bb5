import { createTestMap } from '../../../test/map-fixtures';
import { findMapTarget } from './hit-test';
import { layoutMap } from './layout-map';

const TOLERANCE = 22;

// `web` spans x 12–164 and y 48–104, and `api` y 160–216. The arrow between them is at x 88.
const layout = layoutMap(createTestMap([['web', 'api'], []], [['web', 'api', 'HTTPS traffic']]));

describe('findMapTarget', () => {
  test.each([
    ['inside an instance', { x: 20, y: 60 }, { kind: 'instance', id: 'web' }],
    ['just outside an instance', { x: 170, y: 190 }, { kind: 'instance', id: 'api' }],
    ['where an arrow meets an instance', { x: 88, y: 160 }, { kind: 'instance', id: 'api' }],
    ['beside an arrow', { x: 92, y: 148 }, { kind: 'connection', id: 'web>api' }],
    ['on the end of a label', { x: 140, y: 128 }, { kind: 'connection', id: 'web>api' }],
    ['in an empty column', { x: 290, y: 76 }, { kind: 'emptyColumn', id: 'column-1' }],
    ['far from everything', { x: 290, y: 200 }, null],
  ])('resolves a point %s', (_description, point, expectedTarget) => {
    expect(findMapTarget(layout, point, TOLERANCE)).toEqual(expectedTarget);
  });
});
