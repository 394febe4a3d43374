import type { IndexLists } from './indexLists';
import { Int32List } from './int32List';

const FNV_PRIME = 16_777_619;

function getListHash(list: readonly number[]): number {
  let hash = list.length;
  for (const value of list) hash = Math.imul(hash ^ value, FNV_PRIME);
  return hash;
}

/** Stores each distinct list of integers once. */
export class DistinctLists {
  private readonly starts = [0];
  private readonly values = new Int32List();
  private readonly listIndexesByHash = new Map<number, number[]>();

  /** Returns the index of the list, which equal lists share. */
  add(list: readonly number[]): number {
    const hash = getListHash(list);
    const candidateIndexes = this.listIndexesByHash.get(hash) ?? [];
    const storedIndex = candidateIndexes.find((listIndex) => this.isEqual(listIndex, list));
    if (storedIndex !== undefined) return storedIndex;

    const listIndex = this.starts.length - 1;
    for (const value of list) this.values.push(value);
    this.starts.push(this.values.length);
    this.listIndexesByHash.set(hash, [...candidateIndexes, listIndex]);
    return listIndex;
  }

  toIndexLists(): IndexLists {
    return { starts: Int32Array.from(this.starts), values: this.values.toArray() };
  }

  private isEqual(listIndex: number, list: readonly number[]): boolean {
    const start = this.starts[listIndex];
    if (this.starts[listIndex + 1] - start !== list.length) return false;
    return list.every((value, offset) => value === this.values.get(start + offset));
  }
}
