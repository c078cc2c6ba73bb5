import { act, screen, waitFor } from '@testing-library/react-native';

import { attachServices } from '@/db/repositories/project-services';
import { deleteProject, findProject, updateProject } from '@/db/repositories/projects';
import type { ProjectInput } from '@/domain/records/project';

import { createStackContext } from '../../../../test/create-test-stack';
import { renderApp } from '../../../../test/render-app';
import { pressAlertButton, selectMenuItem } from '../../../../test/system-controls';
import { enterText, pressButton } from '../../../../test/user-actions';

async function openProject(changes: Partial<ProjectInput> = {}) {
  const { context, projectId } = await createStackContext();
  await updateProject(context.database, projectId, changes);
  const app = await renderApp({ context, path: `/projects/${projectId}` });
  await screen.findByRole('heading', { name: 'Acme' });
  return { ...app, projectId };
}

test('opens a link that was entered without a scheme over https', async () => {
  const { dependencies } = await openProject({ links: [{ label: 'Docs', url: 'example.com' }] });
  await pressButton(/^Docs/);
  expect(dependencies.linkOpener.openedUrls).toEqual(['https://example.com']);
});

test('shows an edit after it is saved', async () => {
  await openProject();
  await selectMenuItem('Project actions', 'Edit project');
  await enterText('Name', 'Globex');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Globex' })).toBeOnTheScreen();
});

test('keeps a field that changed elsewhere while the editor was open', async () => {
  const { database, projectId } = await openProject();
  await selectMenuItem('Project actions', 'Edit project');
  await enterText('Name', 'Globex');
  await act(() => updateProject(database, projectId, { category: 'API' }));
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Globex' });
  expect(await findProject(database, projectId)).toMatchObject({ category: 'API' });
});

test('shows a picked logo after it is saved', async () => {
  const { dependencies } = await openProject();
  dependencies.filePicker.image = new Uint8Array([1, 2, 3]);
  await selectMenuItem('Project actions', 'Edit project');
  await pressButton(/Choose logo/);
  await screen.findByText('Change logo');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Acme' });
  expect(screen.getAllByTestId('project-logo', { includeHiddenElements: true })).not.toEqual([]);
});

test('lists every service behind Show all', async () => {
  const { database, projectId } = await openProject();
  const serviceIds = ['go', 'redis', 'stripe', 'sentry', 'clerk', 'resend', 'supabase'];
  await act(() => attachServices(database, projectId, serviceIds));
  await pressButton('Show all 8');
  expect(await screen.findByRole('button', { name: /^Supabase/ })).toBeOnTheScreen();
});

test('names the records that a deletion includes', async () => {
  await openProject();

  await selectMenuItem('Project actions', 'Delete project');

  expect(await pressAlertButton('Cancel')).toEqual({
    title: 'Delete “Acme”?',
    message: 'This also deletes 1 service and 1 environment. You can’t undo this.',
  });
});

test('returns to the list after a deletion', async () => {
  const app = await openProject();

  await selectMenuItem('Project actions', 'Delete project');
  await pressAlertButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/projects'));
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('keeps the project when the deletion is cancelled', async () => {
  const { database, projectId } = await openProject();
  await selectMenuItem('Project actions', 'Delete project');
  await pressAlertButton('Cancel');
  expect(await findProject(database, projectId)).toMatchObject({ name: 'Acme' });
});

test('says so when the project is deleted elsewhere', async () => {
  const { database, projectId } = await openProject();
  await act(() => deleteProject(database, projectId));
  expect(await screen.findByText('This project is gone')).toBeOnTheScreen();
});
