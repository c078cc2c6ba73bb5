import type { Page } from '@playwright/test';

import {
  chooseBackup,
  downloadBackup,
  readRecoveryCode,
  submitRecoveryCode,
  wipeAndOpenSettings,
} from './support/backup';
import { expect, navigateTo, openPreview, test } from './support/preview';
import { pressButton } from './support/user-actions';

async function revealCredential(page: Page): Promise<string> {
  await navigateTo(page, '/credentials');
  await page
    .getByRole('button', { name: /Stripe/ })
    .first()
    .click();
  await pressButton(page, 'Reveal');
  return page.getByText(/^sample_/).innerText();
}

test('a backup brings a secret back after Wipe Data has deleted its key', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  const secret = await revealCredential(page);

  await navigateTo(page, '/settings');
  await page.getByRole('button', { name: /^Back up/ }).click();
  await pressButton(page, 'Create backup');
  const recoveryCode = await readRecoveryCode(page);
  const backup = await downloadBackup(page);
  await pressButton(page, 'Done');

  await wipeAndOpenSettings(page);
  await pressButton(page, 'Restore from a backup');
  await chooseBackup(page, backup);
  await submitRecoveryCode(page, recoveryCode);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  expect(await revealCredential(page)).toBe(secret);
});
