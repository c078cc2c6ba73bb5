import type { OperationContext } from '@/operations/operation-context';
import { deleteUnusedLogos } from '@/operations/projects/project-logos';
import { loadWipeRequest, wipeDevice } from '@/operations/wipe/wipe-device';
import { recordPendingCloudWipe } from '@/sync/pending-cloud-wipe';

export type WipeOutcome = 'not-requested' | 'complete' | 'cloud-keys-remain';

/** Runs before any feature starts: deletes leftover files and carries out a requested wipe. */
export async function prepareDevice(context: OperationContext): Promise<WipeOutcome> {
  const { dependencies } = context;
  const wipeRequest = await loadWipeRequest(dependencies);
  if (!wipeRequest) {
    await dependencies.fileSharing.deleteTemporaryFiles();
    await deleteUnusedLogos(context);
    return 'not-requested';
  }

  let outcome: WipeOutcome = 'complete';
  if (wipeRequest.includesCloudCopy) {
    await recordPendingCloudWipe(context);
    // A device with no cloud keychain must still be able to erase itself.
    await dependencies.cloudKeyStore.deleteAllKeys().catch(() => (outcome = 'cloud-keys-remain'));
  }
  await wipeDevice(context);
  return outcome;
}
