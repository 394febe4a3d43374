import { readConfiguration, type Configuration } from './configuration';

/** Runs a command with the process's configuration. A failure prints its message and exits with code 1. */
export async function runCommand(command: (configuration: Configuration) => Promise<void>): Promise<void> {
  try {
    await command(readConfiguration(process.env));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
