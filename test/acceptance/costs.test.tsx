import { screen } from '@testing-library/react-native';

import { findTotal, saveEditor, typeAmount } from '../cost-screens';
import { createStackContext } from '../create-test-stack';
import { renderApp } from '../render-app';
import { seedPlan } from '../seed-costs';
import { pickDate, pressAlertButton, selectMenuItem } from '../system-controls';
import { pressButton, pressRadio } from '../user-actions';

// The test clock is at 2027-01-11.
const SIXTY_DAYS_AGO = '2026-11-12';

test('acceptance 3: a monthly plan from 60 days ago has one estimate in the last 30 days', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { amountMinor: 2000, startDate: SIXTY_DAYS_AGO });

  await renderApp({ context, path: '/costs' });

  expect(await findTotal('$20.00')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Estimate$/ })).toHaveAccessibleName(
    /Vercel Pro.*Dec 12, 2026 · Acme.*\$20\.00/,
  );
});

test('acceptance 4: a payment in the current period replaces the estimate', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { amountMinor: 2000, startDate: SIXTY_DAYS_AGO });
  await renderApp({ context, path: '/costs' });

  await selectMenuItem('Add cost', 'One-off');
  await pressButton('Plan: No plan');
  await pressRadio(/Vercel Pro/);
  await typeAmount('34.50');
  await saveEditor();

  expect(await findTotal('$34.50')).toBeOnTheScreen();
});

test('acceptance 5: an end date before the start date disables Save and shows an error', async () => {
  const { context } = await createStackContext();
  await renderApp({ context, path: '/costs' });
  await selectMenuItem('Add cost', 'Plan');

  await pressButton('Ends: Never');
  await pickDate('Ends', '2027-01-10');

  expect(await screen.findByText(/^The end date .* before the start date/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('acceptance 10: deleting the only EUR plan resets the currency filter to All', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId);
  await seedPlan(database, projectServiceId, {
    name: 'Europe',
    currency: 'EUR',
    startDate: '2027-01-20',
  });
  await renderApp({ context, path: '/costs' });
  await selectMenuItem('Currency: All currencies', 'EUR');
  await findTotal('€0.00');

  await selectMenuItem('Actions for Vercel Europe', 'Edit plan');
  await pressButton('Delete plan');
  await pressAlertButton('Delete');

  expect(await screen.findByRole('button', { name: 'Currency: All currencies' })).toBeOnTheScreen();
  expect(await findTotal('$20.00')).toBeOnTheScreen();
});
