import type { Page } from '@playwright/test';

import { exchangeToken } from '../../test/mcp/send-request';
import { readPairingCommand, test } from '../support/assistant';
import { expect, navigateTo, openPreview, saveScreenshot } from '../support/preview';

const LONG_LABEL =
  'Claude Code on the shared build machine in the second-floor meeting room (north)';

async function pairClient(page: Page, label: string): Promise<void> {
  const { baseUrl, pairingToken } = await readPairingCommand(page);
  await exchangeToken(baseUrl, pairingToken, label);
  await expect(page.getByText(`Paired with ${label}`)).toBeVisible();
}

test('pairing', async ({ page }) => {
  await openPreview(page, { path: '/settings', isPro: true });
  await page.getByRole('button', { name: /Paired clients/ }).click();
  await saveScreenshot(page, 'assistant-clients-empty');
  await page.getByRole('button', { name: 'Pair a new client' }).click();
  await saveScreenshot(page, 'assistant-pair-off');

  await page.getByRole('button', { name: 'Turn on server' }).click();
  await readPairingCommand(page);
  await saveScreenshot(page, 'assistant-pair');
  await pairClient(page, LONG_LABEL);
  await page.getByRole('button', { name: 'Pair another' }).click();
  await pairClient(page, 'MacBook Pro');
  await saveScreenshot(page, 'assistant-paired');

  await page.getByRole('button', { name: 'Done' }).click();
  await saveScreenshot(page, 'assistant-clients');
  await page.getByRole('button', { name: 'Revoke MacBook Pro' }).click();
  await saveScreenshot(page, 'assistant-revoke');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await saveScreenshot(page, 'assistant-settings');
});

test('problems', async ({ page }) => {
  await openPreview(page, { path: '/settings', isPro: true });
  await page.evaluate(() =>
    window.preview.dependencies.network.setState({ isLocalNetworkAllowed: false }),
  );
  const serverSwitch = page.getByRole('switch', { name: 'MCP server' });
  await serverSwitch.click();
  await expect(page.getByText('No local network access')).toBeVisible();
  await saveScreenshot(page, 'assistant-settings-permission');

  await serverSwitch.click();
  await expect(page.getByText('No local network access')).toBeHidden();
  await page.evaluate(() =>
    window.preview.dependencies.network.setState({
      isLocalNetworkAllowed: true,
      wifiAddress: null,
    }),
  );
  await serverSwitch.click();
  await navigateTo(page, '/sheets/pair-client');
  await saveScreenshot(page, 'assistant-pair-no-wifi');

  await page.evaluate(() =>
    window.preview.dependencies.network.setState({ wifiAddress: '127.0.0.1' }),
  );
  await readPairingCommand(page);
  await page.evaluate(() => {
    const { clock } = window.preview.dependencies;
    const expiredInstant = clock.now() + 300_000;
    clock.now = () => expiredInstant;
  });
  await expect(page.getByText('Token expired')).toBeVisible();
  await saveScreenshot(page, 'assistant-pair-expired');
});
