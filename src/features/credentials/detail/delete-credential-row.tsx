import { useDatabase } from '@/db/database-context';
import { deleteCredential } from '@/db/repositories/credentials';
import { formatCount } from '@/domain/format-count';
import type { CredentialDetail } from '@/operations/credentials/load-credentials';
import { Row, showErrorToast, showToast, useCloseScreen, useConfirm } from '@/ui';

function describeDeletion({ versions, usages }: CredentialDetail): string {
  const previousCount = versions.length - 1;
  const previousValues = formatCount(previousCount, 'previous value');
  const values =
    previousCount > 0 ? `Its value and ${previousValues} are deleted.` : 'Its value is deleted.';
  if (usages.length === 0) return `${values} This can’t be undone.`;
  const variables = usages.length === 1 ? '1 variable uses' : `${usages.length} variables use`;
  return `${values} ${variables} it and will have no value. This can’t be undone.`;
}

export function DeleteCredentialRow({ detail }: { detail: CredentialDetail }) {
  const database = useDatabase();
  const confirm = useConfirm();
  const closeScreen = useCloseScreen();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${detail.credential.name}”?`,
      message: describeDeletion(detail),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCredential(database, detail.credential.id);
    closeScreen();
    showToast('Credential deleted');
  }

  return (
    <Row
      title="Delete credential"
      titleColor="error"
      onPress={() => void confirmAndDelete().catch(showErrorToast)}
    />
  );
}
