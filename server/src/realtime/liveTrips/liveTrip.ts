/** One trip instance as riders see it now, whether it is scheduled, updated, added or duplicated. */
import type { Headsigns, StopTimeStatus, Trip } from '@transit/core';
import type { RouteIndex, StopIndex, StopPosition, TripIndex } from '../../timetable/indexes';
import type { ServiceDay } from '../../timetable/serviceCalendar';
import type { Shape } from '../../timetable/shape';
import type { Timetable } from '../../timetable/timetable';

/** All times are epoch seconds. */
export interface LiveStopTime {
  /** The member stop after any platform change. */
  stopIndex: StopIndex;
  scheduledStopIndex: StopIndex;
  /** The position in the trip pattern; null for an unscheduled stop. */
  position: StopPosition | null;
  stopSequence: number;
  /** What the pickup and drop-off types allow, regardless of `status`. */
  canBoard: boolean;
  canAlight: boolean;
  status: StopTimeStatus;
  scheduledArrivalSec: number;
  scheduledDepartureSec: number;
  arrivalDelaySec: number | null;
  departureDelaySec: number | null;
  /** The live time, else the scheduled time, moved where needed so that times never decrease over served stops. */
  arrivalSec: number;
  departureSec: number;
  /** Replaces the platform code of `stopIndex`; empty for an unknown platform. See `getPlatformCodes`. */
  unlistedPlatformCode: string | null;
  /** A feed's headsign for this stop only. */
  liveHeadsign: string | null;
}

/** Values from a feed that take precedence over the timetable's. */
export interface TripOverrides {
  /** Present exactly when the trip is added or duplicated. */
  addedTripId?: string;
  /** Of an added trip. */
  directionId?: number;
  headsigns?: Headsigns;
  shortName?: string;
  wheelchairAccess?: boolean | null;
  shape?: Shape;
}

export interface TripSummary {
  /** The timetable's trip, which is the original for a duplicated trip; null for an added trip. */
  tripIndex: TripIndex | null;
  serviceDay: ServiceDay;
  routeIndex: RouteIndex;
  status: Trip['status'];
  /** A deleted trip is cancelled and hidden from riders. */
  isDeleted: boolean;
  overrides: TripOverrides | undefined;
  /** The timestamp of the current trip update feed; null when no such feed mentions the trip. */
  feedTimestampSec: number | null;
}

export interface LiveTrip extends TripSummary {
  /** Without passing points. */
  stopTimes: LiveStopTime[];
}

export function isServed({ status }: LiveStopTime): boolean {
  return status === 'scheduled' || status === 'live';
}

export function getTripId(timetable: Timetable, { tripIndex, overrides }: TripSummary): string {
  return overrides?.addedTripId ?? (tripIndex === null ? '' : timetable.trips.getId(tripIndex));
}

/** A trip whose skipped stops leave fewer than two takes no rider anywhere. */
export function getTripStatus(stopTimes: readonly LiveStopTime[]): Trip['status'] {
  if (stopTimes.filter(isServed).length < Math.min(2, stopTimes.length)) return 'cancelled';
  return stopTimes.some(({ status }) => status === 'live') ? 'live' : 'scheduled';
}
