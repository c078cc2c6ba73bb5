import type { Page } from '@playwright/test';

/** Presses the import sheet's file button and picks a file that contains `text`. */
export async function chooseBillFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a CSV|another) file/ }).click();
  const file = { name: 'costs.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
