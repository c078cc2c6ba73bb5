import { formatCount } from '@/domain/format-count';
import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import type { SyncSummary } from '@/sync/load-sync-summary';
import { Banner, Row, Section, showToast, useCloseScreen, useConfirm } from '@/ui';

import { useSyncEngine } from './sync-context';
import { useAccountAction } from './use-account-action';

export function AccountActions({ summary: { email, queuedCount } }: { summary: SyncSummary }) {
  const engine = useSyncEngine();
  const confirm = useConfirm();
  const requestUnlock = useRequestUnlock();
  const closeScreen = useCloseScreen();
  const { runAction, isRunning, errorMessage } = useAccountAction();

  async function signOut(): Promise<void> {
    const queueNote =
      queuedCount > 0
        ? ` ${formatCount(queuedCount, 'change')} will sync when you sign in again.`
        : '';
    const message = `Your data stays on this device and in the cloud.${queueNote}`;
    if (!(await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) return;
    await engine.signOut();
    closeScreen();
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `This deletes ${email} and its cloud copy for good, and signs out every device. Data on your devices stays.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await requestUnlock('Confirm to delete your account'))) return;
    await engine.deleteAccount();
    showToast('Your account was deleted.');
    closeScreen();
  }

  return (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Section>
        <Row
          icon="signOut"
          title="Sign out"
          isDisabled={isRunning}
          onPress={() => void runAction(signOut)}
        />
        <Row
          icon="delete"
          iconColor="red"
          title="Delete account"
          titleColor="error"
          isDisabled={isRunning}
          onPress={() => void runAction(deleteAccount)}
        />
      </Section>
    </>
  );
}
