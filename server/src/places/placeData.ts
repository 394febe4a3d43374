import type { StringTable } from '../arrays/stringTable';
import type { AddressData } from './addressData';
import type { SearchIndex } from './textSearch/searchIndex';

export const TARGET_KINDS = ['stop', 'street', 'village', 'municipality'] as const;

/** What a search entry names. */
export interface SearchTarget {
  kind: (typeof TARGET_KINDS)[number];
  /** The StopIndex of a stop group, a street index, or the locality index of a village or municipality. */
  index: number;
}

/** The key of every array is an entry index of `searchIndex`. */
export interface PlaceData {
  searchIndex: SearchIndex;
  /** Index into `TARGET_KINDS`. */
  targetKinds: Uint8Array;
  targetIndexes: Int32Array;
  /** The entry's name; empty when that is an official name of the target. */
  aliases: StringTable;
  /** Empty without address data. */
  addresses: AddressData;
}

export function getTarget({ targetKinds, targetIndexes }: PlaceData, entryIndex: number): SearchTarget {
  return { kind: TARGET_KINDS[targetKinds[entryIndex]], index: targetIndexes[entryIndex] };
}
