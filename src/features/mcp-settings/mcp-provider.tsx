import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';

import { updateSettings } from '@/db/repositories/settings';
import { useSettings } from '@/db/use-settings';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import { createRouter } from '@/mcp/create-router';
import { createServerController, type ServerStatus } from '@/mcp/server-controller';
import { useOperationContext } from '@/operations/operation-context';
import { createRequiredContext } from '@/platform/required-context';

const [ServerStatusContext, useServerStatus] =
  createRequiredContext<ServerStatus>('ServerStatusContext');

export { useServerStatus };

export function isServerEnabled({ mcpEnabled, entitlement }: Settings): boolean {
  return mcpEnabled && entitlement === 'pro';
}

/** Runs the MCP server while it is switched on and the user has Pro. */
export function McpProvider({ children }: { children: ReactNode }) {
  const context = useOperationContext();
  const settingsQuery = useSettings();
  const settings = settingsQuery.status === 'success' ? settingsQuery.data : DEFAULT_SETTINGS;
  const [status, setStatus] = useState<ServerStatus>({ state: 'stopped' });

  const controller = useMemo(
    () =>
      createServerController({
        dependencies: context.dependencies,
        routeRequest: createRouter(context),
        onStatusChange: setStatus,
      }),
    [context],
  );

  const isEnabled = isServerEnabled(settings);
  const getSavedPort = useEffectEvent(() => settings.mcpPort);
  useEffect(() => {
    if (!isEnabled) return;
    void controller.enableServer(getSavedPort());
    return () => void controller.disableServer();
  }, [controller, isEnabled]);

  const boundPort = status.state === 'running' ? status.address.port : null;
  useEffect(() => {
    if (boundPort === null) return;
    // If this fails, the next launch starts from the earlier port and shows the one that it gets.
    updateSettings(context.database, { mcpPort: boundPort }).catch(() => undefined);
  }, [context, boundPort]);

  return <ServerStatusContext value={status}>{children}</ServerStatusContext>;
}
