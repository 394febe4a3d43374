import { addDays } from '@transit/core';
import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../src/commands/configuration';
import { writeSampleSources } from './writeSampleSources';

export interface DataDirectories {
  sourceDirectory: string;
  snapshotDirectory: string;
}

const scratchDirectories: string[] = [];
process.once('exit', () => {
  for (const directory of scratchDirectories) rmSync(directory, { recursive: true, force: true });
});

/** The directory is removed when the process exits. */
export async function createScratchDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'transit-'));
  scratchDirectories.push(directory);
  return directory;
}

/** Generates the sample network for the weeks around `date`. */
export async function createSampleDirectories(date: string): Promise<DataDirectories> {
  const directory = await createScratchDirectory();
  const sourceDirectory = path.join(directory, 'sources');
  await writeSampleSources(sourceDirectory, {
    firstServiceDate: addDays(date, -7),
    lastServiceDate: addDays(date, 28),
  });
  return { sourceDirectory, snapshotDirectory: path.join(directory, 'snapshots') };
}

/** Each source directory has its own snapshots, because the importer compares an archive with the previous one. */
export function getDevSnapshotDirectory(sourceDirectory: string): string {
  const pathHash = createHash('sha256').update(sourceDirectory).digest('hex').slice(0, 8);
  return path.join(REPOSITORY_DIRECTORY, 'data/dev-snapshots', pathHash);
}
