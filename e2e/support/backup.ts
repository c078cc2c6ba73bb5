import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export interface DownloadedBackup {
  name: string;
  buffer: Buffer;
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function readRecoveryCode(page: Page): Promise<string> {
  return page.getByRole('group', { name: /^Recovery code/ }).innerText();
}

export async function downloadBackup(page: Page): Promise<DownloadedBackup> {
  await page.getByRole('checkbox', { name: /stored my recovery code/ }).click();
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save backup file');
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function chooseBackup(page: Page, backup: DownloadedBackup): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await chooserPromise).setFiles({ ...backup, mimeType: 'application/octet-stream' });
}

export async function submitRecoveryCode(page: Page, recoveryCode: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Open backup');
}

/** Runs Wipe Data from Settings, and returns to Settings. */
export async function wipeData(page: Page): Promise<void> {
  await pressButton(page, 'Wipe Data');
  await page.getByLabel('Type WIPE to confirm').fill('WIPE');
  await pressButton(page, 'Wipe all data');
  await page.getByText('No projects yet').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();
}
