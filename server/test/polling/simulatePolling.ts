import { vi } from 'vitest';
import { encodeDelay } from '../realtime/encodeFeedMessage';
import { parseTestTime } from '../testTime';
import { buildTimetable } from '../timetable/buildTimetable';
import { createTestPoller, type TestPollerOptions } from './createTestPoller';

interface SimulationOptions extends TestPollerOptions {
  /** As for `parseTestTime`. */
  start: string;
  /** Every request whose number is a multiple of this gets status 500. */
  failurePeriod?: number;
}

const BASE_URL = 'http://127.0.0.1';

const timetable = buildTimetable(
  ['nmbs', 'stib', 'delijn', 'tec']
    .map(
      (operatorId) => `
        trip  ${operatorId}A  ${operatorId}B  operator=${operatorId} dates=2026-03-23,2026-03-24,2026-03-25
        T1    05:00           25:00`,
    )
    .join(''),
);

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
 * Creates a poller for four operators that run from 05:00 to 01:00. It stubs `fetch`, because a day of requests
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
  await testPoller.attachTimetable(timetable);

  /** Returns the times of the requests whose URL contains `text`. */
  function getRequestTimesSec(text: string): number[] {
    return [...requestTimesSecByUrl].flatMap(([url, timesSec]) => (url.includes(text) ? timesSec : []));
  }

  function getLongestIntervalSec(text: string): number {
    const timesSec = getRequestTimesSec(text);
    return Math.max(...timesSec.slice(1).map((timeSec, index) => timeSec - timesSec[index]));
  }

  return { ...testPoller, getRequestTimesSec, getLongestIntervalSec };
}
