import { and, desc, eq, gt } from 'drizzle-orm';

import { parseInput } from '@/domain/errors';
import {
  mcpClientLabelSchema,
  type McpClient,
  type PairingToken,
} from '@/domain/records/mcp-client';

import { mcpClients, pairingTokens } from '../schema';
import type { SqlExecutor } from '../sql-executor';

/** Lists the clients that are not revoked, most recently paired first. */
export async function listMcpClients(executor: SqlExecutor): Promise<McpClient[]> {
  return executor.orm
    .select()
    .from(mcpClients)
    .where(eq(mcpClients.revoked, false))
    .orderBy(desc(mcpClients.pairedAt));
}

/** Resolves to null for an unknown or revoked token. */
export async function findActiveMcpClient(
  executor: SqlExecutor,
  tokenHash: string,
): Promise<McpClient | null> {
  const where = and(eq(mcpClients.tokenHash, tokenHash), eq(mcpClients.revoked, false));
  return (await executor.orm.select().from(mcpClients).where(where).get()) ?? null;
}

export async function markMcpClientSeen(executor: SqlExecutor, id: string): Promise<void> {
  const lastSeenAt = executor.clock.now();
  await executor.orm.update(mcpClients).set({ lastSeenAt }).where(eq(mcpClients.id, id));
}

export async function revokeMcpClient(executor: SqlExecutor, id: string): Promise<void> {
  await executor.orm.update(mcpClients).set({ revoked: true }).where(eq(mcpClients.id, id));
}

/** Only one pairing token is valid at a time, so this deletes the earlier ones. */
export function replacePairingToken(
  executor: SqlExecutor,
  { tokenHash, expiresAt }: Omit<PairingToken, 'used'>,
): Promise<void> {
  return executor.transaction(async (transaction) => {
    await transaction.orm.delete(pairingTokens);
    await transaction.orm.insert(pairingTokens).values({ tokenHash, expiresAt, used: false });
  });
}

export async function findPairingToken(
  executor: SqlExecutor,
  tokenHash: string,
): Promise<PairingToken | null> {
  const where = eq(pairingTokens.tokenHash, tokenHash);
  return (await executor.orm.select().from(pairingTokens).where(where).get()) ?? null;
}

export async function deletePairingToken(executor: SqlExecutor, tokenHash: string): Promise<void> {
  await executor.orm.delete(pairingTokens).where(eq(pairingTokens.tokenHash, tokenHash));
}

/** Marks the pairing token used and saves a client. Null when it is unknown, expired or used. */
export function exchangePairingToken(
  executor: SqlExecutor,
  pairingTokenHash: string,
  { label, tokenHash }: Pick<McpClient, 'label' | 'tokenHash'>,
): Promise<McpClient | null> {
  return executor.transaction(async (transaction) => {
    const now = transaction.clock.now();
    const claimedTokens = await transaction.orm
      .update(pairingTokens)
      .set({ used: true })
      .where(
        and(
          eq(pairingTokens.tokenHash, pairingTokenHash),
          eq(pairingTokens.used, false),
          gt(pairingTokens.expiresAt, now),
        ),
      )
      .returning();
    if (claimedTokens.length === 0) return null;

    const client: McpClient = {
      id: transaction.createUuid(),
      label: parseInput(mcpClientLabelSchema, label),
      tokenHash,
      pairedAt: now,
      lastSeenAt: now,
      revoked: false,
    };
    await transaction.orm.insert(mcpClients).values(client);
    return client;
  });
}
