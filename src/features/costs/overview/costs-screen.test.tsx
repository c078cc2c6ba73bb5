import { act, screen } from '@testing-library/react-native';

import { deleteProject } from '@/db/repositories/projects';

import { findTotal } from '../../../../test/cost-screens';
import { createStackContext, createTestStack } from '../../../../test/create-test-stack';
import { renderApp } from '../../../../test/render-app';
import { seedPayment, seedPlan } from '../../../../test/seed-costs';
import { pickDate, selectMenuItem } from '../../../../test/system-controls';
import { pressButton, pressCheckbox, pressRadio } from '../../../../test/user-actions';

const MS_PER_HOUR = 3_600_000;

/** Acme pays 20.00 monthly from November 12; Blog has 7.00 of usage on January 2. */
async function renderCosts(blogCurrency = 'USD') {
  const { context, database, projectServiceId } = await createStackContext();
  const blog = await createTestStack(database, 'Blog');
  await seedPlan(database, projectServiceId);
  await seedPayment(database, blog.projectServiceId, { kind: 'usage', currency: blogCurrency });
  return { ...(await renderApp({ context, path: '/costs' })), blog };
}

test('offers to add a plan when there are no costs', async () => {
  const { context } = await createStackContext();
  const app = await renderApp({ context, path: '/costs' });

  await pressButton('Add a plan');

  expect(app.getPathname()).toBe('/sheets/plan');
});

test('splits the total into paid and estimated', async () => {
  await renderCosts();

  expect(await screen.findByText('$7.00 paid')).toBeOnTheScreen();
  expect(screen.getByText('$20.00 estimated')).toBeOnTheScreen();
});

test('counts this year from January 1', async () => {
  await renderCosts();

  await pressRadio('This year');

  expect(await findTotal('$7.00')).toBeOnTheScreen();
  expect(screen.getByText('Jan 1 – Jan 11, 2027')).toBeOnTheScreen();
});

test('moves the end of a custom range when the start passes it', async () => {
  await renderCosts();
  await pressRadio('Custom');

  await pickDate('From', '2027-03-01');

  expect(await screen.findAllByText('Mar 1, 2027')).not.toHaveLength(0);
  expect(await findTotal('$0.00')).toBeOnTheScreen();
});

test('shows the month of a tapped bar', async () => {
  await renderCosts();

  await pressCheckbox(/^December 2026/);

  expect(await findTotal('$20.00')).toBeOnTheScreen();
  expect(screen.getByText('Dec 12 – Dec 31, 2026')).toBeOnTheScreen();
});

test('pages the chart of a range longer than 12 months', async () => {
  await renderCosts();
  await pressRadio('Custom');
  await pickDate('From', '2025-12-01');

  await pressButton('Earlier months');

  expect(screen.getByRole('checkbox', { name: /^December 2025/ })).toBeOnTheScreen();
});

test('shows one total per currency and names the currency of the chart', async () => {
  await renderCosts('JPY');

  expect(await findTotal('$20.00')).toBeOnTheScreen();
  await pressButton(/Total in JPY/);

  expect(await findTotal('¥700')).toBeOnTheScreen();
  expect(screen.getByText(/^The chart and breakdown show JPY/)).toBeOnTheScreen();
});

test('opens the charges of a breakdown row', async () => {
  await renderCosts();
  await selectMenuItem('By service', 'By project');

  await pressButton('Blog, $7.00, 26% of the total');

  expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Vercel.* · / })).toHaveAccessibleName(
    /Jan 2 · Blog.*\$7\.00.*Usage/,
  );
});

test('resets the project filter when its project is deleted elsewhere', async () => {
  const { database, blog } = await renderCosts();
  await selectMenuItem('Project: All projects', 'Blog');
  await findTotal('$7.00');

  await act(() => deleteProject(database, blog.projectId));

  expect(await screen.findByRole('button', { name: 'Project: All projects' })).toBeOnTheScreen();
  expect(await findTotal('$20.00')).toBeOnTheScreen();
});

test('moves the range at midnight', async () => {
  const { dependencies } = await renderCosts();
  await findTotal('$27.00');

  dependencies.clock.advance(12 * MS_PER_HOUR);
  await act(() => jest.advanceTimersByTimeAsync(12 * MS_PER_HOUR));

  expect(await screen.findByText('Dec 13, 2026 – Jan 12, 2027')).toBeOnTheScreen();
});

test('shows the last 30 days for a charges link with invalid parameters', async () => {
  const { context, database, projectServiceId } = await createStackContext();
  await seedPlan(database, projectServiceId);

  await renderApp({ context, path: '/costs/charges?start=soon&end=2027-02-30&dimension=color' });

  expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});
