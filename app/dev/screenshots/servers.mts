import { spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { build, preview } from 'vite';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');

const HEALTH_POLL_INTERVAL_MS = 500;

export interface RunningServer {
  url: string;
  stop: () => Promise<void> | void;
}

/** Serves a build in a temporary directory, so that several runs can work at once. */
export async function startPreviewServer(): Promise<RunningServer> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'transit-preview-'));
  const configFile = path.join(import.meta.dirname, '../vite.config.mts');
  await build({ configFile, logLevel: 'error', build: { outDir } });
  const server = await preview({ configFile, build: { outDir }, preview: { strictPort: false } });
  return {
    url: String(server.resolvedUrls?.local[0]),
    stop: async () => {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}

/** Starts the API, from which scenarios take only the base map. */
export async function startApiServer(port: string): Promise<RunningServer> {
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/dev/main.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The dev server exited with code ${child.exitCode}`);
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  return { url, stop: () => void child.kill() };
}
