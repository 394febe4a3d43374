import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory';
import { writeTextArchive } from '../../../test/import/gtfsFiles';
import { listZipFiles } from './zipArchive';

async function createArchive(files: Record<string, string>, options = {}) {
  const archivePath = path.join(await createTemporaryDirectory(), 'archive.zip');
  await writeTextArchive(archivePath, files, options);
  return archivePath;
}

async function editBytes(filePath: string, replaceBytes: (bytes: string) => string) {
  await writeFile(filePath, replaceBytes(await readFile(filePath, 'latin1')), 'latin1');
}

/** Sets the uncompressed size, 20 bytes after the signature, of every central directory header. */
function declareSize(archivePath: string, littleEndianSize: string) {
  const signature = 'PK\x01\x02';
  return editBytes(archivePath, (bytes) => {
    const [fileData, ...headers] = bytes.split(signature);
    return [
      fileData,
      ...headers.map((header) => header.slice(0, 20) + littleEndianSize + header.slice(24)),
    ].join(signature);
  });
}

describe('listZipFiles', () => {
  it.each([true, false])('reads an entry with compress set to %s', async (compress) => {
    const [file] = await listZipFiles(await createArchive({ 'a.txt': 'content' }, { compress }));

    expect(await text(file.readChunks())).toBe('content');
  });

  it('refuses an entry whose bytes have changed', async () => {
    const archivePath = await createArchive({ 'a.txt': '10:00' }, { compress: false });
    await editBytes(archivePath, (bytes) => bytes.replace('10:00', '18:00'));

    const [file] = await listZipFiles(archivePath);

    await expect(text(file.readChunks())).rejects.toThrow(
      'a.txt cannot be extracted: its CRC-32 does not match',
    );
  });

  it('refuses an entry that inflates beyond its declared size', async () => {
    const archivePath = await createArchive({ 'a.txt': 'x'.repeat(1000) });
    await declareSize(archivePath, '\x0a\x00\x00\x00');

    const [file] = await listZipFiles(archivePath);

    await expect(text(file.readChunks())).rejects.toThrow('larger than its declared size');
  });

  it('refuses an archive above the decompressed size limit before inflating it', async () => {
    const archivePath = await createArchive({ 'a.txt': 'a', 'b.txt': 'b' });
    await declareSize(archivePath, '\x00\x00\x00\xff');

    await expect(listZipFiles(archivePath)).rejects.toThrow('8.6 GB exceeds the limit of 8 GB');
  });
});
