import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertProject, listProjects } from '@/db/repositories/projects';

import { renderApp } from '../../../../test/render-app';
import { pressAlertButton } from '../../../../test/system-controls';
import { enterText, goBack, pressButton, pressRadio } from '../../../../test/user-actions';

async function openNewProject() {
  const app = await renderApp();
  await pressButton('Blank');
  await enterText('Name', 'Acme');
  return app;
}

async function openThirdProject() {
  const app = await openNewProject();
  await act(async () => {
    await insertProject(app.database, { name: 'First' });
    await insertProject(app.database, { name: 'Second' });
  });
  return app;
}

test('goes back from the saved project to the list, which shows it', async () => {
  const app = await openNewProject();
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Acme' });
  await goBack();

  expect(await screen.findByRole('button', { name: /Acme No costs 0 services/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/projects');
  expect(router.canGoBack()).toBe(false);
});

test('requires a name', async () => {
  await openNewProject();
  await enterText('Name', '   ');
  await pressButton('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('saves once on a double tap', async () => {
  const { database } = await openNewProject();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await screen.findByRole('heading', { name: 'Acme' });
  expect(await listProjects(database)).toHaveLength(1);
});

test('shows a failed save and keeps the input', async () => {
  const { database } = await openNewProject();
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Save');
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Acme');
});

test.each([
  ['Keep editing', '/sheets/new-project'],
  ['Discard', '/projects'],
])('asks before closing with unsaved input, and honors %s', async (buttonLabel, expectedPath) => {
  const app = await openNewProject();
  await pressButton('Close');
  await pressAlertButton(buttonLabel);
  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

test('saves a tag that is still being typed', async () => {
  const { database } = await openNewProject();
  await enterText('Tags', 'b2b, eu');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Acme' });
  expect(await listProjects(database)).toMatchObject([{ tags: ['b2b', 'eu'] }]);
});

test('shows the error of a tag that is too long', async () => {
  await openNewProject();
  await enterText('Tags', `b2b,${'x'.repeat(41)}`);
  await pressButton('Save');
  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test('rejects a link that is not a web address', async () => {
  await openNewProject();
  await pressButton('Add link');
  await enterText('Link 1 address', 'ftp://example.com');
  await pressButton('Save');
  expect(await screen.findByText('Enter a web address, such as example.com.')).toBeOnTheScreen();
});

test('fills in the category of the selected template', async () => {
  await openNewProject();
  await pressRadio('Quick MVP');
  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Side project');
});

test('keeps a typed category when the template changes', async () => {
  await openNewProject();
  await enterText('Category', 'Internal');
  await pressRadio('Quick MVP');
  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Internal');
});

test('creates the third project after a purchase', async () => {
  await openThirdProject();
  await pressButton('Save');
  await pressButton(/^Unlock Pro/);
  expect(await screen.findByRole('heading', { name: 'Acme' })).toBeOnTheScreen();
});

test('keeps the input when the paywall is closed', async () => {
  const { database } = await openThirdProject();
  await pressButton('Save');
  await screen.findByRole('button', { name: /^Unlock Pro/ });
  await pressButton('Close');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Acme');
  expect(await listProjects(database)).toHaveLength(2);
});

test('says that the name is in use', async () => {
  const { database } = await openNewProject();
  await act(() => insertProject(database, { name: 'acme' }));
  await pressButton('Save');
  expect(await screen.findByText('“Acme” already exists. Choose another name.')).toBeOnTheScreen();
});
