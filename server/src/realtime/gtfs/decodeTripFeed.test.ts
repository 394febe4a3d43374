import bindings from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import {
  encodeFeedMessage,
  StopRelationship,
  TripRelationship,
  type TestEntity,
} from '../../../test/realtime/encodeFeedMessage';
import { buildTimetable } from '../../../test/timetable/buildTimetable';
import { decodeTripFeed } from './decodeTripFeed';

const { FeedHeader, FeedMessage, VehiclePosition } = bindings.transit_realtime;
const timetable = buildTimetable(`
  trip  A      B
  T1    10:00  10:05`);
const trip = { tripId: 'T1' };

function decodePage(page: Uint8Array) {
  const bodies = new Map([['feed', { pages: [page], changedAtSec: 0 }]]);
  const content = decodeTripFeed({ bodies, timetable }, (feedId) => `tec:${feedId}`);
  return { ...content, tripUpdates: [...content.tripUpdates] };
}

function decodeEntity(entity: TestEntity) {
  return decodePage(encodeFeedMessage(1000, [entity]));
}

describe('messages', () => {
  it('reads a zero timestamp as absent', () => {
    expect(decodePage(encodeFeedMessage(0, [])).timestampSec).toBeUndefined();
  });

  it('omits a deleted entity', () => {
    expect(decodeEntity({ isDeleted: true, tripUpdate: { trip } }).tripUpdates).toEqual([]);
  });

  it('reads the other entities when one trip update lacks its trip', () => {
    // Field 2 (entity), holding an empty field 3 (trip_update).
    const incompleteEntity = Uint8Array.of(0x12, 0x02, 0x1a, 0x00);

    const page = Buffer.concat([incompleteEntity, encodeFeedMessage(1000, [{ tripUpdate: { trip } }])]);

    expect(decodePage(page).tripUpdates).toMatchObject([{ trip: { tripId: 'tec:T1' } }]);
  });

  it('rejects a differential feed', () => {
    const header = { gtfsRealtimeVersion: '2.0', incrementality: FeedHeader.Incrementality.DIFFERENTIAL };

    expect(() => decodePage(FeedMessage.encode({ header }).finish())).toThrow('DIFFERENTIAL');
  });
});

describe('trip updates', () => {
  it('converts the ids, date and start time of a trip', () => {
    const { tripUpdates } = decodeEntity({
      tripUpdate: { trip: { tripId: 'T1', routeId: 'R1', startDate: '20260324', startTime: '8:05:00' } },
    });

    expect(tripUpdates[0].trip).toEqual({
      tripId: 'tec:T1',
      routeId: 'tec:R1',
      serviceDate: '2026-03-24',
      startTime: '08:05:00',
    });
  });

  it.each([
    [{ delay: 0 }, { delaySec: 0 }],
    [{ uncertainty: 30 }, {}],
    [{ delay: -45, time: 0 }, { delaySec: -45 }],
    [
      { time: 1060, scheduledTime: 1000 },
      { timeSec: 1060, delaySec: 60, scheduledTimeSec: 1000 },
    ],
  ])('reads the event %j as %j', (departure, expected) => {
    const { tripUpdates } = decodeEntity({
      tripUpdate: { trip, stopTimeUpdate: [{ stopId: 'A', departure }] },
    });

    expect(tripUpdates[0].stopTimeUpdates[0].departure).toEqual(expected);
  });

  it('distinguishes stop sequence 0 from an absent one', () => {
    const { tripUpdates } = decodeEntity({
      tripUpdate: { trip, stopTimeUpdate: [{ stopSequence: 0 }, { stopId: 'B' }] },
    });

    expect(tripUpdates[0].stopTimeUpdates.map(({ stopSequence }) => stopSequence)).toEqual([0, undefined]);
  });

  it.each([
    ['UNSCHEDULED', 'scheduled'],
    ['CANCELED', 'cancelled'],
    ['DELETED', 'deleted'],
    ['ADDED', 'added'],
    ['NEW', 'added'],
    ['DUPLICATED', 'duplicated'],
    ['REPLACEMENT', 'replacement'],
  ] as const)('reads a %s trip as %s', (name, expected) => {
    const { tripUpdates } = decodeEntity({
      tripUpdate: { trip: { ...trip, scheduleRelationship: TripRelationship[name] } },
    });

    expect(tripUpdates[0].relationship).toBe(expected);
  });

  it.each([
    ['SKIPPED', 'skipped'],
    ['NO_DATA', 'noData'],
    ['UNSCHEDULED', 'scheduled'],
  ] as const)('reads a %s stop as %s', (name, expected) => {
    const stopTimeUpdate = [{ stopId: 'A', scheduleRelationship: StopRelationship[name] }];

    const { tripUpdates } = decodeEntity({ tripUpdate: { trip, stopTimeUpdate } });

    expect(tripUpdates[0].stopTimeUpdates[0].relationship).toBe(expected);
  });

  it('reads an assigned stop', () => {
    const stopTimeUpdate = [{ stopSequence: 1, stopTimeProperties: { assignedStopId: 'B' } }];

    const { tripUpdates } = decodeEntity({ tripUpdate: { trip, stopTimeUpdate } });

    expect(tripUpdates[0].stopTimeUpdates[0].assignedStopId).toBe('tec:B');
  });

  it('reads the new trip of a duplicate from the trip properties', () => {
    const tripProperties = { tripId: 'Copy', startDate: '20260324', startTime: '10:30:00' };

    const { tripUpdates } = decodeEntity({ tripUpdate: { trip, tripProperties } });

    expect(tripUpdates[0].duplicate).toEqual({
      tripId: 'tec:Copy',
      serviceDate: '2026-03-24',
      startTime: '10:30:00',
    });
  });
});

describe('vehicle positions', () => {
  const position = { latitude: 50.5, longitude: 4.25 };

  it('reads a position and its progress', () => {
    const currentStatus = VehiclePosition.VehicleStopStatus.STOPPED_AT;

    const { vehicleReports } = decodeEntity({
      vehicle: { trip, position, timestamp: 990, currentStopSequence: 3, stopId: 'C', currentStatus },
    });

    expect(vehicleReports).toEqual([
      {
        trip: { tripId: 'tec:T1' },
        coordinate: { lat: 50.5, lon: 4.25 },
        timestampSec: 990,
        currentStopSequence: 3,
        currentStopId: 'tec:C',
        isAtStop: true,
      },
    ]);
  });

  it.each([
    [0, 0],
    [-1, undefined],
    [NaN, undefined],
  ])('reads bearing %d as %s', (bearing, expected) => {
    const { vehicleReports } = decodeEntity({ vehicle: { trip, position: { ...position, bearing } } });

    expect(vehicleReports[0].bearing).toBe(expected);
  });

  it('ignores a status without a stop sequence', () => {
    const currentStatus = VehiclePosition.VehicleStopStatus.STOPPED_AT;

    const { vehicleReports } = decodeEntity({ vehicle: { trip, stopId: 'C', currentStatus } });

    expect(vehicleReports[0].isAtStop).toBe(false);
  });

  it('omits a vehicle that is on no trip', () => {
    expect(decodeEntity({ vehicle: { position } }).vehicleReports).toEqual([]);
  });
});

it('omits the stop sequence of a vehicle on a REPLACEMENT trip, which numbers its own stops', () => {
  const replacementTrip = { ...trip, scheduleRelationship: TripRelationship.REPLACEMENT };

  const { vehicleReports } = decodeEntity({ vehicle: { trip: replacementTrip, currentStopSequence: 3 } });

  expect(vehicleReports[0].currentStopSequence).toBeUndefined();
});
