import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createCustomService } from '@/db/repositories/custom-services';
import { attachServices, deleteProjectService } from '@/db/repositories/project-services';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { pressAlertButton, selectMenuItem } from '../../../test/system-controls';
import { enterText, pressButton } from '../../../test/user-actions';

async function openService() {
  const context = await createTestContext();
  const stack = await createTestStack(context.database);
  const app = await renderApp({ context, path: `/projects/${stack.projectId}` });
  await pressButton(/^Vercel/);
  await screen.findByText('Acme · Cloud');
  return { ...app, ...stack };
}

test('shows notes after they are saved', async () => {
  await openService();
  await pressButton(/^Add notes/);
  await enterText('Notes', 'Billed to the team account');
  await pressButton('Save');
  expect(await screen.findByText('Billed to the team account')).toBeOnTheScreen();
});

test('closes when the user removes the service', async () => {
  const app = await openService();
  await selectMenuItem('Service actions', 'Remove service');
  await pressAlertButton('Remove');
  await waitFor(() => expect(app.getPathname()).toBe(`/projects/${app.projectId}`));
  expect(await screen.findByText('Browse the catalog')).toBeOnTheScreen();
});

test('closes with its child screens when the service is removed elsewhere', async () => {
  const app = await openService();
  await act(async () => router.push(`/projects/services/${app.projectId}`));
  await act(() => deleteProjectService(app.database, app.projectServiceId));
  await waitFor(() => expect(app.getPathname()).toBe(`/projects/${app.projectId}`));
});

test('shows the not-found state for a stale link', async () => {
  await renderApp({ path: '/projects/service/unknown' });
  expect(await screen.findByText('This service is gone')).toBeOnTheScreen();
});

test('renames a custom service', async () => {
  const context = await createTestContext();
  const { database } = context;
  const { projectId } = await createTestStack(database);
  const { id } = await createCustomService(database, { name: 'Ofice NAS', category: 'other' });
  const [service] = await attachServices(database, projectId, [id]);
  await renderApp({ context, path: `/projects/service/${service?.id}` });

  await selectMenuItem('Service actions', 'Edit service');
  await enterText('Name', 'Office NAS');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Office NAS' })).toBeOnTheScreen();
});
