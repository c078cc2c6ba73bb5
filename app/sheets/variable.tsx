import { useLocalSearchParams } from 'expo-router';

import { VariableEditorScreen } from '@/features/environments/editor/variable-editor-screen';

export default function VariableRoute() {
  const { variableId, environmentId, envGroupId, projectServiceId } = useLocalSearchParams<{
    variableId?: string;
    environmentId?: string;
    envGroupId?: string;
    projectServiceId?: string;
  }>();
  return (
    <VariableEditorScreen
      variableId={variableId}
      environmentId={environmentId}
      envGroupId={envGroupId}
      projectServiceId={projectServiceId}
    />
  );
}
