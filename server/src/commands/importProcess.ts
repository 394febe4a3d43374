import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Logger } from 'pino';
import { REPOSITORY_DIRECTORY, type Configuration } from './configuration';

const IMPORT_COMMAND_PATH = path.join(import.meta.dirname, 'import.ts');
const IMPORT_TIMEOUT_MS = 3_600_000;

/** Imports in a child process, whose memory use or crash cannot affect the server. Returns whether it succeeded. */
export async function runImportProcess(
  configuration: Configuration,
  logger: Logger,
  signal: AbortSignal,
): Promise<boolean> {
  const child = spawn(process.execPath, ['--import', 'tsx', IMPORT_COMMAND_PATH], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      SOURCE_DIRECTORY: configuration.sourceDirectory,
      SNAPSHOT_DIRECTORY: configuration.snapshotDirectory,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    timeout: IMPORT_TIMEOUT_MS,
  });
  createInterface(child.stdout).on('line', (line) => logger.info(line));
  createInterface(child.stderr).on('line', (line) => logger.error(line));
  await once(child, 'close');
  if (child.signalCode) logger.error(`The import process was ended by ${child.signalCode}`);
  return child.exitCode === 0;
}
