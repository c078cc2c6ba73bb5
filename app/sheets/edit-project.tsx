import { useLocalSearchParams } from 'expo-router';

import { EditProjectScreen } from '@/features/projects/editor/edit-project-screen';

export default function EditProjectRoute() {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  return <EditProjectScreen projectId={projectId} />;
}
