import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'dotenv';

import { expect, openPreview, test } from './support/preview';

async function importFile(page: Page, text: string) {
  await openPreview(page, { hasSampleData: true });
  await page.getByRole('button', { name: /^Invoicely/ }).click();
  await page.getByRole('button', { name: 'Add environment' }).click();
  await page.getByLabel('Name').fill('Preview');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Preview/ }).click();
  await page.getByRole('button', { name: 'Import .env' }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a file/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: '.env', mimeType: 'text/plain', buffer: Buffer.from(text) });
  await page.getByRole('button', { name: 'Import', exact: true }).click();
}

test('an imported file exports with the same values for dotenv', async ({ page }) => {
  await importFile(page, '\uFEFFDB_PASS=\'pä$$ "word"\'\r\nNOTE="two\r\nlines"\r\nPORT = 3000\r\n');

  await page.getByRole('button', { name: 'Export .env' }).click();
  await page.getByRole('button', { name: 'Export Preview' }).click();
  await page.getByRole('radio', { name: /^Node\.js/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export Preview' }).click();

  expect(parse(await readFile(await (await download).path()))).toEqual({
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
