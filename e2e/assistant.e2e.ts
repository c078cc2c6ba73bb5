import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';

import { readPairingCommand, test } from './support/assistant';
import { expect, openPreview } from './support/preview';

for (const mode of ['auto', 'legacy'] as const) {
  test(`a client in ${mode} mode pairs, and its project appears`, async ({ page }) => {
    await openPreview(page, { path: '/settings', isPro: true });
    await page.getByRole('switch', { name: 'MCP server' }).click();
    await page.getByRole('button', { name: 'Pair client' }).click();

    const { command } = await readPairingCommand(page);
    const { stdout } = await promisify(exec)(command, { env: { ...process.env, no_proxy: '*' } });
    const { url, headers } = JSON.parse(stdout).configurations.cursor.content.mcpServers.stacktally;
    await expect(page.getByText('Paired with My laptop')).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('tab', { name: 'Projects' }).click();
    await expect(page.getByText('No projects yet')).toBeVisible();

    const client = new Client({ name: 'e2e', version: '1.0.0' }, { versionNegotiation: { mode } });
    await client.connect(
      new StreamableHTTPClientTransport(new URL(url), { requestInit: { headers } }),
    );
    await client.callTool({
      name: 'create_project',
      arguments: { name: 'Café 🚀', template: 'quick-mvp' },
    });
    await client.close();

    await expect(page.getByText('Café 🚀')).toBeVisible();
    await expect(page.getByText('4 services')).toBeVisible();
  });
}
