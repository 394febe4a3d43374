import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { startNginxDeployment } from './nginxDeployment';
import { sendRequestsDuring } from './requestLoad';
import type { ServerProcess } from './serverProcess';

async function countPortalRequestsInOneMinute(replicaCount: number) {
  const { portal, pollAt } = await startNginxDeployment(replicaCount);
  for (const clockTime of ['12:00:35', '12:00:45', '12:01:05']) await pollAt(clockTime);
  return portal.countRequests('/');
}

function countRequests(replica: ServerProcess, route: string) {
  return replica.getMetric(`http_request_duration_seconds_count{route="${route}",status="200"}`);
}

describe('nginx in front of the replicas', () => {
  it('sends as many requests to the portal for two replicas as for one', async () => {
    const [countForOne, countForTwo] = await Promise.all([1, 2].map(countPortalRequestsInOneMinute));

    expect(countForOne).toBeGreaterThan(5);
    expect(countForTwo).toBe(countForOne);
  });

  it('caches an error status of the portal', async () => {
    const { feedCacheUrl, portal } = await startNginxDeployment(1);
    const feedPath = '/api/gtfs/feed/tec/static';
    portal.setErrorStatus(429);

    await Promise.all(Array.from({ length: 60 }, () => fetch(feedCacheUrl + feedPath)));

    expect(portal.countRequests(feedPath)).toBe(1);
  });

  it('keeps one client on one replica', async () => {
    const { url, replicas } = await startNginxDeployment(2);

    await Promise.all(Array.from({ length: 10 }, () => fetch(`${url}/operators`)));

    const counts = await Promise.all(replicas.map((replica) => countRequests(replica, '/operators')));
    expect(counts.sort()).toEqual([0, 10]);
  });

  it('fails no request when the replica in use is killed', async () => {
    const { url, replicas } = await startNginxDeployment(2);
    await fetch(`${url}/operators`);
    const counts = await Promise.all(replicas.map((replica) => countRequests(replica, '/operators')));

    const { failures, requestCount } = await sendRequestsDuring(url, async () => {
      await sleep(3000);
      replicas[counts.indexOf(1)].child.kill('SIGKILL');
      await sleep(3000);
    });

    expect(failures).toEqual([]);
    expect(requestCount).toBeGreaterThan(50);
  });

  it('caches tiles', async () => {
    const { url, replicas } = await startNginxDeployment(1);

    await (await fetch(`${url}/map/tiles/6/32/21.pbf`)).arrayBuffer();
    await (await fetch(`${url}/map/tiles/6/32/21.pbf`)).arrayBuffer();

    expect(await countRequests(replicas[0], '/map/tiles/:z/:x/:y.pbf')).toBe(1);
  });

  it('logs no address, query string, stop id, tile path or key, also when no replica answers', async () => {
    const { url, replicas, readLog } = await startNginxDeployment(1);

    await sendRequestsDuring(url, async () => {
      await expect.poll(() => readLog('transit.log')).toContain('departures 200');
      replicas[0].child.kill('SIGKILL');
      await expect.poll(() => readLog('transit.log')).toContain('departures 502');
    });

    const logs = (await readLog('transit.log')) + (await readLog('error.log'));
    expect(logs).not.toMatch(/127\.0\.0\.1|bbox|gent|nmbs|6\/32|key/);
  });
});
