import { findProjectService } from '@/db/repositories/project-services';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { DEFAULT_CREDENTIAL_REMINDER_DAYS } from '@/domain/records/credential';
import { loadCredentialDetail } from '@/operations/credentials/load-credentials';
import { QueryScreen } from '@/ui';

import { CredentialEditor } from './credential-editor';
import { getFormValues, type CredentialFormInput } from './credential-form';

interface CredentialEditorScreenProps {
  credentialId?: string;
  /** Preselects the service of a new credential. */
  projectServiceId?: string;
}

async function loadEditorProps(
  executor: SqlExecutor,
  { credentialId, projectServiceId }: CredentialEditorScreenProps,
) {
  if (credentialId !== undefined) {
    const detail = await loadCredentialDetail(executor, credentialId);
    return detail && { detail, defaultValues: getFormValues(detail.credential) };
  }
  const service = projectServiceId ? await findProjectService(executor, projectServiceId) : null;
  const defaultValues: CredentialFormInput = {
    name: '',
    value: '',
    projectId: service?.projectId ?? null,
    projectServiceId: service?.id ?? null,
    tags: [],
    expiresAt: null,
    remindDaysBefore: String(DEFAULT_CREDENTIAL_REMINDER_DAYS),
    aiAccess: true,
  };
  return { defaultValues };
}

export function CredentialEditorScreen(props: CredentialEditorScreenProps) {
  const query = useQuery(loadEditorProps, props);
  return (
    <QueryScreen query={query} recordName="credential" isSheet>
      {(editorProps) => (
        <CredentialEditor key={editorProps.detail?.credential.id} {...editorProps} />
      )}
    </QueryScreen>
  );
}
