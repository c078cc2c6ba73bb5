import { FeatureProviders } from '@/root/feature-providers';
import { RootLayout } from '@/ui/navigation/layouts';

export { ErrorBoundaryView as ErrorBoundary } from '@/ui';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootRoute() {
  return (
    <FeatureProviders>
      <RootLayout />
    </FeatureProviders>
  );
}
