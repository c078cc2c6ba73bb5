import { screen } from '@testing-library/react-native';

import { listPlans } from '@/db/repositories/plans';
import { listProjectServices } from '@/db/repositories/project-services';
import { listVariables } from '@/db/repositories/variables';

import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { createTestContext } from '../create-test-context';
import { renderApp } from '../render-app';
import { enterText, navigateTo, pressButton } from '../user-actions';

test('acceptance 12: Wipe Data leaves every tab empty', async () => {
  const context = await createTestContext();
  await loadSampleData(context, context.dependencies.billing);
  const { database } = context;
  await renderApp({ context, path: '/settings' });

  await pressButton('Wipe Data');
  await enterText('Type WIPE to confirm', 'WIPE');
  await pressButton('Wipe all data');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  await navigateTo('/credentials');
  expect(await screen.findByText('No credentials yet')).toBeOnTheScreen();
  await navigateTo('/costs');
  expect(await screen.findByText('No costs yet')).toBeOnTheScreen();
  expect(await listProjectServices(database)).toEqual([]);
  expect(await listVariables(database)).toEqual([]);
  expect(await listPlans(database)).toEqual([]);
});
