import type { StopTable } from '../../timetable/stopTable';
import type { Modification, StopTimeEvent, StopTimeUpdate, TripUpdate } from '../feedContent';
import type { LiveStopTime } from '../liveTrips/liveTrip';
import { matchStopTimeUpdates } from './matchStopTimeUpdates';
import { modifySchedule } from './modifySchedule';
import { updateStopTimes } from './updateStopTimes';

function convertDelayToTime(
  event: StopTimeEvent | undefined,
  scheduledSec: number,
): StopTimeEvent | undefined {
  return event?.delaySec === undefined ? event : { timeSec: event.timeSec ?? scheduledSec + event.delaySec };
}

/** A delay on the original schedule includes the detour, which the modified schedule must not add again. */
function convertOriginalDelays(
  stops: StopTable,
  originalStopTimes: readonly LiveStopTime[],
  tripUpdate: TripUpdate,
): StopTimeUpdate[] {
  return matchStopTimeUpdates(stops, originalStopTimes, tripUpdate).map(({ update, position }) => {
    if (position === undefined) return update;
    const { stopSequence, scheduledArrivalSec, scheduledDepartureSec } = originalStopTimes[position];
    return {
      ...update,
      stopSequence,
      arrival: convertDelayToTime(update.arrival, scheduledArrivalSec),
      departure: convertDelayToTime(update.departure, scheduledDepartureSec),
    };
  });
}

function convertModifiedSequences(
  { stopTimeUpdates }: TripUpdate,
  stopSequences: readonly number[],
): StopTimeUpdate[] {
  return stopTimeUpdates.map((update) => ({
    ...update,
    stopSequence: update.stopSequence === undefined ? undefined : stopSequences[update.stopSequence - 1],
  }));
}

/** As `updateStopTimes`, for a trip with modifications. `tripUpdate` can refer to either of its schedules. */
export function updateModifiedStopTimes(
  stops: StopTable,
  originalStopTimes: readonly LiveStopTime[],
  tripUpdate: TripUpdate,
  modifications: readonly Modification[],
): LiveStopTime[] {
  const { stopTimes, stopSequences } = modifySchedule(stops, originalStopTimes, modifications);
  const stopTimeUpdates = tripUpdate.isOnModifiedSchedule
    ? convertModifiedSequences(tripUpdate, stopSequences)
    : convertOriginalDelays(stops, originalStopTimes, tripUpdate);
  return updateStopTimes(stops, stopTimes, { ...tripUpdate, stopTimeUpdates });
}
