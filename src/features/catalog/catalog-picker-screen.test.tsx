import { screen } from '@testing-library/react-native';

import { createCustomService, listCustomServices } from '@/db/repositories/custom-services';

import { createStackContext } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { pressAlertButton, selectMenuItem } from '../../../test/system-controls';
import { enterText, pressButton, pressCheckbox, pressRadio } from '../../../test/user-actions';

async function openCatalog() {
  const { context, projectId } = await createStackContext();
  await createCustomService(context.database, { name: 'Office NAS', category: 'other' });
  const app = await renderApp({ context, path: `/projects/${projectId}` });
  await pressButton('Add services');
  return app;
}

async function selectService(searchText: string, name: RegExp) {
  await enterText('Search the catalog', searchText);
  await pressCheckbox(name);
}

test('attaches services selected across several searches', async () => {
  await openCatalog();
  await selectService('postgres', /^PostgreSQL/);
  await selectService('k8s', /^Kubernetes/);
  await pressButton('Add 2');
  expect(await screen.findByRole('button', { name: /^PostgreSQL/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Kubernetes/ })).toBeOnTheScreen();
});

test('marks an attached service and does not offer it again', async () => {
  await openCatalog();
  await enterText('Search the catalog', 'vercel');
  expect(await screen.findByText('Added')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /^Vercel/ })).toBeNull();
});

test('offers to widen a search that the category hides', async () => {
  await openCatalog();
  await enterText('Search the catalog', 'stripe');
  await pressRadio('Database');
  await pressButton('Search all categories');
  expect(await screen.findByRole('checkbox', { name: /^Stripe/ })).toBeOnTheScreen();
});

test('creates a custom service from the search text and attaches it', async () => {
  await openCatalog();
  await enterText('Search the catalog', 'Basement rack');
  await pressButton('Custom service');
  await selectMenuItem('Category: Other', 'VPS');
  await pressButton('Save');
  await pressButton('Add 1');
  expect(await screen.findByRole('button', { name: /Basement rack\s*VPS/ })).toBeOnTheScreen();
});

test('rejects a custom service that has the name of another service', async () => {
  await openCatalog();
  await pressButton('Custom service');
  await enterText('Name', 'stripe');
  await pressButton('Save');
  expect(await screen.findByText(/already has a service with this name/)).toBeOnTheScreen();
});

test('deselects a custom service when it is deleted', async () => {
  const { database } = await openCatalog();
  await selectService('office nas', /Office NAS/);
  await selectMenuItem('Actions for Office NAS', 'Delete');
  await pressAlertButton('Delete');
  expect(await screen.findByRole('button', { name: 'Add' })).toBeDisabled();
  expect(await listCustomServices(database)).toEqual([]);
});

test('suggests a service for a misspelled name', async () => {
  await openCatalog();
  await enterText('Search the catalog', 'hetzer');
  expect(await screen.findByRole('checkbox', { name: /^Hetzner/ })).toBeOnTheScreen();
});
