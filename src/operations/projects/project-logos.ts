import { listProjects } from '@/db/repositories/projects';
import { hashBytes } from '@/platform/cryptography/hash';

import type { OperationContext } from '../operation-context';

export const LOGO_DIRECTORY = 'logos';
const LOGO_SIDE_PIXELS = 256;

/** Stores the image that the user picks and returns its relative path, or null when cancelled. */
export async function pickLogo({ dependencies }: OperationContext): Promise<string | null> {
  const { filePicker, fileStore, cryptography } = dependencies;
  const bytes = await filePicker.pickImage(LOGO_SIDE_PIXELS);
  if (bytes === null) return null;
  const path = `${LOGO_DIRECTORY}/${await hashBytes(cryptography, bytes)}.png`;
  await fileStore.writeFile(path, bytes);
  return path;
}

/** Deletes the logos of deleted projects, replaced logos, and those picked but never saved. */
export async function deleteUnusedLogos({ database, dependencies }: OperationContext) {
  const storedPaths = await dependencies.fileStore.listFiles(LOGO_DIRECTORY);
  const usedPaths = new Set((await listProjects(database)).map(({ logoUri }) => logoUri));
  for (const path of storedPaths) {
    if (!usedPaths.has(path)) await dependencies.fileStore.deleteFile(path);
  }
}
