import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { writeFileAtomically } from '../files/atomicFile';

/** Stored beside each downloaded file, for conditional requests. */
const downloadRecordSchema = z.object({
  checkedAtSec: z.number(),
  etag: z.string().nullable(),
  lastModified: z.string().nullable(),
});
export type DownloadRecord = z.infer<typeof downloadRecordSchema>;

function getRecordPath(filePath: string): string {
  return `${filePath}.download.json`;
}

/** A record that is corrupt, or whose file was deleted, counts as absent, so that the file is downloaded again. */
export async function findDownloadRecord(filePath: string): Promise<DownloadRecord | undefined> {
  if (!existsSync(filePath)) return undefined;
  try {
    return downloadRecordSchema.parse(JSON.parse(await readFile(getRecordPath(filePath), 'utf8')));
  } catch {
    return undefined;
  }
}

export async function writeDownloadRecord(filePath: string, record: DownloadRecord): Promise<void> {
  await writeFileAtomically(getRecordPath(filePath), JSON.stringify(record));
}
