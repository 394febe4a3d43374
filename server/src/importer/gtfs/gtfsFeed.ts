/** One validated GTFS archive. Ids have no operator prefix, and indexes refer to the arrays of the same feed. */
import type { Coordinate, Route } from '@transit/core';
import type { IndexLists } from '../../arrays/indexLists';
import type { HeadwayPeriod, TripTransferRule } from '../../timetable/timetableData';

/** Marks a row without a usable `shape_dist_traveled`. */
export const NO_TRAVELED_DISTANCE = -1;

export interface FeedStop extends Coordinate {
  id: string;
  name: string;
  translations: Translations;
  /** Index of the `parent_station` in `GtfsFeed.stations`, or `NO_INDEX`. */
  stationIndex: number;
  platformCode: string;
  wheelchairCode: number;
}

export interface FeedHeadsign {
  text: string;
  translations: Translations;
}

export interface FeedRoute extends Pick<Route, 'id' | 'shortName' | 'longName' | 'mode'> {
  agencyId?: string;
  color: string | null;
  textColor: string | null;
}

/** The arrays are parallel, with one entry per stop time. */
export interface FeedPattern {
  routeIndex: number;
  /** `NO_INDEX` when the trips have no shape. */
  shapeIndex: number;
  stopIndexes: number[];
  stopSequences: number[];
  stopFlags: number[];
  /** Index into `GtfsFeed.headsigns`, or `NO_INDEX`. */
  stopHeadsignIndexes: number[];
  /** `shape_dist_traveled` in thousandths of the feed's unit, or `NO_TRAVELED_DISTANCE`. */
  traveledDistances: number[];
  trips: FeedTrip[];
}

export interface FeedTrip {
  id: string;
  serviceIndex: number;
  /** Index into `GtfsFeed.headsigns`, or `NO_INDEX`. */
  headsignIndex: number;
  /** Empty except for trains: other modes use `trip_short_name` for internal numbers. */
  trainNumber: string;
  /** Empty except for trains: riders leave other vehicles at the terminus. */
  blockId: string;
  /** 0, 1 or `NO_DIRECTION_ID`. */
  directionId: number;
  wheelchairCode: number;
  startTimeSec: number;
  endTimeSec: number;
  /** Key in `GtfsFeed.timeOffsetsSec`. */
  timeOffsetsIndex: number;
}

export interface FeedShape {
  /** Absent for a shape that was routed through its stops. */
  id?: string;
  lats: Float32Array;
  lons: Float32Array;
  /** Point → `shape_dist_traveled` in the unit of `FeedPattern.traveledDistances`, when every point has one. */
  traveledDistances?: Int32Array;
  /** Stop position → point or `NO_INDEX`, for a shape that was routed through its stops. */
  stopPointIndexes?: number[];
}

/** A row of `transfers.txt` between stops; a station stands for all of its platforms. */
export interface StopTransfer {
  fromStopIndexes: number[];
  toStopIndexes: number[];
  /** `min_transfer_time` or `FORBIDDEN_TRANSFER_SEC`. */
  minTransferSec: number;
}

/** A row of `transfers.txt` with `transfer_type` 4 (allowed) or 5. */
export interface InSeatTransfer {
  fromTripId: string;
  toTripId: string;
  isAllowed: boolean;
}

/** Language → text. */
export type Translations = Partial<Record<string, string>>;

export interface GtfsFeed {
  /** `feed_version` when that is a date, else `feed_start_date`. */
  datasetDate: string | null;
  /** The stops and platforms at which vehicles call. */
  stops: FeedStop[];
  stations: FeedStop[];
  routes: FeedRoute[];
  /** Service index → its service dates, ascending. */
  serviceDates: string[][];
  patterns: FeedPattern[];
  /** Each list alternates arrival and departure, in seconds after the trip's start time. */
  timeOffsetsSec: IndexLists;
  headsigns: FeedHeadsign[];
  shapes: FeedShape[];
  /** Ordered from the least to the most specific. */
  stopTransfers: StopTransfer[];
  /** Ordered from the most to the least specific. */
  tripTransferRules: TripTransferRule[];
  inSeatTransfers: InSeatTransfer[];
  headwayPeriods: HeadwayPeriod[];
}
