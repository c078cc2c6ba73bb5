import type { Page } from '@playwright/test';

import { expect, openPreview, test, waitForPreview } from './support/preview';
import { downloadFile, enterText, getButton, pressButton } from './support/user-actions';

const SECRET_VALUE = 'sk_test_main_path_4242';

async function saveSheet(page: Page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function expectCostsTotal(page: Page, expectedTotal: string) {
  await page.getByRole('tab', { name: 'Costs' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByLabel(`Total: ${expectedTotal}`)).toBeVisible();
  await page.getByRole('tab', { name: 'Projects' }).click();
}

async function exportProduction(page: Page): Promise<string> {
  await pressButton(page, 'Export .env');
  const { buffer } = await downloadFile(page, 'Export production');
  // The sheet closes with history.back(), which would cancel a page.goto that overlaps it.
  await page.waitForURL('/projects/*');
  return buffer.toString();
}

test('goes from a new project to its spend and an exported .env, and survives a reload', async ({
  page,
}) => {
  await openPreview(page);

  await test.step('create a project from a template', async () => {
    await pressButton(page, 'Template');
    await enterText(page, 'Name', 'Invoicely');
    await saveSheet(page);
    await expect(page.getByRole('heading', { name: 'Invoicely' })).toBeVisible();
  });

  await test.step('add a plan', async () => {
    await pressButton(page, /^Stripe/);
    await pressButton(page, 'Add plan');
    await enterText(page, 'Amount', '20');
    await enterText(page, 'Name', 'Billing');
    await page.getByLabel('Starts').fill('2026-11-12');
    await saveSheet(page);
    await expectCostsTotal(page, '$20.00');
  });

  await test.step('log a payment, which replaces the estimate', async () => {
    await pressButton(page, 'Log payment');
    await pressButton(page, /^Plan: /);
    await page.getByRole('radio', { name: /Billing/ }).click();
    await enterText(page, 'Amount', '34.50');
    await saveSheet(page);
    await expectCostsTotal(page, '$34.50');
  });

  await test.step('store a credential', async () => {
    await pressButton(page, 'Add credential');
    await enterText(page, 'Name', 'Stripe secret key');
    await enterText(page, 'Value', SECRET_VALUE);
    await saveSheet(page);
  });

  await test.step('link a variable to it', async () => {
    await pressButton(page, 'Add variable');
    await enterText(page, 'Key', 'STRIPE_SECRET_KEY');
    await pressButton(page, /^Link a credential/);
    await page.getByRole('radio', { name: /^Stripe secret key/ }).click();
    await saveSheet(page);
  });

  await test.step('export production', async () => {
    await pressButton(page, 'Back');
    expect(await exportProduction(page)).toBe(`STRIPE_SECRET_KEY=${SECRET_VALUE}\n`);
  });

  await test.step('find everything again after a reload', async () => {
    await page.goto('/');
    await waitForPreview(page);
    await expectCostsTotal(page, '$34.50');
    await pressButton(page, 'Invoicely SaaS $20.00 per month 7 services');
    expect(await exportProduction(page)).toBe(`STRIPE_SECRET_KEY=${SECRET_VALUE}\n`);
  });
});
