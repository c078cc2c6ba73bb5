import { deleteCredentialVersion } from '@/db/repositories/credential-values';
import type { CredentialVersion } from '@/domain/credentials/credential-versions';
import { restoreCredentialVersion } from '@/operations/credentials/save-credential';
import { useOperationContext } from '@/operations/operation-context';
import { Row, showErrorToast, showToast, Text, useConfirm, type MenuItem } from '@/ui';

import { MaskedValue } from '../masked-value';
import { formatInstant } from '@/domain/dates/format-instant';
import { useSecretValue } from './use-secret-value';

interface PreviousValueRowProps {
  credentialId: string;
  version: CredentialVersion;
}

export function PreviousValueRow({ credentialId, version }: PreviousValueRowProps) {
  const context = useOperationContext();
  const confirm = useConfirm();
  const { state, retry, toggleReveal, copyValue } = useSecretValue(version);

  async function restoreVersion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Restore this value?',
      message: 'The current value moves to Previous values.',
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;
    await restoreCredentialVersion(context, credentialId, version);
    showToast('Value restored');
  }

  async function deleteVersion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this previous value?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteCredentialVersion(context.database, credentialId, version.version);
  }

  function listReadActions(): MenuItem[] {
    if (state.status === 'unreadable') {
      return state.canRetry ? [{ label: 'Retry', icon: 'refresh', onSelect: retry }] : [];
    }
    return [
      state.status === 'revealed'
        ? { label: 'Hide', icon: 'eyeOff', onSelect: toggleReveal }
        : { label: 'Reveal', icon: 'eye', onSelect: toggleReveal },
      { label: 'Copy', icon: 'copy', onSelect: copyValue },
      {
        label: 'Restore',
        icon: 'restore',
        onSelect: () => void restoreVersion().catch(showErrorToast),
      },
    ];
  }

  function renderValue() {
    if (state.status === 'unreadable') return state.message;
    if (state.status === 'masked') return <MaskedValue isSecondary />;
    return (
      <Text variant="footnote" isMonospace>
        {state.plaintext}
      </Text>
    );
  }

  return (
    <Row
      title={formatInstant(version.version, context.dependencies.localization.locale)}
      subtitle={renderValue()}
      menuItems={[
        ...listReadActions(),
        {
          label: 'Delete',
          icon: 'delete',
          isDestructive: true,
          onSelect: () => void deleteVersion().catch(showErrorToast),
        },
      ]}
    />
  );
}
