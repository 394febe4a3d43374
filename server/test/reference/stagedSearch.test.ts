import { DEFAULT_WALK_SPEED_MPS, HOUR_SEC, parseBelgianTime } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { createStopPairQueries, type StopPairQuery } from '../../dev/randomQueries/stopPairQueries';
import { createJourneyContext } from '../../src/planner/journeys/journeyContext';
import { createPlannerResources, MAX_RIDE_COUNT } from '../../src/planner/journeys/plannerResources';
import { createRouterInput } from '../../src/planner/search/routerInput';
import { Labels } from '../../src/raptor/labels';
import { BACKWARD, FORWARD, type Direction } from '../../src/raptor/query';
import type { TargetArrival } from '../../src/raptor/roundSearch';
import { createLimits, getQuerySpan } from '../../src/raptor/searchLimits';
import { StagedSearch } from '../../src/raptor/stagedSearch';
import { buildPeakRealtimeState } from '../planner/peakRealtime';
import { loadReferenceSnapshot } from './referenceData';

const resources = createPlannerResources(await loadReferenceSnapshot());
const { timetable } = resources;
const nowSec = parseBelgianTime('2026-03-24', '08:00');
const context = { ...resources, nowSec, realtime: buildPeakRealtimeState(timetable, nowSec, 1) };
const createLabels = () => new Labels(resources.routerStops.count, MAX_RIDE_COUNT);
const labels = { main: createLabels(), opposite: createLabels(), path: createLabels() };

function createSearch({ from, to, timeSec }: StopPairQuery, direction: Direction) {
  const request = {
    from: timetable.stops.getCoordinate(from),
    to: timetable.stops.getCoordinate(to),
    walkSpeedMps: DEFAULT_WALK_SPEED_MPS,
  };
  const range = { startSec: timeSec, endSec: timeSec + 9 * HOUR_SEC };
  const limits = { maxRideCount: MAX_RIDE_COUNT, minSlackSec: 0 };
  const { query } = createRouterInput(createJourneyContext(context, request), range, limits);
  return new StagedSearch(query, direction, labels);
}

function removeLabels(arrivals: Iterable<TargetArrival>) {
  return Array.from(arrivals, ({ rideCount, endSec }) => ({ rideCount, endSec }));
}

function searchInStages(search: StagedSearch) {
  return removeLabels(search.findTargetArrivals(getQuerySpan(search.main.query)));
}

function searchOnce({ main }: StagedSearch) {
  return removeLabels(main.findTargetArrivals(labels.main, createLimits(getQuerySpan(main.query), 0)));
}

describe('on the national network, a staged search', () => {
  it.each([FORWARD, BACKWARD] as const)('equals a single search in direction %i', (direction) => {
    const range = { startSec: nowSec, endSec: nowSec + HOUR_SEC };
    const queries = createStopPairQueries(timetable, { seed: 3, queryCount: 100, range });

    const results = queries.map((query) => searchInStages(createSearch(query, direction)));

    expect(results).toEqual(queries.map((query) => searchOnce(createSearch(query, direction))));
  });
});
