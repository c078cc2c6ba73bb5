import type { ReactNode } from 'react';

import type { AppDependencies } from '@/platform/app-dependencies';
import { DependenciesContext } from '@/platform/dependencies-context';
import { UiProvider } from '@/ui';
import { SystemControlsContext, type SystemControls } from '@/ui/system-controls/system-controls';

import { StartupGate } from './startup-gate';

export interface AppProvidersProps {
  dependencies: AppDependencies;
  controls: SystemControls;
  children?: ReactNode;
}

export function AppProviders({ dependencies, controls, children }: AppProvidersProps) {
  return (
    <DependenciesContext value={dependencies}>
      <SystemControlsContext value={controls}>
        <UiProvider>
          <StartupGate>{children}</StartupGate>
        </UiProvider>
      </SystemControlsContext>
    </DependenciesContext>
  );
}
