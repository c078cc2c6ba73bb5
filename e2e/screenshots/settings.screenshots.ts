import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';

test('settings', async ({ page }) => {
  await openPreview(page, { path: '/settings' });
  await expect(page.getByText('Upgrade')).toBeVisible();
  await saveScreenshot(page, 'settings');

  await page.getByRole('button', { name: /Version and licenses/ }).click();
  await saveScreenshot(page, 'settings-about');
});

test('paywall', async ({ page }) => {
  await openPreview(page, { path: '/sheets/paywall?reason=projects' });
  const purchaseButton = page.getByRole('button', { name: 'Unlock Pro · $19.99' });
  await expect(purchaseButton).toBeVisible();
  await saveScreenshot(page, 'paywall');

  for (const result of ['failed', 'pending'] as const) {
    await page.evaluate((purchaseResult) => {
      window.preview.dependencies.billing.purchaseResult = purchaseResult;
    }, result);
    await purchaseButton.click();
    await saveScreenshot(page, `paywall-${result}`);
  }

  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await saveScreenshot(page, 'paywall-nothing-to-restore');

  await page.evaluate(() => (window.preview.dependencies.billing.isReachable = false));
  await purchaseButton.click();
  await saveScreenshot(page, 'paywall-unreachable');
});

test('Pro active', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await navigateTo(page, '/sheets/paywall');
  await saveScreenshot(page, 'paywall-active');
});

test('start-up error', async ({ page }) => {
  await openPreview(page, { isDatabaseBroken: true });
  await expect(page.getByText('Couldn’t open your data')).toBeVisible();
  await saveScreenshot(page, 'startup-error');
});

test('dev menu', async ({ page }) => {
  await openPreview(page, { isDevMenuHidden: false });
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await saveScreenshot(page, 'dev-menu');
});

test('Wipe Data', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/sheets/wipe-data' });
  await saveScreenshot(page, 'wipe-data');

  await page.getByLabel('Type WIPE to confirm').fill('WIPE');
  await page.getByRole('button', { name: 'Wipe all data' }).click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await saveScreenshot(page, 'wipe-data-done');
});
