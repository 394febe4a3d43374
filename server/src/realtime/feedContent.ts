/** What a feed adapter produces, whatever the wire format. All ids are public ids. */
import type { Coordinate, Headsigns } from '@transit/core';
import type { LiveStop } from '../timetable/liveStopTable';
import type { Shape } from '../timetable/shape';
import type { FeedAlert } from './alerts/feedAlert';

export interface TripDescriptor {
  /** Absent: the trip that `routeId`, `directionId`, `startTime` and `serviceDate` select. */
  tripId?: string;
  /** Absent: the trip instance nearest to the feed's timestamp. */
  serviceDate?: string;
  /** `HH:MM:SS`; selects a run of a trip from `frequencies.txt`. */
  startTime?: string;
  routeId?: string;
  directionId?: number;
}

/** `timeSec` (epoch seconds) takes precedence over `delaySec`. */
export interface StopTimeEvent {
  timeSec?: number;
  delaySec?: number;
  /** Replaces the timetable's time, in epoch seconds. */
  scheduledTimeSec?: number;
}

export interface StopTimeUpdate {
  relationship: 'scheduled' | 'skipped' | 'noData';
  stopSequence?: number;
  stopId?: string;
  assignedStopId?: string;
  /** The live platform, when the timetable has no member stop for it. */
  platformCode?: string;
  /** Replaces the headsign at this stop only. */
  headsign?: string;
  /** Absent: as in the timetable. */
  canBoard?: boolean;
  canAlight?: boolean;
  arrival?: StopTimeEvent;
  departure?: StopTimeEvent;
}

export interface TripUpdate {
  trip: TripDescriptor;
  /** A `replacement` serves only the stops that it lists. */
  relationship: 'scheduled' | 'cancelled' | 'deleted' | 'added' | 'duplicated' | 'replacement';
  /** The new trip that a `duplicated` update creates from `trip`. */
  duplicate?: TripDescriptor;
  /** Replaces the timetable's headsigns. An added trip without them is named after its last stop. */
  headsigns?: Headsigns;
  /** Replaces the timetable's train number. */
  shortName?: string;
  /** Replaces the timetable's value; null for unknown. */
  wheelchairAccess?: boolean | null;
  /** Replaces the timetable's shape. */
  shape?: Shape;
  /** Applies until the first stop time update. */
  delaySec?: number;
  /** True when stop sequences can differ from the timetable's. One then counts only where the stop id agrees. */
  hasOwnSequences?: boolean;
  /** True when stop sequences and delays refer to the schedule after `TripModifications`. */
  isOnModifiedSchedule?: boolean;
  stopTimeUpdates: StopTimeUpdate[];
}

/** `stopSequence` takes precedence over `stopId`. */
export type StopSelector = Pick<StopTimeUpdate, 'stopSequence' | 'stopId'>;

/** Replaces the stops from `startStop` through `endStop`. Without `endStop` it inserts before `startStop`. */
export interface Modification {
  startStop: StopSelector;
  endStop?: StopSelector;
  /** `travelTimeSec` counts from the arrival at the stop before `startStop`, or at the trip's first stop. */
  replacementStops: { stopId: string; travelTimeSec?: number }[];
  /** Added to the scheduled times of all later stops. */
  propagatedDelaySec?: number;
}

/** A change to the schedule of several trips, such as a detour. */
export interface TripModifications {
  trips: { tripId: string; shape?: Shape }[];
  /** Selects runs of a trip from `frequencies.txt`. Empty: all runs. */
  startTimes: string[];
  serviceDates: string[];
  modifications: Modification[];
}

export interface VehicleReport {
  trip: TripDescriptor;
  /** Absent: the feed's timestamp. */
  timestampSec?: number;
  /** Only a report with a coordinate is displayed as a reported position. */
  coordinate?: Coordinate;
  bearing?: number;
  /** Metres from the start of the trip's shape, from a feed that has no coordinates. */
  shapeDistanceMeters?: number;
  /** The first stop that the vehicle has not yet departed. Absent where a feed renumbers the timetable's stops. */
  currentStopSequence?: number;
  /** Identifies the current stop when `currentStopSequence` is absent. */
  currentStopId?: string;
  /** True once the vehicle has arrived at the current stop. */
  isAtStop?: boolean;
  /** Replaces the trip's value; null for unknown. */
  wheelchairAccess?: boolean | null;
}

export interface MatchCounts {
  matchedCount: number;
  unmatchedCount: number;
}

export interface FeedContent {
  /** The feed's own timestamp. Absent: the time at which the body last changed. */
  timestampSec?: number;
  /** Iterated once, so that an adapter can decode each update just before it is applied. */
  tripUpdates: Iterable<TripUpdate>;
  tripModifications?: TripModifications[];
  stops?: LiveStop[];
  vehicleReports: VehicleReport[];
  alerts: FeedAlert[];
  /** From an adapter that infers the trips, whose updates all match. Absent: the trip updates are counted. */
  matchCounts?: MatchCounts;
}
