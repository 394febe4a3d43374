import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { simulateCrashLoop, simulatePolling } from '../../../test/polling/simulatePolling';
import { simulateScheduledDay } from '../../../test/polling/simulateScheduledDay';

function measureRetainedBytes(): number {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc(); gc()');
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

afterEach(() => {
  vi.unstubAllGlobals();
});

describe.each([
  ['with', { portal: 'portal-key', delijn: 'delijn-key' }],
  ['without', { portal: 'portal-key' }],
])('a day %s the De Lijn key, in which every seventh request fails', (_, keys) => {
  let requestCount: number;

  beforeAll(async () => {
    requestCount = await simulateScheduledDay({ dailyQuota: 12_000, failurePeriod: 7, keys });
  });

  it('spends nearly all of the portal quota', () => {
    expect(requestCount).toBeGreaterThan(11_000);
  });

  it('leaves 48 requests for timetable downloads', () => {
    expect(requestCount).toBeLessThan(12_000 - 48);
  });
});

it('retains under 3 MB more after a day of polling than after 4 hours', async () => {
  const polling = await simulatePolling({ start: '06:00', failurePeriod: 7 });
  await polling.pollFor(4 * HOUR_SEC);
  const earlyBytes = measureRetainedBytes();

  await polling.pollFor(20 * HOUR_SEC);

  expect(measureRetainedBytes() - earlyBytes).toBeLessThan(3_000_000);
});

describe('intervals', () => {
  it.each(['tec/rt/vehicle-position', 'delijn/rt/trip-update', 'WaitingTimes?limit=1000&offset=0'])(
    'polls %s at least every 3 minutes while trips run, even on half the usual quota',
    async (path) => {
      const polling = await simulatePolling({ start: '08:00', dailyQuota: 6000 });

      await polling.pollFor(10 * MINUTE_SEC);

      expect(polling.getLongestIntervalSec(path)).toBeLessThanOrEqual(180);
    },
  );

  it('polls every 4 minutes while no trip runs', async () => {
    const polling = await simulatePolling({ start: '02:00' });

    await polling.pollFor(10 * MINUTE_SEC);

    expect(polling.getLongestIntervalSec('tec/rt/vehicle-position')).toBe(240);
  });

  it('polls at the same instants on replicas that started at different times', async () => {
    const firstReplica = await simulatePolling({ start: '08:00:00' });
    await firstReplica.pollFor(600);
    const secondReplica = await simulatePolling({ start: '08:00:17' });
    await secondReplica.pollFor(600 - 17);

    expect(secondReplica.getRequestTimesSec('tec/rt/trip-update').slice(-5)).toEqual(
      firstReplica.getRequestTimesSec('tec/rt/trip-update').slice(-5),
    );
  });
});

describe('restarts', () => {
  it('polls every feed at once after one restart', async () => {
    const { lastProcess } = await simulateCrashLoop(2);

    expect(lastProcess.getRequestTimesSec('tec/rt/alert')).toHaveLength(1);
  });

  it("counts the earlier processes' requests against the quota", async () => {
    const { requestCount, lastProcess } = await simulateCrashLoop(3);

    expect(lastProcess.poller.getCounters().quotas[0].usedCount).toBe(requestCount);
  });

  it('spends at most the reserve of 239 requests more in a crash loop than without one', async () => {
    const stablePolling = await simulatePolling({ start: '08:00' });
    await stablePolling.pollFor(10 * MINUTE_SEC);

    const { requestCount } = await simulateCrashLoop(60);

    expect(requestCount).toBeLessThanOrEqual(stablePolling.getRequestTimesSec('/api/').length + 239);
  });
});
