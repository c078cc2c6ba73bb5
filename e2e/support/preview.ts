import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

import type {} from '../../dev/preview/preview-handle';
import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../../dev/preview/preview-settings';
import { applyVariant, DEFAULT_VARIANT, listRequestedVariants } from './screenshot-variants';

export { expect };

const START_INSTANT = Date.UTC(2027, 0, 11, 12);
const FIRST_BUNDLE_TIMEOUT_MS = 240_000;
const TRANSITION_MS = 400;

/** Playwright's `test`, which also fails on any console error or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs each refused connection and 4xx response, which the app handles.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
  return errors;
}

interface OpenPreviewOptions extends Partial<PreviewSettings> {
  path?: string;
  isPro?: boolean;
  /** Also grants Pro, since the sample data is above the free limits. */
  hasSampleData?: boolean;
}

/** Opens a fresh install at noon on 2027-01-11. */
export async function openPreview(page: Page, options: OpenPreviewOptions = {}): Promise<void> {
  const { path, isPro, hasSampleData, ...overrides } = options;
  const settings = {
    clockOffsetMs: START_INSTANT - Date.now(),
    isDevMenuHidden: true,
    ...overrides,
  };
  test.setTimeout(test.info().timeout + FIRST_BUNDLE_TIMEOUT_MS);
  await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
    PREVIEW_SETTINGS_KEY,
    JSON.stringify(settings),
  ] as const);
  await page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  if (overrides.isDatabaseBroken) return;

  await waitForPreview(page);
  await page.waitForURL('/projects');
  if (isPro) await page.evaluate(() => window.preview.dependencies.billing.setEntitlement('pro'));
  if (hasSampleData) await page.evaluate(() => window.preview.loadSampleData());
  if (path) await navigateTo(page, path);
}

export async function waitForPreview(page: Page): Promise<void> {
  await page.waitForFunction(() => 'preview' in window, null, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
}

export async function navigateTo(page: Page, path: string): Promise<void> {
  await page.evaluate((target) => window.preview.navigate(target), path);
}

/**
 * Writes screenshots/<variant>/<name>.png for each requested variant, and fails on a serious
 * accessibility violation.
 */
export async function saveScreenshot(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  const directory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
  const variants = listRequestedVariants();
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: `${directory}/${variant.name}/${name}.png`,
      animations: 'disabled',
    });
    if (variant.name === 'dark') await checkAccessibility(page, name, ['color-contrast']);
  }
  await applyVariant(page, DEFAULT_VARIANT);
  if (variants.includes(DEFAULT_VARIANT)) await checkAccessibility(page, name);
}

async function checkAccessibility(page: Page, name: string, ruleIds?: string[]): Promise<void> {
  // The legacy mode opens no second page, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
