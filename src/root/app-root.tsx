import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders, type AppProvidersProps } from './app-providers';

const routeContext = require.context('../../app', true, /\.tsx$/);

// The splash screen stays until the database is open.
void preventAutoHideAsync();

/** `children` render above the screens, inside every provider. */
export function AppRoot({ children, ...providerProps }: AppProvidersProps) {
  return (
    <AppProviders {...providerProps}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
