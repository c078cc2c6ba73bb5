import { useRouter } from 'expo-router';

import { listMcpClients } from '@/db/repositories/mcp-clients';
import { getSettings } from '@/db/repositories/settings';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { useOpenSystemSettings } from '@/features/settings/use-open-system-settings';
import { QuerySection, Row, Section, SwitchRow } from '@/ui';

import { useServerStatus } from './mcp-provider';
import { ServerStatusLine } from './server-status-line';
import { useAssistantSettings } from './use-assistant-settings';

const ACCESS_NOTE =
  'With credential access, assistants see names, tags and expiry dates. Never a value.';
const RUNNING_NOTE = 'The server runs while Stacktally is open, and keeps the screen awake.';

async function loadSection(executor: SqlExecutor) {
  return {
    settings: await getSettings(executor),
    clientCount: (await listMcpClients(executor)).length,
  };
}

export function McpSettingsSection() {
  const router = useRouter();
  const openSystemSettings = useOpenSystemSettings();
  const query = useQuery(loadSection);
  const status = useServerStatus();
  const isOn = status.state !== 'off';
  const { setServerEnabled, setCredentialAccess } = useAssistantSettings();

  return (
    <QuerySection title="Assistant" query={query}>
      {({ settings, clientCount }) => (
        <Section title="Assistant" footer={isOn ? `${RUNNING_NOTE} ${ACCESS_NOTE}` : ACCESS_NOTE}>
          <SwitchRow
            title="MCP server"
            subtitle={isOn ? <ServerStatusLine status={status} /> : undefined}
            icon="broadcast"
            iconColor="blue"
            badge={settings.entitlement === 'pro' ? undefined : { label: 'Pro' }}
            value={isOn}
            onChange={setServerEnabled}
          />
          {status.state === 'permissionDenied' && (
            <Row
              title="Allow in system settings"
              titleColor="accent"
              icon="settings"
              onPress={openSystemSettings}
            />
          )}
          <SwitchRow
            title="Credential access"
            icon="key"
            iconColor="amber"
            value={settings.aiCredentialAccessGlobal}
            onChange={setCredentialAccess}
          />
          <Row
            title="Paired clients"
            icon="laptop"
            value={String(clientCount)}
            hasChevron
            onPress={() => router.navigate('/settings/clients')}
          />
          <Row
            title="Pair client"
            titleColor="accent"
            icon="qrCode"
            iconColor="indigo"
            onPress={() => router.navigate('/sheets/pair-client')}
          />
        </Section>
      )}
    </QuerySection>
  );
}
