import { createContext, use, type ReactNode } from 'react';

import { listProjects } from '@/db/repositories/projects';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { tileColors, type TileColor } from '@/ui';

import { assignAvatarColors, selectAvatarColor } from './assign-avatar-colors';

const AvatarColorsContext = createContext<Map<string, TileColor> | null>(null);

async function loadAvatarColors(executor: SqlExecutor) {
  const projects = await listProjects(executor);
  projects.sort((first, second) => first.createdAt - second.createdAt);
  return assignAvatarColors(projects.map(({ name }) => name));
}

export function AvatarColorsProvider({ children }: { children: ReactNode }) {
  const query = useQuery(loadAvatarColors);
  const colorsByName = query.status === 'success' ? query.data : null;
  return <AvatarColorsContext value={colorsByName}>{children}</AvatarColorsContext>;
}

export function useAvatarColor(projectName: string): string {
  return tileColors[use(AvatarColorsContext)?.get(projectName) ?? selectAvatarColor(projectName)];
}
