import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PROJECT_TEMPLATE_IDS } from '@/domain/catalog/project-templates';
import { useSyncSnapshot } from '@/features/account/sync-context';
import { ServicesIllustration } from '@/features/catalog/services-illustration';
import { useDependencies } from '@/platform/dependencies-context';
import { Button, EmptyState, spacing } from '@/ui';

const SERVICE_IDS = ['stripe', 'supabase', 'postgresql', 'cloudflare', 'go', 'redis'];

/** The ways to bring in data from another device. */
function ExistingDataButtons() {
  const router = useRouter();
  const { apiBaseUrl } = useDependencies();
  const { hasSession } = useSyncSnapshot();
  return (
    <View style={styles.existingData}>
      {apiBaseUrl !== null && !hasSession && (
        <Button
          label="Sign in to sync"
          variant="plain"
          isCompact
          onPress={() => router.navigate('/sheets/sign-in')}
        />
      )}
      <Button
        label="Restore a backup"
        variant="plain"
        isCompact
        onPress={() => router.navigate('/sheets/restore-backup')}
      />
    </View>
  );
}

export function NoProjectsState() {
  const router = useRouter();
  const [templateId] = PROJECT_TEMPLATE_IDS;
  return (
    <View>
      <EmptyState
        illustration={<ServicesIllustration icon="layers" serviceIds={SERVICE_IDS} />}
        title="No projects yet"
        message="Keep each project’s services, secrets and monthly spend in one place."
        action={{
          label: 'Template',
          onPress: () =>
            router.navigate({ pathname: '/sheets/new-project', params: { templateId } }),
        }}
        secondaryAction={{ label: 'Blank', onPress: () => router.navigate('/sheets/new-project') }}
      />
      <ExistingDataButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  existingData: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
});
