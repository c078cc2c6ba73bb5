import { useDatabase } from '@/db/database-context';
import { needsUploadConsent } from '@/sync/account';
import { revokeToken, type Session } from '@/sync/session';
import { showToast, useCloseScreen, useConfirm } from '@/ui';

import { useSyncEngine } from '../sync-context';

/** Returns a function that turns sync on with a verified session and closes the sheet. */
export function useCompleteSignIn(): (session: Session) => Promise<void> {
  const database = useDatabase();
  const engine = useSyncEngine();
  const confirm = useConfirm();
  const closeScreen = useCloseScreen();

  function confirmUpload({ email }: Session): Promise<boolean> {
    return confirm({
      title: 'Upload this device’s data?',
      message: `It was synced with a different account before. Continuing adds all of it to ${email}.`,
      confirmLabel: 'Upload',
    });
  }

  return async (session) => {
    if ((await needsUploadConsent(database, session)) && !(await confirmUpload(session))) {
      void revokeToken(engine.api, session.token);
    } else {
      await engine.signIn(session);
      showToast('Cloud sync is on.');
    }
    closeScreen();
  };
}
