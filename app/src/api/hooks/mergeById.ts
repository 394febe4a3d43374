/** Concatenates the lists of several pages, keeping each id once at its first position. */
export function mergeById<Item extends { id: string }>(lists: Item[][]): Item[] {
  return [...new Map(lists.flat().map((item) => [item.id, item])).values()];
}
