import {
  chooseBackup,
  downloadBackup,
  readRecoveryCode,
  submitRecoveryCode,
  wipeAndOpenSettings,
} from '../support/backup';
import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';
import { pressButton } from '../support/user-actions';

test('back up and restore', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/settings' });
  await page.getByRole('button', { name: 'Wipe Data' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'backup-settings');

  await page.getByRole('button', { name: /^Back up/ }).click();
  await saveScreenshot(page, 'backup-create');
  await pressButton(page, 'Create backup');
  const recoveryCode = await readRecoveryCode(page);
  await saveScreenshot(page, 'backup-code');
  const backup = await downloadBackup(page);
  await saveScreenshot(page, 'backup-shared');
  await pressButton(page, 'Done');

  await pressButton(page, 'Restore from a backup');
  await chooseBackup(page, backup);
  await submitRecoveryCode(page, recoveryCode);
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await saveScreenshot(page, 'restore-no-changes');
  await pressButton(page, 'Done');

  await wipeAndOpenSettings(page);
  await pressButton(page, 'Restore from a backup');
  await saveScreenshot(page, 'restore-choose');
  await chooseBackup(page, { ...backup, buffer: backup.buffer.subarray(0, 1000) });
  await saveScreenshot(page, 'restore-truncated');
  await chooseBackup(page, backup);
  await saveScreenshot(page, 'restore-code');
  await submitRecoveryCode(page, '0011-2233-4455-6677-8899-AABB-CCDD-EEFF');
  await saveScreenshot(page, 'restore-wrong-code');
  await submitRecoveryCode(page, recoveryCode);
  await saveScreenshot(page, 'restore-preview');
  await pressButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await saveScreenshot(page, 'restore-done');
});

test('nothing to back up, and credentials without their key', async ({ page }) => {
  await openPreview(page, { path: '/sheets/create-backup' });
  await expect(page.getByText('Nothing to back up yet')).toBeVisible();
  await saveScreenshot(page, 'backup-empty');
  await pressButton(page, 'Go back');

  await page.evaluate(() => window.preview.loadSampleData());
  await page.evaluate(() => window.preview.dependencies.keyStore.deleteAllKeys());
  await navigateTo(page, '/sheets/create-backup');
  await pressButton(page, 'Create backup');
  await saveScreenshot(page, 'backup-undecrypted');
  await pressButton(page, 'Show all');
  await saveScreenshot(page, 'backup-undecrypted-list');
});

test('locked after leaving the app', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/settings' });
  await page.getByRole('switch', { name: /Lock credentials/ }).click();
  await page.getByRole('button', { name: /^Back up/ }).click();
  await pressButton(page, 'Create backup');
  await readRecoveryCode(page);
  await page.evaluate(() => {
    window.preview.dependencies.appState.setStatus('background');
    window.preview.dependencies.appState.setStatus('active');
  });
  await expect(page.getByText('Your backup is locked')).toBeVisible();
  await saveScreenshot(page, 'backup-locked');
});
