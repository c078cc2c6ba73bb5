import { useEffect, useState } from 'react';

import {
  deletePairingToken,
  findPairingToken,
  listMcpClients,
} from '@/db/repositories/mcp-clients';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import {
  issuePairingToken,
  PAIRING_TOKEN_LIFETIME_MS,
  type IssuedPairingToken,
} from '@/mcp/pairing/issue-pairing-token';
import { useOperationContext } from '@/operations/operation-context';
import { useNow } from '@/platform/clock/use-now';

const COUNTDOWN_INTERVAL_MS = 1000;

export type Pairing =
  | { state: 'loading' | 'failed' | 'expired' }
  | { state: 'waiting'; token: string; remainingMs: number }
  | { state: 'paired'; label: string };

/** Only one pairing token exists at a time, so the client that used it is the newest. */
async function findPairedClient(executor: SqlExecutor, tokenHash: string) {
  const pairingToken = await findPairingToken(executor, tokenHash);
  const [newestClient] = pairingToken?.used ? await listMcpClients(executor) : [];
  return newestClient ?? null;
}

/** Issues a pairing token that is valid only while the calling component is mounted. */
export function usePairing(): Pairing {
  const context = useOperationContext();
  const [issued, setIssued] = useState<IssuedPairingToken | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const clientQuery = useQuery(findPairedClient, issued?.tokenHash ?? '');
  const now = useNow(COUNTDOWN_INTERVAL_MS);

  useEffect(() => {
    const issuing = issuePairingToken(context);
    issuing.then(setIssued, () => setHasFailed(true));
    return () => {
      // A token that could not be deleted still expires.
      issuing
        .then(({ tokenHash }) => deletePairingToken(context.database, tokenHash))
        .catch(() => undefined);
    };
  }, [context]);

  if (hasFailed || clientQuery.status === 'error') return { state: 'failed' };
  if (!issued || clientQuery.status === 'loading') return { state: 'loading' };
  if (clientQuery.data) return { state: 'paired', label: clientQuery.data.label };
  // `now` can be from just before the token was issued.
  const remainingMs = Math.min(issued.expiresAt - now, PAIRING_TOKEN_LIFETIME_MS);
  return remainingMs > 0
    ? { state: 'waiting', token: issued.token, remainingMs }
    : { state: 'expired' };
}
