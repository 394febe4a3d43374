import type { StopIndex } from '../../timetable/indexes';
import type { StopTable } from '../../timetable/stopTable';
import type { StopTimeUpdate, TripUpdate } from '../feedContent';
import type { LiveStopTime } from '../liveTrips/liveTrip';
import { isPassengerStop } from '../liveTrips/scheduledTrip';
import { clampTimes } from './clampTimes';
import { propagateDelays } from './delays';
import { matchStopTimeUpdates, type StopTimeMatch } from './matchStopTimeUpdates';
import { insertUnscheduledStops } from './unscheduledStops';

/** An update that names the station, or its member without a platform, keeps the scheduled platform. */
function findLivePlatformIndex(
  stops: StopTable,
  { update, stopIndex }: StopTimeMatch,
): StopIndex | undefined {
  const { assignedStopId } = update;
  const namedIndex = assignedStopId === undefined ? stopIndex : stops.findIndex(assignedStopId);
  if (namedIndex === undefined || stops.isGroup(namedIndex)) return undefined;
  return assignedStopId !== undefined || stops.getPlatformCode(namedIndex) !== null ? namedIndex : undefined;
}

/** Returns the live stop times of a running trip. It modifies `scheduledStopTimes`, indexed by StopPosition. */
export function updateStopTimes(
  stops: StopTable,
  scheduledStopTimes: readonly LiveStopTime[],
  tripUpdate: TripUpdate,
  feedTimestampSec: number,
): LiveStopTime[] {
  const matches = matchStopTimeUpdates(stops, scheduledStopTimes, tripUpdate);
  const isReplacement = tripUpdate.relationship === 'replacement';
  const unlistedStopUpdate: StopTimeUpdate | undefined = isReplacement
    ? { relationship: 'skipped' }
    : undefined;
  const updatesByPosition = scheduledStopTimes.map(() => unlistedStopUpdate);
  for (const match of matches) {
    if (match.position === undefined) continue;
    updatesByPosition[match.position] = match.update;
    const stopTime = scheduledStopTimes[match.position];
    // A replacement lists the stops that it serves, whereas another update can also time a passing point.
    const isExtraStop =
      isReplacement && !isPassengerStop(stopTime) && match.update.relationship !== 'skipped';
    stopTime.canBoard = match.update.canBoard ?? (stopTime.canBoard || isExtraStop);
    stopTime.canAlight = match.update.canAlight ?? (stopTime.canAlight || isExtraStop);
    stopTime.liveHeadsign = match.update.headsign ?? null;
    stopTime.stopIndex = findLivePlatformIndex(stops, match) ?? stopTime.stopIndex;
    stopTime.unlistedPlatformCode = match.update.platformCode ?? null;
  }
  propagateDelays(scheduledStopTimes, updatesByPosition, tripUpdate.delaySec);

  const stopTimes = insertUnscheduledStops(stops, scheduledStopTimes, matches, feedTimestampSec).filter(
    isPassengerStop,
  );
  clampTimes(stopTimes);
  return stopTimes;
}
