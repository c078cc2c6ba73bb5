import { useState } from 'react';

import { useRequestUnlock } from '@/features/lock/use-request-unlock';
import { loadImportSource, type ImportSource } from '@/operations/dotenv/import-dotenv';
import { parseDotenvSource } from '@/operations/dotenv/read-dotenv-source';
import { useOperationContext } from '@/operations/operation-context';

/** Holds the text under preview. It stays in component state, never in a store or a route. */
export function useImportSource(environmentId: string) {
  const context = useOperationContext();
  const requestUnlock = useRequestUnlock();
  const [source, setSource] = useState<ImportSource | null>(null);

  /** Rejects with a `UserFacingError` when `text` cannot be imported. */
  async function previewText(text: string): Promise<void> {
    const nextSource = await loadImportSource(context, environmentId, parseDotenvSource(text));
    const isAllowed =
      !nextSource.involvesCredentials ||
      (await requestUnlock('Unlock to compare with your credentials'));
    if (isAllowed) setSource(nextSource);
  }

  return { source, previewText, clearSource: () => setSource(null) };
}
