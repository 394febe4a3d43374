import { readConfiguration, type Configuration } from './configuration';

/** Prints the message of `error` and makes the process exit with code 1. */
export function printFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** A reader such as `head` can close the pipe early. The command then finishes without output. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
}

/** Runs a command with the process's configuration. A failure ends the process at once. */
export async function runCommand(
  executeCommand: (configuration: Configuration) => Promise<void>,
): Promise<void> {
  for (const stream of [process.stdout, process.stderr]) stream.on('error', ignoreClosedPipe);
  try {
    await executeCommand(readConfiguration(process.env));
  } catch (error) {
    printFailure(error);
    process.exit();
  }
}
