/** The items that are in one list but not in the other. */
export function changedItems<Item>(before: Item[], after: Item[]): Item[] {
  if (before === after) return [];
  const gone = new Set(before);
  const added = after.filter((item) => !gone.delete(item));
  return [...gone, ...added];
}
