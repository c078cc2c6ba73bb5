import { useOpenSystemSettings } from '@/features/settings/use-open-system-settings';
import { EmptyState, SkeletonRows } from '@/ui';

import type { DisplayedStatus } from './mcp-provider';
import { SERVER_PROBLEMS } from './server-problems';
import { useAssistantSettings } from './use-assistant-settings';

export function ServerUnavailableState({
  state,
}: {
  state: Exclude<DisplayedStatus['state'], 'running'>;
}) {
  const openSystemSettings = useOpenSystemSettings();
  const { setServerEnabled } = useAssistantSettings();

  if (state === 'starting') return <SkeletonRows rowCount={2} />;
  if (state === 'off') {
    return (
      <EmptyState
        icon="broadcast"
        title="The server is off"
        message="Your assistant connects to this phone over Wi-Fi. Turn the MCP server on to pair it."
        action={{ label: 'Turn on server', onPress: () => setServerEnabled(true) }}
      />
    );
  }

  const { icon, title, advice } = SERVER_PROBLEMS[state];
  const settingsAction = {
    label: 'Open system settings',
    onPress: openSystemSettings,
  };
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={advice}
      action={state === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}
