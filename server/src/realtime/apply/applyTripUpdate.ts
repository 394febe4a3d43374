import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { TripUpdate } from '../feedContent';
import type { LiveTrip } from '../liveTrips/liveTrip';
import { createLiveTrip, getScheduledStopTimes, isPassengerStop } from '../liveTrips/scheduledTrip';
import { createAddedTrip, createDuplicatedTrip } from './addedTrips';
import { matchTripInstance } from './matchTrip';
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
  const { headsigns, shortName } = update;
  const stopTimes = updateStopTimes(
    timetable.stops,
    getScheduledStopTimes(timetable, instance),
    update,
    feedTimestampSec,
  );
  const trip = createLiveTrip(timetable, instance, stopTimes);
  return (headsigns ?? shortName) ? { ...trip, overrides: { headsigns, shortName } } : trip;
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
      // A newer timetable can already hold the trip, which must not be listed twice.
      return instance
        ? updateTrip(timetable, instance, update, feedTimestampSec)
        : createAddedTrip(timetable, update, feedTimestampSec);
    case 'duplicated':
      return createDuplicatedTrip(timetable, update, feedTimestampSec);
  }
}
