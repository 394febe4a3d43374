/** The stored form of the timetable. Only the importer, the read API and the planner's router input use it. */
import type { Route } from '@transit/core';
import type { IdTable } from '../arrays/idTable';
import type { IndexLists } from '../arrays/indexLists';
import type { StringTable } from '../arrays/stringTable';

export const CAN_BOARD_FLAG = 1;
export const CAN_ALIGHT_FLAG = 2;

/** GTFS `wheelchair_boarding` or `wheelchair_accessible` → API value. */
export const WHEELCHAIR_ACCESS_BY_CODE = [null, true, false] as const;

/** The `minTransferSec` of a transfer that `transfer_type` 3 forbids. */
export const FORBIDDEN_TRANSFER_SEC = -1;

export const NO_DIRECTION_ID = -1;

export interface OperatorDataset {
  operatorId: string;
  /** The date that the licence attribution names. */
  datasetDate: string;
  firstServiceDate: string;
  lastServiceDate: string;
}

/** Stop groups and member stops share one index range. The key of every array is a StopIndex. */
export interface StopData {
  ids: IdTable;
  lats: Float64Array;
  lons: Float64Array;
  /** StopIndex of the stop group; a group has its own index. */
  groupIndexes: Int32Array;
  /** StopIndexes of a group's member stops; empty for a member stop. */
  memberIndexes: IndexLists;
  /** Bit `n` is set when `TRANSIT_MODES[n]` serves the stop; 0 when no trip serves it. */
  modeMasks: Uint8Array;
  /** Stop times on an average service date, as a measure of importance. */
  dailyStopTimeCounts: Float32Array;
  /** GTFS `wheelchair_boarding`. */
  wheelchairCodes: Uint8Array;
  /** Index into `names`. */
  nameIndexes: Int32Array;
  /** Distinct `StopNameRecord`s as JSON. */
  names: StringTable;
  /** Empty when the stop has none. */
  platformCodes: StringTable;
  /** StopIndex that most trips serve next, or `NO_INDEX`. */
  nextStopIndexes: Int32Array;
  /** A Flatbush index whose item numbers are StopIndexes. */
  spatialIndex: Uint8Array;
  nonRailStations: StationData;
}

/** Parent stations that are not stop groups, such as metro stations. Only alerts refer to them. */
export interface StationData {
  ids: IdTable;
  /** Index in `ids` → the StopIndexes of the station's platforms. */
  platformIndexes: IndexLists;
}

/** The trips of one pattern share route, shape, stops, stop sequences, flags and stop headsigns. */
export interface PatternData {
  /** PatternIndex → RouteIndex. */
  routeIndexes: Int32Array;
  /** PatternIndex → index into `ShapeData.pointStarts`, or `NO_INDEX`. */
  shapeIndexes: Int32Array;
  /** PatternIndex → its first TripIndex. A pattern's trips are consecutive and ordered by start time. */
  tripStarts: Int32Array;
  /** PatternIndex → its first pattern stop. A pattern stop is this start plus a StopPosition. */
  stopStarts: Int32Array;
  /** Pattern stop → StopIndex of a member stop. */
  stopIndexes: Int32Array;
  /** Pattern stop → `CAN_BOARD_FLAG` and `CAN_ALIGHT_FLAG`. A passing point has neither. */
  stopFlags: Uint8Array;
  /** Pattern stop → GTFS `stop_sequence`. */
  stopSequences: Uint32Array;
  /** Pattern stop → index of its `stop_headsign` in `TimetableData.headsigns`, or `NO_INDEX`. */
  stopHeadsignIndexes: Int32Array;
  /** Pattern stop → metres from the start of the shape; NaN for a stop that it does not reach, 0 without a shape. */
  shapeDistancesMeters: Float32Array;
  /** StopIndex of a member stop → distinct PatternIndexes that allow boarding or alighting there. */
  patternIndexesByStop: IndexLists;
}

/** The key of every array is a TripIndex, unless stated otherwise. */
export interface TripData {
  ids: IdTable;
  patternIndexes: Int32Array;
  /** Service index in `CalendarData`. */
  serviceIndexes: Int32Array;
  /** Departure from the first stop, in seconds from the start of the service date. */
  startTimesSec: Int32Array;
  /** Start of the trip's entries in the two offset arrays, which trips with equal running times share. */
  offsetStarts: Int32Array;
  /** Offset start plus StopPosition → seconds after the trip's start time. */
  arrivalOffsetsSec: Int32Array;
  departureOffsetsSec: Int32Array;
  /** Index into `TimetableData.headsigns`. */
  headsignIndexes: Int32Array;
  /** The train number; empty when riders see none. */
  shortNames: StringTable;
  /** GTFS `direction_id`, or `NO_DIRECTION_ID`. */
  directionIds: Int8Array;
  /** GTFS `wheelchair_accessible`. */
  wheelchairCodes: Uint8Array;
  /** TripIndexes that continue the trip with riders aboard. `getContinuations` gives their service dates. */
  continuationIndexes: IndexLists;
  /** The latest arrival of any trip, in seconds from the start of its service date. */
  maxTimeSec: number;
}

export interface CalendarData {
  firstServiceDate: string;
  dayCount: number;
  /** Service index × `dayCount` + day index → 1 when the service runs. */
  activeDays: Uint8Array;
}

export interface ShapeData {
  /** Shape index → its first point; one extra entry ends the last shape. */
  pointStarts: Int32Array;
  /** Point → degrees. */
  lats: Float32Array;
  lons: Float32Array;
  /** Point → metres from the start of its shape. */
  distancesMeters: Float32Array;
}

/** The stop-to-stop rows of `transfers.txt`, expanded to member stops. */
export interface TransferRuleData {
  /** StopIndex of the arrival stop → StopIndexes of departure stops. */
  toStopIndexes: IndexLists;
  /** Parallel to `toStopIndexes.values`: `min_transfer_time` or `FORBIDDEN_TRANSFER_SEC`. */
  minTransferTimesSec: Int32Array;
}

/** The trip that one end of a transfer rule is limited to, else the route. Neither: every trip. */
export interface TransferEnd {
  stopIndexes: number[];
  tripId?: string;
  routeId?: string;
}

/** A row of `transfers.txt` for particular trips or routes. */
export interface TripTransferRule {
  from: TransferEnd;
  to: TransferEnd;
  /** `min_transfer_time` or `FORBIDDEN_TRANSFER_SEC`. */
  minTransferSec: number;
}

/** A row of `frequencies.txt` without `exact_times`. Times are seconds from the start of the service date. */
export interface HeadwayPeriod {
  tripId: string;
  startSec: number;
  /** Exclusive. */
  endSec: number;
  headwaySec: number;
}

export interface TimetableData {
  datasets: OperatorDataset[];
  /** RouteIndex → route. */
  routes: Route[];
  /** RouteIndex → the public id of its agency; null when the operator's feed has only one. */
  routeAgencyIds: (string | null)[];
  /** Distinct `Headsigns` as JSON. */
  headsigns: StringTable;
  stops: StopData;
  patterns: PatternData;
  trips: TripData;
  calendar: CalendarData;
  shapes: ShapeData;
  /** Shape index → its public id; empty for a shape that is not from `shapes.txt`. */
  shapeIds: StringTable;
  transferRules: TransferRuleData;
  /** Each operator's rules are ordered from the most to the least specific. */
  tripTransferRules: TripTransferRule[];
  headwayPeriods: HeadwayPeriod[];
}
