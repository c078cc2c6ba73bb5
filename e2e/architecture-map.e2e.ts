import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  getBox,
  getInstanceCard,
  getMap,
  openProjectMap,
  tapOnMap,
} from './support/architecture-map';
import { expect, openPreview, test, waitForPreview } from './support/preview';

/** Counts the pixels near a point that are as dark as an arrow. The dots are lighter. */
async function countArrowPixels(page: Page, x: number, y: number): Promise<number> {
  const screenshot = await page.screenshot({ clip: { x: x - 4, y: y - 4, width: 8, height: 8 } });
  const levels = await sharp(screenshot).greyscale().raw().toBuffer();
  return levels.filter((level) => level < 190).length;
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await openProjectMap(page, 'Invoicely');
});

test('draws a connection on the canvas, labels it, and finds it after a reload', async ({
  page,
}) => {
  const source = await getBox(getInstanceCard(page, 'db-primary'));
  const target = await getBox(getInstanceCard(page, 'cache'));
  const gapY = (source.centerY + target.centerY) / 2;
  expect(await countArrowPixels(page, source.centerX, gapY)).toBe(0);

  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await tapOnMap(page, getInstanceCard(page, 'db-primary'));
  await expect(page.getByText('Tap the instance that db-primary connects to')).toBeVisible();
  await tapOnMap(page, getInstanceCard(page, 'cache'));
  await expect.poll(() => countArrowPixels(page, source.centerX, gapY)).toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Done' }).click();
  await page.mouse.click(source.centerX, gapY);
  await page.getByLabel('Label').fill('Invalidate');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getMap(page).getByText('Invalidate')).toBeVisible();

  await page.reload();
  await waitForPreview(page);
  await expect(getMap(page).getByText('Invalidate')).toBeVisible();
});

test('pans by dragging, and Fit returns the whole map to the screen', async ({ page }) => {
  const card = getInstanceCard(page, 'edge');
  const { centerX, centerY } = await getBox(card);

  await page.mouse.move(centerX + 200, centerY + 300);
  await page.mouse.down();
  await page.mouse.move(centerX, centerY + 100, { steps: 10 });
  await page.mouse.up();
  await expect(card).not.toBeInViewport();

  await page.getByRole('button', { name: 'Fit' }).click();
  await expect(card).toBeInViewport({ ratio: 0.99 });
  await expect(getInstanceCard(page, 'db-branch')).toBeInViewport({ ratio: 0.99 });
});

test('zooms with a pinch, and a tap still opens the instance under it', async ({ page }) => {
  const card = getInstanceCard(page, 'api');
  const { centerX: x, centerY: y, width: initialWidth } = await getBox(card);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (distance: number) => [
    { id: 0, x, y: y - distance },
    { id: 1, x, y: y + distance },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(40),
  });
  for (let distance = 45; distance <= 120; distance += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(distance),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await getBox(card)).width).toBeGreaterThan(initialWidth * 1.5);

  await tapOnMap(page, card);
  await expect(page.getByLabel('Name')).toHaveValue('api');
});
