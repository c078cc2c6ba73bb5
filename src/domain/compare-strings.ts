/** Orders by code unit, so the order is the same in every locale. It also orders calendar dates. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
