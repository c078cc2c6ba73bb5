import { spawn } from 'node:child_process';
import { once } from 'node:events';

import type { Page } from '@playwright/test';

import { test as previewTest } from './preview';

/** The preview's `test`, with a TCP relay of its own on a free port. */
export const test = previewTest.extend({
  page: async ({ page }, runTest) => {
    const relay = spawn(process.execPath, ['dev/tcp-relay/relay-server.mts'], {
      env: { ...process.env, RELAY_CONTROL_PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    try {
      const [output] = await once(relay.stdout, 'data');
      const controlPort = String(output).trim().split(':').at(-1) ?? '';
      await page.addInitScript(
        (port) => localStorage.setItem('relayControlPort', port),
        controlPort,
      );
      await runTest(page);
    } finally {
      relay.kill();
    }
  },
});

/** Reads the open Pair client sheet. */
export async function readPairingCommand(page: Page) {
  const command = await page.getByText(/^curl /).innerText();
  const [, baseUrl = '', pairingToken = ''] =
    /^curl (\S+)\/pair .*Bearer ([\w-]+)/.exec(command) ?? [];
  return { command, baseUrl, pairingToken };
}
