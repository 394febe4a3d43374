import { createHash, type Hash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { listDirectory } from '../../files/atomicDirectory';

const HASH_DIGIT_COUNT = 16;
const CHUNK_BYTES = 1024 * 1024;

/** Returns the file at `sourcePath`, or the ZIP archives in it when it is a directory. */
export async function findSourceFiles(sourcePath: string): Promise<string[]> {
  if (!existsSync(sourcePath)) return [];
  if (!(await stat(sourcePath)).isDirectory()) return [sourcePath];
  const names = await listDirectory(sourcePath);
  return names.filter((name) => /^[^.].*\.zip$/i.test(name)).map((name) => path.join(sourcePath, name));
}

function formatHash(hash: Hash): string {
  return hash.digest('hex').slice(0, HASH_DIGIT_COUNT);
}

export function hashText(text: string): string {
  return formatHash(createHash('sha256').update(text));
}

/** `sourceName` is part of the hash, because two sources parse equal bytes differently. */
export async function hashSourceFiles(sourceName: string, filePaths: readonly string[]): Promise<string> {
  const hash = createHash('sha256').update(sourceName);
  for (const filePath of filePaths) {
    const chunks: AsyncIterable<Buffer> = createReadStream(filePath, { highWaterMark: CHUNK_BYTES });
    for await (const chunk of chunks) hash.update(chunk);
  }
  return formatHash(hash);
}
