/** The items that are in one list but not in the other. */
export function changedItems<Item>(before: Item[], after: Item[]): Item[] {
  if (before === after) return [];
  const gone = new Set(before);
  const added = after.filter((item) => !gone.delete(item));
  return [...gone, ...added];
}

export function newestFirst(a: { createdAt: string }, b: { createdAt: string }): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}
