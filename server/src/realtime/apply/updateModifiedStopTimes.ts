import type { StopTable } from '../../timetable/stopTable';
import type { Modification, StopTimeUpdate, TripUpdate } from '../feedContent';
import type { LiveStopTime } from '../liveTrips/liveTrip';
import { propagateDelays } from './delays';
import { matchStopTimeUpdates } from './matchStopTimeUpdates';
import { modifySchedule } from './modifySchedule';
import { updateStopTimes } from './updateStopTimes';

const RELATIONSHIPS_BY_STATUS = {
  live: 'scheduled',
  scheduled: 'noData',
  skipped: 'skipped',
  cancelled: 'skipped',
} as const;

/**
 * An update on the original schedule predicts no replacement stop, and its delays include the detour. Returns an
 * update with absolute times for each of `modifiedStopTimes`. It modifies `originalStopTimes`.
 */
function convertOriginalUpdate(
  stops: StopTable,
  originalStopTimes: readonly LiveStopTime[],
  modifiedStopTimes: readonly LiveStopTime[],
  tripUpdate: TripUpdate,
): StopTimeUpdate[] {
  const updatesByPosition: (StopTimeUpdate | undefined)[] = [];
  for (const { update, position } of matchStopTimeUpdates(stops, originalStopTimes, tripUpdate)) {
    if (position !== undefined) updatesByPosition[position] = update;
  }
  propagateDelays(originalStopTimes, updatesByPosition, tripUpdate.delaySec);

  return modifiedStopTimes.map(({ position, stopSequence }) => {
    if (position === null) return { relationship: 'noData', stopSequence };
    const { status, arrivalSec, departureSec } = originalStopTimes[position];
    return {
      ...updatesByPosition[position],
      relationship: RELATIONSHIPS_BY_STATUS[status],
      stopSequence,
      arrival: { timeSec: arrivalSec },
      departure: { timeSec: departureSec },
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
    : convertOriginalUpdate(stops, originalStopTimes, stopTimes, tripUpdate);
  return updateStopTimes(stops, stopTimes, { ...tripUpdate, stopTimeUpdates });
}
