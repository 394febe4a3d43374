import { readConfiguration, type Configuration } from './configuration';

/** Prints the message of `error` and makes the process exit with code 1. */
export function printFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** Runs a command with the process's configuration. A failure ends the process at once. */
export async function runCommand(command: (configuration: Configuration) => Promise<void>): Promise<void> {
  try {
    await command(readConfiguration(process.env));
  } catch (error) {
    printFailure(error);
    process.exit();
  }
}
