import { buildLayer } from '../../raptor/buildLayer';
import type { TripSet } from '../../raptor/network';
import type { LiveTrip } from '../../realtime/liveTrips/liveTrip';
import { getScheduledStopTimes, getScheduledTripSummary } from '../../realtime/liveTrips/scheduledTrip';
import type { TripIndex } from '../../timetable/indexes';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import { getModeMask } from '../../timetable/stopTable';
import type { Timetable } from '../../timetable/timetable';
import { CAN_ALIGHT_FLAG, CAN_BOARD_FLAG } from '../../timetable/timetableData';
import type { TripInstance } from '../../timetable/tripTable';
import { buildLiveLayer } from './liveLayer';
import type { TripLayer } from './tripLayer';
import type { RouterStops } from './virtualStops';

/** The trips of one service date. */
export interface ScheduledLayers {
  /** Its trip indexes are those of the timetable. */
  mainLayer: TripLayer;
  /** The trips that call at a virtual stop, which the timetable's patterns do not describe. */
  virtualStopLayer: TripLayer;
  /** Trip of `virtualStopLayer` → TripIndex. */
  virtualStopTripIndexes: TripIndex[];
}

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

function readScheduledTrip(timetable: Timetable, instance: TripInstance): LiveTrip {
  return {
    ...getScheduledTripSummary(timetable, instance),
    stopTimes: getScheduledStopTimes(timetable, instance),
  };
}

export function buildScheduledLayers(
  timetable: Timetable,
  routerStops: RouterStops,
  tripSet: TripSet,
  serviceDay: ServiceDay,
): ScheduledLayers {
  const readTrips = (tripIndex: TripIndex): LiveTrip[] => [
    readScheduledTrip(timetable, { tripIndex, serviceDay }),
  ];
  const tripsByPattern = Array.from({ length: timetable.patterns.count }, (): TripIndex[] => []);
  const virtualStopTripIndexes: TripIndex[] = [];
  for (let tripIndex = 0; tripIndex < timetable.trips.count; tripIndex++) {
    if (!timetable.trips.isActive(tripIndex, serviceDay)) continue;
    if (routerStops.callsAtVirtualStop(tripIndex)) virtualStopTripIndexes.push(tripIndex);
    else tripsByPattern[timetable.trips.getPatternIndex(tripIndex)].push(tripIndex);
  }

  const layer = buildLayer({ ...tripSet, baseSec: serviceDay.startSec }, tripsByPattern, routerStops.count);
  const tripReaders = virtualStopTripIndexes.map((tripIndex) => () => readTrips(tripIndex));
  return {
    mainLayer: { layer, readTrips },
    virtualStopLayer: buildLiveLayer(timetable, routerStops, tripReaders),
    virtualStopTripIndexes,
  };
}
