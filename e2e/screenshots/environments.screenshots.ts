import type { Page } from '@playwright/test';

import { expect, openPreview, saveScreenshot, test } from '../support/preview';
import { pressButton } from '../support/user-actions';

const IMPORTED_TEXT = `# Imported from the server
LOG_LEVEL=info
APP_NAME="Invoicely Cloud"
DATABASE_URL=postgres://app:example-password@db.invoicely.example.com/app
SESSION_SECRET=example-session-secret
MAIL_FROM="Invoicely <billing@invoicely.example.com>"
FEATURE_FLAGS='{"recurring":true}'
cache.ttl=300
remember to rotate the keys
`;

function scrollToButton(page: Page, name: string | RegExp) {
  return page
    .getByRole('button', { name })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

async function selectMenuItem(page: Page, triggerName: string | RegExp, name: string) {
  await pressButton(page, triggerName);
  await page.getByRole('menuitem', { name }).click();
}

async function openProject(page: Page) {
  await openPreview(page, { hasSampleData: true });
  await pressButton(page, /^Invoicely/);
}

async function openProduction(page: Page) {
  await openProject(page);
  await pressButton(page, /^production.*variables/i);
  // Project Detail also has an Export .env button, until this screen covers it.
  await page.getByPlaceholder('Search keys').waitFor();
}

async function addVariable(page: Page, key: string, value: string) {
  await pressButton(page, 'Add variable');
  await page.getByLabel('Key', { exact: true }).fill(key);
  await page.getByLabel('Value', { exact: true }).fill(value);
  await pressButton(page, 'Save');
}

test('environments of a project', async ({ page }) => {
  await openProject(page);
  await scrollToButton(page, 'Add environment');
  await saveScreenshot(page, 'environments-section');

  await pressButton(page, 'Reorder environments');
  await saveScreenshot(page, 'environments-reorder');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add environment');
  await page.getByLabel('Name').fill('Development');
  await pressButton(page, 'Save');
  await pressButton(page, /^Development/);
  await saveScreenshot(page, 'environment-empty');
});

test('environment', async ({ page }) => {
  await openProduction(page);
  await saveScreenshot(page, 'environment');

  await page.getByLabel('Search keys').fill('twilio');
  await saveScreenshot(page, 'environment-no-results');
  await pressButton(page, 'Clear search');

  await addVariable(page, 'LOG_LEVEL', 'debug');
  await addVariable(page, 'RESEND_API_KEY', 're_example');
  await expect(page.getByText(/more than once: LOG_LEVEL, RESEND_API_KEY/)).toBeVisible();
  await saveScreenshot(page, 'environment-conflict');
  await pressButton(page, 'Resolve');
  await saveScreenshot(page, 'environment-resolve');
  await pressButton(page, 'Close');

  await pressButton(page, 'Export .env');
  await pressButton(page, /^Export production/i);
  await saveScreenshot(page, 'export-blocked');
});

test('variables of a service', async ({ page }) => {
  await openProject(page);
  await pressButton(page, /^Supabase/);
  await scrollToButton(page, /^SUPABASE_SERVICE_ROLE_KEY/);
  await saveScreenshot(page, 'variables-section');
});

test('variable editor', async ({ page }) => {
  await openProduction(page);
  await pressButton(page, /^RESEND_API_KEY/);
  await saveScreenshot(page, 'variable-linked');
  await pressButton(page, 'Link another credential');
  await saveScreenshot(page, 'variable-credential-picker');
  await page.getByRole('radio', { name: /Resend API key/ }).click();
  await pressButton(page, 'Close');

  await pressButton(page, 'Add variable');
  await page.getByLabel('Key', { exact: true }).fill('webhook.secret');
  await page.getByLabel('Value', { exact: true }).fill('whsec_example');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'variable-invalid-key');
  await pressButton(page, 'Use WEBHOOK_SECRET');
  await saveScreenshot(page, 'variable-new');
});

test('import and export', async ({ page }) => {
  await openProduction(page);
  await pressButton(page, 'Export .env');
  await saveScreenshot(page, 'export');
  await pressButton(page, 'Close');

  await selectMenuItem(page, 'Environment actions', 'Import .env');
  await saveScreenshot(page, 'import');
  await page.getByLabel('.env text').fill(IMPORTED_TEXT);
  await pressButton(page, 'Preview');
  await saveScreenshot(page, 'import-preview');
  await page.getByRole('switch', { name: 'Convert 1 key' }).click();
  await scrollToButton(page, 'Start over');
  await saveScreenshot(page, 'import-preview-entries');
  await pressButton(page, 'Import');
  await expect(page.getByText('Invoicely · 14 variables')).toBeVisible();

  await pressButton(page, 'Export .env');
  await pressButton(page, /^Export production/i);
  await page.getByRole('radio', { name: /^Node\.js/ }).click();
  await saveScreenshot(page, 'export-target');
});

test('an import above the free limit', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Template');
  await page.getByRole('textbox', { name: 'Name' }).fill('Acme');
  await pressButton(page, 'Save');
  await pressButton(page, /^Production/);
  await pressButton(page, 'Import .env');
  const lines = Array.from({ length: 12 }, (_, index) => `STRIPE_SECRET_${index}=example`);
  await page.getByLabel('.env text').fill(lines.join('\n'));
  await pressButton(page, 'Preview');
  await page.getByRole('switch', { name: 'Skip 2 secrets' }).click();
  await saveScreenshot(page, 'import-free-limit');
});

test('compare', async ({ page }) => {
  await openProject(page);
  await pressButton(page, 'Compare environments');
  await saveScreenshot(page, 'compare');

  await selectMenuItem(page, /^Add all/, 'Add without values');
  await saveScreenshot(page, 'compare-no-missing-keys');
});
