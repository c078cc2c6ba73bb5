import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { findBuiltInService } from '@/domain/catalog/catalog';
import { PROJECT_TEMPLATE_IDS } from '@/domain/catalog/project-templates';
import { useSyncSnapshot } from '@/features/account/sync-context';
import { ServiceLogo } from '@/features/catalog/service-logo';
import { useDependencies } from '@/platform/dependencies-context';
import { Button, EmptyState, spacing, StateIcon } from '@/ui';

const LOGO_POSITIONS = [
  { serviceId: 'stripe', size: 40, left: 44, top: 0 },
  { serviceId: 'supabase', size: 42, left: 172, top: 6 },
  { serviceId: 'postgresql', size: 44, left: 0, top: 60 },
  { serviceId: 'cloudflare', size: 40, left: 218, top: 70 },
  { serviceId: 'go', size: 36, left: 38, top: 128 },
  { serviceId: 'redis', size: 36, left: 178, top: 134 },
];

function StackIllustration() {
  return (
    <View style={styles.illustration}>
      <StateIcon icon="layers" />
      {LOGO_POSITIONS.map(({ serviceId, size, left, top }) => {
        const service = findBuiltInService(serviceId);
        return (
          <View key={serviceId} style={[styles.logo, { left, top }]}>
            {service && <ServiceLogo service={service} size={size} />}
          </View>
        );
      })}
    </View>
  );
}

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
        illustration={<StackIllustration />}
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
  illustration: { width: 258, height: 170, alignItems: 'center', justifyContent: 'center' },
  existingData: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
  logo: { position: 'absolute' },
});
