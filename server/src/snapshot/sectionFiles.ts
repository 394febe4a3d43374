/** Stores nested data as JSON, in which each typed array is a reference into one binary file. */
import { open, readFile, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { isTypedArray } from 'node:util/types';
import { listIndexes } from '../arrays/listIndexes';

const STRUCTURE_FILE_NAME = 'sections.json';
const ARRAYS_FILE_NAME = 'sections.bin';
const ALIGNMENT_BYTES = Float64Array.BYTES_PER_ELEMENT;
/** Chunks are read in parallel, which halves the time on two cores. */
const READ_CHUNK_BYTES = 64 * 2 ** 20;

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

async function readChunk(file: FileHandle, bytes: Uint8Array, chunkIndex: number): Promise<number> {
  const position = chunkIndex * READ_CHUNK_BYTES;
  const chunk = bytes.subarray(position, position + READ_CHUNK_BYTES);
  return (await file.read(chunk, 0, chunk.length, position)).bytesRead;
}

async function readIntoSharedMemory(filePath: string): Promise<SharedArrayBuffer> {
  const file = await open(filePath);
  try {
    const bytes = new Uint8Array(new SharedArrayBuffer((await file.stat()).size));
    const chunkIndexes = listIndexes(Math.ceil(bytes.length / READ_CHUNK_BYTES));
    const byteCounts = await Promise.all(chunkIndexes.map((index) => readChunk(file, bytes, index)));
    const byteCount = byteCounts.reduce((sum, count) => sum + count, 0);
    if (byteCount < bytes.length)
      throw new Error(`Read ${byteCount} of the ${bytes.length} bytes of ${filePath}`);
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
