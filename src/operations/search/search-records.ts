import { getSettings } from '@/db/repositories/settings';
import type { SqlExecutor } from '@/db/sql-executor';
import type { SearchEntry } from '@/domain/search/search-entry';
import {
  createSearchIndex,
  querySearchIndex,
  type SearchGroup,
  type SearchIndex,
} from '@/domain/search/search-index';

import { listSearchEntries } from './list-search-entries';

/** Loads the index of every record. A screen loads it once and queries it on each keystroke. */
export async function loadSearchIndex(executor: SqlExecutor): Promise<SearchIndex> {
  return createSearchIndex(await listSearchEntries(executor));
}

/**
 * Searches on behalf of an assistant. A credential is found only when the global access switch and
 * its own are both on, and a variable does not name a credential that is hidden.
 */
export async function searchRecordsForAssistant(
  executor: SqlExecutor,
  query: string,
): Promise<SearchGroup[]> {
  const { aiCredentialAccessGlobal } = await getSettings(executor);
  const entries = await listSearchEntries(executor);
  const hiddenCredentialIds = new Set(
    entries
      .filter(
        (entry) => entry.kind === 'credential' && !(aiCredentialAccessGlobal && entry.aiAccess),
      )
      .map(({ id }) => id),
  );
  const visibleEntries = entries
    .filter(({ id }) => !hiddenCredentialIds.has(id))
    .map((entry) => removeHiddenReference(entry, hiddenCredentialIds));
  return querySearchIndex(createSearchIndex(visibleEntries), query);
}

function removeHiddenReference(entry: SearchEntry, hiddenCredentialIds: Set<string>): SearchEntry {
  if (entry.kind !== 'variable' || entry.credentialId === null) return entry;
  return hiddenCredentialIds.has(entry.credentialId) ? { ...entry, credentialId: null } : entry;
}
