import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { TripUpdate } from '../feedContent';
import type { LiveTrip } from '../liveTrips/liveTrip';
import { createLiveTrip, getScheduledStopTimes, isPassengerStop } from '../liveTrips/scheduledTrip';
import { createAddedTrip, createDuplicatedTrip, isCopyOfScheduledTrip } from './addedTrips';
import { matchTripInstance } from './matchTrip';
import { findTripOverrides } from './tripOverrides';
import { updateStopTimes } from './updateStopTimes';

function cancelTrip(timetable: Timetable, instance: TripInstance, isDeleted: boolean): LiveTrip {
  const stopTimes = getScheduledStopTimes(timetable, instance).filter(isPassengerStop);
  for (const stopTime of stopTimes) stopTime.status = 'cancelled';
  return { ...createLiveTrip(timetable, instance, stopTimes), isDeleted };
}

function updateTrip(
  timetable: Timetable,
  instance: TripInstance,
  update: TripUpdate,
  feedTimestampSec: number,
): LiveTrip {
  const stopTimes = updateStopTimes(
    timetable.stops,
    getScheduledStopTimes(timetable, instance),
    update,
    feedTimestampSec,
  );
  return { ...createLiveTrip(timetable, instance, stopTimes), overrides: findTripOverrides(update) };
}

/** Returns nothing when the update matches no trip of the timetable and describes no usable new one. */
export function applyTripUpdate(
  timetable: Timetable,
  update: TripUpdate,
  feedTimestampSec: number,
): LiveTrip | undefined {
  const instance = matchTripInstance(timetable, update.trip, feedTimestampSec);
  switch (update.relationship) {
    case 'scheduled':
    case 'replacement':
      return instance && updateTrip(timetable, instance, update, feedTimestampSec);
    case 'cancelled':
    case 'deleted':
      return instance && cancelTrip(timetable, instance, update.relationship === 'deleted');
    case 'added':
      if (isCopyOfScheduledTrip(timetable, update.trip)) return undefined;
      // A newer timetable can already hold the trip, which must not be listed twice.
      return instance
        ? updateTrip(timetable, instance, update, feedTimestampSec)
        : createAddedTrip(timetable, update, feedTimestampSec);
    case 'duplicated':
      return createDuplicatedTrip(timetable, update, feedTimestampSec);
  }
}
