import { useRouter } from 'expo-router';

import { ServicesIllustration } from '@/features/catalog/services-illustration';
import { EmptyState } from '@/ui';

import { getPaymentEditorRoute, getPlanEditorRoute } from '../cost-routes';

const SERVICE_IDS = ['vercel', 'hetzner', 'digitalocean', 'figma', 'sentry', 'supabase'];

export function CostsEmptyState({ hasServices }: { hasServices: boolean }) {
  const router = useRouter();
  const illustration = <ServicesIllustration icon="chart" serviceIds={SERVICE_IDS} />;
  return hasServices ? (
    <EmptyState
      illustration={illustration}
      title="No costs yet"
      message="Enter a subscription once and it accrues every period."
      action={{ label: 'Add a plan', onPress: () => router.push(getPlanEditorRoute()) }}
      secondaryAction={{
        label: 'Log a one-off',
        onPress: () => router.push(getPaymentEditorRoute()),
      }}
    />
  ) : (
    <EmptyState
      illustration={illustration}
      title="No costs yet"
      message="Add a service to a project, then track what it costs here."
      action={{ label: 'Go to Projects', onPress: () => router.navigate('/projects') }}
    />
  );
}
