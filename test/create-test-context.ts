import { openDatabase } from '@/db/open-database';
import { updateSettings } from '@/db/repositories/settings';

import { createTestDependencies, type TestDependencyOptions } from './create-test-dependencies';

export interface TestContextOptions extends TestDependencyOptions {
  /** Lifts the free tier's limits. */
  isPro?: boolean;
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Creates an `OperationContext` on a new device with an empty database. */
export async function createTestContext({ isPro, ...options }: TestContextOptions = {}) {
  const dependencies = createTestDependencies(options);
  const database = await openDatabase(dependencies);
  if (isPro) {
    dependencies.billing.setEntitlement('pro');
    await updateSettings(database, { entitlement: 'pro' });
  }
  return { database, dependencies };
}
