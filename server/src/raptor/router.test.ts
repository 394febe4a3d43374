import { HOUR_SEC, MIN_FEASIBLE_SLACK_SEC } from '@transit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getParetoSet, listAllPaths, sortPaths } from '../../test/planner/bruteForceRouter';
import { scenarioArbitrary, type RandomScenario } from '../../test/planner/randomScenario';
import { buildRealtimeState } from '../../test/realtime/buildQueryContext';
import { buildTestSnapshot } from '../../test/timetable/buildTestSnapshot';
import { createJourneyContext } from '../planner/journeys/journeyContext';
import { createPlannerResources } from '../planner/journeys/plannerResources';
import { createRouterInput } from '../planner/search/routerInput';
import { BACKWARD, FORWARD, type Path } from './query';

const RUN_COUNT = 150;

const limitsArbitrary = fc.record({
  maxRideCount: fc.constantFrom(2, 3, 4, 6),
  minSlackSec: fc.constantFrom(0, 0, MIN_FEASIBLE_SLACK_SEC, -300),
});

function createSearchInput(scenario: RandomScenario, limits: { maxRideCount: number; minSlackSec: number }) {
  const { from, to, timeSec, walkSpeedMps } = scenario;
  const resources = createPlannerResources(buildTestSnapshot(scenario.timetable));
  const context = createJourneyContext(
    { ...resources, nowSec: timeSec, realtime: buildRealtimeState(resources.timetable, scenario, timeSec) },
    { from: { stopId: `delijn:${from}` }, to: { stopId: `delijn:${to}` }, walkSpeedMps },
  );
  const { query } = createRouterInput(context, { startSec: timeSec, endSec: timeSec + 6 * HOUR_SEC }, limits);
  return { router: resources.router, query, allPaths: listAllPaths(context, query) };
}

function summarizePath({ departureSec, arrivalSec, rides }: Path) {
  return { departureSec, arrivalSec, rideCount: rides.length };
}

function ignoreDeparture<Value>(path: Value) {
  return { ...path, departureSec: 0 };
}

describe('Router', () => {
  it('finds the earliest arrivals of a brute-force search', () => {
    const property = fc.property(scenarioArbitrary, limitsArbitrary, (scenario, limits) => {
      const { router, query, allPaths } = createSearchInput(scenario, limits);

      const paths = router.findEarliestArrivals(query).map(ignoreDeparture);

      expect(sortPaths(paths.map(summarizePath))).toEqual(getParetoSet(allPaths.map(ignoreDeparture)));
    });
    fc.assert(property, { numRuns: RUN_COUNT });
  });

  it.each([
    ['depart-at', FORWARD],
    ['arrive-by', BACKWARD],
  ] as const)('finds the Pareto set of a brute-force search for %s', (_name, direction) => {
    const property = fc.property(scenarioArbitrary, limitsArbitrary, (scenario, limits) => {
      const { router, query, allPaths } = createSearchInput(scenario, limits);

      const steps = [
        ...router.searchRange({ ...query, direction, preferredSlackSec: MIN_FEASIBLE_SLACK_SEC }),
      ];

      expect(sortPaths(steps.flatMap(({ paths }) => paths.map(summarizePath)))).toEqual(
        getParetoSet(allPaths),
      );
    });
    fc.assert(property, { numRuns: RUN_COUNT });
  });
});
