import { DAY_SEC, MINUTE_SEC } from '@transit/core';
import type { RealtimeService } from '../service/realtimeService';
import type { ServiceHours } from '../service/serviceHours';
import { getPollInterval } from './pollIntervals';
import type { PollTarget } from './pollTarget';

/** Covers the predictions before an operator's first trip and the delay of its last one. */
const SERVICE_MARGIN_SEC = 30 * MINUTE_SEC;

/** The endpoints that share a quota, and the requests that their regular polls can use in a day. */
export interface PollBudget {
  targets: readonly PollTarget[];
  dailyRequestCount: number;
}

/** Takes the busiest of three days, because the quota also holds for 24 hours that span two of them. */
function getDailyRunningSec(serviceHours: ServiceHours, operatorId: string, nowSec: number): number {
  const dayStartSec = nowSec - (nowSec % DAY_SEC);
  const runningTimesSec = [dayStartSec - DAY_SEC, dayStartSec, dayStartSec + DAY_SEC].map((startSec) =>
    serviceHours.getRunningSec(operatorId, { startSec, endSec: startSec + DAY_SEC }, SERVICE_MARGIN_SEC),
  );
  return Math.max(...runningTimesSec);
}

/** Returns the interval of `target`, which depends on whether its operator has trips running at `nowSec`. */
export function getCurrentIntervalSec(
  target: PollTarget,
  budget: PollBudget,
  service: RealtimeService,
  nowSec: number,
): number {
  const { serviceHours } = service;
  const demands = budget.targets
    .filter(({ feed }) => service.hasOperator(feed.operatorId))
    .map(({ feed, endpoint, requestsPerPoll }) => ({
      endpoint,
      requestsPerPoll,
      runningSec: getDailyRunningSec(serviceHours, feed.operatorId, nowSec),
    }));
  const interval = getPollInterval(target.endpoint, demands, budget.dailyRequestCount);
  const isRunning = serviceHours.isRunning(target.feed.operatorId, nowSec, SERVICE_MARGIN_SEC);
  return isRunning ? interval.runningIntervalSec : interval.idleIntervalSec;
}
