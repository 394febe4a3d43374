import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../src/commands/configuration';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { parseTestTime } from '../testTime';
import { createSampleDeployment } from './sampleDeployment';
import { startServerProcess, type ServerProcess } from './serverProcess';

async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Runs nginx in the foreground on deploy/nginx.conf.template. */
async function startNginx(directory: string, templateVariables: Record<string, string>) {
  const template = await readFile(path.join(REPOSITORY_DIRECTORY, 'deploy/nginx.conf.template'), 'utf8');
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  await writeFile(
    path.join(directory, 'nginx.conf'),
    `daemon off;
    pid nginx.pid;
    error_log error.log info;
    ${process.getuid?.() === 0 ? 'user root;' : ''}
    events {}
    http {
      access_log off;
      ${temporaryPaths.join('\n')}
      ${template.replace(/\$\{(\w+)\}/g, (_, name) => templateVariables[name])}
    }`,
  );
  const nginx = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
  await once(nginx, 'spawn');
  onTestFinished(async () => {
    if (nginx.kill()) await once(nginx, 'close');
  });
}

/** The replicas start 7 s apart from 12:00:03, so that their poll intervals do not begin together. */
export async function startNginxDeployment(replicaCount: number) {
  let nowSec = parseTestTime('12:00:03');
  const { variables, portal } = await createSampleDeployment({ getEpochMs: () => nowSec * 1000 });
  const directory = await createTemporaryDirectory();
  const [publicPort, feedCachePort, ...replicaPorts] = await findFreePorts(2 + replicaCount);
  await startNginx(directory, {
    CACHE_DIRECTORY: directory,
    LOG_DIRECTORY: directory,
    LISTEN_DIRECTIVES: `listen 127.0.0.1:${publicPort};`,
    REPLICA_SERVERS: replicaPorts.map((port) => `server 127.0.0.1:${port};`).join(' '),
    FEED_CACHE_ADDRESS: `127.0.0.1:${feedCachePort}`,
    DNS_RESOLVER: '127.0.0.1',
    PORTAL_ORIGIN: portal.baseUrl,
    DELIJN_ORIGIN: portal.baseUrl,
  });
  const url = `http://127.0.0.1:${publicPort}`;
  const feedCacheUrl = `http://127.0.0.1:${feedCachePort}`;
  await vi.waitFor(() => fetch(`${url}/metrics`), { timeout: 10_000 });

  const replicas: ServerProcess[] = [];
  for (const port of replicaPorts) {
    const replica = await startServerProcess('exec node --import tsx server/test/deployment/replica.ts', {
      ...variables,
      PORT: String(port),
      PORTAL_BASE_URL: feedCacheUrl,
      DELIJN_BASE_URL: feedCacheUrl,
      START_SEC: String(nowSec),
    });
    await replica.waitForLiveData();
    replicas.push(replica);
    nowSec += 7;
  }

  /** Lets each replica poll what is due at `clockTime`. */
  async function pollAt(clockTime: string) {
    nowSec = parseTestTime(clockTime);
    await Promise.all(replicas.map((replica) => fetch(`${replica.url}/clock/${nowSec}`, { method: 'PUT' })));
  }

  const readLog = (fileName: string) => readFile(path.join(directory, fileName), 'utf8');
  return { url, feedCacheUrl, portal, replicas, readLog, pollAt };
}
