import { getInstanceCard, getMap, openProjectMap, tapOnMap } from '../support/architecture-map';
import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';
import { pressButton } from '../support/user-actions';

test.beforeEach(({ page }) => openPreview(page, { hasSampleData: true }));

test('map', async ({ page }) => {
  await pressButton(page, /^Invoicely/);
  const openButton = page.getByRole('button', { name: /Open map/ });
  await openButton.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot(page, 'map-thumbnail');

  await openButton.click();
  await expect(getMap(page)).toBeVisible();
  await saveScreenshot(page, 'map');

  await pressButton(page, 'Show as list');
  await saveScreenshot(page, 'map-list');
});

test('connect mode', async ({ page }) => {
  await openProjectMap(page, 'Invoicely');
  await pressButton(page, 'Connect');
  await tapOnMap(page, getInstanceCard(page, 'api'));
  await saveScreenshot(page, 'map-connecting');

  await tapOnMap(page, getInstanceCard(page, 'cache'));
  await expect(page.getByText('These instances are already connected.')).toBeVisible();
  await saveScreenshot(page, 'map-duplicate-connection');

  await tapOnMap(page, getInstanceCard(page, 'db-primary'));
  await tapOnMap(page, getInstanceCard(page, 'db-branch'));
  await pressButton(page, 'Done');
  await pressButton(page, 'Show as list');
  await pressButton(page, /^db-primary to db-branch/);
  await page.getByLabel('Label').fill('Snapshot');
  await saveScreenshot(page, 'map-connection-editor');

  await pressButton(page, 'Save');
  await pressButton(page, 'Show as map');
  await pressButton(page, 'Fit');
  await saveScreenshot(page, 'map-across-environments');
});

test('instance editor', async ({ page }) => {
  await openProjectMap(page, 'Invoicely');
  await tapOnMap(page, getInstanceCard(page, 'api'));
  await expect(page.getByLabel('Name')).toHaveValue('api');
  await saveScreenshot(page, 'map-instance-editor');

  await pressButton(page, 'Close');
  await pressButton(page, 'Add instance');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await saveScreenshot(page, 'map-instance-error');

  await page.getByLabel('Name').fill('invoice-rendering-worker-'.repeat(4).slice(0, 80));
  await page.getByLabel('Host').fill('workers.internal.invoicely.example.com');
  await pressButton(page, 'Save');
  await expect(page.getByText('New instance')).toBeHidden();
  await saveScreenshot(page, 'map-long-name');
});

test('empty and missing maps', async ({ page }) => {
  await openProjectMap(page, 'Recipe Bot');
  await expect(page.getByText('Nothing mapped yet')).toBeVisible();
  await saveScreenshot(page, 'map-empty');

  await pressButton(page, 'Create from 3 services');
  await expect(getMap(page)).toBeVisible();
  await saveScreenshot(page, 'map-from-services');

  await navigateTo(page, '/map/deleted');
  await expect(page.getByText('This project is gone')).toBeVisible();
  await saveScreenshot(page, 'map-not-found');
});
