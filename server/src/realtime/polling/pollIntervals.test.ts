import { DAY_SEC, HOUR_SEC, type FeedKind } from '@transit/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getPollInterval, type PollDemand } from './pollIntervals';

function createDemand(
  kind: FeedKind,
  preferredIntervalSec: number,
  fields: Partial<PollDemand> = {},
): PollDemand {
  const endpoint = { id: kind, path: '/', kinds: [kind], preferredIntervalSec };
  return { endpoint, requestsPerPoll: 1, runningSec: DAY_SEC, ...fields };
}

function getRunningIntervalsSec(demands: PollDemand[], dailyRequestCount: number): number[] {
  return demands.map(
    ({ endpoint }) => getPollInterval(endpoint, demands, dailyRequestCount).runningIntervalSec,
  );
}

it('keeps the proportions of the preferred intervals', () => {
  const demands = [createDemand('vehiclePositions', 30), createDemand('tripUpdates', 60)];

  expect(getRunningIntervalsSec(demands, DAY_SEC / 50 + DAY_SEC / 100)).toEqual([50, 100]);
});

it('polls no faster than the app refreshes', () => {
  expect(getRunningIntervalsSec([createDemand('vehiclePositions', 30)], 864_000)).toEqual([20]);
});

it('slows the fastest feed before any feed exceeds 3 minutes', () => {
  const demands = [createDemand('vehiclePositions', 30), createDemand('tripUpdates', 180)];

  expect(getRunningIntervalsSec(demands, DAY_SEC / 120 + DAY_SEC / 180)).toEqual([120, 180]);
});

it('shortens the running interval with the requests that the idle interval saves', () => {
  const demands = [createDemand('tripUpdates', 60, { runningSec: 12 * HOUR_SEC })];

  const interval = getPollInterval(demands[0].endpoint, demands, DAY_SEC / 60);

  expect(interval).toEqual({ runningIntervalSec: 35, idleIntervalSec: 240 });
});

it('counts every page of a poll', () => {
  expect(
    getRunningIntervalsSec([createDemand('tripUpdates', 60, { requestsPerPoll: 2 })], DAY_SEC / 60),
  ).toEqual([120]);
});

it('fits any quota', () => {
  const demands = [
    createDemand('vehiclePositions', 30),
    createDemand('tripUpdates', 60),
    createDemand('alerts', 300),
  ];

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 20_000 }), (dailyRequestCount) => {
      const intervalsSec = getRunningIntervalsSec(demands, dailyRequestCount);

      const requestCount = intervalsSec.reduce((total, intervalSec) => total + DAY_SEC / intervalSec, 0);
      expect(Math.round(requestCount)).toBeLessThanOrEqual(dailyRequestCount);
    }),
  );
});
