/** Returns 0 to `count` − 1. */
export function listIndexes(count: number): number[] {
  return [...Array(count).keys()];
}
