/** The read API over live trips. Its results depend only on the realtime state, not on the current time. */
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import { findTripInstance } from './findTripInstance';
import type { LiveTrip } from './liveTrip';
import { countTripRows, readLiveTrip, type LiveTripTable } from './liveTripTable';
import { getScheduledStopTimes, createLiveTrip, isPassengerStop } from './scheduledTrip';
import { getTripKey, isTimetableTrip, type TripIdentity } from './tripKey';

/** The part of a realtime state that planner workers receive. */
export interface TripState {
  /** Changes exactly when `tripTables` does, which includes a feed going stale. */
  version: number;
  /** The tables of the feeds that update or modify trips. A trip instance is in at most one table of a feed. */
  tripTables: readonly LiveTripTable[];
}

export interface TripContext {
  timetable: Timetable;
  realtime: TripState;
}

export function hasTripUpdate({ timetable, realtime }: TripContext, identity: TripIdentity): boolean {
  const key = getTripKey(timetable, identity);
  return realtime.tripTables.some((table) => table.tripRowsByKey.has(key));
}

function findUpdatedTrip({ timetable, realtime }: TripContext, identity: TripIdentity): LiveTrip | undefined {
  const key = getTripKey(timetable, identity);
  for (const table of realtime.tripTables) {
    const tripRow = table.tripRowsByKey.get(key);
    if (tripRow !== undefined) return readLiveTrip(timetable, table, tripRow);
  }
  return undefined;
}

/** The result can be a deleted trip. */
export function getLiveTrip(context: TripContext, instance: TripInstance): LiveTrip {
  const { timetable } = context;
  return (
    findUpdatedTrip(context, instance) ??
    createLiveTrip(timetable, instance, getScheduledStopTimes(timetable, instance).filter(isPassengerStop))
  );
}

export function findTripByIdentity(context: TripContext, identity: TripIdentity): LiveTrip | undefined {
  return isTimetableTrip(identity) ? getLiveTrip(context, identity) : findUpdatedTrip(context, identity);
}

function findAddedTrip(
  context: TripContext,
  addedTripId: string,
  serviceDate?: string,
): LiveTrip | undefined {
  return context.timetable.calendar.days
    .filter((serviceDay) => serviceDate === undefined || serviceDay.serviceDate === serviceDate)
    .map((serviceDay) =>
      findUpdatedTrip(context, { tripIndex: null, serviceDay, overrides: { addedTripId } }),
    )
    .findLast((trip) => trip !== undefined);
}

/** Finds a trip that riders can see by its public id. Without `serviceDate`, the nearest trip instance. */
export function findLiveTrip(
  context: TripContext & { nowSec: number },
  tripId: string,
  serviceDate?: string,
): LiveTrip | undefined {
  const { timetable, nowSec } = context;
  const tripIndex = timetable.trips.findIndex(tripId);
  const instance =
    tripIndex === undefined ? undefined : findTripInstance(timetable, tripIndex, serviceDate, nowSec);
  const trip = findAddedTrip(context, tripId, serviceDate) ?? (instance && getLiveTrip(context, instance));
  return trip?.isDeleted ? undefined : trip;
}

/** Yields every trip instance that differs from the timetable, deleted ones included. */
export function* listUpdatedTrips({ timetable, realtime }: TripContext): Generator<LiveTrip> {
  for (const table of realtime.tripTables) {
    for (let tripRow = 0; tripRow < countTripRows(table); tripRow++)
      yield readLiveTrip(timetable, table, tripRow);
  }
}
