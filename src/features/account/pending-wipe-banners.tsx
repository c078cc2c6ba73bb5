import { router } from 'expo-router';

import { Banner, showErrorToast, useAlert } from '@/ui';

import { useSyncEngine, useSyncSnapshot } from './sync-context';

/** One banner for each account whose cloud copy a wipe has not reached yet. */
export function PendingWipeBanners() {
  const engine = useSyncEngine();
  const { pendingWipes } = useSyncSnapshot();
  const showAlert = useAlert();

  async function offerSignIn(accountId: string, email: string): Promise<void> {
    const buttonIndex = await showAlert({
      title: 'Finish deleting the cloud copy?',
      message: `Signing in as ${email} deletes everything that account has in the cloud.`,
      buttons: [
        { label: 'Cancel', style: 'cancel' },
        { label: 'Keep cloud copy', style: 'default' },
        { label: 'Sign in and delete', style: 'destructive' },
      ],
    });
    if (buttonIndex === 1) await engine.cancelCloudWipe(accountId);
    if (buttonIndex === 2) router.push('/sheets/sign-in');
  }

  return pendingWipes.map(({ accountId, email, needsSignIn }) => (
    <Banner
      key={accountId}
      title="Cloud copy still to be deleted"
      message={
        needsSignIn
          ? `The session for ${email} ended before its cloud copy was deleted.`
          : `The cloud copy for ${email} will be deleted as soon as the server can be reached.`
      }
      action={
        needsSignIn
          ? {
              label: 'Finish deleting',
              onPress: () => void offerSignIn(accountId, email).catch(showErrorToast),
            }
          : { label: 'Try now', onPress: engine.syncNow }
      }
    />
  ));
}
