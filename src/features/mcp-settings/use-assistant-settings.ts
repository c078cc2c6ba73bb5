import { updateSettings } from '@/db/repositories/settings';
import { useDatabase } from '@/db/database-context';
import type { Settings } from '@/domain/records/settings';
import { usePaywall } from '@/features/billing/use-paywall';
import { showErrorToast } from '@/ui';

export function useAssistantSettings() {
  const database = useDatabase();
  const { requirePro } = usePaywall();

  function saveSettings(changes: Partial<Settings>): Promise<void> {
    return updateSettings(database, changes).catch(showErrorToast);
  }

  return {
    /** Switching on shows the paywall first when the user does not have Pro. */
    async setServerEnabled(mcpEnabled: boolean): Promise<void> {
      if (!mcpEnabled || (await requirePro())) await saveSettings({ mcpEnabled });
    },
    setCredentialAccess: (aiCredentialAccessGlobal: boolean) =>
      saveSettings({ aiCredentialAccessGlobal }),
  };
}
