import { useSettings } from '@/db/use-settings';
import type { ServerStatus } from '@/mcp/server-controller';
import { useDependencies } from '@/platform/dependencies-context';
import { EmptyState, QueryView, showErrorToast, SkeletonRows } from '@/ui';

import { isServerEnabled } from './mcp-provider';
import { SERVER_PROBLEMS } from './server-problems';
import { useAssistantSettings } from './use-assistant-settings';

export function ServerUnavailableState({
  state,
}: {
  state: Exclude<ServerStatus['state'], 'running'>;
}) {
  const { linkOpener } = useDependencies();
  const settingsQuery = useSettings();
  const { setServerEnabled } = useAssistantSettings();

  if (state !== 'stopped') {
    const { icon, title, advice } = SERVER_PROBLEMS[state];
    const settingsAction = {
      label: 'Open system settings',
      onPress: () => linkOpener.openSystemSettings().catch(showErrorToast),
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

  return (
    <QueryView query={settingsQuery}>
      {(settings) =>
        isServerEnabled(settings) ? (
          <SkeletonRows rowCount={2} />
        ) : (
          <EmptyState
            icon="broadcast"
            title="The server is off"
            message="Your assistant connects to this phone over Wi-Fi. Turn the MCP server on to pair it."
            action={{ label: 'Turn on server', onPress: () => setServerEnabled(true) }}
          />
        )
      }
    </QueryView>
  );
}
