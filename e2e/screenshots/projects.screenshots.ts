import { readFileSync } from 'node:fs';

import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';
import { chooseFile, pressButton } from '../support/user-actions';

const LONG_NAME =
  'Customer billing and reconciliation platform for the European marketplace (2027)';

test('the first project', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await saveScreenshot(page, 'projects-empty');

  await pressButton(page, 'Template');
  await saveScreenshot(page, 'projects-new-template');

  await page.getByRole('radio', { name: 'Blank' }).click();
  await page.getByRole('textbox', { name: 'Tags' }).fill('billing, eu,');
  await pressButton(page, 'Add link');
  await page.getByRole('textbox', { name: 'Link 1 address' }).fill('ftp://example.com');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'projects-new-errors');

  await pressButton(page, 'Close');
  await saveScreenshot(page, 'projects-discard');

  await pressButton(page, 'Keep editing');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Link 1 address' }).fill('example.com');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await saveScreenshot(page, 'projects-detail-blank');

  await pressButton(page, 'Back');
  await saveScreenshot(page, 'projects-long-name');
});

test('a project', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await saveScreenshot(page, 'projects-list');

  await pressButton(page, /^Invoicely/);
  await saveScreenshot(page, 'projects-detail');

  await page.getByRole('heading', { name: 'Links' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'projects-detail-end');

  await pressButton(page, 'Project actions');
  await saveScreenshot(page, 'projects-menu');

  await page.getByRole('menuitem', { name: 'Delete project' }).click();
  await saveScreenshot(page, 'projects-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit links');
  await chooseFile(page, 'Choose logo', {
    name: 'icon.png',
    buffer: readFileSync('assets/icon.png'),
  });
  await expect(page.getByText('Change logo')).toBeVisible();
  await saveScreenshot(page, 'projects-edit');

  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Invoicely' })).toBeVisible();
  await pressButton(page, /^Show all \d+$/);
  await saveScreenshot(page, 'projects-services');
});

test('the catalog', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await pressButton(page, /^Invoicely/);
  await pressButton(page, 'Add services');
  await saveScreenshot(page, 'catalog');

  await page.getByRole('searchbox').fill('postgres');
  await page.getByRole('checkbox', { name: /^PostgreSQL/ }).click();
  await saveScreenshot(page, 'catalog-search');

  await page.getByRole('searchbox').fill('hetzer');
  await saveScreenshot(page, 'catalog-near-matches');

  await page.getByRole('searchbox').fill('Office NAS');
  await saveScreenshot(page, 'catalog-no-results');

  await pressButton(page, 'Custom service');
  await saveScreenshot(page, 'catalog-custom-service');
});

test('a service', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  await pressButton(page, /^Invoicely/);
  await pressButton(page, /^Supabase/);
  await saveScreenshot(page, 'service');

  await pressButton(page, 'Service actions');
  await page.getByRole('menuitem', { name: 'Remove service' }).click();
  await saveScreenshot(page, 'service-remove');

  await pressButton(page, 'Remove');
  await expect(page.getByText('Service removed')).toBeVisible();
  await saveScreenshot(page, 'service-removed');
});

test('stale links', async ({ page }) => {
  await openPreview(page, { path: '/projects/deleted' });
  await saveScreenshot(page, 'projects-not-found');

  await navigateTo(page, '/unknown');
  await saveScreenshot(page, 'route-not-found');
});
