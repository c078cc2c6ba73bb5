import type { Locator, Page } from '@playwright/test';

import { expect, navigateTo } from './preview';

export async function openProjectMap(page: Page, projectName: string): Promise<void> {
  await navigateTo(page, '/projects');
  await page.getByRole('button', { name: new RegExp(`^${projectName}`) }).click();
  await page.getByRole('button', { name: /Open map|Map your architecture/ }).click();
}

export function getMap(page: Page): Locator {
  return page.getByRole('img', { name: /^Architecture map/ });
}

/** Returns the card of the first instance named `name`, counting from the left. */
export function getInstanceCard(page: Page, name: string): Locator {
  return getMap(page).getByTestId(`map-instance-${name}`).first();
}

export async function getBox(locator: Locator) {
  await expect(locator).toBeVisible();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { ...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2 };
}

/** Cards and labels take no pointer events, so this clicks the canvas at their position. */
export async function tapOnMap(page: Page, locator: Locator): Promise<void> {
  const { centerX, centerY } = await getBox(locator);
  await page.mouse.click(centerX, centerY);
}
