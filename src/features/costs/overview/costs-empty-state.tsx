import { useRouter } from 'expo-router';

import { EmptyState } from '@/ui';

import { getPaymentEditorRoute, getPlanEditorRoute } from '../cost-routes';

export function CostsEmptyState({ hasServices }: { hasServices: boolean }) {
  const router = useRouter();
  return hasServices ? (
    <EmptyState
      icon="chart"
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
      icon="chart"
      title="No costs yet"
      message="Add a service to a project, then track what it costs here."
      action={{ label: 'Go to Projects', onPress: () => router.navigate('/projects') }}
    />
  );
}
