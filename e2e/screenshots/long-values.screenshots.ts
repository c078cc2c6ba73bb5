import type { Page } from '@playwright/test';

import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';
import { pressButton } from '../support/user-actions';

const LONG_NAME =
  'Customer billing and reconciliation platform for the European marketplace (2027)';

async function saveName(page: Page) {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill(LONG_NAME);
  await pressButton(page, 'Save');
  await expect(nameField).toBeHidden();
}

test('an 80-character name and a seven-digit amount', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await pressButton(page, /^Invoicely/);
  await pressButton(page, 'Edit links');
  await saveName(page);
  await pressButton(page, /^Supabase/);
  await pressButton(page, /^Compute/);
  await page.getByLabel('Amount').fill('1234567.89');
  await saveScreenshot(page, 'long-plan');
  await saveName(page);
  await saveScreenshot(page, 'long-service');

  await pressButton(page, 'Back');
  await saveScreenshot(page, 'long-project');
  await pressButton(page, 'Export .env');
  await saveScreenshot(page, 'long-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'long-projects');

  await navigateTo(page, '/credentials');
  await saveScreenshot(page, 'long-credentials');
});
