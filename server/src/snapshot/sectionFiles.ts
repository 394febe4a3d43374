/** Stores nested data as JSON, in which each typed array is a reference into one binary file. */
import { open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isTypedArray } from 'node:util/types';

const STRUCTURE_FILE_NAME = 'sections.json';
const ARRAYS_FILE_NAME = 'sections.bin';
const ALIGNMENT_BYTES = Float64Array.BYTES_PER_ELEMENT;

const ARRAY_CONSTRUCTORS: Record<
  string,
  new (buffer: SharedArrayBuffer, byteOffset: number, length: number) => unknown
> = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

interface ArrayReference {
  typedArray: string;
  byteOffset: number;
  length: number;
}

function isArrayReference(value: unknown): value is ArrayReference {
  return typeof value === 'object' && value !== null && 'typedArray' in value;
}

export async function writeSectionFiles(snapshotPath: string, sections: object): Promise<void> {
  const chunks: Uint8Array[] = [];
  let byteOffset = 0;
  const structure = JSON.stringify(sections, (_, value: unknown) => {
    if (!isTypedArray(value)) return value;
    const reference: ArrayReference = {
      typedArray: value[Symbol.toStringTag],
      byteOffset,
      length: value.length,
    };
    const paddedByteLength = Math.ceil(value.byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
    chunks.push(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
    chunks.push(new Uint8Array(paddedByteLength - value.byteLength));
    byteOffset += paddedByteLength;
    return reference;
  });
  await writeFile(path.join(snapshotPath, ARRAYS_FILE_NAME), chunks, { flush: true });
  await writeFile(path.join(snapshotPath, STRUCTURE_FILE_NAME), structure, { flush: true });
}

async function readIntoSharedMemory(filePath: string): Promise<SharedArrayBuffer> {
  const file = await open(filePath);
  try {
    const bytes = new Uint8Array(new SharedArrayBuffer((await file.stat()).size));
    const { bytesRead } = await file.read(bytes, 0, bytes.length, 0);
    if (bytesRead < bytes.length)
      throw new Error(`Read ${bytesRead} of the ${bytes.length} bytes of ${filePath}`);
    return bytes.buffer;
  } finally {
    await file.close();
  }
}

/** The returned typed arrays are views of one `SharedArrayBuffer`, which worker threads receive without a copy. */
export async function readSectionFiles(snapshotPath: string): Promise<unknown> {
  const buffer = await readIntoSharedMemory(path.join(snapshotPath, ARRAYS_FILE_NAME));
  return JSON.parse(
    await readFile(path.join(snapshotPath, STRUCTURE_FILE_NAME), 'utf8'),
    (_, value: unknown) =>
      isArrayReference(value)
        ? new ARRAY_CONSTRUCTORS[value.typedArray](buffer, value.byteOffset, value.length)
        : value,
  );
}
