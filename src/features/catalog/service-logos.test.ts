import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listBuiltInServices } from '@/domain/catalog/catalog';

import logoCredits from './logo-credits.generated.json';

// The Node project cannot load images, so the generated index is read as text.
const indexSource = readFileSync(join(__dirname, 'service-logos.generated.ts'), 'utf8');
const imagePaths = new Map(
  [...indexSource.matchAll(/case '(.+)': return require\('(.+)'\)/g)].map(
    ([, iconKey = '', imagePath = '']) => [iconKey, join(__dirname, imagePath)],
  ),
);

describe('generated service logos', () => {
  test('cover at least 85% of the catalog', () => {
    const services = listBuiltInServices();
    const coveredCount = services.filter(({ id }) => imagePaths.has(id)).length;

    expect(coveredCount / services.length).toBeGreaterThanOrEqual(0.85);
  });

  test('refer only to images that exist', () => {
    expect([...imagePaths.values()].filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  });

  test('credit no non-commercial or no-derivatives license', () => {
    expect(logoCredits.filter(({ license }) => /-N[CD]/.test(license))).toEqual([]);
  });

  test.each(['sass', 'tauri', 'vue', 'lets-encrypt'])(
    'omit the non-commercial logo of %s',
    (id) => {
      expect(imagePaths.has(id)).toBe(false);
    },
  );
});
