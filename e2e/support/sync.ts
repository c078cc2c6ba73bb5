import type { Page } from '@playwright/test';

import {
  DEV_SERVER_START_TIMEOUT_MS,
  startDevServer,
  type DevServer,
} from '../../test/sync/dev-server';
import { expect, navigateTo, test as previewTest } from './preview';

/** The preview's `test`, with the Go server on an empty database. */
export const test = previewTest.extend<{ server: DevServer }>({
  server: [
    async ({ browserName: _browserName }, runTest) => {
      const server = await startDevServer();
      await runTest(server);
      await server.stop();
    },
    { timeout: DEV_SERVER_START_TIMEOUT_MS },
  ],
});

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function enterSentCode(page: Page, server: DevServer, email: string): Promise<void> {
  const codeInput = page.getByRole('textbox', { name: 'Code' });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await server.readCode(email));
}

/** Turns Cloud sync on in Settings and waits for the first sync. */
export async function signIn(page: Page, server: DevServer, email: string): Promise<void> {
  await navigateTo(page, '/settings');
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await requestCode(page, email);
  await enterSentCode(page, server, email);
  await expect(page.getByText('Synced just now')).toBeVisible();
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    (value) => window.preview.dependencies.network.setState({ isOnline: value }),
    isOnline,
  );
}
