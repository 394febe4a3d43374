import { crc32 } from 'node:zlib';
import { NO_INDEX } from './indexLists';
import { createStringTable, getString, type StringTable } from './stringTable';

/** A table of distinct strings that can also be searched by value. */
export interface IdTable extends StringTable {
  /** Hash slot → string index or `NO_INDEX`, with linear probing. */
  slots: Int32Array;
}

export function createIdTable(ids: readonly string[]): IdTable {
  const slots = new Int32Array(ids.length * 2 + 1).fill(NO_INDEX);
  ids.forEach((id, index) => {
    let slot = crc32(id) % slots.length;
    while (slots[slot] !== NO_INDEX) slot = (slot + 1) % slots.length;
    slots[slot] = index;
  });
  return { ...createStringTable(ids), slots };
}

export function findIdIndex(table: IdTable, id: string): number | undefined {
  const { slots } = table;
  for (let slot = crc32(id) % slots.length; slots[slot] !== NO_INDEX; slot = (slot + 1) % slots.length) {
    if (getString(table, slots[slot]) === id) return slots[slot];
  }
  return undefined;
}
