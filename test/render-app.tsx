import { renderRouter, waitFor } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';

import { useDatabase } from '@/db/database-context';
import type { Database } from '@/db/database';
import { AppProviders } from '@/root/app-providers';
import { deviceControls } from '@/ui/system-controls/device-controls';

import { createTestContext, type TestContext } from './create-test-context';

interface RenderAppOptions {
  /** A device whose data the test has prepared. The default is a fresh install. */
  context?: TestContext;
  path?: string;
}

/**
 * Launches the whole app with the phone's system controls and Jest's fake timers. Screens follow
 * writes made through the returned `context`.
 */
export async function renderApp({ context, path = '/' }: RenderAppOptions = {}) {
  const { dependencies } = context ?? (await createTestContext());
  const reportDatabase = jest.fn<void, [Database]>();

  function DatabaseReporter() {
    const database = useDatabase();
    useEffect(() => reportDatabase(database), [database]);
    return null;
  }

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders dependencies={dependencies} controls={deviceControls}>
        {children}
        <DatabaseReporter />
      </AppProviders>
    );
  }

  const view = await renderRouter('./app', { initialUrl: path, wrapper: Wrapper });
  const database = await waitFor(() => {
    const [reportedDatabase] = reportDatabase.mock.lastCall ?? [];
    if (!reportedDatabase) throw new Error('The app has not opened its database');
    return reportedDatabase;
  });
  return {
    context: { database, dependencies },
    database,
    dependencies,
    getPathname: view.getPathname,
    unmount: view.unmount,
  };
}
