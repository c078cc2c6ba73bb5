import { distance as getEditDistance } from 'fastest-levenshtein';

import { getMatchRank } from '../search/match-rank';
import { normalizeText } from '../search/normalize-text';
import type { CatalogService, ServiceCategory } from './catalog';

/** Spaces and the punctuation that people omit: "next js" and "nextjs" both find "Next.js". */
const SEPARATORS = /[\s._-]/g;
const MAX_NEAR_MATCH_COUNT = 5;
/** A near match may differ by one edit for every this many characters of the query. */
const CHARACTERS_PER_EDIT = 3;

/** A service with its normalized name first, followed by its normalized aliases. */
interface IndexEntry {
  service: CatalogService;
  terms: string[];
}

export type CatalogIndex = readonly IndexEntry[];

/** Normalizes every name once, so that a keystroke only compares strings. */
export function createCatalogIndex(services: readonly CatalogService[]): CatalogIndex {
  return services.map((service) => ({
    service,
    terms: [service.name, ...(service.aliases ?? [])].map(normalizeTerm),
  }));
}

/**
 * Returns the services whose name or alias contains `query`: exact matches, then prefixes, then
 * substrings, a name before an alias in each. A blank query returns all, in the index's order.
 */
export function searchCatalog(
  index: CatalogIndex,
  query: string,
  category?: ServiceCategory,
): CatalogService[] {
  const entries = category ? index.filter((entry) => entry.service.category === category) : index;
  const queryTerm = normalizeTerm(query);
  if (queryTerm === '') return entries.map((entry) => entry.service);

  return sortByScore(entries, (entry) => getMatchScore(entry, queryTerm));
}

/** Returns the service named `name`, else the only service that has `name` as an alias. */
export function findServiceByName(index: CatalogIndex, name: string): CatalogService | undefined {
  const term = normalizeTerm(name);
  const matches = index.filter(({ terms }) => terms.includes(term));
  const entry = matches.length === 1 ? matches[0] : matches.find(({ terms }) => terms[0] === term);
  return entry?.service;
}

/** Suggests up to five services for a partial or misspelled `name`, closest first. */
export function listNearMatches(index: CatalogIndex, name: string): CatalogService[] {
  const queryTerm = normalizeTerm(name);
  if (queryTerm === '') return [];

  const maxDistance = Math.floor(queryTerm.length / CHARACTERS_PER_EDIT);
  const similarServices = sortByScore(index, ({ terms }) => {
    const editDistance = Math.min(...terms.map((term) => getEditDistance(term, queryTerm)));
    return editDistance <= maxDistance ? editDistance : Infinity;
  });
  const services = new Set([...searchCatalog(index, name), ...similarServices]);
  return [...services].slice(0, MAX_NEAR_MATCH_COUNT);
}

function normalizeTerm(text: string): string {
  return normalizeText(text).replace(SEPARATORS, '');
}

function getMatchScore({ terms }: IndexEntry, queryTerm: string): number {
  let bestScore = Infinity;
  terms.forEach((term, termIndex) => {
    const rank = getMatchRank(term, queryTerm);
    const aliasPenalty = termIndex === 0 ? 0 : 0.5;
    if (rank !== null) bestScore = Math.min(bestScore, rank + aliasPenalty);
  });
  return bestScore;
}

/** Sorts by ascending score and omits entries that score `Infinity`. Ties keep their order. */
function sortByScore(
  entries: CatalogIndex,
  getScore: (entry: IndexEntry) => number,
): CatalogService[] {
  return entries
    .map((entry) => ({ service: entry.service, score: getScore(entry) }))
    .filter(({ score }) => score !== Infinity)
    .sort((first, second) => first.score - second.score)
    .map(({ service }) => service);
}
