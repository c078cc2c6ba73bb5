import { act, screen } from '@testing-library/react-native';

import { listPayments, updatePayment } from '@/db/repositories/payments';
import { deletePlan } from '@/db/repositories/plans';
import { loadSpend } from '@/operations/costs/load-spend';

import { findTotal, saveEditor, typeAmount } from '../../../../test/cost-screens';
import { createStackContext } from '../../../../test/create-test-stack';
import { renderApp } from '../../../../test/render-app';
import { seedPayment, seedPlan } from '../../../../test/seed-costs';
import { pickDate, pressAlertButton, selectMenuItem } from '../../../../test/system-controls';
import { pressButton, pressRadio } from '../../../../test/user-actions';

test('Mark as paid on a renewal takes its date and its price on that date', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  const priceChanges = [{ effectiveDate: '2027-01-15', amountMinor: 2500 }];
  const plan = await seedPlan(database, projectServiceId, {
    startDate: '2026-01-20',
    period: 'year',
    priceChanges,
  });
  const app = await renderApp({ context, path: '/costs' });

  await selectMenuItem('Actions for Vercel Pro', 'Mark as paid');
  await screen.findByText('Replaces the $25.00 estimate of Jan 20.');
  await saveEditor();

  expect(await listPayments(app.database)).toMatchObject([
    { planId: plan.id, paidOn: '2027-01-20', amountMinor: 2500, kind: 'payment' },
  ]);
});

test('applies an early payment to the nearer renewal, so March and April total 42.00', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  const plan = await seedPlan(database, projectServiceId, { startDate: '2027-03-10' });
  const app = await renderApp({ context, path: `/sheets/payment?planId=${plan.id}` });
  await typeAmount('22');
  await pickDate('Date', '2027-04-07');

  await pressButton('Apply to the Apr 10 renewal instead');
  await saveEditor();

  const range = { start: '2027-03-01', end: '2027-04-30' };
  const spend = await loadSpend(app.database, { range, today: range.end });
  expect(spend.totalsByCurrency).toEqual({ USD: 4200 });
});

test('choosing a plan takes its service and currency', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { name: 'Europe', currency: 'EUR' });
  context.dependencies.clock.advance(1000);
  await seedPlan(database, projectServiceId);
  const app = await renderApp({ context, path: '/sheets/payment' });

  await pressButton('Plan: No plan');
  await pressRadio(/Vercel Europe/);
  await saveEditor();

  expect(await listPayments(app.database)).toMatchObject([{ projectServiceId, currency: 'EUR' }]);
});

test('a one-off asks for its service', async () => {
  const { context } = await createStackContext();
  await renderApp({ context, path: '/costs' });
  await selectMenuItem('Add cost', 'One-off');
  await typeAmount('7,49');
  await pressButton('Save');
  await screen.findByText('Choose a service.');

  await pressButton('Service: Choose');
  await pressRadio(/Vercel/);
  await saveEditor();

  expect(await findTotal('$7.49')).toBeOnTheScreen();
});

test('offers to link a payment without a plan to the only active plan', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId);
  await renderApp({ context, path: `/sheets/payment?projectServiceId=${projectServiceId}` });
  await pressButton('Plan: Vercel Pro');
  await pressRadio('No plan');

  await pressButton('Link to Pro');

  expect(
    await screen.findByText('Replaces the $20.00 estimate of Dec 12, 2026.'),
  ).toBeOnTheScreen();
});

test('warns that a payment adds to the estimates until one of several plans is chosen', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId);
  await seedPlan(database, projectServiceId, { name: 'Analytics' });

  await renderApp({ context, path: `/sheets/payment?projectServiceId=${projectServiceId}` });

  expect(await screen.findByText(/^Without a plan, this payment adds/)).toBeOnTheScreen();
});

test('saves without a plan when the plan is deleted while the editor is open', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  const plan = await seedPlan(database, projectServiceId);
  const app = await renderApp({ context, path: `/sheets/payment?planId=${plan.id}` });
  await typeAmount('22');

  await act(() => deletePlan(app.database, plan.id));
  await saveEditor();

  expect(await listPayments(app.database)).toMatchObject([{ planId: null, amountMinor: 2200 }]);
});

test('a save keeps a note that synced while the editor was open', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  const { id } = await seedPayment(database, projectServiceId);
  await renderApp({ context, path: `/sheets/payment?paymentId=${id}` });
  await typeAmount('8');

  await act(() => updatePayment(database, id, { note: 'INV-1' }));
  await saveEditor();

  expect(await listPayments(database)).toMatchObject([{ amountMinor: 800, note: 'INV-1' }]);
});

describe('a saved payment', () => {
  async function openSavedPayment() {
    const { context, database, projectServiceId } = await createStackContext();
    const plan = await seedPlan(database, projectServiceId);
    await seedPayment(database, projectServiceId, { planId: plan.id });
    await renderApp({ context, path: '/costs' });
    await pressButton(/\$7\.00.*Payment$/);
  }

  test('can be edited', async () => {
    await openSavedPayment();

    await typeAmount('8');
    await saveEditor();

    expect(await findTotal('$8.00')).toBeOnTheScreen();
  });

  test('restores the estimate when it is deleted', async () => {
    await openSavedPayment();

    await pressButton('Delete payment');
    await pressAlertButton('Delete');

    expect(await findTotal('$20.00')).toBeOnTheScreen();
  });
});
