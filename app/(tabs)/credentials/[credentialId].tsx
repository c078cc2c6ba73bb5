import { useLocalSearchParams } from 'expo-router';

import { CredentialDetailScreen } from '@/features/credentials/detail/credential-detail-screen';

export default function CredentialRoute() {
  const { credentialId, highlightedVariableId } = useLocalSearchParams<{
    credentialId: string;
    highlightedVariableId?: string;
  }>();
  return (
    <CredentialDetailScreen
      credentialId={credentialId}
      highlightedVariableId={highlightedVariableId}
    />
  );
}
