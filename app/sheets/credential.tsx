import { useLocalSearchParams } from 'expo-router';

import { CredentialEditorScreen } from '@/features/credentials/editor/credential-editor-screen';

export default function CredentialEditorRoute() {
  const { credentialId, projectServiceId } = useLocalSearchParams<{
    credentialId?: string;
    projectServiceId?: string;
  }>();
  return <CredentialEditorScreen credentialId={credentialId} projectServiceId={projectServiceId} />;
}
