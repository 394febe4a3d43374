/** Marks an absent entry in an array of indexes. */
export const NO_INDEX = -1;

/** One list of integers per key, in compressed sparse row layout. */
export interface IndexLists {
  /** Key → start of its list in `values`; one extra entry ends the last list. */
  starts: Int32Array;
  values: Int32Array;
}

/** Returns the cumulative sums of `lengths`, beginning with 0. */
export function createStarts(lengths: ArrayLike<number>): Int32Array {
  const starts = new Int32Array(lengths.length + 1);
  for (let index = 0; index < lengths.length; index++) starts[index + 1] = starts[index] + lengths[index];
  return starts;
}

export function createIndexLists(lists: readonly ArrayLike<number>[]): IndexLists {
  const starts = createStarts(lists.map((list) => list.length));
  const values = new Int32Array(starts[lists.length]);
  lists.forEach((list, key) => values.set(list, starts[key]));
  return { starts, values };
}

export function getIndexList({ starts, values }: IndexLists, key: number): Int32Array {
  return values.subarray(starts[key], starts[key + 1]);
}
