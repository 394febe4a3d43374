import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is removed when the running test ends. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'transit-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
