import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { getEntryUrl, getLoaderOptions } from '../files/entryFile';
import { REPOSITORY_DIRECTORY, type Configuration } from './configuration';

const IMPORT_COMMAND_URL = getEntryUrl('import', import.meta.url);
const NODE_ARGUMENTS = [...getLoaderOptions(IMPORT_COMMAND_URL), fileURLToPath(IMPORT_COMMAND_URL)];
const IMPORT_TIMEOUT_MS = 3_600_000;

/** Imports in a child process, whose memory use or crash cannot affect the server. Returns whether it succeeded. */
export async function runImportProcess(
  configuration: Configuration,
  logger: Logger,
  signal: AbortSignal,
): Promise<boolean> {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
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
