import { useState } from 'react';

import { findSyncState } from '@/db/repositories/sync-state';
import type { SqlExecutor } from '@/db/sql-executor';
import { useQuery } from '@/db/use-query';
import { QueryScreen } from '@/ui';

import { useSyncSnapshot } from '../sync-context';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

async function loadKnownEmail(executor: SqlExecutor): Promise<{ email?: string }> {
  return { email: (await findSyncState(executor))?.email };
}

export function SignInScreen() {
  const knownEmail = useQuery(loadKnownEmail);
  const { pendingWipes } = useSyncSnapshot();
  const [entry, setEntry] = useState<{ email: string; isCodeSent: boolean } | null>(null);

  if (entry?.isCodeSent) {
    return (
      <CodeStep
        email={entry.email}
        onChangeEmail={() => setEntry({ ...entry, isCodeSent: false })}
      />
    );
  }
  return (
    <QueryScreen query={knownEmail} recordName="account" isSheet>
      {({ email }) => (
        <EmailStep
          initialEmail={entry?.email ?? email ?? pendingWipes[0]?.email ?? ''}
          onCodeSent={(sentTo) => setEntry({ email: sentTo, isCodeSent: true })}
        />
      )}
    </QueryScreen>
  );
}
