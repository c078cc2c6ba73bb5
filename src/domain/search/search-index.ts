import { compareStrings } from '../compare-strings';
import { getMatchRank, MATCH_RANKS } from './match-rank';
import { normalizeText } from './normalize-text';
import { SEARCH_KINDS, type SearchEntry, type SearchKind } from './search-entry';

type IndexedEntry = { entry: SearchEntry; normalizedName: string };

export type SearchIndex = readonly { kind: SearchKind; indexedEntries: IndexedEntry[] }[];

export type SearchGroup = { kind: SearchKind; entries: SearchEntry[] };

/** Normalizes and sorts the names once, so that a keystroke is one pass without sorting. */
export function createSearchIndex(entries: readonly SearchEntry[]): SearchIndex {
  return SEARCH_KINDS.map((kind) => ({
    kind,
    indexedEntries: entries
      .filter((entry) => entry.kind === kind)
      .map((entry) => ({ entry, normalizedName: normalizeText(entry.name) }))
      .sort((first, second) => compareStrings(first.normalizedName, second.normalizedName)),
  }));
}

/**
 * Returns the entries whose name contains `query`, grouped by kind. A group lists exact matches,
 * then prefixes, then substrings, each by name. The group with the best match comes first.
 */
export function querySearchIndex(index: SearchIndex, query: string): SearchGroup[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return [];

  return index
    .map(({ kind, indexedEntries }) => {
      const entriesByRank = groupByRank(indexedEntries, normalizedQuery);
      const bestRank = entriesByRank.findIndex((entries) => entries.length > 0);
      return { kind, entries: entriesByRank.flat(), bestRank };
    })
    .filter(({ entries }) => entries.length > 0)
    .sort((first, second) => first.bestRank - second.bestRank)
    .map(({ kind, entries }) => ({ kind, entries }));
}

function groupByRank(indexedEntries: IndexedEntry[], normalizedQuery: string): SearchEntry[][] {
  const entriesByRank = Object.values(MATCH_RANKS).map((): SearchEntry[] => []);
  for (const { entry, normalizedName } of indexedEntries) {
    const rank = getMatchRank(normalizedName, normalizedQuery);
    if (rank !== null) entriesByRank[rank]?.push(entry);
  }
  return entriesByRank;
}
