import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { selectMenuItem } from '../../../test/system-controls';
import { enterText, pressButton } from '../../../test/user-actions';

async function openPlanEditor(projectNames: string[]) {
  const context = await createTestContext();
  for (const name of projectNames) await createTestStack(context.database, name);
  await renderApp({ context, path: '/sheets/plan' });
  await enterText('Amount', '5');
}

async function attachHetzner() {
  await enterText('Search the catalog', 'hetzner');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /^Hetzner VPS/ }));
  await pressButton('Add 1');
}

test('selects a service that is attached from the editor, and keeps the input', async () => {
  await openPlanEditor(['Acme']);

  await pressButton('Add a service');
  await attachHetzner();

  expect(await screen.findByRole('button', { name: 'Service: Hetzner' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

test('asks for the project when there are several', async () => {
  await openPlanEditor(['Acme', 'Globex']);

  await selectMenuItem('Add a service', 'To Globex');
  await attachHetzner();
  await pressButton('Service: Hetzner');

  expect(await screen.findByRole('radio', { name: /Hetzner Globex/ })).toBeChecked();
});
