import type { IconName } from '../primitives/icon-symbols';

export const HOME_ROUTE = '/projects';

export const TABS_ROUTE_NAME = '(tabs)';

export const TABS: readonly { name: string; label: string; icon: IconName }[] = [
  { name: 'projects', label: 'Projects', icon: 'layers' },
  { name: 'credentials', label: 'Credentials', icon: 'key' },
  { name: 'costs', label: 'Costs', icon: 'chart' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

export function isSheetRoute(routeName: string): boolean {
  return routeName.startsWith('sheets/');
}
