import { DAY_SEC, formatIsoTime, HOUR_SEC, parseBelgianTime, planQuerySchema } from '@transit/core';
import { describe, expect, it } from 'vitest';
import {
  createStopPairQueries,
  getCoordinateParameters,
  type StopPairQuery,
} from '../../dev/randomQueries/stopPairQueries';
import { createRealtimeState } from '../../src/realtime/realtimeState';
import { Timetable } from '../../src/timetable/timetable';
import { buildPeakRealtimeState } from '../planner/peakRealtime';
import { findPlanViolations } from '../planner/planViolations';
import { createSameThreadPlanner } from '../planner/sameThreadPlanner';
import { loadReferenceSnapshot } from './referenceData';

const snapshot = await loadReferenceSnapshot();
const timetable = new Timetable(snapshot.timetable);
const nowSec = parseBelgianTime('2026-03-24', '08:00');

// Each block has its own planner, because a planner caches layers by realtime version and both states have version 1.
describe('a plan on timetable times', () => {
  const planner = createSameThreadPlanner(snapshot);
  const context = { timetable, nowSec, realtime: createRealtimeState([], nowSec) };

  it.each([
    ['metro 1', 'stib:8022', '08:00:32', 'stib:8062', '08:04:54'],
    ['IC 1507', 'nmbs:8892007_8', '08:04:00', 'nmbs:8813003_3', '08:40:00'],
    ['IC 2407', 'nmbs:8863008_5', '08:20:00', 'nmbs:8841004_6', '09:08:00'],
    ['the coast tram', 'delijn:506343', '08:07:00', 'delijn:506021', '08:45:00'],
    ['tram T1', 'tec:L1Tguil1', '08:04:49', 'tec:L2Tlamb2', '08:15:09'],
  ])("has %s at the operator's times", async (_name, from, departure, to, arrival) => {
    const { itineraries } = await planner.getPlan(context, planQuerySchema.parse({ from, to }));

    expect(itineraries.map(({ legs }) => legs)).toContainEqual([
      expect.objectContaining({
        fromStopId: from,
        toStopId: to,
        depart: `2026-03-24T${departure}+01:00`,
        arrive: `2026-03-24T${arrival}+01:00`,
      }),
    ]);
  });
});

describe('with every running trip delayed, no rule is broken by', () => {
  const planner = createSameThreadPlanner(snapshot);
  const context = { timetable, nowSec, realtime: buildPeakRealtimeState(timetable, nowSec, 1) };
  const peakRange = { startSec: nowSec, endSec: nowSec + HOUR_SEC / 2 };
  const weekRange = { startSec: nowSec, endSec: nowSec + 7 * DAY_SEC };

  function getGroupParameters({ stops }: Timetable, { from, to }: StopPairQuery) {
    return { from: stops.getId(stops.getGroupIndex(from)), to: stops.getId(stops.getGroupIndex(to)) };
  }

  async function findViolations(parameters: Record<string, string>) {
    const query = planQuerySchema.parse(parameters);
    const violations = findPlanViolations(context, query, await planner.getPlan(context, query));
    return violations.map((violation) => `${violation}: ${new URLSearchParams(parameters)}`);
  }

  it.each([
    { name: 'local door-to-door', queryCount: 300, range: peakRange, maxDistanceMeters: 20_000 },
    {
      name: 'short stop-to-stop',
      queryCount: 150,
      range: weekRange,
      maxDistanceMeters: 4000,
      getEndpoints: getGroupParameters,
    },
    { name: 'national door-to-door', queryCount: 100, range: peakRange },
    { name: 'national stop-to-stop', queryCount: 100, range: weekRange, getEndpoints: getGroupParameters },
    {
      name: 'arrive-by',
      queryCount: 150,
      range: weekRange,
      maxDistanceMeters: 50_000,
      options: { arriveBy: 'true' },
    },
    {
      name: 'last-connection',
      queryCount: 100,
      range: weekRange,
      maxDistanceMeters: 50_000,
      options: { lastConnections: 'true' },
    },
    {
      name: 'slow bus and tram',
      queryCount: 100,
      range: peakRange,
      maxDistanceMeters: 20_000,
      options: { modes: 'bus,tram', walkSpeedMps: '0.8' },
    },
  ])(
    '$queryCount random $name queries',
    async ({ getEndpoints = getCoordinateParameters, options, ...distribution }) => {
      const queries = createStopPairQueries(timetable, { ...distribution, seed: 2 })
        .sort((first, second) => first.timeSec - second.timeSec)
        .map((query) => ({
          ...getEndpoints(timetable, query),
          time: formatIsoTime(query.timeSec),
          ...options,
        }));

      const violations = await Promise.all(queries.map(findViolations));

      expect(violations.flat()).toEqual([]);
    },
  );
});
