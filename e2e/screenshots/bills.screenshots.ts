import type { Page } from '@playwright/test';

import { buildSheet, readBillFixture } from '../../test/bill-fixtures';
import { chooseBillFile } from '../support/bills';
import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';

const IMPORT_PATH = '/sheets/import-bill';

async function chooseService(page: Page, name: RegExp) {
  await page.getByRole('button', { name: /^Service/ }).click();
  await page.getByRole('radio', { name }).first().click();
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 2000);
}

test('choosing a file, and its failures', async ({ page }) => {
  await openPreview(page, { path: IMPORT_PATH });
  await expect(page.getByText('AWS Cost Explorer')).toBeVisible();
  await saveScreenshot(page, 'bills-pick');

  await chooseBillFile(page, buildSheet('03/04/2027,5'));
  await expect(page.getByText('Couldn’t read this bill')).toBeVisible();
  await saveScreenshot(page, 'bills-error');

  await chooseBillFile(page, ' '.repeat(27_000_000));
  await expect(page.getByText('This file is too large')).toBeVisible();
  await saveScreenshot(page, 'bills-too-large');

  await chooseBillFile(page, buildSheet('2027-01-05,0.004\n'.repeat(1_400_000)));
  await expect(page.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();
  await saveScreenshot(page, 'bills-progress');
});

test('reviewing a bill', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await page.getByRole('button', { name: 'Add cost' }).click();
  await saveScreenshot(page, 'bills-menu');
  await page.getByRole('menuitem', { name: 'Import a bill' }).click();
  await chooseBillFile(page, readBillFixture('aws'));
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await saveScreenshot(page, 'bills-preview');

  await chooseService(page, /Sentry/);
  await expect(page.getByText('Is this a plan’s payment?')).toBeVisible();
  await saveScreenshot(page, 'bills-plan-question');

  await page.getByRole('radio', { name: /^Yes/ }).first().click();
  await scrollToEnd(page);
  await saveScreenshot(page, 'bills-plan-payment');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText(/^Imported \d month/)).toBeVisible();

  await navigateTo(page, IMPORT_PATH);
  await chooseBillFile(
    page,
    buildSheet('2026-10-14,-15', '2026-12-30,', '2026-12-31,1234567.80', '2027-01-05,12.40'),
  );
  await chooseService(page, /Sentry/);
  await expect(page.getByText('Is this a plan’s payment?')).toBeVisible();
  await saveScreenshot(page, 'bills-again');
  await scrollToEnd(page);
  await saveScreenshot(page, 'bills-again-months');
});
