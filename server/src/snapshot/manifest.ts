import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const MANIFEST_FILE_NAME = 'manifest.json';

/** This layout is the same in every format version. */
export interface SnapshotManifest {
  formatVersion: number;
  version: string;
  importedAtSec: number;
  /** Source name → hash of the content that the snapshot was built from. */
  sourceHashes: Partial<Record<string, string>>;
}

export async function readManifest(snapshotPath: string): Promise<SnapshotManifest> {
  return JSON.parse(await readFile(path.join(snapshotPath, MANIFEST_FILE_NAME), 'utf8')) as SnapshotManifest;
}

export async function writeManifest(snapshotPath: string, manifest: SnapshotManifest): Promise<void> {
  await writeFile(path.join(snapshotPath, MANIFEST_FILE_NAME), JSON.stringify(manifest, null, 2), {
    flush: true,
  });
}
