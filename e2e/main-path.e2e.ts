import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, openPreview, test, waitForPreview } from './support/preview';

const SECRET_VALUE = 'sk_test_main_path_4242';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function saveSheet(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function expectCostsTotal(page: Page, expectedTotal: string) {
  await page.getByRole('tab', { name: 'Costs' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByLabel(`Total: ${expectedTotal}`)).toBeVisible();
  await page.getByRole('tab', { name: 'Projects' }).click();
}

async function exportProduction(page: Page): Promise<string> {
  await getButton(page, 'Export .env').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export production').click();
  return readFile(await (await download).path(), 'utf8');
}

test('goes from a new project to its spend and an exported .env, and survives a reload', async ({
  page,
}) => {
  await openPreview(page);

  await test.step('create a project from a template', async () => {
    await getButton(page, 'Template').click();
    await fillField(page, 'Name', 'Invoicely');
    await saveSheet(page);
    await expect(page.getByRole('heading', { name: 'Invoicely' })).toBeVisible();
  });

  await test.step('add a plan', async () => {
    await getButton(page, /^Stripe/).click();
    await getButton(page, 'Add plan').click();
    await fillField(page, 'Amount', '20');
    await fillField(page, 'Name', 'Billing');
    await page.getByLabel('Starts').fill('2026-11-12');
    await saveSheet(page);
    await expectCostsTotal(page, '$20.00');
  });

  await test.step('log a payment, which replaces the estimate', async () => {
    await getButton(page, 'Log payment').click();
    await getButton(page, /^Plan: /).click();
    await page.getByRole('radio', { name: /Billing/ }).click();
    await fillField(page, 'Amount', '34.50');
    await saveSheet(page);
    await expectCostsTotal(page, '$34.50');
  });

  await test.step('store a credential', async () => {
    await getButton(page, 'Add credential').click();
    await fillField(page, 'Name', 'Stripe secret key');
    await fillField(page, 'Value', SECRET_VALUE);
    await saveSheet(page);
  });

  await test.step('link a variable to it', async () => {
    await getButton(page, 'Add variable').click();
    await fillField(page, 'Key', 'STRIPE_SECRET_KEY');
    await getButton(page, /^Link a credential/).click();
    await page.getByRole('radio', { name: /^Stripe secret key/ }).click();
    await saveSheet(page);
  });

  await test.step('export production', async () => {
    await getButton(page, 'Back').click();
    expect(await exportProduction(page)).toBe(`STRIPE_SECRET_KEY=${SECRET_VALUE}\n`);
  });

  await test.step('find everything again after a reload', async () => {
    await page.goto('/');
    await waitForPreview(page);
    await expectCostsTotal(page, '$34.50');
    await getButton(page, 'Invoicely SaaS $20.00 per month 7 services').click();
    expect(await exportProduction(page)).toBe(`STRIPE_SECRET_KEY=${SECRET_VALUE}\n`);
  });
});
