import { createStarts } from './indexLists';

/** Strings stored as typed arrays, so that threads share them without copies. */
export interface StringTable {
  /** String index → start in `bytes`; one extra entry ends the last string. */
  starts: Int32Array;
  /** UTF-8. */
  bytes: Uint8Array;
}

const textDecoder = new TextDecoder();

export function createStringTable(strings: readonly string[]): StringTable {
  const starts = createStarts(strings.map((text) => Buffer.byteLength(text)));
  const bytes = new Uint8Array(starts[strings.length]);
  const buffer = Buffer.from(bytes.buffer);
  strings.forEach((text, index) => buffer.write(text, starts[index]));
  return { starts, bytes };
}

export function countStrings(table: StringTable): number {
  return table.starts.length - 1;
}

export function getString({ starts, bytes }: StringTable, index: number): string {
  return textDecoder.decode(bytes.subarray(starts[index], starts[index + 1]));
}
