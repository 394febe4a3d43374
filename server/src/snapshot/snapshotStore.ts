/** The snapshot directory holds one subdirectory per snapshot, `<sequence number>-<version>`. The last is current. */
import { constants } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createDirectoryAtomically,
  listDirectory,
  removeDirectoriesAtomically,
} from '../files/atomicDirectory';
import { writeManifest, type SnapshotManifest } from './manifest';
import { writeSectionFiles } from './sectionFiles';
import type { SnapshotSections } from './snapshot';

export const BASEMAP_FILE_NAME = 'basemap.pmtiles';

const SEQUENCE_DIGIT_COUNT = 6;
const SNAPSHOT_NAME_PATTERN = /^\d{6}-[0-9a-f]{16}$/;
/** A server can still be loading a snapshot when the next one is published. */
const RETAINED_SNAPSHOT_COUNT = 3;

export interface SnapshotContent {
  manifest: SnapshotManifest;
  sections: SnapshotSections;
  /** The file to copy into the snapshot. */
  basemapPath: string | undefined;
}

async function listSnapshotNames(snapshotDirectory: string): Promise<string[]> {
  return (await listDirectory(snapshotDirectory)).filter((name) => SNAPSHOT_NAME_PATTERN.test(name));
}

export async function findCurrentSnapshotPath(snapshotDirectory: string): Promise<string | undefined> {
  const name = (await listSnapshotNames(snapshotDirectory)).at(-1);
  return name && path.join(snapshotDirectory, name);
}

export async function getCurrentSnapshotPath(snapshotDirectory: string): Promise<string> {
  const snapshotPath = await findCurrentSnapshotPath(snapshotDirectory);
  if (snapshotPath) return snapshotPath;
  throw new Error(`SNAPSHOT_DIRECTORY ${snapshotDirectory} holds no snapshot. Run "npm run import" first.`);
}

/** Makes `content` the current snapshot and returns its path. */
export async function publishSnapshot(snapshotDirectory: string, content: SnapshotContent): Promise<string> {
  const { manifest, sections, basemapPath } = content;
  const currentName = (await listSnapshotNames(snapshotDirectory)).at(-1) ?? '0';
  const sequenceNumber = String(parseInt(currentName, 10) + 1).padStart(SEQUENCE_DIGIT_COUNT, '0');
  const snapshotPath = path.join(snapshotDirectory, `${sequenceNumber}-${manifest.version}`);
  await createDirectoryAtomically(snapshotPath, async (temporaryPath) => {
    if (basemapPath)
      await copyFile(basemapPath, path.join(temporaryPath, BASEMAP_FILE_NAME), constants.COPYFILE_FICLONE);
    await writeSectionFiles(temporaryPath, sections);
    await writeManifest(temporaryPath, manifest);
  });
  return snapshotPath;
}

export async function pruneSnapshots(snapshotDirectory: string): Promise<void> {
  const names = await listSnapshotNames(snapshotDirectory);
  await removeDirectoriesAtomically(snapshotDirectory, names.slice(0, -RETAINED_SNAPSHOT_COUNT));
}
