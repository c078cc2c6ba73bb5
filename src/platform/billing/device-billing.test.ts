import { requireNativeModule } from 'expo';

import { createTestPresence } from '../../../test/create-test-presence';
import { createDeviceBilling } from './device-billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createFixture(overrides = {}) {
  const store = {
    isOwned: jest.fn().mockResolvedValue(false),
    purchase: jest.fn(),
    addListener: jest.fn(),
    ...overrides,
  };
  jest.mocked(requireNativeModule).mockReturnValue(store);
  return { store, billing: createDeviceBilling(createTestPresence()) };
}

test.each([
  [true, 'pro'],
  [false, 'free'],
])('maps isOwned %s to the entitlement %s', async (isOwned, expectedEntitlement) => {
  const { billing } = createFixture({ isOwned: async () => isOwned });
  expect(await billing.getEntitlement()).toBe(expectedEntitlement);
});

test('purchases the Pro product', async () => {
  const { store, billing } = createFixture();
  await billing.purchasePro();
  expect(store.purchase).toHaveBeenCalledWith('stacktally.pro');
});

test('rejects instead of reporting free when the store is unreachable', async () => {
  const { store, billing } = createFixture();
  store.isOwned.mockRejectedValue(new Error('responseCode 2'));
  await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
});

test('refreshes purchases before it restores', async () => {
  const { store, billing } = createFixture({
    refreshPurchases: async () => store.isOwned.mockResolvedValue(true),
  });
  expect(await billing.restore()).toBe('pro');
});

test('reports the entitlement after a refund event', async () => {
  const { store, billing } = createFixture();
  const entitlement = new Promise((resolve) => billing.subscribe(resolve));
  store.addListener.mock.lastCall[1]();
  expect(await entitlement).toBe('free');
});
