import { describe, expect, it } from 'vitest';
import { createTestPlanner } from '../../../test/planner/createTestPlanner';
import { buildQueryContext } from '../../../test/realtime/buildQueryContext';
import { decodeAlertFeed, encodeAlertMessage } from '../../../test/realtime/decodeAlertFeed';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { getDepartures } from '../../departures/getDepartures';
import { NMBS_ALERT_FEED } from '../../operators/nmbs/alertFeed';
import { getTrip } from '../../trips/getTrip';

const ROUTE_TYPES = { metro: 1, rail: 2, bus: 3, ferry: 4 };

const railTimetable = `
  trip    A1     A2     B      operator=nmbs
  Train   10:00  -      10:05  route=R1
  Bus1    10:00  -      10:05  route=R2 mode=bus
  Bus2    -      10:00  10:05  route=R3 mode=bus
  stop    A1     station=A
  stop    A2     station=A`;

function decodeAlerts(selector: object, timetable: string = railTimetable) {
  const message = encodeAlertMessage([{ id: '1', alert: { informedEntity: [selector] } }]);
  return decodeAlertFeed(NMBS_ALERT_FEED, buildTimetable(timetable), message);
}

function buildContext(selector: object, timetable: string = railTimetable) {
  return buildQueryContext({ timetable, alerts: decodeAlerts(selector, timetable) });
}

describe.each([
  ['an unknown route', { routeId: 'Unknown' }],
  ['a route type that the operator lacks', { routeType: ROUTE_TYPES.metro }],
  ['an unsupported route type', { routeType: ROUTE_TYPES.ferry }],
  ['a route type that does not serve its stop', { routeType: ROUTE_TYPES.metro, stopId: 'A' }],
  ['a route type at an unknown stop', { routeType: ROUTE_TYPES.rail, stopId: 'Unknown' }],
  ['a trip direction without a route', { trip: { directionId: 0 } }],
  ['a direction without a route', { directionId: 0 }],
])('an alert on %s', (_, selector) => {
  it('is not on a stop', () => {
    expect(getDepartures(buildContext(selector), 'nmbs:A1').alerts).toEqual([]);
  });

  it('is not on a trip', () => {
    expect(getTrip(buildContext(selector), 'nmbs:Train').alerts).toEqual([]);
  });
});

describe('an alert on the trains of a station', () => {
  const context = buildContext({ routeType: ROUTE_TYPES.rail, stopId: 'A' });

  it.each([
    ['Train', 1],
    ['Bus1', 0],
  ])('gives trip %s an alert count of %i', (tripId, expectedCount) => {
    expect(getTrip(context, `nmbs:${tripId}`).alerts).toHaveLength(expectedCount);
  });

  it.each([
    ['A1', 1],
    ['A2', 0],
    ['B', 0],
  ])('gives stop %s an alert count of %i', (stopId, expectedCount) => {
    expect(getDepartures(context, `nmbs:${stopId}`).alerts).toHaveLength(expectedCount);
  });
});

describe('an alert on all trains', () => {
  const selector = { routeType: ROUTE_TYPES.rail };

  it('is an operator-wide alert of a plan in which every train is cancelled', async () => {
    const planner = createTestPlanner({
      timetable: railTimetable,
      alerts: decodeAlerts(selector),
      tripUpdates: [{ tripId: 'Train', relationship: 'cancelled' }],
    });

    const { alerts } = await planner.getPlan({ from: 'A', to: 'B' });

    expect(alerts).toMatchObject([{ isOperatorWide: true }]);
  });

  it('is not on a stop that only buses serve', () => {
    expect(getDepartures(buildContext(selector), 'nmbs:A2').alerts).toEqual([]);
  });
});

describe('an alert on a route type with 101 routes', () => {
  const busLines = Array.from(
    { length: 101 },
    (_, index) => `Bus${index} 10:00 10:05 route=B${index} mode=bus`,
  );
  const context = buildContext(
    { routeType: ROUTE_TYPES.bus },
    ['trip A B operator=nmbs', 'Train 10:00 10:05', ...busLines].join('\n'),
  );

  it('is on a trip of that type, without a list of routes', () => {
    expect(getTrip(context, 'nmbs:Bus100').alerts).toMatchObject([{ routeIds: [] }]);
  });

  it('is not on a trip of another type', () => {
    expect(getTrip(context, 'nmbs:Train').alerts).toEqual([]);
  });
});
