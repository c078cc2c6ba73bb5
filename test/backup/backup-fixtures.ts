import { createConnection } from '@/db/repositories/connections';
import { listCredentialValues } from '@/db/repositories/credential-values';
import { createCustomService } from '@/db/repositories/custom-services';
import { createInstance } from '@/db/repositories/instances';
import { createPayments } from '@/db/repositories/payments';
import { createPlan } from '@/db/repositories/plans';
import { attachServices } from '@/db/repositories/project-services';
import { updateProject } from '@/db/repositories/projects';
import { createVariable } from '@/db/repositories/variables';
import { parseEnvelope } from '@/domain/backup/backup-envelope';
import { groupCredentialVersions } from '@/domain/credentials/credential-versions';
import type { CreatedBackup } from '@/operations/backup/create-backup';
import { openBackup } from '@/operations/backup/open-backup';
import { restoreBackup } from '@/operations/backup/restore-backup';
import { decryptCredentialVersion } from '@/operations/credentials/read-credential-values';
import { createCredential, updateCredential } from '@/operations/credentials/save-credential';
import type { OperationContext } from '@/operations/operation-context';

import { createTestContext } from '../create-test-context';
import { createTestStack } from '../create-test-stack';
import { LOGO_BYTES, LOGO_URI } from '../sync/sync-device';

export const PREVIOUS_VALUE = 'sk_first';
export const CURRENT_VALUE = '\ufeff sk_second\r\n"ключ" 🔑\0';

/** Saves 15 records, of every type, and a logo. The credential has two versions. */
export async function seedEveryRecordType(context: OperationContext) {
  const { database, dependencies } = context;
  const stack = await createTestStack(database);
  const { projectId, projectServiceId, environmentId, envGroupId } = stack;
  await dependencies.fileStore.writeFile(LOGO_URI, LOGO_BYTES);
  await updateProject(database, projectId, {
    logoUri: LOGO_URI,
    tags: ['saas'],
    links: [{ label: 'Site', url: 'https://example.com' }],
  });
  const customService = await createCustomService(database, { name: 'Büro', category: 'other' });
  await attachServices(database, projectId, [customService.id]);

  const credential = await createCredential(context, { name: 'Stripe key', value: PREVIOUS_VALUE });
  await updateCredential(context, credential.id, { value: CURRENT_VALUE });
  const variable = await createVariable(database, { envGroupId, key: 'API_URL', value: 'a "b"\n' });

  const web = await createInstance(database, { environmentId, projectServiceId, name: 'web' });
  const worker = await createInstance(database, { environmentId, name: 'worker' });
  await createConnection(database, { fromInstanceId: web.id, toInstanceId: worker.id });

  const charge = { projectServiceId, amountMinor: 2000, currency: 'USD' };
  const plan = await createPlan(database, { ...charge, period: 'month', startDate: '2026-12-01' });
  await createPayments(database, [
    { ...charge, planId: plan.id, paidOn: '2026-12-01', kind: 'payment' },
  ]);
  return { ...stack, credentialId: credential.id, variableId: variable.id };
}

export async function createSeededDevice() {
  const context = await createTestContext({ isPro: true });
  return { ...context, ...(await seedEveryRecordType(context)) };
}

type BackupFile = Pick<CreatedBackup, 'file' | 'recoveryCode'>;

export async function openFile({ dependencies }: OperationContext, backup: BackupFile) {
  const envelope = parseEnvelope(backup.file.bytes);
  return openBackup(dependencies.cryptography, envelope, backup.recoveryCode);
}

export async function restoreFile(context: OperationContext, backup: BackupFile) {
  return restoreBackup(context, await openFile(context, backup));
}

/** Lists the plaintext, or the failure's reason, of every version. A credential's newest is first. */
export async function listPlaintexts(context: OperationContext, credentialId?: string) {
  const values = await listCredentialValues(
    context.database,
    credentialId ? [credentialId] : undefined,
  );
  const versions = [...groupCredentialVersions(values).values()].flat();
  const results = await Promise.all(
    versions.map((version) => decryptCredentialVersion(context.dependencies, version)),
  );
  return results.map((result) => (result.ok ? result.plaintext : result.reason));
}
