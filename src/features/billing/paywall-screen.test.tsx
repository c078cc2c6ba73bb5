import { screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/create-test-context';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

async function openPaywall(billingState = {}) {
  const context = await createTestContext();
  Object.assign(context.dependencies.billing, billingState);
  const app = await renderApp({ context, path: '/settings' });
  await pressButton(/Stacktally Pro/);
  return app;
}

test('shows Pro as active after a purchase', async () => {
  await openPaywall();
  await pressButton('Unlock Pro · $19.99');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test.each([
  ['failed', /didn’t go through/],
  ['pending', /waiting for approval/],
])('explains a %s purchase', async (purchaseResult, expectedMessage) => {
  await openPaywall({ purchaseResult });
  await pressButton('Unlock Pro · $19.99');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('loads the price on Retry after the store was unreachable', async () => {
  const { dependencies } = await openPaywall({ isReachable: false });
  await screen.findByText(/Couldn’t reach the store/);
  dependencies.billing.isReachable = true;
  await pressButton('Retry');
  expect(await screen.findByText('Unlock Pro · $19.99')).toBeOnTheScreen();
});

test('says when there is no purchase to restore', async () => {
  await openPaywall();
  await pressButton('Restore purchase');
  expect(await screen.findByText(/no Pro purchase to restore/)).toBeOnTheScreen();
});

test('names the limit and says that Pro is a single purchase', async () => {
  await renderApp({ path: '/sheets/paywall?reason=projects' });
  expect(
    await screen.findByText('The free plan holds 2 projects. One purchase. No subscription.'),
  ).toBeOnTheScreen();
});
