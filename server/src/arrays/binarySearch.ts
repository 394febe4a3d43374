/** Returns the first index in `[start, end)` whose value is at least `target`, or `end`. */
export function findLowerBound(
  sortedValues: ArrayLike<number>,
  target: number,
  start: number = 0,
  end: number = sortedValues.length,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
