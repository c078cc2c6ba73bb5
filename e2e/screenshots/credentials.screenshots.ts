import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';
import { pressButton } from '../support/user-actions';

const MULTI_LINE_VALUE = [
  '-----BEGIN EXAMPLE KEY-----',
  'U2FtcGxlIHRleHQgdGhhdCBvbmx5IGxvb2tzIGxpa2UgYSBwcml2YXRlIGtleS4K',
  '-----END EXAMPLE KEY-----',
].join('\n');

test('credential list', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/credentials' });
  await expect(page.getByText('Needs attention')).toBeVisible();
  await saveScreenshot(page, 'credentials-permission');

  await pressButton(page, 'Allow notifications');
  await saveScreenshot(page, 'credentials');

  await page.getByLabel('Search credentials').fill('kubernetes');
  await saveScreenshot(page, 'credentials-no-results');
});

test('credential detail', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/credentials' });
  await pressButton(page, /DNS API token/);
  await pressButton(page, 'Copy');
  await saveScreenshot(page, 'credential-detail');

  await pressButton(page, 'Edit credential');
  await saveScreenshot(page, 'credential-edit');

  await pressButton(page, 'Replace value');
  await page.getByRole('textbox', { name: 'Value' }).fill(MULTI_LINE_VALUE);
  await pressButton(page, 'Save');
  await expect(page.getByText('Previous values')).toBeVisible();
  await pressButton(page, 'Reveal');
  await expect(page.getByText('BEGIN EXAMPLE KEY')).toBeVisible();
  await saveScreenshot(page, 'credential-revealed');

  await page.getByRole('button', { name: 'Delete credential' }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 1000);
  await saveScreenshot(page, 'credential-previous-values');

  await pressButton(page, 'Delete credential');
  await saveScreenshot(page, 'credential-delete');
});

test('first credential', async ({ page }) => {
  await openPreview(page, { path: '/credentials' });
  await expect(page.getByText('No credentials yet')).toBeVisible();
  await saveScreenshot(page, 'credentials-empty');

  await pressButton(page, 'Add a credential');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'credential-new-errors');

  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Distribution certificate for the enterprise build of the warehouse scanner apps');
  await page.getByRole('textbox', { name: 'Value' }).fill(MULTI_LINE_VALUE);
  await page.getByRole('textbox', { name: 'Tags' }).fill('production, signing, mobile, warehouse,');
  await pressButton(page, 'Expires: Never');
  await saveScreenshot(page, 'credential-new');

  await page.evaluate(() => (window.preview.dependencies.notifications.promptResult = 'denied'));
  await pressButton(page, 'Save');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await saveScreenshot(page, 'credentials-notifications-denied');

  await pressButton(page, /Distribution certificate/);
  await page.evaluate(() => window.preview.dependencies.keyStore.deleteAllKeys());
  await expect(page.getByText('Cannot decrypt — key unavailable on this device')).toBeVisible();
  await saveScreenshot(page, 'credential-key-missing');

  await navigateTo(page, '/credentials/unknown');
  await saveScreenshot(page, 'credential-not-found');
});

test('credentials lock', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/settings' });
  await page.getByRole('switch', { name: 'Lock credentials' }).click();
  await page.evaluate(() => (window.preview.dependencies.authentication.result = 'cancelled'));
  await page.getByRole('tab', { name: 'Credentials' }).click();
  await expect(page.getByText('Credentials are locked')).toBeVisible();
  await saveScreenshot(page, 'credentials-locked');

  await page.evaluate(() => (window.preview.dependencies.authentication.method = 'none'));
  await pressButton(page, 'Unlock');
  await saveScreenshot(page, 'credentials-no-passcode');
});
