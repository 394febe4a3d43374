import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ZipFile } from 'yazl';

/** Ends `archive`, so that no further entry can be added. */
export async function writeZipFile(archivePath: string, archive: ZipFile): Promise<void> {
  archive.end();
  await mkdir(path.dirname(archivePath), { recursive: true });
  await pipeline(archive.outputStream, createWriteStream(archivePath));
}
