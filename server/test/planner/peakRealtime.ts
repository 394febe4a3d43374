import { MINUTE_SEC } from '@transit/core';
import { createRandomSource, getRandomInteger } from '../../dev/seededRandom';
import { listIndexes } from '../../src/arrays/listIndexes';
import { applyFeedContent } from '../../src/realtime/apply/applyFeedContent';
import type { TripUpdate } from '../../src/realtime/feedContent';
import { createRealtimeState, type RealtimeState } from '../../src/realtime/realtimeState';
import { findRunningTrips } from '../../src/realtime/runningTrips';
import type { Timetable } from '../../src/timetable/timetable';

const MIN_DELAY_SEC = 30;
const MAX_DELAY_SEC = 10 * MINUTE_SEC;

/** Returns a state in which every trip that runs at `nowSec` is late. */
export function buildPeakRealtimeState(timetable: Timetable, nowSec: number, seed: number): RealtimeState {
  const patternIndexes = listIndexes(timetable.patterns.count);
  const tripUpdates = findRunningTrips(timetable, patternIndexes, nowSec, nowSec).map(
    ({ tripIndex, serviceDay }): TripUpdate => ({
      trip: { tripId: timetable.trips.getId(tripIndex), serviceDate: serviceDay.serviceDate },
      relationship: 'scheduled',
      delaySec: getRandomInteger(createRandomSource(seed, tripIndex)('delay'), MIN_DELAY_SEC, MAX_DELAY_SEC),
      stopTimeUpdates: [],
    }),
  );
  const applied = applyFeedContent(
    timetable,
    { timestampSec: nowSec, tripUpdates, vehicleReports: [], alerts: [] },
    nowSec,
  );
  return createRealtimeState([{ operatorId: 'all', isEnabled: true, timestamps: [], applied }], nowSec);
}
