import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SERVER_TEST_DIRECTORY = path.join(__dirname, '../../../server/test');

/** Returns the JSON that a script in `server/test` prints. It runs as a process because the app cannot import the server. */
export function runServerScript(scriptPath: string, scriptArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', path.join(SERVER_TEST_DIRECTORY, scriptPath), ...scriptArguments];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}
