import type { TripInstance } from '../../timetable/tripTable';
import type { TripUpdate } from '../feedContent';
import type { LiveTrip } from '../liveTrips/liveTrip';
import { createAddedTrip, createDuplicatedTrip, isCopyOfScheduledTrip } from './addedTrips';
import { matchTripInstance } from './matchTrip';
import { createScheduledTrip, updateTrip, type UpdateContext } from './updateTrip';

function cancelTrip(context: UpdateContext, instance: TripInstance, isDeleted: boolean): LiveTrip {
  const trip = createScheduledTrip(context, instance);
  for (const stopTime of trip.stopTimes) stopTime.status = 'cancelled';
  return { ...trip, status: 'cancelled', isDeleted };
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
      return instance && cancelTrip(context, instance, update.relationship === 'deleted');
    case 'added':
      if (isCopyOfScheduledTrip(timetable, update.trip)) return undefined;
      // A newer timetable can already hold the trip, which must not be listed twice.
      return instance ? updateTrip(context, instance, update) : createAddedTrip(context, update);
    case 'duplicated':
      return createDuplicatedTrip(context, update);
  }
}
