import { insertProject, listProjects } from '@/db/repositories/projects';
import { getSettings } from '@/db/repositories/settings';

import { createTestContext, type TestContext } from '../../../test/create-test-context';
import { purchasePro, restorePurchase, watchEntitlement } from './entitlement';

async function readEntitlement({ database }: TestContext) {
  await new Promise(setImmediate);
  return (await getSettings(database)).entitlement;
}

test.each([
  ['purchased', 'pro'],
  ['pending', 'free'],
  ['cancelled', 'free'],
  ['failed', 'free'],
] as const)(
  'a %s purchase leaves the entitlement at %s',
  async (purchaseResult, expectedEntitlement) => {
    const context = await createTestContext();
    context.dependencies.billing.purchaseResult = purchaseResult;
    await purchasePro(context);
    expect(await readEntitlement(context)).toBe(expectedEntitlement);
  },
);

test('restores a purchase made on another device', async () => {
  const context = await createTestContext();
  context.dependencies.billing.setEntitlement('pro');
  await restorePurchase(context);
  expect(await readEntitlement(context)).toBe('pro');
});

test('keeps the cached entitlement while the store is unreachable', async () => {
  const context = await createTestContext({ isPro: true });
  context.dependencies.billing.isReachable = false;
  watchEntitlement(context);
  expect(await readEntitlement(context)).toBe('pro');
});

test('grants Pro when a pending purchase is approved', async () => {
  const context = await createTestContext();
  watchEntitlement(context);
  await readEntitlement(context);
  context.dependencies.billing.setEntitlement('pro');
  expect(await readEntitlement(context)).toBe('pro');
});

test('asks the store again on resume', async () => {
  const context = await createTestContext({ isPro: true });
  const { appState, billing } = context.dependencies;
  billing.setEntitlement('free');
  billing.isReachable = false;
  watchEntitlement(context);
  billing.isReachable = true;
  appState.setStatus('background');
  appState.setStatus('active');
  expect(await readEntitlement(context)).toBe('free');
});

test('a refund hides no project', async () => {
  const context = await createTestContext({ isPro: true });
  for (const name of ['A', 'B', 'C']) await insertProject(context.database, { name });
  context.dependencies.billing.setEntitlement('free');
  watchEntitlement(context);
  expect(await readEntitlement(context)).toBe('free');
  expect(await listProjects(context.database)).toHaveLength(3);
});
