import { screen } from '@testing-library/react-native';

import { createStackContext } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { seedPayment, seedPlan } from '../../../test/seed-costs';
import { pressButton } from '../../../test/user-actions';

test('Project Detail shows the monthly spend beside the actual total of 30 days', async () => {
  const { context, database, projectId, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { amountMinor: 9000, period: 'year' });
  await seedPlan(database, projectServiceId, { amountMinor: 1000 });

  await renderApp({ context, path: `/projects/${projectId}` });

  expect(await screen.findByText('$17.50 plans')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Last 30 days/ })).toHaveTextContent(/\$10\.00/);
});

test('Service Detail says when each plan renews or ended', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId);
  await seedPlan(database, projectServiceId, { name: 'Hobby', endDate: '2027-01-05' });

  await renderApp({ context, path: `/projects/service/${projectServiceId}` });

  expect(await screen.findByText('Monthly · Renews Jan 12')).toBeOnTheScreen();
  expect(screen.getByText('Monthly · Ended Jan 5')).toBeOnTheScreen();
});

test('logging a payment from Service Detail selects its only active plan', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId);
  await renderApp({ context, path: `/projects/service/${projectServiceId}` });

  await pressButton('Log payment');

  expect(await screen.findByRole('button', { name: 'Plan: Vercel Pro' })).toBeOnTheScreen();
});

test('Service Detail opens the charges that it does not list', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  for (let month = 1; month <= 6; month += 1) {
    await seedPayment(database, projectServiceId, { paidOn: `2026-0${month}-01` });
  }
  await renderApp({ context, path: `/projects/service/${projectServiceId}` });

  await pressButton('Show all charges');

  expect(await screen.findByRole('heading', { name: 'January 2026' })).toBeOnTheScreen();
});

test('Service Detail says that a plan starting today is due today', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId, { name: '', startDate: '2027-01-11' });

  await renderApp({ context, path: `/projects/service/${projectServiceId}` });

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});
