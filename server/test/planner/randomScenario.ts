/** Random small networks with overtaking, loops, through trips, footpaths, transfer rules and live data, around midnight. */
import { addDays, getServiceDateStartSec, HOUR_SEC, MINUTE_SEC } from '@transit/core';
import fc from 'fast-check';
import { formatGtfsTime } from '../../src/timetable/gtfsTime';
import type { TestTripUpdate } from '../realtime/buildFeedContent';

export interface RandomScenario {
  timetable: string;
  tripUpdates: TestTripUpdate[];
  from: string;
  to: string;
  timeSec: number;
  walkSpeedMps: number;
}

/** Stops with one letter are within walking distance of each other. */
const STOP_IDS = ['A', 'A2', 'B', 'B2', 'C', 'C2', 'D', 'E', 'F', 'G'];
const STOP_LINES = [
  ...['A', 'B', 'C', 'D', 'E', 'F', 'G'].map((stopId, index) => `stop ${stopId} 50.85,${3 + index * 0.4}`),
  'stop A2 A+100m',
  'stop B2 B+250m',
  'stop C2 C+40m',
];
const TRANSFER_LINES = [
  'transfer D D 420',
  'transfer B B2 forbidden',
  'transfer E E forbidden',
  'transfer C2 C 480',
];

/** An ordinary date, and those on which the clocks go forward and back. */
const DATES = ['2026-03-24', '2026-03-29', '2026-10-25'];
const MAX_STOP_COUNT = 5;

/** A transfer rule at the stop of a stop time. `{trip}` and `{route}` stand for the ids of that stop time. */
const TRIP_RULES = [
  'forbidden fromTrip={trip}',
  'forbidden toTrip={trip}',
  'forbidden fromRoute={route} toRoute=R2',
  '480 toRoute={route}',
  '0 fromTrip={trip} toRoute=R1',
  '0 toTrip={trip}',
];

const stopTimeArbitrary = fc.record({
  tripRule: fc.option(fc.constantFrom(...TRIP_RULES), { freq: 2 }),
  runMin: fc.integer({ min: 0, max: 25 }),
  dwellMin: fc.constantFrom(0, 0, 1, 6),
  change: fc.constantFrom(
    undefined,
    undefined,
    'skipped' as const,
    { delaySec: -90 },
    { delaySec: 200 },
    { delaySec: 1500 },
  ),
});

const tripArbitrary = fc.record({
  /** A trip of the previous service date has times past 24:00. */
  isPreviousDate: fc.boolean(),
  startMin: fc.integer({ min: 0, max: 300 }),
  stopTimes: fc.array(stopTimeArbitrary, { minLength: MAX_STOP_COUNT, maxLength: MAX_STOP_COUNT }),
  update: fc.constantFrom('none', 'none', 'changed', 'changed', 'cancelled'),
  block: fc.constantFrom('', '', 'block=1'),
});

const routeArbitrary = fc.record({
  stops: fc.array(
    fc.record({
      stopId: fc.constantFrom(...STOP_IDS),
      cellSuffix: fc.constantFrom('', '', '', '', '', 'a', 'b'),
    }),
    {
      minLength: 2,
      maxLength: MAX_STOP_COUNT,
    },
  ),
  trips: fc.array(tripArbitrary, { minLength: 1, maxLength: 6 }),
});

type RandomRoute = typeof routeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type RandomTrip = RandomRoute['trips'][number] & { tripId: string; serviceDate: string };

function formatTripLine({ stops }: RandomRoute, trip: RandomTrip): string {
  let timeSec = trip.startMin * MINUTE_SEC + (trip.isPreviousDate ? 23 * HOUR_SEC : 0);
  const cells = stops.map(({ cellSuffix }, position) => {
    const arrivalSec = timeSec + trip.stopTimes[position].runMin * MINUTE_SEC;
    timeSec = arrivalSec + trip.stopTimes[position].dwellMin * MINUTE_SEC;
    return `${formatGtfsTime(arrivalSec)}/${formatGtfsTime(timeSec)}${cellSuffix}`;
  });
  return `${trip.tripId} ${cells.join(' ')} dates=${trip.serviceDate} ${trip.block}`;
}

function createTripUpdates(
  { stops }: RandomRoute,
  { tripId, serviceDate, update, stopTimes }: RandomTrip,
): TestTripUpdate[] {
  if (update === 'none') return [];
  if (update === 'cancelled') return [{ tripId, serviceDate, relationship: 'cancelled' }];
  const changes = stopTimes
    .slice(0, stops.length)
    .flatMap(({ change }, position) => (change ? [[`#${position + 1}`, change]] : []));
  return [{ tripId, serviceDate, stops: Object.fromEntries(changes) }];
}

function formatRuleLines(
  { stops }: RandomRoute,
  routeId: string,
  { tripId, stopTimes }: RandomTrip,
): string[] {
  return stops.flatMap(({ stopId }, position) => {
    const rule = stopTimes[position].tripRule?.replace('{trip}', tripId).replace('{route}', routeId);
    return rule ? `transfer ${stopId} ${stopId} ${rule}` : [];
  });
}

function describeRoute(route: RandomRoute, routeIndex: number, date: string) {
  const trips = route.trips.map((trip, index) => ({
    ...trip,
    tripId: `T${routeIndex}.${index}`,
    serviceDate: trip.isPreviousDate ? addDays(date, -1) : date,
  }));
  const routeId = `R${routeIndex + 1}`;
  const header = `trip ${route.stops.map(({ stopId }) => stopId).join(' ')} route=${routeId}`;
  return {
    lines: [
      header,
      ...trips.map((trip) => formatTripLine(route, trip)),
      ...trips.flatMap((trip) => formatRuleLines(route, routeId, trip)),
    ],
    tripUpdates: trips.flatMap((trip) => createTripUpdates(route, trip)),
  };
}

export const scenarioArbitrary: fc.Arbitrary<RandomScenario> = fc
  .noBias(
    fc.record({
      date: fc.constantFrom(...DATES),
      routes: fc.array(routeArbitrary, { minLength: 4, maxLength: 10 }),
      transferLines: fc.subarray(TRANSFER_LINES),
      from: fc.constantFrom('A', 'C2', 'D'),
      to: fc.constantFrom('B', 'E', 'G'),
      timeOffsetSec: fc.integer({ min: -2 * HOUR_SEC, max: 2 * HOUR_SEC }),
      walkSpeedMps: fc.constantFrom(0.8, 1.2),
    }),
  )
  .map(({ date, routes, transferLines, timeOffsetSec, ...query }) => {
    const descriptions = routes.map((route, routeIndex) => describeRoute(route, routeIndex, date));
    return {
      timetable: [...descriptions.flatMap(({ lines }) => lines), ...STOP_LINES, ...transferLines].join('\n'),
      tripUpdates: descriptions.flatMap(({ tripUpdates }) => tripUpdates),
      timeSec: getServiceDateStartSec(date) + timeOffsetSec,
      ...query,
    };
  });
