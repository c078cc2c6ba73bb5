import type { Page } from '@playwright/test';

import { expect, navigateTo, openPreview, test, waitForPreview } from './support/preview';
import { wipeData } from './support/user-actions';

async function saveBlankProject(page: Page, name: string): Promise<void> {
  await navigateTo(page, '/sheets/new-project');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('button', { name: /^(Create|Save)$/ }).click();
}

async function reachProjectLimit(page: Page): Promise<void> {
  await openPreview(page);
  for (const name of ['First', 'Second']) {
    await saveBlankProject(page, name);
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await saveBlankProject(page, 'Third');
  await expect(page.getByText('The free plan holds 2 projects.')).toBeVisible();
}

test('buys Pro at the third project and saves it', async ({ page }) => {
  await reachProjectLimit(page);
  await page.getByRole('button', { name: 'Unlock Pro · $19.99' }).click();
  await expect(page.getByRole('heading', { name: 'Third' })).toBeVisible();
});

test('keeps the input when the paywall is closed', async ({ page }) => {
  await reachProjectLimit(page);
  await page.getByRole('button', { name: 'Close' }).last().click();
  await expect(page.getByText('The free plan holds 2 projects.')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Third');
});

test('stays empty after a wipe and a reload', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await wipeData(page);
  await expect(page.getByText('No projects yet')).toBeVisible();

  await page.reload();
  await waitForPreview(page);
  await expect(page.getByText('No projects yet')).toBeVisible();
});
