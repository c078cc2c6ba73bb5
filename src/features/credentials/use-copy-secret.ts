import { useDependencies } from '@/platform/dependencies-context';
import { showToast } from '@/ui';

export const CLIPBOARD_LIFETIME_SECONDS = 60;

/** Returns a function that copies a secret for a limited time and tells the user so. */
export function useCopySecret(): (secret: string) => Promise<void> {
  const { clipboard } = useDependencies();
  return async (secret) => {
    await clipboard.copySecret(secret, CLIPBOARD_LIFETIME_SECONDS * 1000);
    showToast(`Copied. Clears in ${CLIPBOARD_LIFETIME_SECONDS} seconds.`);
  };
}
