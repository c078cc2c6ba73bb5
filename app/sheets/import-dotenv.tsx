import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/features/environments/import/import-screen';

export default function ImportDotenvRoute() {
  const { environmentId } = useLocalSearchParams<{ environmentId: string }>();
  return <ImportScreen environmentId={environmentId} />;
}
