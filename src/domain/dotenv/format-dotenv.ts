import { compareByKey, type DotenvEntry } from './dotenv-entry';
import type { DotenvTarget } from './dotenv-target';
import { encodeValue } from './encode-value';

export interface FormattedDotenv {
  text: string;
  /** Keys left out of `text` because the target cannot read their values back exactly. */
  unsupportedKeys: string[];
}

const TARGET_DEPENDENT_CHARACTER = /["\\$`\n\r]/;

/** Writes one LF-terminated `KEY=value` assignment per entry, sorted by key. */
export function formatDotenv(
  entries: readonly DotenvEntry[],
  target: DotenvTarget,
): FormattedDotenv {
  const lines: string[] = [];
  const unsupportedKeys: string[] = [];
  for (const { key, value } of [...entries].sort(compareByKey)) {
    const encodedValue = encodeValue(value, target);
    if (encodedValue === null) unsupportedKeys.push(key);
    else lines.push(`${key}=${encodedValue}\n`);
  }
  return { text: lines.join(''), unsupportedKeys };
}

/** Lists, sorted, the keys whose `standard` encoding is not read alike by every parser. */
export function listTargetDependentKeys(entries: readonly DotenvEntry[]): string[] {
  return entries
    .filter(({ value }) => TARGET_DEPENDENT_CHARACTER.test(value))
    .map(({ key }) => key)
    .sort();
}
