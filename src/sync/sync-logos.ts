// The server's file storage can be down while its database works, so a logo never fails a run.

import { deletePendingLogo, listPendingLogos } from '@/db/repositories/pending-logos';
import { listProjects } from '@/db/repositories/projects';
import { hashBytes } from '@/platform/cryptography/hash';

import { ApiError, hasStatus } from './api-error';
import { commitUnlessAborted, throwIfAborted, type AuthorizedRun } from './sync-run';

/** The file is too large, is not an image or is over the quota, and a retry would not help. */
const PERMANENT_REFUSALS = [413, 415, 422];

/** `logoUri` is `logos/<sha256>.<extension>`. */
function getLogoHash(logoUri: string): string {
  return logoUri.slice(logoUri.indexOf('/') + 1, logoUri.lastIndexOf('.'));
}

/** Resolves to false when a logo is left for a later run. */
export async function uploadPendingLogos(run: AuthorizedRun, generation: number): Promise<boolean> {
  for (const logoUri of await listPendingLogos(run.database)) {
    const bytes = await run.dependencies.fileStore.readFile(logoUri);
    try {
      if (bytes) await run.api.uploadFile(run, { sha256: getLogoHash(logoUri), bytes, generation });
    } catch (error) {
      if (!hasStatus(error, ...PERMANENT_REFUSALS)) return false;
    }
    await commitUnlessAborted(run, (transaction) => deletePendingLogo(transaction, logoUri));
  }
  return true;
}

/** Resolves to false when a logo is left for a later run. */
export async function downloadMissingLogos(run: AuthorizedRun): Promise<boolean> {
  let isComplete = true;
  for (const { logoUri } of await listProjects(run.database)) {
    if (logoUri === null || run.dependencies.fileStore.getUri(logoUri) !== null) continue;
    try {
      if (!(await downloadLogo(run, logoUri))) isComplete = false;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // After a 404, where the other device has not uploaded this logo yet, the next can succeed.
      if (error.status !== 404) return false;
      isComplete = false;
    }
  }
  return isComplete;
}

/** Resolves to false when the bytes do not have the expected hash. */
async function downloadLogo(run: AuthorizedRun, logoUri: string): Promise<boolean> {
  const { cryptography, fileStore } = run.dependencies;
  const sha256 = getLogoHash(logoUri);
  const bytes = await run.api.downloadFile(run, sha256);
  if ((await hashBytes(cryptography, bytes)) !== sha256) return false;
  throwIfAborted(run);
  await fileStore.writeFile(logoUri, bytes);
  return true;
}
