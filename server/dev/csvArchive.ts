import { stringify } from 'csv-stringify/sync';
import yazl from 'yazl';
import { writeZipFile } from './writeZipFile';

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
  await writeZipFile(archivePath, archive);
}
