import { BELGIUM_BOUNDS, formatClockTime, parseIsoTime, planQuerySchema } from '@transit/core';
import { describe, expect, it } from 'vitest';
import { formatLocalId } from '../../../dev/mockPortal/formats/feedIds';
import { createSameThreadPlanner } from '../../../test/planner/sameThreadPlanner';
import { applyFeedEntities } from '../../../test/realtime/buildQueryContext';
import {
  applyEntities,
  applyStaleEntities,
  buildModificationsEntity,
  DETOUR,
  snapshot,
  STOP_B_SPAN,
  timetable,
  type Modification,
} from '../../../test/realtime/detourFixture';
import { summarizeDepartures, summarizeStopTimes } from '../../../test/realtime/summarizeLiveData';
import { getDepartures } from '../../departures/getDepartures';
import { TEC_POSITION_FEED } from '../../operators/tec/tripFeeds';
import { getTrip } from '../../trips/getTrip';
import { getVehicles } from '../../vehicles/getVehicles';

/** Returns the served stops of T1 with their scheduled times: `A 10:00, X 10:12`. */
function describeSchedule(...modifications: Modification[]): string {
  return getTrip(applyEntities([buildModificationsEntity(modifications)]), 'tec:T1')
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

  it('ignores a modification that overlaps an earlier one', () => {
    expect(describeSchedule(DETOUR, DETOUR)).toBe('A 10:00, X 10:12, C 10:25, D 10:35');
  });

  it('ignores modifications with over 100 replacement stops', () => {
    expect(describeSchedule({ ...DETOUR, replacementStops: Array(101).fill({ stopId: 'X' }) })).toBe(
      'A 10:00, B 10:10, C 10:20, D 10:30',
    );
  });

  it('ignores a modification at a stop that the trip lacks', () => {
    expect(describeSchedule({ ...DETOUR, startStopSelector: { stopId: 'Y' } })).toBe(
      'A 10:00, B 10:10, C 10:20, D 10:30',
    );
  });
});

describe('a modified trip without an update', () => {
  const context = applyEntities([buildModificationsEntity([DETOUR])]);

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

  it('has an itinerary to a replacement stop that can be requested again by its id', async () => {
    const replacementStops = [{ stopId: 'X' }, { stopId: 'Y' }];
    const detourContext = applyEntities([buildModificationsEntity([{ ...STOP_B_SPAN, replacementStops }])]);
    const planner = createSameThreadPlanner(snapshot);
    const { itineraries } = await planner.getPlan(
      detourContext,
      planQuerySchema.parse({ from: 'tec:A', to: 'tec:X' }),
    );

    const { itinerary } = await planner.getItinerary(detourContext, { id: itineraries[0].id });

    expect(itinerary.legs).toMatchObject([{ tripId: 'tec:T1', toStopId: 'tec:X' }]);
  });

  it('is unchanged on another service date', () => {
    const trip = getTrip(context, 'tec:T1', { serviceDate: '2026-03-25' });

    expect(summarizeStopTimes(trip)).toBe('A scheduled, B scheduled, C scheduled, D scheduled');
  });

  it('has no estimated vehicle, because it may never have left', () => {
    const laterContext = applyEntities([buildModificationsEntity([DETOUR])], '10:30');

    expect(getVehicles(laterContext, { bbox: BELGIUM_BOUNDS }).vehicles).toEqual([]);
  });

  it('stays modified when its feed is stale', () => {
    const staleContext = applyStaleEntities([buildModificationsEntity([DETOUR])]);

    expect(summarizeDepartures(getDepartures(staleContext, 'tec:X'))).toBe('T1 10:12 scheduled');
  });
});

it.each([
  [['14:10:00'], 'F@14:00:00 14:10 scheduled, F@14:10:00 14:20 skipped'],
  [[], 'F@14:00:00 14:10 skipped, F@14:10:00 14:20 skipped'],
])('modifies the runs that the start times %j select', (startTimes, expected) => {
  const context = applyEntities(
    [buildModificationsEntity([DETOUR], { selectedTrips: [{ tripIds: ['F'] }], startTimes })],
    '14:00',
  );

  expect(summarizeDepartures(getDepartures(context, 'tec:B'))).toBe(expected);
});

it('ignores the modifications of a position feed, so that a trip is in one feed only', () => {
  const context = applyFeedEntities(TEC_POSITION_FEED, timetable, [buildModificationsEntity([DETOUR])]);

  expect(context.realtime.tripTables).toEqual([]);
});
