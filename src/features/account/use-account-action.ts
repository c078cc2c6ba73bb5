import { UserFacingError } from '@/domain/errors';
import { useSave } from '@/ui';

import { getAccountErrorMessage } from './account-errors';

/** `useSave` for an action that calls the sync server. */
export function useAccountAction() {
  const { runSave, isSaving, errorMessage } = useSave();

  function runAction(action: () => Promise<void>): Promise<void> {
    return runSave(() =>
      action().catch((error: unknown) => {
        throw new UserFacingError(getAccountErrorMessage(error));
      }),
    );
  }

  return { runAction, isRunning: isSaving, errorMessage };
}
