export interface DotenvEntry {
  key: string;
  value: string;
}

/** Orders by code unit, so the order is the same in every locale. */
export function compareByKey(left: { key: string }, right: { key: string }): number {
  if (left.key === right.key) return 0;
  return left.key < right.key ? -1 : 1;
}
