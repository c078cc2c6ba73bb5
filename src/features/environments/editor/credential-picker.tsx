import { useMemo } from 'react';

import { useQuery } from '@/db/use-query';
import { listCredentialSummaries } from '@/operations/credentials/load-credentials';
import { ModalSheet, PickerSheet, QueryView } from '@/ui';

const TITLE = 'Link a credential';

interface CredentialPickerProps {
  value: string | null;
  onChange: (credential: { id: string; name: string }) => void;
  onClose: () => void;
}

/** Lists credentials by name. The caller passes the credentials lock first. */
export function CredentialPicker({ value, onChange, onClose }: CredentialPickerProps) {
  const query = useQuery(listCredentialSummaries);
  const credentials = query.status === 'success' ? query.data : null;
  const options = useMemo(
    () =>
      credentials?.map(({ id, name, projectName, tags }) => ({
        value: id,
        label: name,
        subtitle: [projectName, ...tags].filter(Boolean).join(' · '),
      })),
    [credentials],
  );

  if (query.status === 'loading') return null;
  if (!options) {
    return (
      <ModalSheet title={TITLE} onClose={onClose}>
        <QueryView query={query}>{() => null}</QueryView>
      </ModalSheet>
    );
  }
  return (
    <PickerSheet
      title={TITLE}
      options={options}
      value={value}
      emptyMessage="Enter a value and turn on Store encrypted to create your first credential."
      onChange={(credentialId) => {
        const credential = credentials?.find(({ id }) => id === credentialId);
        if (credential) onChange(credential);
      }}
      onClose={onClose}
    />
  );
}
