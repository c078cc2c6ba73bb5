import { navigateTo, openPreview, saveScreenshot, test } from '../support/preview';

/** One route for each layout of the two states. No read succeeds, so any ID will do. */
const PATHS_BY_NAME = {
  projects: '/projects',
  project: '/projects/any',
  environment: '/projects/environment/any',
  credentials: '/credentials',
  costs: '/costs',
  settings: '/settings',
  map: '/map/any',
  editor: '/sheets/plan?planId=any',
};

test('loading', async ({ page }) => {
  await openPreview(page, { readFault: 'stall' });
  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    await navigateTo(page, path);
    await saveScreenshot(page, `loading-${name}`, { isLoading: true });
  }
});

test('load errors', async ({ page }) => {
  await openPreview(page, { readFault: 'fail' });
  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    await navigateTo(page, path);
    await saveScreenshot(page, `load-error-${name}`);
  }
});
