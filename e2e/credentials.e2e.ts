import { nodeCryptography } from '../test/node-cryptography';
import { expect, openPreview, test } from './support/preview';

const PLAINTEXT = [1, 2, 3];
const KEY = Array.from({ length: 32 }, (_, index) => index);
const ADDITIONAL_DATA = [4, 5];
const PARAMETERS = { key: Uint8Array.from(KEY), additionalData: Uint8Array.from(ADDITIONAL_DATA) };

test("node:crypto and the app's expo-crypto code decrypt each other's output", async ({ page }) => {
  await openPreview(page);
  const nodeEncrypted = await nodeCryptography.encrypt(Uint8Array.from(PLAINTEXT), PARAMETERS);

  const appEncrypted = await page.evaluate(
    async ([encrypted, parameters]) => {
      const { cryptography } = window.preview.dependencies;
      return cryptography.encrypt(await cryptography.decrypt(encrypted, parameters), parameters);
    },
    [nodeEncrypted, PARAMETERS] as const,
  );

  expect([appEncrypted.iv.length, appEncrypted.authTag.length]).toEqual([12, 16]);
  expect([...(await nodeCryptography.decrypt(appEncrypted, PARAMETERS))]).toEqual(PLAINTEXT);
});

test('a multi-line credential is revealed unchanged after a restart', async ({ page }) => {
  const value = '  first line\n\tsecond ☃\n';
  await openPreview(page, { path: '/credentials' });
  await page.getByRole('button', { name: 'New credential' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Certificate');
  await page.getByRole('textbox', { name: 'Value' }).fill(value);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.waitForURL('/credentials');

  await page.reload();
  await page.getByRole('button', { name: /Certificate/ }).click();
  await page.getByRole('button', { name: 'Reveal' }).click();

  expect(await page.getByText('first line').textContent()).toBe(value);
});

test('the lock prompts once for each entry to the tab', async ({ page }) => {
  await openPreview(page, { path: '/settings' });
  await page.getByRole('switch', { name: 'Lock credentials' }).click();

  await expect(page.getByRole('switch', { name: 'Lock credentials' })).toBeChecked();

  for (const [tab, heading] of [
    ['Credentials', 'No credentials yet'],
    ['Settings', 'Security'],
    ['Credentials', 'No credentials yet'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  }

  expect(await page.evaluate(() => window.preview.dependencies.authentication.promptCount)).toBe(2);
});
