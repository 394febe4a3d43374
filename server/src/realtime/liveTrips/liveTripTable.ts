/** The updated trips of one feed as typed arrays, which cross threads far faster than objects. */
import { stopTimeStatusSchema, tripSchema } from '@transit/core';
import { NO_INDEX, type IndexLists } from '../../arrays/indexLists';
import type { Timetable } from '../../timetable/timetable';
import { CAN_ALIGHT_FLAG, CAN_BOARD_FLAG } from '../../timetable/timetableData';
import type { LiveStopTime, LiveTrip, TripOverrides, TripSummary } from './liveTrip';
import type { TripKey } from './tripKey';

export const HAS_ARRIVAL_DELAY_FLAG = 4;
export const HAS_DEPARTURE_DELAY_FLAG = 8;

export const TRIP_STATUSES = tripSchema.shape.status.options;
export const STOP_TIME_STATUSES = stopTimeStatusSchema.options;

/** The key of every array is a trip row. */
export interface TripColumns {
  /** TripIndex or `NO_INDEX`. */
  tripIndexes: Int32Array;
  dayIndexes: Int32Array;
  routeIndexes: Int32Array;
  /** Index into `TRIP_STATUSES`. */
  statusCodes: Uint8Array;
  deletedFlags: Uint8Array;
  overrides: Map<number, TripOverrides>;
  /** The trip's first stop time row; one extra entry ends the last trip. */
  stopTimeStarts: Int32Array;
}

/** The key of every array is a stop time row. The values are those of `LiveStopTime`. */
export interface StopTimeColumns {
  stopIndexes: Int32Array;
  scheduledStopIndexes: Int32Array;
  /** StopPosition or `NO_INDEX`. */
  positions: Int16Array;
  stopSequences: Float64Array;
  /** `CAN_BOARD_FLAG`, `CAN_ALIGHT_FLAG` and the two delay flags. */
  flags: Uint8Array;
  /** Index into `STOP_TIME_STATUSES`. */
  statusCodes: Uint8Array;
  scheduledArrivalsSec: Uint32Array;
  scheduledDeparturesSec: Uint32Array;
  arrivalsSec: Uint32Array;
  departuresSec: Uint32Array;
  unlistedPlatformCodes: Map<number, string>;
  liveHeadsigns: Map<number, string>;
}

export interface LiveTripTable {
  feedTimestampSec: number | null;
  tripRowsByKey: Map<TripKey, number>;
  trips: TripColumns;
  stopTimes: StopTimeColumns;
  /** StopIndex of a stop group → the stop time rows scheduled at its members. */
  stopTimeRowsByGroup: IndexLists;
}

export function countTripRows(table: LiveTripTable): number {
  return table.trips.tripIndexes.length;
}

export function readTripSummary(timetable: Timetable, table: LiveTripTable, tripRow: number): TripSummary {
  const { trips } = table;
  const tripIndex = trips.tripIndexes[tripRow];
  return {
    tripIndex: tripIndex === NO_INDEX ? null : tripIndex,
    serviceDay: timetable.calendar.days[trips.dayIndexes[tripRow]],
    routeIndex: trips.routeIndexes[tripRow],
    status: TRIP_STATUSES[trips.statusCodes[tripRow]],
    isDeleted: trips.deletedFlags[tripRow] === 1,
    overrides: trips.overrides.get(tripRow),
    feedTimestampSec: table.feedTimestampSec,
  };
}

export function readStopTime({ stopTimes }: LiveTripTable, row: number): LiveStopTime {
  const flags = stopTimes.flags[row];
  const position = stopTimes.positions[row];
  const scheduledArrivalSec = stopTimes.scheduledArrivalsSec[row];
  const scheduledDepartureSec = stopTimes.scheduledDeparturesSec[row];
  const arrivalSec = stopTimes.arrivalsSec[row];
  const departureSec = stopTimes.departuresSec[row];
  return {
    stopIndex: stopTimes.stopIndexes[row],
    scheduledStopIndex: stopTimes.scheduledStopIndexes[row],
    position: position === NO_INDEX ? null : position,
    stopSequence: stopTimes.stopSequences[row],
    canBoard: (flags & CAN_BOARD_FLAG) !== 0,
    canAlight: (flags & CAN_ALIGHT_FLAG) !== 0,
    status: STOP_TIME_STATUSES[stopTimes.statusCodes[row]],
    scheduledArrivalSec,
    scheduledDepartureSec,
    arrivalDelaySec: flags & HAS_ARRIVAL_DELAY_FLAG ? arrivalSec - scheduledArrivalSec : null,
    departureDelaySec: flags & HAS_DEPARTURE_DELAY_FLAG ? departureSec - scheduledDepartureSec : null,
    arrivalSec,
    departureSec,
    unlistedPlatformCode: stopTimes.unlistedPlatformCodes.get(row) ?? null,
    liveHeadsign: stopTimes.liveHeadsigns.get(row) ?? null,
  };
}

export function readLiveTrip(timetable: Timetable, table: LiveTripTable, tripRow: number): LiveTrip {
  const { stopTimeStarts } = table.trips;
  const stopTimes: LiveStopTime[] = [];
  for (let row = stopTimeStarts[tripRow]; row < stopTimeStarts[tripRow + 1]; row++) {
    stopTimes.push(readStopTime(table, row));
  }
  return Object.assign(readTripSummary(timetable, table, tripRow), { stopTimes });
}
