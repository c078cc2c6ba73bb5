import { readFile } from 'node:fs/promises';

import { buildFocusCsv } from '../test/bill-fixtures';
import { chooseBillFile } from './support/bills';
import { expect, openPreview, test } from './support/preview';

test('imports 50,000 rows and exports the resulting charge', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await page.getByRole('button', { name: 'Add cost' }).click();
  await page.getByRole('menuitem', { name: 'Import a bill' }).click();
  await chooseBillFile(page, buildFocusCsv(50_000));
  await page.getByRole('button', { name: /^Service/ }).click();
  await page
    .getByRole('radio', { name: /Vercel/ })
    .first()
    .click();
  await page.getByRole('radio', { name: /extra usage/ }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Imported 12 months.')).toBeVisible();
  await expect(page.getByText('Imported 12 months.')).toBeHidden();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export costs' }).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/2026-12-28,[^,]+,Vercel,Cloud,,usage,16\.66,USD,FOCUS import/);
});
