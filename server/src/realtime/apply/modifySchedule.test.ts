import {
  BELGIUM_BOUNDS,
  decodePolyline,
  encodePolyline,
  formatClockTime,
  parseIsoTime,
  planQuerySchema,
} from '@transit/core';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import { formatLocalId } from '../../../dev/mockPortal/formats/feedIds';
import { createSameThreadPlanner } from '../../../test/planner/sameThreadPlanner';
import { applyFeedEntities, buildFeedContext } from '../../../test/realtime/buildQueryContext';
import { decodeFeedPage } from '../../../test/realtime/decodeFeedPage';
import {
  encodeFeedMessage,
  TripRelationship,
  type TestEntity,
} from '../../../test/realtime/encodeFeedMessage';
import { summarizeDepartures, summarizeStopTimes } from '../../../test/realtime/summarizeLiveData';
import { parseTestTime } from '../../../test/testTime';
import { buildTestSnapshot } from '../../../test/timetable/buildTestSnapshot';
import { getDepartures } from '../../departures/getDepartures';
import { TEC_TRIP_FEED } from '../../operators/tec/tripFeeds';
import { Timetable } from '../../timetable/timetable';
import { getTrip } from '../../trips/getTrip';
import { getVehicles } from '../../vehicles/getVehicles';

type Modification = transit_realtime.TripModifications.IModification;

/** A to D are at latitude 50.85 and longitude 4, 4.05, 4.1 and 4.15. */
const snapshot = buildTestSnapshot(`
  trip        A      B      C      D      operator=tec sequences=10,20,30,40 dates=2026-03-24,2026-03-25
  T1          10:00  10:10  10:20  10:30
  F@14:00:00  14:00  14:10  14:20  14:30
  F@14:10:00  14:10  14:20  14:30  14:40
  stop        X      50.9,4.05 operator=tec
  stop        Y      50.9,4.07 operator=tec`);
const timetable = new Timetable(snapshot.timetable);

const STOP_B_SPAN = { startStopSelector: { stopSequence: 20 }, endStopSelector: { stopSequence: 20 } };

/** Replaces B by X at 10:12, and reaches C 5 minutes later. */
const DETOUR: Modification = {
  ...STOP_B_SPAN,
  replacementStops: [{ stopId: 'X', travelTimeToStop: 720 }],
  propagatedModificationDelay: 300,
};

function buildEntity(
  modifications: Modification[],
  fields: transit_realtime.ITripModifications = {},
): TestEntity {
  const selectedTrips = [{ tripIds: ['gt:tec:T1'], shapeId: 'Detour' }];
  return { tripModifications: { selectedTrips, serviceDates: ['20260324'], modifications, ...fields } };
}

function applyEntities(entities: TestEntity[], now?: string) {
  return applyFeedEntities(TEC_TRIP_FEED, timetable, entities, now);
}

/** Returns the served stops of T1 with their scheduled times: `A 10:00, X 10:12`. */
function describeSchedule(...modifications: Modification[]): string {
  return getTrip(applyEntities([buildEntity(modifications)]), 'tec:T1')
    .stopTimes.filter(({ status }) => status !== 'skipped')
    .map(
      ({ stopId, scheduledArrival }) =>
        `${formatLocalId(stopId)} ${formatClockTime(parseIsoTime(scheduledArrival))}`,
    )
    .join(', ');
}

describe('the schedule of a modified trip', () => {
  it('has the replacement stop, and later stops shifted by the propagated delay', () => {
    expect(describeSchedule(DETOUR)).toBe('A 10:00, X 10:12, C 10:25, D 10:35');
  });

  it('omits a span of stops that is selected by stop id', () => {
    const modification = {
      startStopSelector: { stopId: 'gs:tec:B' },
      endStopSelector: { stopId: 'gs:tec:C' },
    };

    expect(describeSchedule(modification)).toBe('A 10:00, D 10:30');
  });

  it('spaces replacement stops without a travel time evenly', () => {
    const replacementStops = [{ stopId: 'X' }, { stopId: 'Y' }];

    expect(describeSchedule({ ...STOP_B_SPAN, replacementStops, propagatedModificationDelay: 60 })).toBe(
      'A 10:00, X 10:07, Y 10:14, C 10:21, D 10:31',
    );
  });

  it('inserts before the start stop when there is no end stop', () => {
    expect(describeSchedule({ ...DETOUR, endStopSelector: null })).toBe(
      'A 10:00, X 10:12, B 10:15, C 10:25, D 10:35',
    );
  });

  it('is delayed only after the start stop when only the shape changes', () => {
    expect(describeSchedule({ startStopSelector: { stopId: 'B' }, propagatedModificationDelay: 120 })).toBe(
      'A 10:00, B 10:10, C 10:22, D 10:32',
    );
  });

  it('counts a travel time from the first stop when that stop is replaced', () => {
    const modification = {
      startStopSelector: { stopId: 'A' },
      endStopSelector: { stopId: 'A' },
      replacementStops: [{ stopId: 'X', travelTimeToStop: -120 }],
    };

    expect(describeSchedule(modification)).toBe('X 09:58, B 10:10, C 10:20, D 10:30');
  });

  it('counts a travel time from a stop that an earlier modification has delayed', () => {
    const lastStopModification = {
      startStopSelector: { stopId: 'D' },
      endStopSelector: { stopId: 'D' },
      replacementStops: [{ stopId: 'Y', travelTimeToStop: 60 }],
    };

    expect(describeSchedule(lastStopModification, DETOUR)).toBe('A 10:00, X 10:12, C 10:25, Y 10:26');
  });

  it('omits a replacement stop that the timetable lacks', () => {
    expect(describeSchedule({ ...STOP_B_SPAN, replacementStops: [{ stopId: 'Temporary' }] })).toBe(
      'A 10:00, C 10:20, D 10:30',
    );
  });

  it('ignores a modification at a stop that the trip lacks', () => {
    expect(describeSchedule({ ...DETOUR, startStopSelector: { stopId: 'Y' } })).toBe(
      'A 10:00, B 10:10, C 10:20, D 10:30',
    );
  });
});

describe('a modified trip without an update', () => {
  const context = applyEntities([buildEntity([DETOUR])]);

  it.each([
    ['tec:B', 'T1 10:10 skipped'],
    ['tec:X', 'T1 10:12 scheduled'],
  ])('is listed at %s as "%s"', (stopId, expected) => {
    expect(summarizeDepartures(getDepartures(context, stopId))).toBe(expected);
  });

  it('is not planned to the replaced stop', async () => {
    const query = planQuerySchema.parse({ from: 'tec:A', to: 'tec:B' });

    const { itineraries } = await createSameThreadPlanner(snapshot).getPlan(context, query);

    expect(itineraries.flatMap(({ legs }) => legs)).not.toContainEqual(
      expect.objectContaining({ tripId: 'tec:T1', toStopId: 'tec:B' }),
    );
  });

  it('is unchanged on another service date', () => {
    const trip = getTrip(context, 'tec:T1', { serviceDate: '2026-03-25' });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B scheduled, C scheduled, D scheduled');
  });

  it('has no estimated vehicle, because it may never have left', () => {
    const laterContext = applyEntities([buildEntity([DETOUR])], '10:30');

    expect(getVehicles(laterContext, { bbox: BELGIUM_BOUNDS }).vehicles).toEqual([]);
  });

  it('stays modified when its feed is stale', () => {
    const page = encodeFeedMessage(parseTestTime('08:00'), [buildEntity([DETOUR])]);
    const content = decodeFeedPage(TEC_TRIP_FEED, timetable, page, context.nowSec);

    const staleContext = buildFeedContext(timetable, 'tec', content, context.nowSec);

    expect(summarizeDepartures(getDepartures(staleContext, 'tec:X'))).toBe('T1 10:12 scheduled');
  });
});

it.each([
  [['14:10:00'], 'F@14:00:00 14:10 scheduled, F@14:10:00 14:20 skipped'],
  [[], 'F@14:00:00 14:10 skipped, F@14:10:00 14:20 skipped'],
])('modifies the runs that the start times %j select', (startTimes, expected) => {
  const context = applyEntities(
    [buildEntity([DETOUR], { selectedTrips: [{ tripIds: ['F'] }], startTimes })],
    '14:00',
  );

  expect(summarizeDepartures(getDepartures(context, 'tec:B'))).toBe(expected);
});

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
    expect(describeStopTimes(buildEntity([DETOUR]), buildDelay({ modifiedTrip }, 2, 60))).toBe(
      'A scheduled, X +60, B skipped, C +60, D +60',
    );
  });

  it('numbers a replacement stop that the timetable lacks too', () => {
    const entity = buildEntity([{ ...STOP_B_SPAN, replacementStops: [{ stopId: 'Temporary' }] }]);

    expect(describeStopTimes(entity, buildDelay({ modifiedTrip }, 4, 60))).toBe(
      'A scheduled, B skipped, C scheduled, D +60',
    );
  });

  it('counts a delay without modified_trip from the original schedule', () => {
    expect(describeStopTimes(buildEntity([DETOUR]), buildDelay({ tripId: 'T1' }, 30, 360))).toBe(
      'A scheduled, X scheduled, B skipped, C +60, D +60',
    );
  });

  it('prefers the update with modified_trip to an earlier one without it', () => {
    const updates = [buildDelay({ tripId: 'T1' }, 10, 600), buildDelay({ modifiedTrip }, 1, 60)];

    expect(describeStopTimes(...updates, buildEntity([DETOUR]))).toBe(
      'A +60, X +60, B skipped, C +60, D +60',
    );
  });

  it('ignores an update with modified_trip when the feed lacks the modifications', () => {
    const updates = [buildDelay({ modifiedTrip }, 10, 600), buildDelay({ tripId: 'T1' }, 10, 60)];

    expect(describeStopTimes(...updates)).toBe('A +60, B +60, C +60, D +60');
  });

  it('lists the trip once when it is cancelled', () => {
    const trip = { modifiedTrip, scheduleRelationship: TripRelationship.CANCELED };

    const context = applyEntities([buildEntity([DETOUR]), { tripUpdate: { trip } }]);

    expect(summarizeDepartures(getDepartures(context, 'tec:A'))).toBe('T1 10:00 cancelled');
  });

  it('takes the progress of its vehicle from the stop id, not the sequence', () => {
    const vehicle = { trip: { modifiedTrip }, currentStopSequence: 40, stopId: 'X' };

    const context = applyEntities([buildEntity([DETOUR]), { vehicle }]);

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
    ['TripModifications', buildEntity([DETOUR])],
    ['the trip properties', { tripUpdate: { trip, tripProperties: { shapeId: 'Detour' } } }],
  ])('is the shape of a trip that names it in %s', (_, entity) => {
    const response = getTrip(applyEntities([{ shape }, entity]), 'tec:T1');

    expect(decodePolyline(response.shape ?? '')).toContainEqual([4.05, 50.9]);
  });

  it("has the estimated vehicle, also outside the bounds of the timetable's shape", () => {
    const context = applyEntities(
      [{ shape }, buildEntity([DETOUR]), { tripUpdate: { trip, delay: 0 } }],
      '10:12',
    );

    const { vehicles } = getVehicles(context, { bbox: { ...BELGIUM_BOUNDS, south: 50.89 } });

    expect(vehicles).toMatchObject([{ lat: 50.9, lon: 4.05 }]);
  });
});
