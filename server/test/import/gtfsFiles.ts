import { Readable } from 'node:stream';
import yazl from 'yazl';
import { writeZipFile } from '../../dev/writeZipFile';
import type { InputFile } from '../../src/importer/files/inputFile';

/** File name → text, which may be indented. null omits a file. */
export type GtfsTexts = Record<string, string | null>;

const DEFAULT_TEXTS: GtfsTexts = {
  'stops.txt': `
    stop_id,stop_name,stop_lat,stop_lon
    A,A,51,4.0
    B,B,51,4.1
    C,C,51,4.4`,
  'routes.txt': `
    route_id,route_short_name,route_type
    R1,1,3`,
  'calendar_dates.txt': `
    service_id,date,exception_type
    S1,20260324,1`,
  'trips.txt': `
    trip_id,route_id,service_id
    T1,R1,S1`,
  'stop_times.txt': `
    trip_id,stop_id,stop_sequence,arrival_time,departure_time
    T1,A,1,10:00:00,10:00:00
    T1,B,2,10:05:00,10:05:00`,
};

/** Returns a feed in which bus trip T1 runs from A to B on 24 March 2026, with `texts` in place of its files. */
export function createGtfsFiles(texts: GtfsTexts = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries({ ...DEFAULT_TEXTS, ...texts }).flatMap(([name, text]) =>
      text === null ? [] : [[name, `${text.trim().replace(/^ +/gm, '')}\n`]],
    ),
  );
}

/** The file is read in exactly the given chunks. */
export function createMemoryFile(name: string, ...chunks: (string | Uint8Array)[]): InputFile {
  return { name, readChunks: () => Readable.from(chunks.map((chunk) => Buffer.from(chunk))) };
}

export async function writeTextArchive(
  archivePath: string,
  files: Record<string, string>,
  { compress = true } = {},
): Promise<void> {
  const archive = new yazl.ZipFile();
  for (const [name, text] of Object.entries(files)) archive.addBuffer(Buffer.from(text), name, { compress });
  await writeZipFile(archivePath, archive);
}
