import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';

/** Stored beside each downloaded file, for conditional requests. */
export interface DownloadRecord {
  checkedAtSec: number;
  etag: string | null;
  lastModified: string | null;
}

function getRecordPath(filePath: string): string {
  return `${filePath}.download.json`;
}

/** A record whose file was deleted counts as absent, so that the file is downloaded again. */
export async function findDownloadRecord(filePath: string): Promise<DownloadRecord | undefined> {
  const recordPath = getRecordPath(filePath);
  if (!existsSync(filePath) || !existsSync(recordPath)) return undefined;
  return JSON.parse(await readFile(recordPath, 'utf8')) as DownloadRecord;
}

export async function writeDownloadRecord(filePath: string, record: DownloadRecord): Promise<void> {
  const recordPath = getRecordPath(filePath);
  await writeFile(`${recordPath}.partial`, JSON.stringify(record), { flush: true });
  await rename(`${recordPath}.partial`, recordPath);
}
