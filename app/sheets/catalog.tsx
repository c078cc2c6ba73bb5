import { useLocalSearchParams } from 'expo-router';

import { CatalogPickerScreen } from '@/features/catalog/catalog-picker-screen';

export default function CatalogPickerRoute() {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  return <CatalogPickerScreen projectId={projectId} />;
}
