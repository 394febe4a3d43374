import { MAX_POSITION_AGE_SEC, MAX_REPORTED_POSITION_AGE_SEC, type ProgressSource } from '@transit/core';
import type { MatchedReport } from '../realtime/apply/matchVehicleReports';
import { isServed, type LiveStopTime, type LiveTrip } from '../realtime/liveTrips/liveTrip';
import { getTripKey } from '../realtime/liveTrips/tripKey';
import type { QueryContext } from '../realtime/queryContext';
import type { Timetable } from '../timetable/timetable';

export interface TripProgress {
  servedStopTimes: LiveStopTime[];
  /** How many of `servedStopTimes` the vehicle has departed. Reaching the terminus counts as departing it. */
  departedCount: number;
  source: ProgressSource;
  report: MatchedReport | undefined;
}

function findReport({ timetable, realtime }: QueryContext, trip: LiveTrip): MatchedReport | undefined {
  const key = getTripKey(timetable, trip);
  return realtime.vehicleTables.find((table) => table.has(key))?.get(key);
}

function countDepartedByTime(stopTimes: readonly LiveStopTime[], nowSec: number): number {
  const terminus = stopTimes.at(-1);
  if (terminus && terminus.arrivalSec <= nowSec) return stopTimes.length;
  return stopTimes.findLastIndex(({ departureSec }) => departureSec <= nowSec) + 1;
}

/** On a loop route a stop id names the visit that is nearest in time. */
function findCurrentStopSequence(
  { stops }: Timetable,
  stopTimes: readonly LiveStopTime[],
  { currentStopSequence, currentStopId, timestampSec }: MatchedReport,
): number | undefined {
  if (currentStopSequence !== undefined || currentStopId === undefined) return currentStopSequence;
  const currentStopIndex = stops.findIndex(currentStopId);
  return stopTimes
    .filter(({ stopIndex }) => stopIndex === currentStopIndex)
    .sort(
      (first, second) =>
        Math.abs(first.arrivalSec - timestampSec) - Math.abs(second.arrivalSec - timestampSec),
    )
    .at(0)?.stopSequence;
}

/** An unscheduled stop has a fractional sequence, so a report by sequence names the scheduled stop after it instead. */
function isUnscheduledStopAhead(
  { stopSequence, departureSec }: LiveStopTime,
  report: MatchedReport,
): boolean {
  const isInTransitBySequence = report.currentStopSequence !== undefined && !report.isAtStop;
  return isInTransitBySequence && !Number.isInteger(stopSequence) && departureSec > report.timestampSec;
}

/** Returns nothing when the report names no stop of the trip. */
function countDepartedByReport(
  timetable: Timetable,
  { stopTimes }: LiveTrip,
  report: MatchedReport,
): number | undefined {
  const currentSequence = findCurrentStopSequence(timetable, stopTimes, report);
  if (currentSequence === undefined) return undefined;
  const isWithinTrip =
    stopTimes.some(({ stopSequence }) => stopSequence <= currentSequence) &&
    stopTimes.some(({ stopSequence }) => stopSequence >= currentSequence);
  if (!isWithinTrip) return undefined;

  const servedStopTimes = stopTimes.filter(isServed);
  if (report.isAtStop && currentSequence === servedStopTimes.at(-1)?.stopSequence)
    return servedStopTimes.length;
  return (
    servedStopTimes.findLastIndex(
      (stopTime) => stopTime.stopSequence < currentSequence && !isUnscheduledStopAhead(stopTime, report),
    ) + 1
  );
}

/** Progress comes from the vehicle's report, else from live times, else from the timetable. */
export function getTripProgress(context: QueryContext, trip: LiveTrip): TripProgress {
  const { timetable, nowSec } = context;
  const servedStopTimes = trip.stopTimes.filter(isServed);
  const report = findReport(context, trip);
  const reportAgeSec = nowSec - (report?.timestampSec ?? -Infinity);
  const reportedCount =
    report && reportAgeSec <= MAX_POSITION_AGE_SEC
      ? countDepartedByReport(timetable, trip, report)
      : undefined;

  const timedCount = countDepartedByTime(servedStopTimes, nowSec);
  const isLive =
    servedStopTimes[timedCount - 1]?.status === 'live' || servedStopTimes[timedCount]?.status === 'live';

  // A vehicle that has stopped reporting must not hold back a ride whose live times continue.
  const canLiveTimesOverride = isLive && reportAgeSec >= MAX_REPORTED_POSITION_AGE_SEC;
  if (reportedCount === undefined || (canLiveTimesOverride && timedCount > reportedCount)) {
    return { servedStopTimes, departedCount: timedCount, source: isLive ? 'live' : 'scheduled', report };
  }
  return { servedStopTimes, departedCount: reportedCount, source: 'reported', report };
}
