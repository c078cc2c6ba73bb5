import { updateSettings } from '@/db/repositories/settings';

import { createTestEnvironment } from './create-test-environment';
import { renderApp } from './render-app';

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

/** Opens the screen of a production environment that holds `values`, after running `prepare`. */
export async function renderEnvironment(
  values: Record<string, string> = {},
  prepare?: (environment: TestEnvironment) => Promise<unknown>,
) {
  const environment = await createTestEnvironment(values);
  await prepare?.(environment);
  const path = `/projects/environment/${environment.environmentId}`;
  return { ...environment, ...(await renderApp({ context: environment.context, path })) };
}

export function enableLock({ database }: TestEnvironment): Promise<void> {
  return updateSettings(database, { lockCredentials: true });
}
