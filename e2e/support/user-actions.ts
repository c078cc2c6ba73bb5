import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { navigateTo } from './preview';

export interface TransferredFile {
  name: string;
  buffer: Buffer;
}

/** A string `name` must be the button's whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function enterText(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Presses a button that opens the file picker, and picks `file`. */
export async function chooseFile(page: Page, buttonName: string | RegExp, file: TransferredFile) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Presses a button that shares a file, which the preview downloads. */
export async function downloadFile(page: Page, buttonName: string): Promise<TransferredFile> {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function wipeData(page: Page): Promise<void> {
  await navigateTo(page, '/sheets/wipe-data');
  await enterText(page, 'Type WIPE to confirm', 'WIPE');
  await pressButton(page, 'Wipe all data');
}
