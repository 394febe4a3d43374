import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import {
  applyEntities,
  applyStaleEntities,
  buildModificationsEntity,
  DETOUR,
  STOP_B_SPAN,
} from '../../../test/realtime/detourFixture';
import { TripRelationship, type TestEntity } from '../../../test/realtime/encodeFeedMessage';
import { summarizeDepartures, summarizeStopTimes } from '../../../test/realtime/summarizeLiveData';
import { getDepartures } from '../../departures/getDepartures';
import { getTrip } from '../../trips/getTrip';

const { STOPPED_AT } = bindings.transit_realtime.VehiclePosition.VehicleStopStatus;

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

  it('predicts no replacement stop from an update without modified_trip', () => {
    const trip = getTrip(
      applyEntities([buildModificationsEntity([DETOUR]), buildDelay({ tripId: 'T1' }, 10, 600)]),
      'tec:T1',
    );

    expect(trip.stopTimes[1]).toMatchObject({ stopId: 'tec:X', status: 'scheduled' });
  });

  it('propagates a delay without modified_trip along the original schedule', () => {
    expect(
      describeStopTimes(buildModificationsEntity([DETOUR]), buildDelay({ tripId: 'T1' }, 10, 600)),
    ).toMatch(/C \+300, D \+300$/);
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

  it.each([
    ['tec:A', 'T1 10:00 cancelled'],
    ['tec:X', 'T1 10:12 cancelled'],
    ['tec:C', 'T1 10:25 cancelled'],
  ])('lists a cancellation at %s as "%s"', (stopId, expected) => {
    const trip = { modifiedTrip, scheduleRelationship: TripRelationship.CANCELED };

    const context = applyEntities([buildModificationsEntity([DETOUR]), { tripUpdate: { trip } }]);

    expect(summarizeDepartures(getDepartures(context, stopId))).toBe(expected);
  });

  it('gives way to the modified schedule when its feed is stale', () => {
    const context = applyStaleEntities([
      buildModificationsEntity([{ ...DETOUR, endStopSelector: null }]),
      buildDelay({ modifiedTrip }, 1, 60),
    ]);

    expect(summarizeDepartures(getDepartures(context, 'tec:X'))).toBe('T1 10:12 scheduled');
  });

  it('ends the trip when its vehicle has stopped at the terminus', () => {
    const vehicle = {
      trip: { modifiedTrip },
      currentStopSequence: 4,
      stopId: 'D',
      currentStatus: STOPPED_AT,
    };

    const context = applyEntities([buildModificationsEntity([DETOUR]), { vehicle }]);

    expect(getTrip(context, 'tec:T1').lastDepartedStopSequence).toBe(40);
  });

  it('is not past a replacement stop early because its vehicle names the next original stop', () => {
    const vehicle = { trip: { tripId: 'T1' }, currentStopSequence: 30 };

    const context = applyEntities([buildModificationsEntity([DETOUR]), { vehicle }], '10:02');

    expect(getTrip(context, 'tec:T1').lastDepartedStopSequence).toBe(10);
  });

  it('takes the progress of its vehicle from the stop id, not the sequence', () => {
    const vehicle = { trip: { modifiedTrip }, currentStopSequence: 40, stopId: 'X' };

    const context = applyEntities([buildModificationsEntity([DETOUR]), { vehicle }]);

    expect(getTrip(context, 'tec:T1').lastDepartedStopSequence).toBe(10);
  });
});
