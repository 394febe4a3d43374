import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../test/planner/createTestPlanner';
import { buildFeedContext, buildQueryContext } from '../../test/realtime/buildQueryContext';
import { decodeAlertFeed, encodeAlertMessage } from '../../test/realtime/decodeAlertFeed';
import { parseTestTime } from '../../test/testTime';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getDepartures } from '../departures/getDepartures';
import { DELIJN_ALERT_FEED } from '../operators/delijn/alertFeed';
import { getTrip } from '../trips/getTrip';
import { getAlerts } from './getAlerts';

const timetable = `
  trip        A      B      route=R1 direction=0 dates=2026-03-24,2026-03-25
  Out         10:00  10:05
  Later       10:30  10:35
  F@14:00:00  14:00  14:05
  F@14:10:00  14:10  14:15
  trip        C      D      route=R1 direction=1
  Back        10:00  10:05
  stop        X`;

function decodeAlerts(selector: object, fields: object = {}) {
  const message = encodeAlertMessage([{ id: '1', alert: { informedEntity: [selector], ...fields } }]);
  return decodeAlertFeed(DELIJN_ALERT_FEED, buildTimetable(timetable), message);
}

function buildContext(selector: object, fields?: object) {
  return buildQueryContext({ timetable, alerts: decodeAlerts(selector, fields) });
}

/** Adds the trip New from X to B on route R1. */
function buildNewTripContext(selector: object, directionId: number) {
  const nowSec = parseTestTime('09:55');
  const tripUpdate = {
    trip: { tripId: 'delijn:New', routeId: 'delijn:R1', directionId },
    relationship: 'added' as const,
    stopTimeUpdates: ['X', 'B'].map((stopId, index) => ({
      relationship: 'scheduled' as const,
      stopId: `delijn:${stopId}`,
      departure: { timeSec: nowSec + (index + 1) * 600 },
    })),
  };
  const content = { tripUpdates: [tripUpdate], vehicleReports: [], alerts: decodeAlerts(selector) };
  return buildFeedContext(buildTimetable(timetable), 'delijn', content, nowSec);
}

describe('an alert on one trip', () => {
  const selector = { trip: { tripId: 'Out', startDate: '20260324' } };

  it.each([
    ['Out', '2026-03-24', 1],
    ['Out', '2026-03-25', 0],
    ['Later', '2026-03-24', 0],
  ])('gives trip %s on %s an alert count of %i', (tripId, serviceDate, expectedCount) => {
    const { alerts } = getTrip(buildContext(selector), `delijn:${tripId}`, { serviceDate });

    expect(alerts).toHaveLength(expectedCount);
  });

  it.each([
    ['A', '09:55', 1],
    ['A', '10:10', 0],
    ['C', '09:55', 0],
  ])('gives the departures from %s at %s an alert count of %i', (stopId, time, expectedCount) => {
    const { alerts } = getDepartures(buildContext(selector), `delijn:${stopId}`, {
      time: parseTestTime(time),
    });

    expect(alerts).toHaveLength(expectedCount);
  });

  it('is only on the leg of that trip', async () => {
    const planner = createTestPlanner({ timetable, alerts: decodeAlerts(selector) });

    const { itineraries } = await planner.getPlan({ from: 'A', to: 'B' });

    expect(itineraries.slice(0, 2)).toMatchObject([
      { legs: [{ tripId: 'delijn:Out', alertIds: ['delijn:1'] }] },
      { legs: [{ tripId: 'delijn:Later', alertIds: [] }] },
    ]);
  });

  it('selects a modified trip by modified_trip', () => {
    const context = buildContext({ trip: { modifiedTrip: { modificationsId: '1', affectedTripId: 'Out' } } });

    expect(getTrip(context, 'delijn:Out').alerts).toHaveLength(1);
  });

  it('names the route in the list of alerts', () => {
    expect(getAlerts(buildContext(selector), {}).alerts).toMatchObject([{ routeIds: ['delijn:R1'] }]);
  });

  it('applies only to the nearest trip instance without a date or period', () => {
    const context = buildContext({ trip: { tripId: 'Out' } });

    expect(getTrip(context, 'delijn:Out', { serviceDate: '2026-03-25' }).alerts).toEqual([]);
  });

  it('applies to each trip instance in its period without a date', () => {
    const context = buildContext(
      { trip: { tripId: 'Out' } },
      { activePeriod: [{ start: parseTestTime('09:00') }] },
    );

    expect(getTrip(context, 'delijn:Out', { serviceDate: '2026-03-25' }).alerts).toHaveLength(1);
  });

  it('is not on the route when the timetable lacks the trip', () => {
    const context = buildContext({ trip: { tripId: 'Unknown', routeId: 'R1' } });

    expect(getTrip(context, 'delijn:Out').alerts).toEqual([]);
  });

  it.each([
    [{ tripId: 'F', startTime: '14:00:00' }, 0],
    [{ tripId: 'F', startTime: '14:10:00' }, 1],
    [{ tripId: 'F' }, 1],
  ])('as %j gives the run of 14:10 an alert count of %i', (trip, expectedCount) => {
    expect(getTrip(buildContext({ trip }), 'delijn:F@14:10:00').alerts).toHaveLength(expectedCount);
  });
});

describe('an alert on one direction of a route', () => {
  const selector = { routeId: 'R1', directionId: 0 };

  it.each([
    ['Out', 1],
    ['Back', 0],
  ])('gives trip %s an alert count of %i', (tripId, expectedCount) => {
    expect(getTrip(buildContext(selector), `delijn:${tripId}`).alerts).toHaveLength(expectedCount);
  });

  it.each([
    [0, 1],
    [1, 0],
  ])('gives a NEW trip in direction %i an alert count of %i', (directionId, expectedCount) => {
    expect(getTrip(buildNewTripContext(selector, directionId), 'delijn:New').alerts).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    [0, 1],
    [1, 0],
  ])(
    'gives a stop that only a NEW trip in direction %i serves an alert count of %i',
    (directionId, expectedCount) => {
      expect(getDepartures(buildNewTripContext(selector, directionId), 'delijn:X').alerts).toHaveLength(
        expectedCount,
      );
    },
  );

  it.each([
    ['A', 1],
    ['C', 0],
  ])('gives stop %s an alert count of %i', (stopId, expectedCount) => {
    expect(getDepartures(buildContext(selector), `delijn:${stopId}`).alerts).toHaveLength(expectedCount);
  });
});
