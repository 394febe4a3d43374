import { pino } from 'pino';
import { createFeedApis } from '../../src/operators/feedApis';
import { FeedPoller } from '../../src/realtime/polling/feedPoller';
import type { FetchLimits } from '../../src/realtime/polling/pageFetcher';
import type { CountStoreFactory } from '../../src/realtime/polling/pollSchedule';
import { RealtimeService } from '../../src/realtime/service/realtimeService';
import type { Timetable } from '../../src/timetable/timetable';
import { createSameThreadFeedProcessor } from './sameThreadFeedProcessor';

export interface TestPollerOptions {
  /** Default: a portal key only. */
  keys?: { portal?: string; delijn?: string };
  dailyQuota?: number;
  limits?: Partial<FetchLimits>;
  createCountStore?: CountStoreFactory;
}

export const TEST_PORTAL_KEY = 'test-portal-key';

/** Creates a poller for the real feed definitions, on a clock that the test sets. */
export function createTestPoller(baseUrl: string, startSec: number, options: TestPollerOptions = {}) {
  const { keys = { portal: TEST_PORTAL_KEY }, dailyQuota = 12_000, limits, createCountStore } = options;
  const clock = { nowSec: startSec, getEpochMs: () => clock.nowSec * 1000 };
  const logLines: string[] = [];
  const logger = pino({ base: null }, { write: (line) => logLines.push(line) });
  const apis = createFeedApis({
    portal: { baseUrl, apiKey: keys.portal, dailyQuota },
    delijn: { baseUrl, apiKey: keys.delijn },
  });
  const poller = new FeedPoller({ apis, clock, logger, limits, createCountStore });

  async function attachTimetable(timetable: Timetable, processor = createSameThreadFeedProcessor(timetable)) {
    const service = new RealtimeService({ timetable, apis, clock, processor });
    await poller.attachService(service);
    return service;
  }

  /** Advances the clock second by second, and polls what is due. */
  async function pollFor(durationSec: number) {
    const endSec = clock.nowSec + durationSec;
    for (; clock.nowSec < endSec; clock.nowSec++) await poller.pollDueTargets();
  }

  return { apis, poller, clock, logLines, attachTimetable, pollFor };
}
