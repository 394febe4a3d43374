import { HOUR_SEC, type Itinerary, type PlanQuery } from '@transit/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findPlanViolations } from '../../test/planner/planViolations';
import { scenarioArbitrary, type RandomScenario } from '../../test/planner/randomScenario';
import { createSameThreadPlanner } from '../../test/planner/sameThreadPlanner';
import { buildRealtimeState } from '../../test/realtime/buildQueryContext';
import { buildTestSnapshot } from '../../test/timetable/buildTestSnapshot';
import { Timetable } from '../timetable/timetable';

const RUN_COUNT = 60;

async function planScenario(scenario: RandomScenario, { arriveBy = false, lastConnections = false } = {}) {
  const snapshot = buildTestSnapshot(scenario.timetable);
  const timetable = new Timetable(snapshot.timetable);
  const nowSec = scenario.timeSec;
  const context = { timetable, nowSec, realtime: buildRealtimeState(timetable, scenario, nowSec) };
  const query: PlanQuery = {
    from: { stopId: `delijn:${scenario.from}` },
    to: { stopId: `delijn:${scenario.to}` },
    time: arriveBy ? nowSec + 5 * HOUR_SEC : nowSec,
    walkSpeedMps: scenario.walkSpeedMps,
    arriveBy,
    lastConnections,
  };
  const planner = createSameThreadPlanner(snapshot);
  return { planner, context, query, response: await planner.getPlan(context, query) };
}

function removeDetails(itinerary: Itinerary) {
  return {
    ...itinerary,
    legs: itinerary.legs.map((leg) => ({ ...leg, geometry: null, intermediateStopTimes: null })),
  };
}

describe('on random timetables with live data', () => {
  it.each([
    ['depart-at', {}],
    ['arrive-by', { arriveBy: true }],
    ['last connections', { lastConnections: true }],
  ])('a plan for %s has legs that exist and connect, and breaks no rule', async (_name, options) => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { context, query, response } = await planScenario(scenario, options);

      expect(findPlanViolations(context, query, response)).toEqual([]);
    });
    await fc.assert(property, { numRuns: RUN_COUNT });
  });

  it('an itinerary id gives the planned itinerary', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { planner, context, response } = await planScenario(scenario);

      const responses = await Promise.all(
        response.itineraries.map(({ id }) => planner.getItinerary(context, { id })),
      );

      expect(responses.map(({ itinerary }) => removeDetails(itinerary))).toEqual(
        response.itineraries.map(removeDetails),
      );
    });
    await fc.assert(property, { numRuns: RUN_COUNT });
  });
});
