import { createStarts, type IndexLists } from './indexLists';

/** Returns, for each key below `keyCount`, the ascending indexes at which `keys` holds it (a counting sort). */
export function groupIndexesByKey(keys: Int32Array, keyCount: number): IndexLists {
  const counts = new Int32Array(keyCount);
  for (const key of keys) counts[key]++;
  const starts = createStarts(counts);
  const nextOffsets = starts.slice();
  const values = new Int32Array(keys.length);
  for (let index = 0; index < keys.length; index++) values[nextOffsets[keys[index]]++] = index;
  return { starts, values };
}
