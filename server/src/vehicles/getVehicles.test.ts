import { BELGIUM_BOUNDS } from '@transit/core';
import { describe, expect, it } from 'vitest';
import type { TestTripUpdate } from '../../test/realtime/buildFeedContent';
import { buildQueryContext, type TestContextOptions } from '../../test/realtime/buildQueryContext';
import { parseTestTime } from '../../test/testTime';
import { getVehicles } from './getVehicles';

/** The stops are at longitude 4, 4.05 and 4.1, so the vehicle moves 0.005° a minute. */
function createTimetable(options: string = ''): string {
  return `
    trip  A      B      C      ${options}
    T1    10:00  10:10  10:20`;
}

const BUS = createTimetable();
const TRAIN = createTimetable('operator=nmbs');
const report = { tripId: 'T1', lat: 50.85, lon: 4.01 };

function listVehicles(options: TestContextOptions) {
  return getVehicles(buildQueryContext({ now: '10:12', ...options }), { bbox: BELGIUM_BOUNDS }).vehicles;
}

function createEstimateMatcher(lon: number) {
  return { positionSource: 'estimated', lon: expect.closeTo(lon, 4) };
}

describe('reported positions', () => {
  it('serves a position with rounded coordinates and bearing', () => {
    const vehicles = listVehicles({
      timetable: BUS,
      vehicles: [{ tripId: 'T1', lat: 50.85012345, lon: 4.01987654, bearing: 89.6, ageSec: 30 }],
    });

    expect(vehicles).toEqual([
      {
        vehicleId: '2026-03-24:delijn:T1',
        tripId: 'delijn:T1',
        serviceDate: '2026-03-24',
        routeId: 'delijn:R1',
        lat: 50.85012,
        lon: 4.01988,
        bearing: 90,
        timestamp: parseTestTime('10:11:30'),
        positionSource: 'reported',
      },
    ]);
  });

  it.each([
    [119, ['reported']],
    [120, ['estimated']],
    [600, ['estimated']],
    [601, []],
  ])('shows a position that is %i s old as %j', (ageSec, expectedSources) => {
    const vehicles = listVehicles({ timetable: BUS, vehicles: [{ ...report, ageSec }] });

    expect(vehicles.map(({ positionSource }) => positionSource)).toEqual(expectedSources);
  });

  it('advances an old position along the shape by its age', () => {
    const vehicles = listVehicles({ timetable: BUS, vehicles: [{ ...report, lon: 4.01, ageSec: 240 }] });

    expect(vehicles).toMatchObject([createEstimateMatcher(4.03)]);
  });

  it('does not advance an old position without a shape', () => {
    const vehicles = listVehicles({
      timetable: createTimetable('shape=none'),
      vehicles: [{ ...report, lon: 4.01, ageSec: 240 }],
    });

    expect(vehicles).toMatchObject([createEstimateMatcher(4.01)]);
  });

  it('does not advance an old position on a detour', () => {
    const vehicles = listVehicles({ timetable: BUS, vehicles: [{ ...report, lat: 50.86, ageSec: 240 }] });

    expect(vehicles).toMatchObject([{ positionSource: 'estimated', lat: 50.86 }]);
  });

  it('does not advance a vehicle that waits for its first departure', () => {
    const vehicles = listVehicles({
      timetable: BUS,
      now: '09:58',
      vehicles: [{ ...report, lon: 4, ageSec: 240 }],
    });

    expect(vehicles).toMatchObject([createEstimateMatcher(4)]);
  });

  it('shows a distance along the shape as estimated', () => {
    const vehicles = listVehicles({ timetable: BUS, vehicles: [{ tripId: 'T1', shapeDistanceMeters: 704 }] });

    expect(vehicles).toMatchObject([createEstimateMatcher(4.01)]);
  });

  it('keeps a late vehicle after its scheduled arrival at the terminus', () => {
    expect(listVehicles({ timetable: BUS, now: '10:30', vehicles: [report] })).toHaveLength(1);
  });

  it('hides a vehicle that has reached the terminus', () => {
    expect(listVehicles({ timetable: BUS, now: '10:30', vehicles: [{ ...report, lon: 4.1 }] })).toEqual([]);
  });

  it('takes the newer of two reports for one trip', () => {
    const vehicles = listVehicles({
      timetable: BUS,
      vehicles: [
        { ...report, lon: 4.02, ageSec: 10 },
        { ...report, lon: 4.01, ageSec: 90 },
      ],
    });

    expect(vehicles).toMatchObject([{ lon: 4.02 }]);
  });

  it('hides the vehicles of a feed that is more than 5 minutes old', () => {
    expect(listVehicles({ timetable: BUS, vehicles: [report], feedAgeSec: 301 })).toEqual([]);
  });

  it('hides a vehicle on an unknown trip', () => {
    expect(listVehicles({ timetable: BUS, vehicles: [{ ...report, tripId: 'Unknown' }] })).toEqual([]);
  });

  it('shows the vehicle of an added trip', () => {
    const vehicles = listVehicles({
      timetable: BUS,
      tripUpdates: [
        { tripId: 'Extra', relationship: 'added', stops: { A: { time: '10:10' }, B: { time: '10:20' } } },
      ],
      vehicles: [{ ...report, tripId: 'Extra' }],
    });

    expect(vehicles).toMatchObject([{ tripId: 'delijn:Extra', positionSource: 'reported' }]);
  });

  it('shows the vehicle of an added trip without a service date after midnight', () => {
    const stops = { A: { time: '23:50' }, B: { time: '2026-03-25 00:20' } };

    const vehicles = listVehicles({
      timetable: createTimetable('dates=2026-03-24,2026-03-25'),
      now: '2026-03-25 00:10',
      tripUpdates: [{ tripId: 'Extra', relationship: 'added', stops }],
      vehicles: [{ ...report, tripId: 'Extra' }],
    });

    expect(vehicles).toMatchObject([{ tripId: 'delijn:Extra', serviceDate: '2026-03-24' }]);
  });
});

describe('estimated positions', () => {
  it('draws no bus that no feed mentions', () => {
    expect(listVehicles({ timetable: BUS, now: '10:10' })).toEqual([]);
  });

  it('estimates a mentioned bus from its live times', () => {
    const vehicles = listVehicles({
      timetable: BUS,
      now: '10:12',
      tripUpdates: [{ tripId: 'T1', delaySec: 480 }],
    });

    expect(vehicles).toMatchObject([createEstimateMatcher(4.02)]);
  });

  it('follows the shape rather than a straight line', () => {
    const vehicles = listVehicles({
      timetable: `${createTimetable('operator=nmbs shape=S1')}
        shape S1 A 50.9,4.025 B C`,
      now: '10:05',
    });

    expect(vehicles[0].lat).toBeCloseTo(50.9, 3);
  });

  it('estimates a train from the timetable while its feed is up', () => {
    expect(listVehicles({ timetable: TRAIN, now: '10:12' })).toMatchObject([createEstimateMatcher(4.06)]);
  });

  it.each<[string, Partial<TestContextOptions>]>([
    ['whose feed is down', { feedAgeSec: 301 }],
    ['without a shape', { timetable: createTimetable('operator=nmbs shape=none') }],
    ['that has not left', { now: '10:03', tripUpdates: [{ tripId: 'T1', delaySec: 300 }] }],
    ['that has finished', { now: '10:20' }],
    ['that is cancelled', { tripUpdates: [{ tripId: 'T1', relationship: 'cancelled' }], vehicles: [report] }],
    [
      'before the first stop that it serves',
      { now: '10:05', tripUpdates: [{ tripId: 'T1', stops: { A: 'skipped' } }] },
    ],
    [
      'after the last stop that it serves',
      { now: '10:15', tripUpdates: [{ tripId: 'T1', stops: { C: 'skipped' } }] },
    ],
  ])('draws no train %s', (_, options) => {
    expect(listVehicles({ timetable: TRAIN, ...options })).toEqual([]);
  });

  it('draws no train on a diversion, whose track is unknown', () => {
    const vehicles = listVehicles({
      timetable: `${TRAIN}
        stop X 50.9,4.05 operator=nmbs`,
      now: '10:05',
      tripUpdates: [{ tripId: 'T1', stops: { B: 'skipped', X: { time: '10:10' } } }],
    });

    expect(vehicles).toEqual([]);
  });
});

describe('an added train', () => {
  const timetable = `
    trip   A      B        C      operator=nmbs shape=S1
    T1     08:00  (08:10)  08:20
    shape  S1     A 50.9,4.025 B C
    stop   X      50.7,4.05 operator=nmbs`;

  function listAddedVehicles(stops: TestTripUpdate['stops']) {
    return listVehicles({
      timetable,
      now: '10:05',
      tripUpdates: [{ tripId: 'Extra', relationship: 'added', stops }],
    });
  }

  it('is estimated along the shape of a train that passes its stations', () => {
    const vehicles = listAddedVehicles({ A: { time: '10:00' }, B: { time: '10:10' } });

    expect(vehicles).toMatchObject([{ tripId: 'nmbs:Extra', lat: expect.closeTo(50.9, 3) }]);
  });

  it('is not drawn when no train passes its stations', () => {
    expect(listAddedVehicles({ A: { time: '10:00' }, X: { time: '10:10' } })).toEqual([]);
  });

  it('is not drawn on the shape of the opposite direction', () => {
    expect(listAddedVehicles({ C: { time: '10:00' }, A: { time: '10:10' } })).toEqual([]);
  });
});

describe('the query', () => {
  const timetable = `
    trip  A      B      operator=nmbs
    T1    10:00  10:10
    trip  C      D      operator=tec
    T2    10:00  10:10`;
  const westernBounds = { west: 3.9, south: 50.8, east: 4.06, north: 50.9 };
  const context = buildQueryContext({
    timetable,
    now: '10:05',
    tripUpdates: [{ tripId: 'T2', delaySec: 0 }],
  });

  it('returns the vehicles inside the box', () => {
    expect(getVehicles(context, { bbox: westernBounds }).vehicles).toMatchObject([{ tripId: 'nmbs:T1' }]);
  });

  it('includes the routes of its vehicles', () => {
    expect(getVehicles(context, { bbox: westernBounds }).routes).toMatchObject([{ id: 'nmbs:R1' }]);
  });

  it('returns a vehicle whose old position has advanced into the box', () => {
    const agedContext = buildQueryContext({
      timetable: BUS,
      now: '10:12',
      vehicles: [{ ...report, lon: 4.01, ageSec: 240 }],
    });

    expect(getVehicles(agedContext, { bbox: { ...westernBounds, west: 4.02 } }).vehicles).toHaveLength(1);
  });

  it('returns the vehicles of the requested modes', () => {
    expect(getVehicles(context, { bbox: BELGIUM_BOUNDS, modes: ['bus'] }).vehicles).toMatchObject([
      { tripId: 'tec:T2' },
    ]);
  });

  it('names only the unavailable operators that serve the box', () => {
    const staleContext = buildQueryContext({ timetable, feedAgeSec: 301 });

    expect(getVehicles(staleContext, { bbox: westernBounds }).unavailableOperatorIds).toEqual(['nmbs']);
  });
});
