import { FeatureProviders } from '@/root/feature-providers';
import { ErrorBoundaryView } from '@/ui';
import { RootLayout } from '@/ui/navigation/layouts';

export const ErrorBoundary = ErrorBoundaryView;

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorBoundaryView };

export default function RootRoute() {
  return (
    <FeatureProviders>
      <RootLayout />
    </FeatureProviders>
  );
}
