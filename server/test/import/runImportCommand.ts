/** Runs what `npm run import` runs, in a child process. */
import { spawn, spawnSync } from 'node:child_process';
import { REPOSITORY_DIRECTORY } from '../../src/commands/configuration';

const NODE_ARGUMENTS = ['--import', 'tsx', 'server/src/commands/import.ts'];

function createOptions(sourceDirectory: string, snapshotDirectory: string) {
  const env = { ...process.env, SOURCE_DIRECTORY: sourceDirectory, SNAPSHOT_DIRECTORY: snapshotDirectory };
  return { cwd: REPOSITORY_DIRECTORY, env };
}

export function runImportCommand(sourceDirectory: string, snapshotDirectory: string) {
  const options = createOptions(sourceDirectory, snapshotDirectory);
  return spawnSync(process.execPath, NODE_ARGUMENTS, { ...options, encoding: 'utf8' });
}

export function startImportCommand(sourceDirectory: string, snapshotDirectory: string) {
  return spawn(process.execPath, NODE_ARGUMENTS, createOptions(sourceDirectory, snapshotDirectory));
}
