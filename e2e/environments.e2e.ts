import type { Page } from '@playwright/test';
import { parse } from 'dotenv';

import { expect, openPreview, test } from './support/preview';
import { chooseFile, downloadFile, pressButton } from './support/user-actions';

async function importFile(page: Page, text: string) {
  await openPreview(page, { hasSampleData: true });
  await page.getByRole('button', { name: /^Invoicely/ }).click();
  await page.getByRole('button', { name: 'Add environment' }).click();
  await page.getByLabel('Name').fill('Preview');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Preview/ }).click();
  await page.getByRole('button', { name: 'Import .env' }).click();

  await chooseFile(page, /^Choose a file/, { name: '.env', buffer: Buffer.from(text) });
  await pressButton(page, 'Import');
}

test('an imported file exports with the same values for dotenv', async ({ page }) => {
  await importFile(page, '\uFEFFDB_PASS=\'pä$$ "word"\'\r\nNOTE="two\r\nlines"\r\nPORT = 3000\r\n');

  await page.getByRole('button', { name: 'Export .env' }).click();
  await page.getByRole('button', { name: 'Export Preview' }).click();
  await page.getByRole('radio', { name: /^Node\.js/ }).click();
  const { buffer } = await downloadFile(page, 'Export Preview');

  expect(parse(buffer)).toEqual({
    DB_PASS: 'pä$$ "word"',
    NOTE: 'two\nlines',
    PORT: '3000',
  });
});

test('an environment of 2,000 variables renders only the visible rows', async ({ page }) => {
  await importFile(page, Array.from({ length: 2000 }, (_, index) => `VAR_${index}=1`).join('\n'));

  await expect(page.getByText('Invoicely · 2000 variables')).toBeVisible();
  expect(await page.getByRole('button', { name: /^VAR_/ }).count()).toBeLessThan(100);
});

test('a variable opened from search is scrolled into view', async ({ page }) => {
  await importFile(
    page,
    Array.from({ length: 200 }, (_, index) => `VAR_${index + 100}=1`).join('\n'),
  );
  await expect(page.getByText('Invoicely · 200 variables')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('VAR_250');
  await page.getByRole('button', { name: /^VAR_250/ }).click();

  await expect(page).toHaveURL(/highlightedVariableId/);
  await expect(page.getByRole('button', { name: /^VAR_250 1/ })).toBeInViewport({ ratio: 1 });
});
