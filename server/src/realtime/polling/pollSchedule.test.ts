import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { simulatePolling } from '../../../test/polling/simulatePolling';
import { formatGtfsTime } from '../../timetable/gtfsTime';
import type { CountStoreFactory } from './pollSchedule';
import type { MinuteCount } from './requestQuota';

function measureRetainedBytes(): number {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc(); gc()');
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

afterEach(() => {
  vi.unstubAllGlobals();
});

describe('a day of polling in which every seventh request fails', () => {
  describe.each([
    ['with', { portal: 'portal-key', delijn: 'delijn-key' }],
    ['without', { portal: 'portal-key' }],
  ])('%s the De Lijn key', (_, keys) => {
    let polling: Awaited<ReturnType<typeof simulatePolling>>;

    beforeAll(async () => {
      polling = await simulatePolling({ start: '00:00', dailyQuota: 12_000, failurePeriod: 7, keys });
      await polling.pollFor(DAY_SEC);
    });

    it('spends nearly all of the portal quota', () => {
      expect(polling.getRequestTimesSec('/api/').length).toBeGreaterThan(11_000);
    });

    it('leaves 48 requests for timetable downloads', () => {
      expect(polling.getRequestTimesSec('/api/').length).toBeLessThan(12_000 - 48);
    });

    it('omits no poll for lack of quota', () => {
      expect(polling.logLines.join()).not.toContain('quotaExhausted');
    });
  });

  it('retains no more memory at its end than after 4 hours', async () => {
    const polling = await simulatePolling({ start: '06:00', failurePeriod: 7 });
    await polling.pollFor(4 * HOUR_SEC);
    const earlyBytes = measureRetainedBytes();

    await polling.pollFor(20 * HOUR_SEC);

    expect(measureRetainedBytes() - earlyBytes).toBeLessThan(3_000_000);
  });
});

describe('intervals', () => {
  it.each(['tec/rt/vehicle-position', 'delijn/rt/trip-update', 'WaitingTimes?limit=1000&offset=0'])(
    'polls %s at least every 3 minutes while trips run, even on half the usual quota',
    async (path) => {
      const polling = await simulatePolling({ start: '08:00', dailyQuota: 6000 });

      await polling.pollFor(10 * MINUTE_SEC);

      expect(polling.getLongestIntervalSec(path)).toBeGreaterThan(0);
      expect(polling.getLongestIntervalSec(path)).toBeLessThanOrEqual(180);
    },
  );

  it('polls every 4 minutes while no trip runs', async () => {
    const polling = await simulatePolling({ start: '02:00' });

    await polling.pollFor(10 * MINUTE_SEC);

    expect(polling.getLongestIntervalSec('tec/rt/vehicle-position')).toBe(240);
  });

  it('polls at the same instants on replicas that started at different times', async () => {
    const first = await simulatePolling({ start: '08:00:00' });
    await first.pollFor(600);
    const second = await simulatePolling({ start: '08:00:17' });
    await second.pollFor(600 - 17);

    expect(second.getRequestTimesSec('tec/rt/trip-update').slice(-5)).toEqual(
      first.getRequestTimesSec('tec/rt/trip-update').slice(-5),
    );
  });
});

describe('restarts', () => {
  /** Runs one process after another for 10 s each, with shared request counts. */
  async function simulateCrashLoop(processCount: number) {
    const countsByName = new Map<string, MinuteCount[]>();
    const createCountStore: CountStoreFactory = (_, name) => ({
      readCounts: () => countsByName.get(name) ?? [],
      writeCounts: (counts) => countsByName.set(name, counts),
    });
    const processes = [];
    for (let index = 0; index < processCount; index++) {
      const start = formatGtfsTime(8 * HOUR_SEC + 10 * index);
      const polling = await simulatePolling({ start, createCountStore });
      await polling.pollFor(10);
      processes.push(polling);
    }
    const requestCount = processes.flatMap((polling) => polling.getRequestTimesSec('/api/')).length;
    return { requestCount, lastProcess: processes[processCount - 1] };
  }

  it('polls every feed at once after one restart', async () => {
    const { lastProcess } = await simulateCrashLoop(2);

    expect(lastProcess.getRequestTimesSec('tec/rt/alert')).toHaveLength(1);
  });

  it("counts the earlier processes' requests against the quota", async () => {
    const { requestCount, lastProcess } = await simulateCrashLoop(3);

    expect(lastProcess.poller.getCounters().quotas[0].usedCount).toBe(requestCount);
  });

  it('spends at most the reserve of 239 requests more in a crash loop than without one', async () => {
    const stable = await simulatePolling({ start: '08:00' });
    await stable.pollFor(10 * MINUTE_SEC);

    const { requestCount } = await simulateCrashLoop(60);

    expect(requestCount).toBeLessThanOrEqual(stable.getRequestTimesSec('/api/').length + 239);
  });
});
