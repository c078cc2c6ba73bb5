import type { Page } from '@playwright/test';

export interface ScreenshotVariant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale: number;
}

export const DEFAULT_VARIANT: ScreenshotVariant = {
  name: 'light',
  colorScheme: 'light',
  width: 390,
  height: 844,
  fontScale: 1,
};

const VARIANTS: ScreenshotVariant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'narrow', width: 320, height: 693 },
  { ...DEFAULT_VARIANT, name: 'wide', width: 430, height: 932 },
  { ...DEFAULT_VARIANT, name: 'tablet', width: 800, height: 1100 },
  // Taller than a phone, so that the picture holds about as many rows as the others.
  { ...DEFAULT_VARIANT, name: 'large-text', height: 1400, fontScale: 2 },
];

/** Reads SCREENSHOT_VARIANTS: comma-separated variant names, or "all". */
export function listRequestedVariants(): ScreenshotVariant[] {
  const names = process.env.SCREENSHOT_VARIANTS ?? 'light,dark';
  if (names === 'all') return VARIANTS;
  return names.split(',').map((name) => {
    const variant = VARIANTS.find((candidate) => candidate.name === name);
    if (!variant) throw new Error(`SCREENSHOT_VARIANTS names an unknown variant "${name}"`);
    return variant;
  });
}

export async function applyVariant(page: Page, variant: ScreenshotVariant): Promise<void> {
  const { colorScheme, width, height, fontScale } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(async (scale) => {
    window.setPreviewFontScale(scale);
    // A list measures, renders and measures again, one frame each.
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  }, fontScale);
}
