import { groupIndexesByKey } from '../../arrays/groupIndexesByKey';
import { createStarts, NO_INDEX } from '../../arrays/indexLists';
import type { Timetable } from '../../timetable/timetable';
import { CAN_ALIGHT_FLAG, CAN_BOARD_FLAG } from '../../timetable/timetableData';
import type { LiveStopTime, LiveTrip } from './liveTrip';
import {
  HAS_ARRIVAL_DELAY_FLAG,
  HAS_DEPARTURE_DELAY_FLAG,
  STOP_TIME_STATUSES,
  TRIP_STATUSES,
  type LiveTripTable,
  type StopTimeColumns,
  type TripColumns,
} from './liveTripTable';
import { getTripKey } from './tripKey';

function buildTripColumns(trips: readonly LiveTrip[]): TripColumns {
  return {
    tripIndexes: Int32Array.from(trips, ({ tripIndex }) => tripIndex ?? NO_INDEX),
    dayIndexes: Int32Array.from(trips, ({ serviceDay }) => serviceDay.dayIndex),
    routeIndexes: Int32Array.from(trips, ({ routeIndex }) => routeIndex),
    statusCodes: Uint8Array.from(trips, ({ status }) => TRIP_STATUSES.indexOf(status)),
    deletedFlags: Uint8Array.from(trips, ({ isDeleted }) => Number(isDeleted)),
    overrides: new Map(trips.flatMap(({ overrides }, row) => (overrides ? [[row, overrides]] : []))),
    stopTimeStarts: createStarts(trips.map(({ stopTimes }) => stopTimes.length)),
  };
}

function allocateStopTimeColumns(rowCount: number): StopTimeColumns {
  return {
    stopIndexes: new Int32Array(rowCount),
    scheduledStopIndexes: new Int32Array(rowCount),
    positions: new Int16Array(rowCount),
    stopSequences: new Float64Array(rowCount),
    flags: new Uint8Array(rowCount),
    statusCodes: new Uint8Array(rowCount),
    scheduledArrivalsSec: new Uint32Array(rowCount),
    scheduledDeparturesSec: new Uint32Array(rowCount),
    arrivalsSec: new Uint32Array(rowCount),
    departuresSec: new Uint32Array(rowCount),
    unlistedPlatformCodes: new Map(),
  };
}

function writeStopTime(columns: StopTimeColumns, row: number, stopTime: LiveStopTime): void {
  columns.stopIndexes[row] = stopTime.stopIndex;
  columns.scheduledStopIndexes[row] = stopTime.scheduledStopIndex;
  columns.positions[row] = stopTime.position ?? NO_INDEX;
  columns.stopSequences[row] = stopTime.stopSequence;
  columns.flags[row] =
    (stopTime.canBoard ? CAN_BOARD_FLAG : 0) |
    (stopTime.canAlight ? CAN_ALIGHT_FLAG : 0) |
    (stopTime.arrivalDelaySec === null ? 0 : HAS_ARRIVAL_DELAY_FLAG) |
    (stopTime.departureDelaySec === null ? 0 : HAS_DEPARTURE_DELAY_FLAG);
  columns.statusCodes[row] = STOP_TIME_STATUSES.indexOf(stopTime.status);
  columns.scheduledArrivalsSec[row] = stopTime.scheduledArrivalSec;
  columns.scheduledDeparturesSec[row] = stopTime.scheduledDepartureSec;
  columns.arrivalsSec[row] = stopTime.arrivalSec;
  columns.departuresSec[row] = stopTime.departureSec;
  if (stopTime.unlistedPlatformCode !== null)
    columns.unlistedPlatformCodes.set(row, stopTime.unlistedPlatformCode);
}

/** When `updatedTrips` holds a trip instance twice, the last one counts. */
export function buildLiveTripTable(
  timetable: Timetable,
  updatedTrips: readonly LiveTrip[],
  feedTimestampSec: number | null,
): LiveTripTable {
  const tripsByKey = new Map(updatedTrips.map((trip) => [getTripKey(timetable, trip), trip]));
  const distinctTrips = [...tripsByKey.values()];
  const trips = buildTripColumns(distinctTrips);
  const stopTimes = allocateStopTimeColumns(trips.stopTimeStarts[distinctTrips.length]);
  let row = 0;
  for (const trip of distinctTrips) {
    for (const stopTime of trip.stopTimes) writeStopTime(stopTimes, row++, stopTime);
  }
  const groupIndexes = stopTimes.scheduledStopIndexes.map((stopIndex) =>
    timetable.stops.getGroupIndex(stopIndex),
  );
  return {
    feedTimestampSec,
    tripRowsByKey: new Map([...tripsByKey.keys()].map((key, tripRow) => [key, tripRow])),
    trips,
    stopTimes,
    stopTimeRowsByGroup: groupIndexesByKey(groupIndexes, timetable.stops.count),
  };
}
