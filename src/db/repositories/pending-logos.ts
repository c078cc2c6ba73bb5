import { eq } from 'drizzle-orm';

import { pendingLogos } from '../schema';
import type { SqlExecutor } from '../sql-executor';

export async function listPendingLogos(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.orm.select().from(pendingLogos);
  return rows.map(({ logoUri }) => logoUri);
}

export async function addPendingLogos(
  executor: SqlExecutor,
  logoUris: readonly string[],
): Promise<void> {
  if (logoUris.length === 0) return;
  await executor.orm
    .insert(pendingLogos)
    .values(logoUris.map((logoUri) => ({ logoUri })))
    .onConflictDoNothing();
}

export async function deletePendingLogo(executor: SqlExecutor, logoUri: string): Promise<void> {
  await executor.orm.delete(pendingLogos).where(eq(pendingLogos.logoUri, logoUri));
}
