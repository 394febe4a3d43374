import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import packageJson from '../../../package.json';
import { importTimetable } from '../../dev/importTimetable';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { sendRequestsDuring } from './requestLoad';
import { createSampleDeployment } from './sampleDeployment';
import { spawnCommand, startServerProcess, type ServerProcess } from './serverProcess';

const SERVE_COMMAND = packageJson.scripts.serve;

async function startPollingServer() {
  const deployment = await createSampleDeployment();
  const server = await startServerProcess(SERVE_COMMAND, deployment.variables);
  await server.waitForLiveData();
  return { ...deployment, server };
}

async function startServerWithoutKeys() {
  const { variables } = await createSampleDeployment();
  return startServerProcess(SERVE_COMMAND, { ...variables, PORTAL_API_KEY: '', DELIJN_API_KEY: '' });
}

/** Begins a request, sends SIGTERM, and then completes the request. Returns the raw response. */
async function sendRequestAcrossSigterm(server: ServerProcess) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  socket.write('GET /plan?from=nmbs:S8892007&to=nmbs:S8813003 HTTP/1.1\r\nHost: localhost\r\n');
  await server.getHealth();

  server.child.kill('SIGTERM');
  await server.waitForOutput(/Draining/);
  socket.write('\r\n');
  return text(socket);
}

describe('npm run serve', () => {
  it('exits with the name of an invalid variable', async () => {
    const { variables } = await createSampleDeployment();

    const command = spawnCommand(SERVE_COMMAND, { ...variables, PORT: 'eighty' });

    expect(await command.exitCode).toBe(1);
    expect(command.getOutput()).toContain('PORT: expected an integer');
  });

  it('says how to create a missing snapshot', async () => {
    const { variables } = await createSampleDeployment();

    const command = spawnCommand(SERVE_COMMAND, {
      ...variables,
      SNAPSHOT_DIRECTORY: await createTemporaryDirectory(),
    });

    expect(await command.exitCode).toBe(1);
    expect(command.getOutput()).toContain('Run "npm run import" first');
  });

  it('serves the timetable without a key', async () => {
    const server = await startServerWithoutKeys();

    expect(await server.getStopName('nmbs:S8892007')).toBe('Gent-Sint-Pieters');
  });

  it('disables every feed without a key', async () => {
    const server = await startServerWithoutKeys();

    expect(await server.getFeedStatuses()).toEqual(['disabled']);
  });

  it('says how to get a missing key', async () => {
    const server = await startServerWithoutKeys();

    await expect.poll(server.getOutput).toMatch(/PORTAL_API_KEY is not set.*data\.belgianmobility\.io/);
  });

  it('fails no request during a snapshot switch', async () => {
    const { server, writeSources, directories } = await startPollingServer();
    await writeSources(8);

    const { failures, requestCount } = await sendRequestsDuring(server.url, async () => {
      await importTimetable(directories);
      await server.waitForOutput(/Switched to snapshot/);
      await sleep(3000);
    });

    expect(failures).toEqual([]);
    expect(requestCount).toBeGreaterThan(50);
  });

  it('keeps its live data across a snapshot switch while the portal is down', async () => {
    const { server, portal, writeSources, directories } = await startPollingServer();
    portal.setErrorStatus(500);

    await writeSources(8);
    await importTimetable(directories);
    await server.waitForOutput(/Switched to snapshot/);

    expect(await server.getFeedStatuses()).toEqual(['up']);
  });

  it('keeps serving when the latest snapshot is damaged', async () => {
    const { server, directories } = await startPollingServer();

    await mkdir(path.join(directories.snapshotDirectory, '000002-0123456789abcdef'));
    await server.waitForOutput(/Snapshot switch failed/);

    expect(await server.getStopName('nmbs:S8892007')).toBe('Gent-Sint-Pieters');
  });

  it('answers a request in progress after SIGTERM', async () => {
    const { server } = await startPollingServer();

    expect(await sendRequestAcrossSigterm(server)).toMatch(/^HTTP\/1.1 200/);
  });

  it('exits with code 0 after SIGTERM, once the request in progress is answered', async () => {
    const { server } = await startPollingServer();

    await sendRequestAcrossSigterm(server);

    expect(await server.exitCode).toBe(0);
  });

  it('exposes the latency of requests', async () => {
    const { server } = await startPollingServer();
    const series = 'http_request_duration_seconds_count{route="/health",status="200"}';

    expect(await server.getMetric(series)).toBeGreaterThan(0);
  });

  it('adds its quota use to that of the process before a crash', async () => {
    const { server, variables } = await startPollingServer();
    const series = 'feed_quota_used_ratio{api="portal"}';
    const ratioBeforeCrash = await server.getMetric(series);
    server.child.kill('SIGKILL');

    const restartedServer = await startServerProcess(SERVE_COMMAND, variables);
    await restartedServer.waitForLiveData();

    expect(await restartedServer.getMetric(series)).toBeGreaterThan(1.5 * ratioBeforeCrash);
  });

  it('puts no key in its log or metrics when the portal refuses it', async () => {
    const { variables } = await createSampleDeployment();
    const server = await startServerProcess(SERVE_COMMAND, { ...variables, PORTAL_API_KEY: 'revoked-key' });
    await server.waitForOutput(/HTTP status 401/);

    const metrics = await server.getMetricsText();

    expect(server.getOutput() + metrics).not.toContain('revoked-key');
  });
});
