/** A directory appears and disappears by rename, so a killed process never leaves a partial one under its name. */
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const TEMPORARY_NAME_PREFIX = '.incomplete-';

function createTemporaryPath(directory: string): string {
  return path.join(path.dirname(directory), TEMPORARY_NAME_PREFIX + randomUUID());
}

/** Returns the sorted entry names; an absent directory has none. */
export async function listDirectory(directory: string): Promise<string[]> {
  return existsSync(directory) ? (await readdir(directory)).sort() : [];
}

export async function createDirectoryAtomically(
  directory: string,
  writeFiles: (temporaryDirectory: string) => Promise<void>,
): Promise<void> {
  const temporaryDirectory = createTemporaryPath(directory);
  await mkdir(temporaryDirectory, { recursive: true });
  try {
    await writeFiles(temporaryDirectory);
    await rename(temporaryDirectory, directory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

/** Removes the named subdirectories, and the temporary ones that a killed process left. */
export async function removeDirectoriesAtomically(
  parentDirectory: string,
  names: readonly string[],
): Promise<void> {
  for (const name of names) {
    const directory = path.join(parentDirectory, name);
    await rename(directory, createTemporaryPath(directory));
  }
  for (const name of await listDirectory(parentDirectory)) {
    if (name.startsWith(TEMPORARY_NAME_PREFIX))
      await rm(path.join(parentDirectory, name), { recursive: true, force: true });
  }
}
