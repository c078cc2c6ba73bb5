import type { Browser, Page } from '@playwright/test';

import type { DevServer } from '../test/sync/dev-server';
import { collectPageErrors, expect, navigateTo, openPreview } from './support/preview';
import { setOnline, signIn, test } from './support/sync';
import { wipeData } from './support/user-actions';

const EMAIL = 'dev@example.com';
const MARKER_SECRET = 'marker-secret-7f3a91';

/** The preview allows one page for each browser context, so each device has its own. */
async function openSecondDevice(browser: Browser, server: DevServer) {
  const page = await (await browser.newContext()).newPage();
  const errors = collectPageErrors(page);
  await openPreview(page, { apiBaseUrl: server.baseUrl });
  await signIn(page, server, EMAIL);
  return { page, errors };
}

async function createProject(page: Page, name: string): Promise<void> {
  await navigateTo(page, '/projects');
  await page.getByRole('button', { name: 'Blank' }).click();
  await saveName(page, name);
}

async function saveName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: /^(Save|Create)$/ }).click();
  await expect(page.getByRole('heading', { name }).first()).toBeVisible();
}

async function createCredential(page: Page, name: string, value: string): Promise<void> {
  await navigateTo(page, '/sheets/credential');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Value' }).fill(value);
  await page.getByRole('button', { name: 'Save' }).click();
}

/** Does what iCloud Keychain does between two phones. */
async function copyCloudKeys(source: Page, target: Page): Promise<void> {
  const keys = await source.evaluate(async () => {
    const cloudKeys = await window.preview.dependencies.cloudKeyStore.listKeys();
    return cloudKeys.map(({ keyId, bytes }) => ({ keyId, bytes: [...bytes] }));
  });
  await target.evaluate(async (cloudKeys) => {
    for (const { keyId, bytes } of cloudKeys) {
      await window.preview.dependencies.cloudKeyStore.saveKey({
        keyId,
        bytes: new Uint8Array(bytes),
      });
    }
  }, keys);
}

test.beforeEach(async ({ page, server }) => {
  await openPreview(page, { apiBaseUrl: server.baseUrl });
  await signIn(page, server, EMAIL);
});

test('edits cross between two devices without a refresh', async ({
  page: pageA,
  browser,
  server,
}) => {
  const { page: pageB, errors } = await openSecondDevice(browser, server);
  await navigateTo(pageB, '/projects');

  await createProject(pageA, 'Invoicely');
  await pageB.getByRole('button', { name: /Invoicely/ }).click();
  await setOnline(pageB, false);
  await pageB.getByRole('button', { name: 'Project actions' }).click();
  await pageB.getByRole('menuitem', { name: 'Edit project' }).click();
  await saveName(pageB, 'Renamed offline');
  await setOnline(pageB, true);

  await expect(pageA.getByRole('heading', { name: 'Renamed offline' }).first()).toBeVisible();
  expect(errors).toEqual([]);
});

test('a credential crosses encrypted and is readable once its key arrives', async ({
  page: pageA,
  browser,
  server,
}) => {
  const { page: pageB, errors } = await openSecondDevice(browser, server);
  await navigateTo(pageB, '/credentials');

  await createCredential(pageA, 'Stripe key', MARKER_SECRET);
  await pageB.getByRole('button', { name: /Stripe key/ }).click();
  await expect(pageB.getByText('Cannot decrypt — key unavailable on this device')).toBeVisible();
  await copyCloudKeys(pageA, pageB);
  await pageB.getByRole('button', { name: 'Reveal' }).click({ timeout: 40_000 });

  await expect(pageB.getByText(MARKER_SECRET)).toBeVisible();
  const serverData = server.dumpDatabase();
  expect(serverData).toContain('Stripe key');
  expect(serverData).not.toContain(MARKER_SECRET);
  expect(serverData).not.toContain(Buffer.from(MARKER_SECRET).toString('base64'));
  expect(errors).toEqual([]);
});

test('Wipe Data deletes the cloud copy and the other device asks', async ({
  page: pageA,
  browser,
  server,
}) => {
  await createProject(pageA, 'Invoicely');
  const { page: pageB, errors } = await openSecondDevice(browser, server);
  expect(server.dumpDatabase()).toContain('Invoicely');

  await wipeData(pageA);

  await expect(pageB.getByRole('alertdialog')).toContainText('Your cloud data was erased');
  expect(server.dumpDatabase()).not.toContain('Invoicely');
  expect(errors).toEqual([]);
});
