import type { Page } from '@playwright/test';

import {
  chooseFile,
  downloadFile,
  pressButton,
  wipeData,
  type TransferredFile,
} from './user-actions';

export function readRecoveryCode(page: Page): Promise<string> {
  return page.getByRole('group', { name: /^Recovery code/ }).innerText();
}

export async function downloadBackup(page: Page): Promise<TransferredFile> {
  await page.getByRole('checkbox', { name: /stored my recovery code/ }).click();
  return downloadFile(page, 'Save backup file');
}

export async function chooseBackup(page: Page, backup: TransferredFile): Promise<void> {
  await chooseFile(page, 'Choose file', backup);
}

export async function submitRecoveryCode(page: Page, recoveryCode: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await pressButton(page, 'Open backup');
}

export async function wipeAndOpenSettings(page: Page): Promise<void> {
  await wipeData(page);
  await page.getByText('No projects yet').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();
  // These sections load last, and move the rows below them.
  await page.getByRole('switch', { name: 'MCP server' }).waitFor();
  await page.getByRole('switch', { name: 'Cloud sync' }).waitFor();
}
