import { z } from 'zod/v4';

import { eraseDatabase } from '@/db/erase-database';
import type { AppDependencies } from '@/platform/app-dependencies';

import type { OperationContext } from '../operation-context';
import { LOGO_DIRECTORY } from '../projects/project-logos';

const WIPE_REQUEST_KEY = 'wipe-request';

const wipeRequestSchema = z.object({ includesCloudCopy: z.boolean() });

export type WipeRequest = z.infer<typeof wipeRequestSchema>;

/** The request stays stored until `wipeDevice` completes, so a killed wipe resumes at launch. */
export function saveWipeRequest(
  dependencies: AppDependencies,
  request: WipeRequest,
): Promise<void> {
  return dependencies.preferences.setItem(WIPE_REQUEST_KEY, JSON.stringify(request));
}

export async function loadWipeRequest(dependencies: AppDependencies): Promise<WipeRequest | null> {
  const json = await dependencies.preferences.getItem(WIPE_REQUEST_KEY);
  return json === null ? null : wipeRequestSchema.parse(JSON.parse(json));
}

/** Erases everything that the app stores on this device. Every step can be repeated. */
export async function wipeDevice({ database, dependencies }: OperationContext): Promise<void> {
  const { fileSharing, fileStore, keyStore, notifications, preferences, secureStorage } =
    dependencies;

  await keyStore.deleteAllKeys();
  await eraseDatabase(database);
  await secureStorage.removeItem('session');
  for (const path of await fileStore.listFiles(LOGO_DIRECTORY)) await fileStore.deleteFile(path);
  await fileSharing.deleteTemporaryFiles();
  await notifications.clearAll();
  // Last, because it also removes the wipe request.
  await preferences.clear();
}
