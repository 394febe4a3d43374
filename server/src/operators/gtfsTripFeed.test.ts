import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import { applyFeedEntities } from '../../test/realtime/buildQueryContext';
import { StopRelationship, TripRelationship, type TestEntity } from '../../test/realtime/encodeFeedMessage';
import { summarizeDepartures } from '../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../test/testTime';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getDepartures } from '../departures/getDepartures';
import { getTrip } from '../trips/getTrip';
import { TEC_TRIP_FEED } from './tec/tripFeeds';

const { NONE, REGULAR } =
  bindings.transit_realtime.TripUpdate.StopTimeUpdate.StopTimeProperties.DropOffPickupType;
const { WheelchairAccessible } = bindings.transit_realtime.VehicleDescriptor;

const timetable = buildTimetable(`
  trip  A      B        C      D      operator=tec wheelchair=1
  T1    10:00  (10:05)  10:10  10:15`);

function applyEntities(...entities: TestEntity[]) {
  return applyFeedEntities(TEC_TRIP_FEED, timetable, entities);
}

function listDepartures(stopId: string, tripUpdate: transit_realtime.ITripUpdate): string {
  return summarizeDepartures(getDepartures(applyEntities({ tripUpdate }), stopId));
}

describe('a live pickup or drop-off type', () => {
  const trip = { tripId: 'T1' };

  it('makes a passing point a stop', () => {
    const stopTimeUpdate = [{ stopId: 'B', stopTimeProperties: { pickupType: REGULAR } }];

    expect(listDepartures('tec:B', { trip, stopTimeUpdate })).toBe('T1 10:05 scheduled');
  });

  it('removes a departure that allows no boarding', () => {
    const stopTimeUpdate = [{ stopId: 'C', stopTimeProperties: { pickupType: NONE } }];

    expect(listDepartures('tec:C', { trip, stopTimeUpdate })).toBe('');
  });

  it('removes a departure after which no stop allows alighting', () => {
    const stopTimeUpdate = [{ stopId: 'D', stopTimeProperties: { dropOffType: NONE } }];

    expect(listDepartures('tec:C', { trip, stopTimeUpdate })).toBe('');
  });

  it("is the timetable's when the stop time properties omit it", () => {
    const stopTimeUpdate = [{ stopId: 'B', stopTimeProperties: { assignedStopId: 'B' } }];

    expect(listDepartures('tec:B', { trip, stopTimeUpdate })).toBe('');
  });
});

describe('a NEW trip', () => {
  const trip = { tripId: 'Extra', scheduleRelationship: TripRelationship.NEW };
  const scheduledTime = parseTestTime('10:30');
  const lastStop = { stopId: 'D', arrival: { time: parseTestTime('10:40') } };

  it.each([
    [
      'no prediction',
      { scheduleRelationship: StopRelationship.NO_DATA, departure: { scheduledTime } },
      'Extra 10:30 scheduled',
    ],
    ['a delay on its scheduled time', { departure: { scheduledTime, delay: 60 } }, 'Extra 10:30 +60'],
    [
      'a time beside its scheduled time',
      { departure: { scheduledTime, time: scheduledTime + 60 } },
      'Extra 10:30 +60',
    ],
    ['no pickup', { departure: { time: scheduledTime }, stopTimeProperties: { pickupType: NONE } }, ''],
  ])('can have a stop with %s', (_, firstStop, expected) => {
    const stopTimeUpdate = [{ stopId: 'B', ...firstStop }, lastStop];

    expect(listDepartures('tec:B', { trip, stopTimeUpdate })).toBe(expected);
  });
});

it('serves a NEW trip that is announced days ahead', () => {
  const weekTimetable = buildTimetable(`
    trip  A      B      operator=tec dates=2026-03-24,2026-03-28
    T1    10:00  10:10`);
  const tripUpdate = {
    trip: { tripId: 'Extra', startDate: '20260328', scheduleRelationship: TripRelationship.NEW },
    stopTimeUpdate: [
      { stopId: 'A', departure: { time: parseTestTime('2026-03-28 12:00') } },
      { stopId: 'B', arrival: { time: parseTestTime('2026-03-28 12:10') } },
    ],
  };

  const context = applyFeedEntities(TEC_TRIP_FEED, weekTimetable, [{ tripUpdate }]);

  expect(getTrip(context, 'tec:Extra').trip.serviceDate).toBe('2026-03-28');
});

describe('a REPLACEMENT trip', () => {
  const trip = { tripId: 'T1', scheduleRelationship: TripRelationship.REPLACEMENT };
  const scheduledTime = parseTestTime('10:30');
  const lastStop = { stopId: 'D', arrival: { time: parseTestTime('10:45') } };

  it.each([
    [
      'without a prediction',
      { scheduleRelationship: StopRelationship.NO_DATA, departure: { scheduledTime } },
      'T1 10:30 scheduled',
    ],
    ['with a prediction', { departure: { scheduledTime, time: scheduledTime + 60 } }, 'T1 10:30 +60'],
  ])('has its own scheduled time %s', (_, firstStop, expected) => {
    const stopTimeUpdate = [{ stopId: 'A', ...firstStop }, lastStop];

    expect(listDepartures('tec:A', { trip, stopTimeUpdate })).toBe(expected);
  });

  it("keeps the timetable's time instead of a scheduled time in milliseconds", () => {
    const stopTimeUpdate = [{ stopId: 'A', departure: { scheduledTime: scheduledTime * 1000 } }, lastStop];

    expect(listDepartures('tec:A', { trip, stopTimeUpdate })).toBe('T1 10:00 scheduled');
  });
});

describe('a trip descriptor without a trip id', () => {
  const trip = { routeId: 'gr:tec:R1', directionId: 0, startTime: '10:00:00', startDate: '20260324' };

  it('selects the trip of a trip update', () => {
    expect(listDepartures('tec:C', { trip, delay: 60 })).toBe('T1 10:10 +60');
  });

  it("matches by stop id, because its sequences need not be the timetable's", () => {
    const stopTimeUpdate = [{ stopSequence: 1, stopId: 'C', departure: { time: parseTestTime('10:11') } }];

    expect(listDepartures('tec:C', { trip, stopTimeUpdate })).toBe('T1 10:10 +60');
  });

  it('selects the trip of a vehicle position', () => {
    const context = applyEntities({ vehicle: { trip, position: { latitude: 50.75, longitude: 4.25 } } });

    expect(getTrip(context, 'tec:T1').vehicle).toMatchObject({ lat: 50.75, lon: 4.25 });
  });
});

it('does not apply an ADDED copy at another start time to the original trip', () => {
  const trip = { tripId: 'T1', startTime: '10:30:00', scheduleRelationship: TripRelationship.ADDED };
  const stopTimeUpdate = [{ stopId: 'A', departure: { time: parseTestTime('10:30') } }];

  expect(listDepartures('tec:A', { trip, stopTimeUpdate })).toBe('T1 10:00 scheduled');
});

it.each([
  ['tec:A', 'Centre'],
  ['tec:C', 'D'],
])('shows a live headsign for stop A only: %s has %s', (stopId, expectedHeadsign) => {
  const stopTimeUpdate = [{ stopId: 'A', stopTimeProperties: { stopHeadsign: 'Centre' } }];

  const context = applyEntities({ tripUpdate: { trip: { tripId: 'T1' }, stopTimeUpdate } });

  expect(getDepartures(context, stopId).departures[0].headsign).toBe(expectedHeadsign);
});

describe.each(['tripUpdate', 'vehicle'])('the vehicle descriptor of a %s entity', (entityField) => {
  it.each([
    ['NO_VALUE', true],
    ['UNKNOWN', null],
    ['WHEELCHAIR_INACCESSIBLE', false],
  ] as const)('with %s gives an accessible trip the wheelchair access %s', (name, expected) => {
    const vehicle = { wheelchairAccessible: WheelchairAccessible[name] };

    const context = applyEntities({ [entityField]: { trip: { tripId: 'T1' }, vehicle } });

    expect(getTrip(context, 'tec:T1').trip.wheelchairAccessible).toBe(expected);
  });
});
