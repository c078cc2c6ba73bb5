import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertProject } from '@/db/repositories/projects';

import { createTestContext } from '../../../test/create-test-context';
import { createStackContext } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { goBack, navigateTo, pressButton } from '../../../test/user-actions';

test('launches on Projects with nothing to go back to', async () => {
  const app = await renderApp();
  await screen.findByText('No projects yet');
  expect(app.getPathname()).toBe('/projects');
  expect(router.canGoBack()).toBe(false);
});

test('opens a tab without stacking its first screen twice', async () => {
  await renderApp();
  await screen.findByText('No projects yet');
  await navigateTo('/settings');
  expect(screen.getAllByText('Stacktally Pro', { includeHiddenElements: true })).toHaveLength(1);
});

test('goes back from a deep link to the first screen of its tab', async () => {
  const { context, projectServiceId } = await createStackContext();
  const app = await renderApp({ context, path: `/projects/service/${projectServiceId}` });
  await screen.findByText('Acme · Cloud');
  await goBack();
  expect(app.getPathname()).toBe('/projects');
});

test('closes a deep-linked sheet to Projects', async () => {
  const app = await renderApp({ path: '/sheets/new-project' });
  await pressButton('Close');
  expect(app.getPathname()).toBe('/projects');
});

test('leads from an unknown link to Projects', async () => {
  const app = await renderApp({ path: '/unknown' });
  await pressButton('Go to Projects');
  expect(app.getPathname()).toBe('/projects');
  expect(router.canGoBack()).toBe(false);
});

test('replaces only the screen that throws, and recovers on Try again', async () => {
  const context = await createTestContext();
  await insertProject(context.database, { name: 'Acme', logoUri: `logos/${'0'.repeat(64)}.png` });
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const getUri = jest.spyOn(context.dependencies.fileStore, 'getUri').mockImplementation(() => {
    throw new Error('getUri failed');
  });
  await renderApp({ context });
  await screen.findByText('Something went wrong');
  expect(screen.getByText('Stacktally Pro', { includeHiddenElements: true })).toBeOnTheScreen();

  getUri.mockRestore();
  logError.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('Acme')).toBeOnTheScreen();
});
