import type { Page } from '@playwright/test';

import { expect, openPreview, saveScreenshot, test } from '../support/preview';

async function selectMenuItem(page: Page, triggerName: string | RegExp, itemName: string) {
  await page.getByRole('button', { name: triggerName }).first().click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, distance);
}

test('no costs', async ({ page }) => {
  await openPreview(page, { path: '/costs' });
  await expect(page.getByRole('heading', { name: 'No costs yet' })).toBeVisible();
  await saveScreenshot(page, 'costs-empty');
});

test('Costs tab', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await expect(page.getByRole('heading', { name: 'Breakdown' })).toBeVisible();
  await saveScreenshot(page, 'costs');

  await scrollDown(page, 900);
  await saveScreenshot(page, 'costs-renewals');

  await scrollDown(page, 2000);
  await saveScreenshot(page, 'costs-recent-charges');
});

test('ranges and breakdowns', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await selectMenuItem(page, /^Currency:/, 'USD');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From', { exact: true }).fill('2025-11-01');
  await saveScreenshot(page, 'costs-custom-range');

  await page.getByRole('checkbox', { name: /^November 2026/ }).click();
  await scrollDown(page, 260);
  await selectMenuItem(page, 'By service', 'By category');
  await saveScreenshot(page, 'costs-month');

  await selectMenuItem(page, 'By category', 'By project');
  await page.getByRole('button', { name: /^Invoicely, .* of the total/ }).click();
  await expect(page.getByRole('heading', { name: 'November 2026' })).toBeVisible();
  await saveScreenshot(page, 'costs-charges');
});

test('range without charges', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await expect(page.getByText(/^No charges in this range/)).toBeVisible();
  await saveScreenshot(page, 'costs-no-charges');
});

test('new plan', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await selectMenuItem(page, 'Add cost', 'Plan');
  await saveScreenshot(page, 'plan-new');

  await page.getByLabel('Amount').fill('20.00');
  await page.getByRole('button', { name: /^Service:/ }).click();
  await page
    .getByRole('radio', { name: /Vercel/ })
    .first()
    .click();
  await page.getByLabel('Name', { exact: true }).last().fill('Pro');
  await page.getByRole('button', { name: 'Ends: Never' }).click();
  await page.getByLabel('Ends', { exact: true }).fill('2026-12-11');
  await page.getByRole('switch', { name: 'Remind me before it renews' }).click();
  await saveScreenshot(page, 'plan-end-date-error');

  await page.getByLabel('Amount').fill('1,234,567.891');
  await saveScreenshot(page, 'plan-amount-error');

  await page.getByRole('button', { name: /^Currency: \w{3}$/ }).click();
  await saveScreenshot(page, 'plan-currency');
});

test('long name and seven-digit amount', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await selectMenuItem(page, 'Add cost', 'Plan');
  await page.getByLabel('Amount').fill('1234567.89');
  await page.getByRole('button', { name: /^Service:/ }).click();
  await page
    .getByRole('radio', { name: /Vercel/ })
    .first()
    .click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Enterprise agreement '.repeat(4).slice(0, 80));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel(/^Total: \$1,234,/)).toBeVisible();
  await saveScreenshot(page, 'costs-long-values');

  await scrollDown(page, 800);
  await saveScreenshot(page, 'costs-long-values-renewals');
});

test('costs of a project and a service', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await page.getByRole('button', { name: /Invoicely/ }).click();
  await page.getByRole('button', { name: /Last 30 days/ }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'costs-of-project');

  await page
    .getByRole('button', { name: /Supabase/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Payments' })).toBeVisible();
  await saveScreenshot(page, 'costs-of-service');
});

test('price change', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await scrollDown(page, 900);
  await selectMenuItem(page, /^Actions for/, 'Edit plan');
  await page.getByLabel('Amount').fill('44');
  await saveScreenshot(page, 'plan-price-change');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Amount')).toBeHidden();
  await selectMenuItem(page, /^Actions for/, 'Edit plan');
  await page.getByRole('button', { name: 'Delete plan' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'plan-edit');
});

test('payments', async ({ page }) => {
  await openPreview(page, { hasSampleData: true, path: '/costs' });
  await selectMenuItem(page, 'Add cost', 'One-off');
  await saveScreenshot(page, 'payment-one-off');

  await page.getByRole('button', { name: 'Close' }).last().click();
  await scrollDown(page, 900);
  await selectMenuItem(page, /^Actions for/, 'Mark as paid');
  await expect(page.getByText(/^Replaces the/)).toBeVisible();
  await saveScreenshot(page, 'payment-mark-as-paid');

  await page.getByLabel('Date', { exact: true }).fill('2027-01-10');
  await saveScreenshot(page, 'payment-nearer-renewal');

  await page.getByRole('button', { name: /^Plan:/ }).click();
  await saveScreenshot(page, 'payment-plan-picker');
});
