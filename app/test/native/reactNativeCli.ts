import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const NODE_MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, '../node_modules');

export const runProgram = promisify(execFile);

export async function runReactNative(
  args: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const cliPath = path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
  const env = { ...process.env, NODE_ENV: undefined, ...variables };
  return (await runProgram(process.execPath, [cliPath, ...args], { cwd: APP_DIRECTORY, env })).stdout;
}

/** The directory is deleted after the current suite. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'native-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
