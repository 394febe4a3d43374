import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { TripUpdate } from '../feedContent';
import type { LiveTrip } from '../liveTrips/liveTrip';
import { createLiveTrip, getScheduledStopTimes, isPassengerStop } from '../liveTrips/scheduledTrip';
import { createAddedTrip, createDuplicatedTrip, isCopyOfScheduledTrip } from './addedTrips';
import { matchTripInstance } from './matchTrip';
import { updateTrip, type UpdateContext } from './updateTrip';

function cancelTrip(timetable: Timetable, instance: TripInstance, isDeleted: boolean): LiveTrip {
  const stopTimes = getScheduledStopTimes(timetable, instance).filter(isPassengerStop);
  for (const stopTime of stopTimes) stopTime.status = 'cancelled';
  return { ...createLiveTrip(timetable, instance, stopTimes), isDeleted };
}

/** Returns nothing when the update matches no trip of the timetable and describes no usable new one. */
export function applyTripUpdate(context: UpdateContext, update: TripUpdate): LiveTrip | undefined {
  const { timetable, feedTimestampSec } = context;
  const instance = matchTripInstance(timetable, update.trip, feedTimestampSec);
  switch (update.relationship) {
    case 'scheduled':
    case 'replacement':
      return instance && updateTrip(context, instance, update);
    case 'cancelled':
    case 'deleted':
      return instance && cancelTrip(timetable, instance, update.relationship === 'deleted');
    case 'added':
      if (isCopyOfScheduledTrip(timetable, update.trip)) return undefined;
      // A newer timetable can already hold the trip, which must not be listed twice.
      return instance ? updateTrip(context, instance, update) : createAddedTrip(context, update);
    case 'duplicated':
      return createDuplicatedTrip(context, update);
  }
}
