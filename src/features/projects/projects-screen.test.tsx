import { screen } from '@testing-library/react-native';

import * as summaries from '@/operations/projects/load-project-summaries';

import { createTestContext } from '../../../test/create-test-context';
import { createTestStack } from '../../../test/create-test-stack';
import { renderApp } from '../../../test/render-app';
import { seedPlan } from '../../../test/seed-costs';
import { enterText, pressButton } from '../../../test/user-actions';

async function openProjects() {
  const context = await createTestContext();
  const { projectServiceId } = await createTestStack(context.database, 'Acme');
  await createTestStack(context.database, 'Globex');
  await seedPlan(context.database, projectServiceId, { amountMinor: 9000, period: 'year' });
  await seedPlan(context.database, projectServiceId, { amountMinor: 1000 });
  await renderApp({ context });
}

test('shows 90.00 yearly plus 10.00 monthly as 17.50 per month', async () => {
  await openProjects();
  expect(
    await screen.findByRole('button', { name: /Acme \$17\.50 per month 1 service/ }),
  ).toBeOnTheScreen();
});

test('keeps the search field mounted when results replace the cards', async () => {
  await openProjects();
  const searchField = await screen.findByLabelText('Search');
  await enterText('Search', 'glo');
  expect(screen.getByLabelText('Search')).toBe(searchField);
});

test('shows the cards again when the search is cleared', async () => {
  await openProjects();
  await enterText('Search', 'nothing like this');
  await screen.findByText('No results');
  await pressButton('Clear search');
  expect(await screen.findByRole('button', { name: /Globex No costs/ })).toBeOnTheScreen();
});

test('loads the projects on Retry after a failed read', async () => {
  jest.spyOn(summaries, 'loadProjectSummaries').mockRejectedValueOnce(new Error('disk I/O error'));
  await openProjects();
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: /Globex No costs/ })).toBeOnTheScreen();
});
