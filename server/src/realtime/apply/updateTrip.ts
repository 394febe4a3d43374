import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { TripUpdate } from '../feedContent';
import type { LiveTrip } from '../liveTrips/liveTrip';
import { createLiveTrip, getScheduledStopTimes, isPassengerStop } from '../liveTrips/scheduledTrip';
import { getTripKey, type TripKey } from '../liveTrips/tripKey';
import type { ModifiedTrip } from './matchModifiedTrips';
import { findTripOverrides } from './tripOverrides';
import { updateModifiedStopTimes } from './updateModifiedStopTimes';
import { updateStopTimes } from './updateStopTimes';

/** What all trip updates of one feed are applied to. */
export interface UpdateContext {
  timetable: Timetable;
  modifiedTrips: ReadonlyMap<TripKey, ModifiedTrip>;
  feedTimestampSec: number;
}

const EMPTY_UPDATE: TripUpdate = {
  trip: {},
  relationship: 'scheduled',
  isOnModifiedSchedule: true,
  stopTimeUpdates: [],
};

/** Applies the trip instance's modifications, if any, and then `update`. */
export function updateTrip(
  { timetable, modifiedTrips }: UpdateContext,
  instance: TripInstance,
  update: TripUpdate,
): LiveTrip {
  const scheduledStopTimes = getScheduledStopTimes(timetable, instance);
  const modifiedTrip = modifiedTrips.get(getTripKey(timetable, instance));
  const stopTimes = modifiedTrip
    ? updateModifiedStopTimes(timetable.stops, scheduledStopTimes, update, modifiedTrip.modifications)
    : updateStopTimes(timetable.stops, scheduledStopTimes, update);
  const overrides = findTripOverrides({ ...update, shape: update.shape ?? modifiedTrip?.shape });
  return { ...createLiveTrip(timetable, instance, stopTimes), overrides };
}

/** Returns the trip instance without predictions: as the timetable has it, with its modifications, if any. */
export function createScheduledTrip(context: UpdateContext, instance: TripInstance): LiveTrip {
  const { timetable, modifiedTrips } = context;
  if (modifiedTrips.has(getTripKey(timetable, instance))) return updateTrip(context, instance, EMPTY_UPDATE);
  return createLiveTrip(
    timetable,
    instance,
    getScheduledStopTimes(timetable, instance).filter(isPassengerStop),
  );
}
