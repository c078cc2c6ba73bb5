import type { TileColor } from '@/ui';

/** Capitalizes the two default names, and leaves the user's own as typed. */
export function formatEnvironmentName(name: string): string {
  if (name === 'production') return 'Production';
  return name === 'staging' ? 'Staging' : name;
}

export function getEnvironmentAppearance(name: string): { color: TileColor } {
  if (name === 'production') return { color: 'green' };
  return { color: name === 'staging' ? 'amber' : 'blue' };
}
