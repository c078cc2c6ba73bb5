import { useLocalSearchParams } from 'expo-router';

import { NewProjectScreen } from '@/features/projects/editor/new-project-screen';

export default function NewProjectRoute() {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  return <NewProjectScreen initialTemplateId={templateId} />;
}
