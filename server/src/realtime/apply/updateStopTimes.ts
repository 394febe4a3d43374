import type { StopIndex } from '../../timetable/indexes';
import type { StopTable } from '../../timetable/stopTable';
import type { StopTimeUpdate, TripUpdate } from '../feedContent';
import type { LiveStopTime } from '../liveTrips/liveTrip';
import { isPassengerStop, setScheduledTimes } from '../liveTrips/scheduledTrip';
import { clampTimes } from './clampTimes';
import { findEventDelaySec, propagateDelays } from './delays';
import { matchStopTimeUpdates, type StopTimeMatch } from './matchStopTimeUpdates';
import { insertUnscheduledStops, isPlausibleTime } from './unscheduledStops';

/** An update that names the station, or its member without a platform, keeps a scheduled platform. */
function getLiveStopIndex(
  stops: StopTable,
  scheduledIndex: StopIndex,
  { update, stopIndex }: StopTimeMatch,
): StopIndex {
  const { assignedStopId } = update;
  const namedIndex = assignedStopId === undefined ? stopIndex : stops.findIndex(assignedStopId);
  if (namedIndex === undefined || stops.isGroup(namedIndex)) return scheduledIndex;
  const omitsPlatform =
    stops.getPlatformCode(namedIndex) === null && stops.getPlatformCode(scheduledIndex) !== null;
  return omitsPlatform && assignedStopId === undefined ? scheduledIndex : namedIndex;
}

/** `field` selects the times of the update that replace the timetable's. */
function applyScheduledTimes(
  stopTime: LiveStopTime,
  { arrival, departure }: StopTimeUpdate,
  field: 'scheduledTimeSec' | 'timeSec',
): void {
  const arrivalSec = arrival?.[field] ?? departure?.[field];
  if (arrivalSec === undefined) return;
  const departureSec = departure?.[field] ?? arrivalSec;
  if ([arrivalSec, departureSec].every((timeSec) => isPlausibleTime(timeSec, stopTime.scheduledArrivalSec)))
    setScheduledTimes(stopTime, arrivalSec, departureSec);
}

function hasPlausibleDelay(stopTime: LiveStopTime, { arrival, departure }: StopTimeUpdate): boolean {
  return findEventDelaySec(arrival ?? departure, stopTime.scheduledArrivalSec) !== undefined;
}

/** Returns the live stop times of a running trip. It modifies `scheduledStopTimes`, which include passing points. */
export function updateStopTimes(
  stops: StopTable,
  scheduledStopTimes: readonly LiveStopTime[],
  tripUpdate: TripUpdate,
): LiveStopTime[] {
  const matches = matchStopTimeUpdates(stops, scheduledStopTimes, tripUpdate);
  const isReplacement = tripUpdate.relationship === 'replacement';
  const unlistedStopUpdate: StopTimeUpdate | undefined = isReplacement
    ? { relationship: 'skipped' }
    : undefined;
  const updatesByPosition = scheduledStopTimes.map(() => unlistedStopUpdate);
  for (const match of matches) {
    const { update, position } = match;
    if (position === undefined) continue;
    updatesByPosition[position] = update;
    const stopTime = scheduledStopTimes[position];
    // A replacement lists the stops that it serves, whereas another update can also time a passing point.
    const isRegularStop = isReplacement && update.relationship !== 'skipped';
    stopTime.canBoard = update.canBoard ?? (stopTime.canBoard || isRegularStop);
    stopTime.canAlight = update.canAlight ?? (stopTime.canAlight || isRegularStop);
    stopTime.liveHeadsign = update.headsign ?? null;
    stopTime.stopIndex = getLiveStopIndex(stops, stopTime.stopIndex, match);
    stopTime.unlistedPlatformCode = update.platformCode ?? null;
    applyScheduledTimes(stopTime, update, 'scheduledTimeSec');
    // A replacement is not bound to the original schedule, so its time counts even when it is no plausible delay.
    if (isReplacement && !hasPlausibleDelay(stopTime, update))
      applyScheduledTimes(stopTime, update, 'timeSec');
  }
  propagateDelays(scheduledStopTimes, updatesByPosition, tripUpdate.delaySec);

  const stopTimes = insertUnscheduledStops(stops, scheduledStopTimes, matches).filter(isPassengerStop);
  clampTimes(stopTimes);
  return stopTimes;
}
