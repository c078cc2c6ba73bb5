import { useDependencies } from '@/platform/dependencies-context';
import { showErrorToast } from '@/ui';

/** Returns a function that opens the app's page in the system's settings, and reports a failure. */
export function useOpenSystemSettings(): () => void {
  const { linkOpener } = useDependencies();
  return () => void linkOpener.openSystemSettings().catch(showErrorToast);
}
