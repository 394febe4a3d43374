import { existsSync } from 'node:fs';
import path from 'node:path';
import { readManifest } from './manifest';
import { readSectionFiles } from './sectionFiles';
import { SNAPSHOT_FORMAT_VERSION, type Snapshot, type SnapshotSections } from './snapshot';
import { BASEMAP_FILE_NAME, findCurrentSnapshotPath, getCurrentSnapshotPath } from './snapshotStore';

export async function loadSnapshot(snapshotPath: string): Promise<Snapshot> {
  const { formatVersion, version, importedAtSec } = await readManifest(snapshotPath);
  if (formatVersion !== SNAPSHOT_FORMAT_VERSION) {
    throw new Error(
      `${snapshotPath} has format version ${formatVersion}, but this release reads version ` +
        `${SNAPSHOT_FORMAT_VERSION}. Run \`npm run import\`.`,
    );
  }
  const sections = (await readSectionFiles(snapshotPath)) as SnapshotSections;
  const basemapPath = path.join(snapshotPath, BASEMAP_FILE_NAME);
  return { ...sections, version, importedAtSec, basemapPath: existsSync(basemapPath) ? basemapPath : null };
}

export async function loadCurrentSnapshot(snapshotDirectory: string): Promise<Snapshot> {
  return loadSnapshot(await getCurrentSnapshotPath(snapshotDirectory));
}

export async function hasLoadableSnapshot(snapshotDirectory: string): Promise<boolean> {
  const snapshotPath = await findCurrentSnapshotPath(snapshotDirectory);
  return (
    snapshotPath !== undefined && (await readManifest(snapshotPath)).formatVersion === SNAPSHOT_FORMAT_VERSION
  );
}
