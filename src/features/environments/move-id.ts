/** Returns the IDs of `records` with the one at `index` moved by `offset` positions. */
export function moveId(
  records: readonly { id: string }[],
  index: number,
  offset: -1 | 1,
): string[] {
  const ids = records.map(({ id }) => id);
  ids.splice(index + offset, 0, ...ids.splice(index, 1));
  return ids;
}
