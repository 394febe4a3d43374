import type { DistinctStrings } from './distinctStrings';

interface SortedStrings {
  sortedValues: string[];
  /** Index in the `DistinctStrings` → index into `sortedValues`. */
  sortedIndexes: Int32Array;
}

export function sortDistinctStrings(
  strings: DistinctStrings,
  compareStrings?: (first: string, second: string) => number,
): SortedStrings {
  const sortedValues = strings.values.toSorted(compareStrings);
  const sortedIndexes = new Int32Array(sortedValues.length);
  for (const [sortedIndex, value] of sortedValues.entries()) sortedIndexes[strings.add(value)] = sortedIndex;
  return { sortedValues, sortedIndexes };
}
