import { HOUR_SEC } from '@transit/core';
import { vi } from 'vitest';
import type { CountStoreFactory } from '../../src/realtime/polling/pollSchedule';
import type { MinuteCount } from '../../src/realtime/polling/requestQuota';
import { formatGtfsTime } from '../../src/timetable/gtfsTime';
import { encodeDelay } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';
import { ALL_DAY_TIMETABLE } from './allDayTimetable';
import { createTestPoller, type TestPollerOptions } from './createTestPoller';

interface SimulationOptions extends TestPollerOptions {
  /** As for `parseTestTime`. */
  start: string;
  /** Every request whose number is a multiple of this gets status 500. */
  failurePeriod?: number;
}

const BASE_URL = 'http://127.0.0.1';

/** One of the four full pages that STIB's waiting times have at peak hours. */
const WAITING_TIMES_PAGE = JSON.stringify({
  total_count: 4000,
  results: Array(1000).fill({ lineid: '1', pointid: '1', passingtimes: '[]' }),
});

function createBody(url: string, nowSec: number): string | Uint8Array {
  if (url.includes('WaitingTimes')) return WAITING_TIMES_PAGE;
  return url.includes('/datasets/') ? JSON.stringify({ results: [] }) : encodeDelay(nowSec, 'T1', 60);
}

/**
 * Creates a poller for `ALL_DAY_TIMETABLE`. It stubs `fetch`, because a day of requests
 * over sockets takes too long. The caller restores it with `vi.unstubAllGlobals`.
 */
export async function simulatePolling({ start, failurePeriod = Infinity, ...options }: SimulationOptions) {
  const testPoller = createTestPoller(BASE_URL, parseTestTime(start), options);
  const { clock } = testPoller;
  const requestTimesSecByUrl = new Map<string, number[]>();
  let requestCount = 0;
  vi.stubGlobal('fetch', async (url: string) => {
    const requestTimesSec = requestTimesSecByUrl.get(url) ?? [];
    requestTimesSec.push(clock.nowSec);
    requestTimesSecByUrl.set(url, requestTimesSec);
    return new Response(createBody(url, clock.nowSec), {
      status: ++requestCount % failurePeriod === 0 ? 500 : 200,
    });
  });
  await testPoller.attachTimetable(ALL_DAY_TIMETABLE);

  /** Returns the times of the requests whose URL contains `text`. */
  function getRequestTimesSec(text: string): number[] {
    return [...requestTimesSecByUrl].flatMap(([url, timesSec]) => (url.includes(text) ? timesSec : []));
  }

  /** Returns Infinity for fewer than two requests. */
  function getLongestIntervalSec(text: string): number {
    const timesSec = getRequestTimesSec(text);
    if (timesSec.length < 2) return Infinity;
    return Math.max(...timesSec.slice(1).map((timeSec, index) => timeSec - timesSec[index]));
  }

  return { ...testPoller, getRequestTimesSec, getLongestIntervalSec };
}

/** Runs one process after another for 10 s each from 08:00, with shared request counts. */
export async function simulateCrashLoop(processCount: number) {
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
