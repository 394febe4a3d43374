import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { REPOSITORY_DIRECTORY } from '../../src/commands/configuration';
import { findCurrentSnapshotPath } from '../../src/snapshot/snapshotStore';
import { runImportCommand } from '../import/runImportCommand';

declare module 'vitest' {
  interface ProvidedContext {
    referenceDataDirectory: string;
    referenceSnapshotDirectory: string;
  }
}

/** Imports the reference data once for all reference tests, unless REFERENCE_SNAPSHOT_DIRECTORY holds such an import. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const { REFERENCE_DATA_DIRECTORY, REFERENCE_SNAPSHOT_DIRECTORY } = process.env;
  if (!REFERENCE_DATA_DIRECTORY) throw new Error('The reference tests need REFERENCE_DATA_DIRECTORY');

  const dataDirectory = path.resolve(REPOSITORY_DIRECTORY, REFERENCE_DATA_DIRECTORY);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'reference-snapshot-'));
  const snapshotDirectory = path.resolve(
    REPOSITORY_DIRECTORY,
    REFERENCE_SNAPSHOT_DIRECTORY ?? temporaryDirectory,
  );
  if (!(await findCurrentSnapshotPath(snapshotDirectory))) {
    const { status, stderr } = runImportCommand(path.join(dataDirectory, 'belgium'), snapshotDirectory);
    if (status !== 0) throw new Error(`The import of the reference data failed: ${stderr}`);
  }
  project.provide('referenceDataDirectory', dataDirectory);
  project.provide('referenceSnapshotDirectory', snapshotDirectory);
  return () => rm(temporaryDirectory, { recursive: true });
}
