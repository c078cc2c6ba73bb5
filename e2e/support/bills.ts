import type { Page } from '@playwright/test';

import { chooseFile } from './user-actions';

/** Presses the import sheet's file button and picks a file that contains `text`. */
export async function chooseBillFile(page: Page, text: string): Promise<void> {
  await chooseFile(page, /^Choose (a CSV|another) file/, {
    name: 'costs.csv',
    buffer: Buffer.from(text),
  });
}
