import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { REPOSITORY_DIRECTORY } from '../src/commands/configuration';

/** Runs what `npm run import` runs, in a child process. */
export function runImportCommand(
  sourceDirectory: string,
  snapshotDirectory: string,
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', 'server/src/commands/import.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, SOURCE_DIRECTORY: sourceDirectory, SNAPSHOT_DIRECTORY: snapshotDirectory },
    encoding: 'utf8',
  });
}
