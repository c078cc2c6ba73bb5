import { useDatabase } from '@/db/database-context';
import { updateSettings } from '@/db/repositories/settings';
import { usePaywall } from '@/features/billing/use-paywall';
import { showErrorToast } from '@/ui';

export function useAssistantSettings() {
  const database = useDatabase();
  const { requirePro } = usePaywall();

  async function saveServerSwitch(mcpEnabled: boolean): Promise<void> {
    if (!mcpEnabled || (await requirePro())) await updateSettings(database, { mcpEnabled });
  }

  return {
    /** Switching on shows the paywall first when the user does not have Pro. */
    setServerEnabled(mcpEnabled: boolean): void {
      saveServerSwitch(mcpEnabled).catch(showErrorToast);
    },
    setCredentialAccess(aiCredentialAccessGlobal: boolean): void {
      updateSettings(database, { aiCredentialAccessGlobal }).catch(showErrorToast);
    },
  };
}
