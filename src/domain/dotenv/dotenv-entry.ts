import { compareStrings } from '../compare-strings';

export interface DotenvEntry {
  key: string;
  value: string;
}

export function compareByKey(left: { key: string }, right: { key: string }): number {
  return compareStrings(left.key, right.key);
}
