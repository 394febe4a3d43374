import { healthResponseSchema, stopResponseSchema } from '@transit/core';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../src/commands/configuration';

const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

/** Runs a shell command in the repository until the test finishes. */
export function spawnCommand(command: string, variables: Record<string, string>) {
  const child = spawn('sh', ['-c', command], {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  return {
    child,
    exitCode,
    getOutput: () => output,
    waitForOutput: (pattern: RegExp) =>
      vi.waitFor(() => {
        const match = pattern.exec(output);
        if (!match) throw new Error(`The output does not match ${pattern}:\n${output}`);
        return match;
      }, WAIT_OPTIONS),
  };
}

export async function startServerProcess(command: string, variables: Record<string, string>) {
  const serverProcess = spawnCommand(command, { PORT: '0', ...variables });
  const [, url] = await serverProcess.waitForOutput(/Serving snapshot \w+ at (http:[^"]+)/);
  const getJson = async (path: string) => (await fetch(url + path)).json();
  const getHealth = async () => healthResponseSchema.parse(await getJson('/health'));
  const getMetricsText = async () => (await fetch(`${url}/metrics`)).text();

  async function getStopName(stopId: string) {
    return stopResponseSchema.parse(await getJson(`/stops/${stopId}`)).stop.localName;
  }

  async function getFeedStatuses() {
    const { feeds } = await getHealth();
    return [...new Set(feeds.map(({ status }) => status))];
  }

  /** `series` is a metric's name with its labels. A series without observations is absent, and gives 0. */
  async function getMetric(series: string) {
    const lines = (await getMetricsText()).split('\n');
    return Number(lines.find((line) => line.startsWith(`${series} `))?.slice(series.length) ?? 0);
  }

  async function assertFeedsAreUp() {
    const { feeds } = await getHealth();
    expect(
      feeds.filter(({ status }) => status !== 'up'),
      serverProcess.getOutput(),
    ).toEqual([]);
  }

  return {
    ...serverProcess,
    url,
    getJson,
    getHealth,
    getStopName,
    getFeedStatuses,
    getMetricsText,
    getMetric,
    waitForLiveData: () => vi.waitFor(assertFeedsAreUp, WAIT_OPTIONS),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
