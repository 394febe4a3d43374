import { BELGIUM_BOUNDS, decodePolyline, encodePolyline } from '@transit/core';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import {
  applyEntities,
  buildModificationsEntity,
  DETOUR,
  STOP_B_SPAN,
} from '../../../test/realtime/detourFixture';
import { TripRelationship, type TestEntity } from '../../../test/realtime/encodeFeedMessage';
import { summarizeDepartures, summarizeStopTimes } from '../../../test/realtime/summarizeLiveData';
import { getDepartures } from '../../departures/getDepartures';
import { getTrip } from '../../trips/getTrip';
import { getVehicles } from '../../vehicles/getVehicles';

describe('the live data of a modified trip', () => {
  const modifiedTrip = { modificationsId: '0', affectedTripId: 'T1' };

  function buildDelay(
    trip: transit_realtime.ITripDescriptor,
    stopSequence: number,
    delay: number,
  ): TestEntity {
    return { tripUpdate: { trip, stopTimeUpdate: [{ stopSequence, arrival: { delay } }] } };
  }

  function describeStopTimes(...entities: TestEntity[]): string {
    return summarizeStopTimes(getTrip(applyEntities(entities), 'tec:T1'));
  }

  it('numbers the stops from 1 in an update with modified_trip', () => {
    expect(describeStopTimes(buildModificationsEntity([DETOUR]), buildDelay({ modifiedTrip }, 2, 60))).toBe(
      'A scheduled, X +60, B skipped, C +60, D +60',
    );
  });

  it('numbers a replacement stop that the timetable lacks too', () => {
    const entity = buildModificationsEntity([
      { ...STOP_B_SPAN, replacementStops: [{ stopId: 'Temporary' }] },
    ]);

    expect(describeStopTimes(entity, buildDelay({ modifiedTrip }, 4, 60))).toBe(
      'A scheduled, B skipped, C scheduled, D +60',
    );
  });

  it('counts a delay without modified_trip from the original schedule', () => {
    expect(describeStopTimes(buildModificationsEntity([DETOUR]), buildDelay({ tripId: 'T1' }, 30, 360))).toBe(
      'A scheduled, X scheduled, B skipped, C +60, D +60',
    );
  });

  it('prefers the update with modified_trip to an earlier one without it', () => {
    const updates = [buildDelay({ tripId: 'T1' }, 10, 600), buildDelay({ modifiedTrip }, 1, 60)];

    expect(describeStopTimes(...updates, buildModificationsEntity([DETOUR]))).toBe(
      'A +60, X +60, B skipped, C +60, D +60',
    );
  });

  it('ignores an update with modified_trip when the feed lacks the modifications', () => {
    const updates = [buildDelay({ modifiedTrip }, 10, 600), buildDelay({ tripId: 'T1' }, 10, 60)];

    expect(describeStopTimes(...updates)).toBe('A +60, B +60, C +60, D +60');
  });

  it('lists the trip once when it is cancelled', () => {
    const trip = { modifiedTrip, scheduleRelationship: TripRelationship.CANCELED };

    const context = applyEntities([buildModificationsEntity([DETOUR]), { tripUpdate: { trip } }]);

    expect(summarizeDepartures(getDepartures(context, 'tec:A'))).toBe('T1 10:00 cancelled');
  });

  it('takes the progress of its vehicle from the stop id, not the sequence', () => {
    const vehicle = { trip: { modifiedTrip }, currentStopSequence: 40, stopId: 'X' };

    const context = applyEntities([buildModificationsEntity([DETOUR]), { vehicle }]);

    expect(getTrip(context, 'tec:T1').lastDepartedStopSequence).toBe(10);
  });
});

describe('a Shape entity', () => {
  const shape = {
    shapeId: 'Detour',
    encodedPolyline: encodePolyline([
      [4, 50.85],
      [4.05, 50.9],
      [4.1, 50.85],
      [4.15, 50.85],
    ]),
  };
  const trip = { tripId: 'T1' };

  it.each([
    ['TripModifications', buildModificationsEntity([DETOUR])],
    ['the trip properties', { tripUpdate: { trip, tripProperties: { shapeId: 'Detour' } } }],
  ])('is the shape of a trip that names it in %s', (_, entity) => {
    const response = getTrip(applyEntities([{ shape }, entity]), 'tec:T1');

    expect(decodePolyline(response.shape ?? '')).toContainEqual([4.05, 50.9]);
  });

  it("has the estimated vehicle, also outside the bounds of the timetable's shape", () => {
    const context = applyEntities(
      [{ shape }, buildModificationsEntity([DETOUR]), { tripUpdate: { trip, delay: 0 } }],
      '10:12',
    );

    const { vehicles } = getVehicles(context, { bbox: { ...BELGIUM_BOUNDS, south: 50.89 } });

    expect(vehicles).toMatchObject([{ lat: 50.9, lon: 4.05 }]);
  });
});
