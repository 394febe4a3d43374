import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import { buildFeedContext } from '../../test/realtime/buildQueryContext';
import { decodeFeedPage } from '../../test/realtime/decodeFeedPage';
import { encodeFeedMessage, TripRelationship, type TestEntity } from '../../test/realtime/encodeFeedMessage';
import { summarizeDepartures } from '../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../test/testTime';
import { buildTimetable } from '../../test/timetable/buildTimetable';
import { getDepartures } from '../departures/getDepartures';
import { getTrip } from '../trips/getTrip';
import { TEC_TRIP_FEED } from './tec/tripFeeds';

const { ScheduleRelationship, StopTimeProperties } = bindings.transit_realtime.TripUpdate.StopTimeUpdate;
const { NONE, REGULAR } = StopTimeProperties.DropOffPickupType;

const nowSec = parseTestTime('09:55');
const timetable = buildTimetable(`
  trip  A      B        C      D      operator=tec wheelchair=1
  T1    10:00  (10:05)  10:10  10:15`);

function applyEntities(...entities: TestEntity[]) {
  const content = decodeFeedPage(TEC_TRIP_FEED, timetable, encodeFeedMessage(nowSec, entities), nowSec);
  return buildFeedContext(timetable, 'tec', content, nowSec);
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
      { scheduleRelationship: ScheduleRelationship.NO_DATA, departure: { scheduledTime } },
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

describe('a trip descriptor without a trip id', () => {
  const trip = { routeId: 'gr:tec:R1', directionId: 0, startTime: '10:00:00', startDate: '20260324' };

  it('selects the trip of a trip update', () => {
    expect(listDepartures('tec:C', { trip, delay: 60 })).toBe('T1 10:10 +60');
  });

  it('selects the trip of a vehicle position', () => {
    const context = applyEntities({ vehicle: { trip, position: { latitude: 50.75, longitude: 4.25 } } });

    expect(getTrip(context, 'tec:T1').vehicle).toMatchObject({ lat: 50.75, lon: 4.25 });
  });
});

describe('a trip that TripModifications has changed', () => {
  const modifiedTrip = { modificationsId: 'Detour', affectedTripId: 'T1' };

  it('takes the update of the scheduled trip, whose sequences are those of the timetable', () => {
    const createUpdate = (delay: number) => [{ stopSequence: 3, departure: { delay } }];

    const context = applyEntities(
      { tripUpdate: { trip: { tripId: 'T1', modifiedTrip }, stopTimeUpdate: createUpdate(600) } },
      { tripUpdate: { trip: { tripId: 'T1' }, stopTimeUpdate: createUpdate(60) } },
    );

    expect(summarizeDepartures(getDepartures(context, 'tec:C'))).toBe('T1 10:10 +60');
  });

  it("takes its vehicle's position but not its stop sequence", () => {
    const position = { latitude: 50.75, longitude: 4.25 };

    const context = applyEntities({ vehicle: { trip: { modifiedTrip }, position, currentStopSequence: 4 } });

    expect(getTrip(context, 'tec:T1')).toMatchObject({
      vehicle: { lat: 50.75 },
      lastDepartedStopSequence: null,
    });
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

it.each([
  ['NO_VALUE', true],
  ['UNKNOWN', null],
  ['WHEELCHAIR_INACCESSIBLE', false],
] as const)('gives an accessible trip whose vehicle is %s the wheelchair access %s', (name, expected) => {
  const vehicle = {
    wheelchairAccessible: bindings.transit_realtime.VehicleDescriptor.WheelchairAccessible[name],
  };

  const context = applyEntities({ tripUpdate: { trip: { tripId: 'T1' }, vehicle } });

  expect(getTrip(context, 'tec:T1').trip.wheelchairAccessible).toBe(expected);
});
