import type { Page, Route } from '@playwright/test';

import { expect, navigateTo, openPreview, saveScreenshot } from '../support/preview';
import { enterSentCode, requestCode, setOnline, signIn, test } from '../support/sync';
import { wipeData } from '../support/user-actions';

const EMAIL = 'dev@example.com';

async function captureWhenShown(page: Page, text: string | RegExp, name: string): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  await expect(element).toBeVisible();
  await saveScreenshot(page, name);
}

function pressLastButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Answers the next `method` request to `path` instead of the server. */
async function stubNextResponse(
  page: Page,
  method: string,
  path: string,
  response: Parameters<Route['fulfill']>[0],
) {
  const matchUrl = (url: URL) => url.pathname === path;
  const headers = {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': '*',
    ...response?.headers,
  };
  await page.route(matchUrl, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await route.fulfill({ ...response, headers });
    await page.unroute(matchUrl);
  });
}

test('sign-in', async ({ page, server }) => {
  await openPreview(page, { path: '/settings/account', apiBaseUrl: server.baseUrl });
  await captureWhenShown(page, 'You’re signed out', 'account-signed-out');
  await pressLastButton(page, 'Sign in');
  await captureWhenShown(page, 'The server can read your data', 'sign-in');

  await requestCode(page, 'dev@example');
  await captureWhenShown(page, /valid email/, 'sign-in-invalid');
  await setOnline(page, false);
  await requestCode(page, EMAIL);
  await captureWhenShown(page, /Couldn’t reach/, 'sign-in-offline');
  await setOnline(page, true);
  await stubNextResponse(page, 'POST', '/auth/code', {
    status: 429,
    headers: { 'retry-after': '700' },
  });
  await requestCode(page, EMAIL);
  await captureWhenShown(page, /Too many attempts/, 'sign-in-rate-limited');

  await requestCode(page, EMAIL);
  await captureWhenShown(page, 'Check your email', 'sign-in-code');
  for (const [code, problemCode] of [
    ['111111', 'code_incorrect'],
    ['222222', 'code_expired'],
  ] as const) {
    await stubNextResponse(page, 'POST', '/auth/verify', {
      status: 400,
      json: { code: problemCode },
    });
    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await captureWhenShown(page, /That code/, `sign-in-${problemCode.replace('_', '-')}`);
  }
});

test('account', async ({ page, server }) => {
  await openPreview(page, { hasSampleData: true, apiBaseUrl: server.baseUrl });
  const invalidRecords = [{ index: 0 }, { index: 1 }];
  await stubNextResponse(page, 'POST', '/sync', {
    status: 422,
    json: { code: 'quota_exceeded', invalidRecords },
  });
  await navigateTo(page, '/settings/account');
  await pressLastButton(page, 'Sign in');
  await requestCode(page, EMAIL);
  await enterSentCode(page, server, EMAIL);
  await expect(page.getByText('Cloud sync is on.')).toBeVisible();
  await expect(page.getByText('Cloud sync is on.')).toBeHidden();
  await captureWhenShown(page, '2 items didn’t sync', 'account-rejected');

  await pressLastButton(page, 'Sync now');
  await captureWhenShown(page, 'Everything is up to date.', 'account');
  await pressLastButton(page, 'Delete account');
  await captureWhenShown(page, 'Delete your account?', 'account-delete');
  await pressLastButton(page, 'Cancel');

  await setOnline(page, false);
  await captureWhenShown(page, /once you’re online/, 'account-offline');
  await stubNextResponse(page, 'GET', '/sync', { status: 503, headers: { 'retry-after': '5' } });
  await setOnline(page, true);
  await captureWhenShown(page, /try again shortly/, 'account-failed');
  await expect(page.getByText('Everything is up to date.')).toBeVisible();

  const unreadablePage = {
    records: [{ type: 'invoice' }],
    cursor: 0,
    hasMore: false,
    generation: 1,
  };
  await stubNextResponse(page, 'GET', '/sync', { json: unreadablePage });
  await pressLastButton(page, 'Sync now');
  await captureWhenShown(page, 'Update Stacktally', 'account-quarantined');
});

test('account that needs the user', async ({ page, server }) => {
  await openPreview(page, { apiBaseUrl: server.baseUrl });
  await signIn(page, server, EMAIL);
  await expect(page.getByText('Cloud sync is on.')).toBeHidden();
  await page.getByRole('button', { name: /Wipe Data/ }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-sync');

  await pressLastButton(page, /Account/);
  await stubNextResponse(page, 'GET', '/sync', {
    status: 409,
    json: { code: 'stale_generation', generation: 1 },
  });
  await pressLastButton(page, 'Sync now');
  await captureWhenShown(page, /Choose what happens/, 'account-cloud-wiped-alert');
  await pressLastButton(page, 'Review');
  await captureWhenShown(page, 'Keep and upload again', 'account-cloud-wiped');

  await stubNextResponse(page, 'GET', '/sync', { status: 401 });
  await pressLastButton(page, 'Keep and upload again');
  await captureWhenShown(page, 'Your session has ended.', 'account-sign-in-again');

  await setOnline(page, false);
  await wipeData(page);
  await captureWhenShown(page, 'Cloud copy not deleted yet', 'wipe-cloud-pending-alert');
  await pressLastButton(page, 'OK');
  await navigateTo(page, '/settings');
  await page.getByRole('button', { name: /Wipe Data/ }).scrollIntoViewIfNeeded();
  await captureWhenShown(page, 'Cloud copy still to be deleted', 'settings-cloud-wipe-pending');
});
