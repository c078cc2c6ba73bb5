import { useRouter } from 'expo-router';

import { EmptyState, Screen } from '@/ui';

export function ProjectsScreen() {
  const router = useRouter();
  const openNewProject = () => router.push('/sheets/new-project');
  return (
    <Screen
      title="Projects"
      titleStyle="large"
      actions={[{ label: 'New project', icon: 'add', onPress: openNewProject }]}
    >
      <EmptyState
        icon="layers"
        title="No projects yet"
        message="Keep each project’s services, secrets and monthly spend in one place."
        action={{ label: 'Template', onPress: openNewProject }}
        secondaryAction={{ label: 'Blank', onPress: openNewProject }}
      />
    </Screen>
  );
}
