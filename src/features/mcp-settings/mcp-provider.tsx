import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';

import { updateSettings } from '@/db/repositories/settings';
import { useSettings } from '@/db/use-settings';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { createRouter } from '@/mcp/create-router';
import { createServerController, type ServerStatus } from '@/mcp/server-controller';
import { useOperationContext } from '@/operations/operation-context';
import { createRequiredContext } from '@/platform/required-context';

/** `off` follows the switch; `starting` is a server that is switched on and not listening yet. */
export type DisplayedStatus =
  Exclude<ServerStatus, { state: 'stopped' }> | { state: 'off' } | { state: 'starting' };

const OFF: DisplayedStatus = { state: 'off' };
const STARTING: DisplayedStatus = { state: 'starting' };

const [ServerStatusContext, useServerStatus] =
  createRequiredContext<DisplayedStatus>('ServerStatusContext');

export { useServerStatus };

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

  const isEnabled = settings.mcpEnabled && settings.entitlement === 'pro';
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

  const enabledStatus = status.state === 'stopped' ? STARTING : status;
  return (
    <ServerStatusContext value={isEnabled ? enabledStatus : OFF}>{children}</ServerStatusContext>
  );
}
