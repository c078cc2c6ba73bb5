/** How well a name matches a query. A lower rank sorts first. */
export const MATCH_RANKS = { exact: 0, prefix: 1, substring: 2 } as const;

export type MatchRank = (typeof MATCH_RANKS)[keyof typeof MATCH_RANKS];

/** Both arguments are results of `normalizeText`. Every character of the query is literal. */
export function getMatchRank(normalizedName: string, normalizedQuery: string): MatchRank | null {
  const matchIndex = normalizedName.indexOf(normalizedQuery);
  if (matchIndex === -1) return null;
  if (matchIndex > 0) return MATCH_RANKS.substring;
  return normalizedName.length === normalizedQuery.length ? MATCH_RANKS.exact : MATCH_RANKS.prefix;
}
