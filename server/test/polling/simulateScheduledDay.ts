import { DAY_SEC } from '@transit/core';
import { PollError } from '../../src/realtime/polling/pollError';
import { PollSchedule } from '../../src/realtime/polling/pollSchedule';
import { getExpectedPageCount, type PollTarget } from '../../src/realtime/polling/pollTarget';
import { parseTestTime } from '../testTime';
import { ALL_DAY_TIMETABLE } from './allDayTimetable';
import { createTestPoller, type TestPollerOptions } from './createTestPoller';

interface SimulationOptions extends TestPollerOptions {
  /** Every request whose number is a multiple of this fails. */
  failurePeriod: number;
}

/**
 * Returns how many requests the portal's schedule asks for in a day of `ALL_DAY_TIMETABLE`. It fetches and decodes
 * nothing, and it does not stop at the quota, so a schedule that would exhaust the quota exceeds it.
 */
export async function simulateScheduledDay({
  failurePeriod,
  ...options
}: SimulationOptions): Promise<number> {
  const startSec = parseTestTime('00:00');
  const { apis, attachTimetable } = createTestPoller('http://127.0.0.1', startSec, options);
  const service = await attachTimetable(ALL_DAY_TIMETABLE);
  const [portalApi] = apis;
  const schedule = new PollSchedule(portalApi, startSec);
  let requestCount = 0;

  function pollTarget(target: PollTarget, nowSec: number): void {
    const pageCount = getExpectedPageCount(target.endpoint);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      if (++requestCount % failurePeriod === 0)
        return schedule.recordFailure(target, new PollError('httpError', 'HTTP status 500'), nowSec);
    }
    schedule.recordSuccess(target, pageCount);
  }

  for (let nowSec = startSec; nowSec < startSec + DAY_SEC; nowSec++) {
    for (const target of schedule.targets.filter(({ nextPollAtSec = 0 }) => nextPollAtSec <= nowSec)) {
      if (schedule.advanceTarget(target, service, nowSec) !== undefined) pollTarget(target, nowSec);
    }
  }
  return requestCount;
}
