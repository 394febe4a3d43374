import { buildLayer } from '../../raptor/buildLayer';
import type { TripSet } from '../../raptor/network';
import { getScheduledStopTimes, getScheduledTripSummary } from '../../realtime/liveTrips/scheduledTrip';
import type { PatternIndex, TripIndex } from '../../timetable/indexes';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import { getModeMask } from '../../timetable/stopTable';
import type { Timetable } from '../../timetable/timetable';
import { CAN_ALIGHT_FLAG, CAN_BOARD_FLAG } from '../../timetable/timetableData';
import type { TripLayer } from './tripLayer';

/** Describes the timetable's own arrays to the router, without copying stops or times. */
export function createScheduledTripSet({ data, routes }: Timetable): TripSet {
  const { patterns, trips } = data;
  return {
    baseSec: 0,
    modeMasks: Uint8Array.from(patterns.routeIndexes, (index) => getModeMask([routes.getRoute(index).mode])),
    stopStarts: patterns.stopStarts,
    stopIndexes: patterns.stopIndexes,
    boardingFlags: patterns.stopFlags.map((flags) => flags & CAN_BOARD_FLAG),
    alightingFlags: patterns.stopFlags.map((flags) => flags & CAN_ALIGHT_FLAG),
    startTimesSec: trips.startTimesSec,
    offsetStarts: trips.offsetStarts,
    arrivalOffsetsSec: trips.arrivalOffsetsSec,
    departureOffsetsSec: trips.departureOffsetsSec,
  };
}

function findActiveTrips(
  timetable: Timetable,
  patternIndex: PatternIndex,
  serviceDay: ServiceDay,
): TripIndex[] {
  const { start, end } = timetable.patterns.getTripRange(patternIndex);
  const tripIndexes: TripIndex[] = [];
  for (let tripIndex = start; tripIndex < end; tripIndex++) {
    if (timetable.trips.isActive(tripIndex, serviceDay)) tripIndexes.push(tripIndex);
  }
  return tripIndexes;
}

export function buildScheduledLayer(
  timetable: Timetable,
  tripSet: TripSet,
  serviceDay: ServiceDay,
): TripLayer {
  const tripsByPattern = Array.from({ length: timetable.patterns.count }, (_, patternIndex) =>
    findActiveTrips(timetable, patternIndex, serviceDay),
  );
  const layer = buildLayer(
    { ...tripSet, baseSec: serviceDay.startSec },
    tripsByPattern,
    timetable.stops.count,
  );
  return {
    layer,
    readTrips: (tripIndex) => [
      {
        ...getScheduledTripSummary(timetable, { tripIndex, serviceDay }),
        stopTimes: getScheduledStopTimes(timetable, { tripIndex, serviceDay }),
      },
    ],
  };
}
