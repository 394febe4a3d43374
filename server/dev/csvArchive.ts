import { stringify } from 'csv-stringify/sync';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';

export type Row = Record<string, string | number>;

/** File name → rows. The first row of a table defines its columns. */
export type Tables = Record<string, Row[]>;

export function formatCsv(rows: Row[]): string {
  return stringify(rows, { header: true });
}

export async function writeCsvArchive(archivePath: string, tables: Tables): Promise<void> {
  const archive = new yazl.ZipFile();
  for (const [fileName, rows] of Object.entries(tables))
    archive.addBuffer(Buffer.from(formatCsv(rows)), fileName);
  archive.end();
  await mkdir(path.dirname(archivePath), { recursive: true });
  await pipeline(archive.outputStream, createWriteStream(archivePath));
}
