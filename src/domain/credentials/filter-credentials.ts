import { compareStrings } from '../compare-strings';
import { countBy } from '../count-by';
import type { Credential } from '../records/credential';
import { normalizeText } from '../search/normalize-text';

type Searchable = Pick<Credential, 'name' | 'tags'>;

export interface CredentialSearch {
  query: string;
  tag: string | null;
}

/** Normalizes `credentials` once and returns a filter that needs every word in the name or a tag. */
export function createCredentialFilter<Item extends Searchable>(credentials: readonly Item[]) {
  const searchTexts = credentials.map(({ name, tags }) => normalizeText([name, ...tags].join(' ')));
  return ({ query, tag }: CredentialSearch): Item[] => {
    const words = normalizeText(query).split(/\s+/);
    return credentials.filter(
      ({ tags }, index) =>
        (tag === null || tags.includes(tag)) &&
        words.every((word) => searchTexts[index]?.includes(word)),
    );
  };
}

/** Lists each tag once, the most used first. */
export function listTags(credentials: readonly Searchable[]): string[] {
  const useCounts = countBy(
    credentials.flatMap(({ tags }) => tags),
    (tag) => tag,
  );
  return [...useCounts]
    .sort(
      ([firstTag, firstCount], [secondTag, secondCount]) =>
        secondCount - firstCount || compareStrings(firstTag, secondTag),
    )
    .map(([tag]) => tag);
}
