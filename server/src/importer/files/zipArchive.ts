import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl, { type Entry } from 'yauzl';
import { getErrorMessage, InputError } from './inputError';
import type { InputFile } from './inputFile';

/** De Lijn's archive, the largest, holds about 2.5 GB. */
const MAX_DECOMPRESSED_GIGABYTES = 8;
const CHUNK_BYTES = 64 * 1024;

/** Unlike yauzl's own entry stream, this one inflates large chunks ahead of its reader, on another thread. */
function openEntryStream(archivePath: string, entry: Entry, dataStart: number): AsyncIterable<Buffer> {
  const options = { highWaterMark: 16 * CHUNK_BYTES, chunkSize: CHUNK_BYTES };
  const end = dataStart + entry.compressedSize - 1;
  const fileStream = createReadStream(archivePath, { start: dataStart, end, highWaterMark: CHUNK_BYTES });
  // The reader of the returned stream receives every error, so the callback has nothing to do.
  return entry.isCompressed() ? pipeline(fileStream, createInflateRaw(options), () => {}) : fileStream;
}

async function* readEntry(archivePath: string, entry: Entry, dataStart: number): AsyncGenerator<Buffer> {
  if (entry.uncompressedSize === 0) return;
  let byteCount = 0;
  let checksum = 0;
  try {
    if (!entry.canDecodeFileData()) throw new Error('it is encrypted or not compressed with Deflate');
    for await (const chunk of openEntryStream(archivePath, entry, dataStart)) {
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedSize) throw new Error('it is larger than its declared size');
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('its CRC-32 does not match');
  } catch (error) {
    throw new InputError(`${entry.fileName} cannot be extracted: ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
}

async function readDirectory(archivePath: string): Promise<{ entry: Entry; dataStart: number }[]> {
  try {
    const zipFile = await yauzl.openPromise(archivePath);
    const entries = [];
    for await (const entry of zipFile.eachEntry()) {
      const { fileDataStart } = await zipFile.readLocalFileHeaderPromise(entry, { minimal: true });
      entries.push({ entry, dataStart: fileDataStart });
    }
    return entries;
  } catch (error) {
    const detail = `${path.basename(archivePath)}: ${getErrorMessage(error)}`;
    throw new InputError(`not a complete ZIP archive (${detail})`, { cause: error });
  }
}

/** Each file's `name` is its path inside the archive. Nothing stays open between reads. */
export async function listZipFiles(archivePath: string): Promise<InputFile[]> {
  const entries = await readDirectory(archivePath);
  const gigabytes = entries.reduce((sum, { entry }) => sum + entry.uncompressedSize, 0) / 1e9;
  if (gigabytes > MAX_DECOMPRESSED_GIGABYTES) {
    throw new InputError(
      `the decompressed size of ${gigabytes.toFixed(1)} GB exceeds the limit of ${MAX_DECOMPRESSED_GIGABYTES} GB`,
    );
  }
  return entries
    .filter(({ entry }) => !entry.fileName.endsWith('/'))
    .map(({ entry, dataStart }) => ({
      name: entry.fileName,
      readChunks: () => readEntry(archivePath, entry, dataStart),
    }));
}
