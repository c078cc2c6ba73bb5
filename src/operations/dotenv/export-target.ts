import { dotenvTargetSchema, type DotenvTarget } from '@/domain/dotenv/dotenv-target';
import type { Preferences } from '@/platform/storage/key-value-storage';

function getPreferenceKey(projectId: string): string {
  return `dotenv-target/${projectId}`;
}

/** The target of the project's last export that depended on one, or null. */
export async function readExportTarget(
  preferences: Preferences,
  projectId: string,
): Promise<DotenvTarget | null> {
  const storedTarget = await preferences.getItem(getPreferenceKey(projectId));
  return dotenvTargetSchema.safeParse(storedTarget).data ?? null;
}

export function saveExportTarget(
  preferences: Preferences,
  projectId: string,
  target: DotenvTarget,
): Promise<void> {
  return preferences.setItem(getPreferenceKey(projectId), target);
}
