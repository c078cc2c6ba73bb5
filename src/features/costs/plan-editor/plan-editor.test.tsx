import { act, screen, waitFor } from '@testing-library/react-native';

import { listPayments } from '@/db/repositories/payments';
import { findPlan, listPlans, updatePlan } from '@/db/repositories/plans';
import type { PlanInput } from '@/domain/records/plan';

import { saveEditor, typeAmount, waitForEditorToClose } from '../../../../test/cost-screens';
import { createStackContext } from '../../../../test/create-test-stack';
import { renderApp } from '../../../../test/render-app';
import { seedPayment, seedPlan } from '../../../../test/seed-costs';
import { pickDate, pressAlertButton } from '../../../../test/system-controls';
import { enterText, pressButton, pressRadio, setSwitch } from '../../../../test/user-actions';

async function renderNewPlan() {
  const { context, projectServiceId } = await createStackContext();
  return renderApp({ context, path: `/sheets/plan?projectServiceId=${projectServiceId}` });
}

/** Opens a plan of 20.00 monthly from 2026-11-12 that has one payment. */
async function renderSavedPlan(overrides: Partial<PlanInput> = {}) {
  const { context, database, projectServiceId } = await createStackContext();
  const { id: planId } = await seedPlan(database, projectServiceId, overrides);
  await seedPayment(database, projectServiceId, { planId });
  return { ...(await renderApp({ context, path: `/sheets/plan?planId=${planId}` })), planId };
}

test('saves a new plan as it was entered', async () => {
  const { database } = await renderNewPlan();

  await typeAmount('1200');
  await pressButton('Currency: USD');
  await enterText('Search options', 'yen');
  await pressRadio(/JPY/);
  await pressRadio('Quarterly');
  await pickDate('Starts', '2027-03-01');
  await saveEditor();

  expect(await listPlans(database)).toMatchObject([
    { amountMinor: 1200, currency: 'JPY', period: 'quarter', startDate: '2027-03-01' },
  ]);
});

test('names the missing amount and service on Save', async () => {
  const { context } = await createStackContext();
  await renderApp({ context, path: '/sheets/plan' });

  await pressButton('Save');

  expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a service.')).toBeOnTheScreen();
});

test('defaults to the currency that was used last', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { currency: 'EUR' });

  await renderApp({ context, path: '/sheets/plan' });

  expect(await screen.findByRole('button', { name: 'Currency: EUR' })).toBeOnTheScreen();
});

test('shows the end date error when the start moves past the end', async () => {
  await renderSavedPlan({ endDate: '2027-02-01' });

  await pickDate('Starts', '2027-02-02');

  expect(await screen.findByText(/^The end date .* before the start date/)).toBeOnTheScreen();
});

test('schedules the reminder of a yearly plan 30 days early by default', async () => {
  const { dependencies } = await renderNewPlan();
  await typeAmount('90');
  await pressRadio('Yearly');

  await setSwitch('Remind me before it renews', true);
  await saveEditor();

  await waitFor(() =>
    expect(dependencies.notifications.scheduled).toMatchObject([
      { title: 'Vercel renews in 30 days', deliverAt: new Date(2027, 11, 12, 9).getTime() },
    ]),
  );
});

test('stores a new price with the chosen date', async () => {
  const { database, planId } = await renderSavedPlan();

  await typeAmount('24');
  await pickDate('New price from', '2027-04-01');
  await saveEditor();

  expect(await findPlan(database, planId)).toMatchObject({
    amountMinor: 2000,
    priceChanges: [{ effectiveDate: '2027-04-01', amountMinor: 2400 }],
  });
});

test('corrects the price of every period', async () => {
  const { database, planId } = await renderSavedPlan();

  await typeAmount('24');
  await pressRadio(/Correct every period/);
  await saveEditor();

  expect(await findPlan(database, planId)).toMatchObject({ amountMinor: 2400, priceChanges: [] });
});

test('removing a price change restores the earlier price', async () => {
  const priceChanges = [{ effectiveDate: '2027-01-01', amountMinor: 2400 }];
  const { database, planId } = await renderSavedPlan({ priceChanges });

  await pressButton('Remove the price change of Jan 1');
  await saveEditor();

  expect(await findPlan(database, planId)).toMatchObject({ amountMinor: 2000, priceChanges: [] });
});

test('says that a new billing period also changes past estimates', async () => {
  await renderSavedPlan();

  await pressRadio('Yearly');

  expect(await screen.findByText(/^Past estimates become yearly too/)).toBeOnTheScreen();
});

test('a save keeps a cancellation that synced while the editor was open', async () => {
  const { database, planId } = await renderSavedPlan();
  await typeAmount('24');

  await act(() => updatePlan(database, planId, { endDate: '2027-02-01' }));
  await saveEditor();

  expect(await findPlan(database, planId)).toMatchObject({ endDate: '2027-02-01' });
});

test('Cancel plan ends the plan today', async () => {
  const { database, planId } = await renderSavedPlan();

  await pressButton('Cancel plan');
  await pressAlertButton('End today');
  await waitForEditorToClose();

  expect(await findPlan(database, planId)).toMatchObject({
    startDate: '2026-11-12',
    endDate: '2027-01-11',
  });
});

describe('Resume plan', () => {
  test('clears the end date at once when no charge was missed', async () => {
    const { database, planId } = await renderSavedPlan({ endDate: '2026-12-20' });

    await pressButton('Resume plan');
    await waitForEditorToClose();

    expect(await findPlan(database, planId)).toMatchObject({ endDate: null });
  });

  test('clears the end date after a gap when the plan never stopped', async () => {
    const { database } = await renderSavedPlan({ endDate: '2026-11-20' });

    await pressButton('Resume plan');
    await pressAlertButton('It never stopped');
    await waitForEditorToClose();

    expect(await listPlans(database)).toMatchObject([{ startDate: '2026-11-12', endDate: null }]);
  });

  test('starts a second plan today at the latest price', async () => {
    const priceChanges = [{ effectiveDate: '2026-11-15', amountMinor: 2500 }];
    const { database } = await renderSavedPlan({ endDate: '2026-11-20', priceChanges });

    await pressButton('Resume plan');
    await pressAlertButton('Start again today');
    await waitForEditorToClose();

    expect(await listPlans(database)).toMatchObject([
      { startDate: '2026-11-12', endDate: '2026-11-20' },
      { name: 'Pro', startDate: '2027-01-11', endDate: null, amountMinor: 2500, priceChanges: [] },
    ]);
  });
});

test('Delete plan keeps its payments and says so', async () => {
  const { database } = await renderSavedPlan();

  await pressButton('Delete plan');
  const { message } = await pressAlertButton('Delete');
  await waitForEditorToClose();

  expect(message).toContain('Its 1 payment is kept.');
  expect(await listPayments(database)).toMatchObject([{ planId: null, amountMinor: 700 }]);
});

test('shows the not-found state for a plan that does not exist', async () => {
  await renderApp({ path: '/sheets/plan?planId=missing' });

  expect(await screen.findByText('This plan is gone')).toBeOnTheScreen();
});
