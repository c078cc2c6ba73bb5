import { screen } from '@testing-library/react-native';

import { listEnvironments } from '@/db/repositories/environments';

import { createTestEnvironment } from '../../../test/create-test-environment';
import { renderApp } from '../../../test/render-app';
import { selectMenuItem } from '../../../test/system-controls';
import { enterText, pressButton } from '../../../test/user-actions';

async function renderProject() {
  const { context, projectId } = await createTestEnvironment({ MODE: 'fast', PORT: '3000' });
  return renderApp({ context, path: `/projects/${projectId}` });
}

test('a project shows how many keys an environment lacks', async () => {
  await renderProject();

  expect(await screen.findByRole('button', { name: /^Staging.*2 missing/ })).toBeOnTheScreen();
});

test('a project gets a new environment', async () => {
  await renderProject();

  await pressButton('Add environment');
  await enterText('Name', 'Preview');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Preview/ })).toBeOnTheScreen();
});

test('the environments of a project can be reordered', async () => {
  const { database } = await renderProject();

  await pressButton('Reorder environments');
  await pressButton('Move staging up');

  await screen.findByRole('button', { name: 'Move staging up', disabled: true });
  expect(await listEnvironments(database)).toMatchObject([
    { name: 'staging' },
    { name: 'production' },
  ]);
});

test('a service lists a variable added from its screen, in the chosen environment', async () => {
  const { context, projectServiceId } = await createTestEnvironment();
  await renderApp({ context, path: `/projects/service/${projectServiceId}` });

  await pressButton('Add variable');
  await enterText('Key', 'REGION');
  await selectMenuItem('Environment: production', 'staging');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^REGION.*staging/ })).toBeOnTheScreen();
});
