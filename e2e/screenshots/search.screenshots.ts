import { expect, navigateTo, openPreview, saveScreenshot, test } from '../support/preview';

test('search', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  const searchField = page.getByPlaceholder('Projects, services, variables');

  for (const query of ['stripe', 'api']) {
    await searchField.fill(query);
    await expect(page.getByRole('heading', { name: 'Variables' })).toBeVisible();
    await saveScreenshot(page, `search-${query}`);
  }

  await searchField.fill('kubernetes');
  await expect(page.getByText('No results')).toBeVisible();
  await saveScreenshot(page, 'search-no-results');

  await navigateTo(page, '/settings');
  await page.getByRole('switch', { name: 'Lock credentials' }).click();
  await navigateTo(page, '/projects');
  await searchField.fill('stripe');
  await expect(page.getByText('Search credentials too')).toBeVisible();
  await saveScreenshot(page, 'search-locked');
});

test('highlighted variables', async ({ page }) => {
  await openPreview(page, { hasSampleData: true });
  const keysByDestination = {
    credential: 'STRIPE_SECRET_KEY',
    service: 'STRIPE_CURRENCY',
    environment: 'LOG_LEVEL',
  };

  for (const [destination, key] of Object.entries(keysByDestination)) {
    await page.getByRole('searchbox', { name: 'Search', exact: true }).fill(key);
    await page.getByRole('button', { name: key }).first().click();
    await expect(page).toHaveURL(new RegExp(`/projects/${destination}/`));
    await saveScreenshot(page, `search-variable-in-${destination}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
