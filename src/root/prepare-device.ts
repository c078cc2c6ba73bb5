import type { OperationContext } from '@/operations/operation-context';
import { loadWipeRequest, wipeDevice } from '@/operations/wipe/wipe-device';

/** Runs before any feature starts: carries out a requested wipe and deletes leftover exports. */
export async function prepareDevice(context: OperationContext): Promise<{ wasWiped: boolean }> {
  const wipeRequest = await loadWipeRequest(context.dependencies);
  if (wipeRequest) await wipeDevice(context);
  await context.dependencies.fileSharing.deleteTemporaryFiles();
  return { wasWiped: wipeRequest !== null };
}
