import { existsSync } from 'node:fs';
import { z } from 'zod';
import { writeFileAtomically } from '../files/atomicFile';
import { findJsonFile } from '../files/jsonFile';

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
  return existsSync(filePath) ? findJsonFile(getRecordPath(filePath), downloadRecordSchema) : undefined;
}

export async function writeDownloadRecord(filePath: string, record: DownloadRecord): Promise<void> {
  await writeFileAtomically(getRecordPath(filePath), JSON.stringify(record));
}
