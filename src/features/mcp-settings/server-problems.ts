import type { ServerStatus } from '@/mcp/server-controller';
import type { IconName } from '@/ui';

type ProblemState = Exclude<ServerStatus['state'], 'running' | 'stopped'>;

/** Why a server that is switched on is not running, and what to do about it. */
export const SERVER_PROBLEMS: Record<
  ProblemState,
  { icon: IconName; title: string; advice: string }
> = {
  noWifi: {
    icon: 'wifiOff',
    title: 'Not on Wi-Fi',
    advice: 'Join the same Wi-Fi network as your computer. The server starts by itself.',
  },
  permissionDenied: {
    icon: 'lock',
    title: 'No local network access',
    advice: 'Allow Stacktally to reach nearby devices in system settings.',
  },
  failed: {
    icon: 'warning',
    title: 'Couldn’t start',
    advice: 'Stacktally couldn’t open a port on this network. It tries again every few seconds.',
  },
};
