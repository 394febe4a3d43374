import { formatGtfsTime, parseGtfsTime } from '../../timetable/gtfsTime';
import type { TripIndex } from '../../timetable/indexes';
import { formatRunId } from '../../timetable/publicId';
import type { Timetable } from '../../timetable/timetable';
import type { HeadwayPeriod } from '../../timetable/timetableData';
import type { TripDescriptor } from '../feedContent';
import { matchTripIndex } from './matchTrip';

export interface NearestRun {
  /** Selects the run in the timetable. */
  descriptor: TripDescriptor;
  /** The id that the vehicle has as an extra trip. */
  extraTripId: string;
  /** The vehicle's start time minus the run's. */
  offsetSec: number;
  isWithinHeadway: boolean;
}

function getNearestStartSec({ startSec, endSec, headwaySec }: HeadwayPeriod, timeSec: number): number {
  const lastRunIndex = Math.ceil((endSec - startSec) / headwaySec) - 1;
  const runIndex = Math.round((timeSec - startSec) / headwaySec);
  return startSec + Math.min(Math.max(runIndex, 0), lastRunIndex) * headwaySec;
}

/** A vehicle that starts exactly with a run needs an id that differs from that run's. */
function formatExtraTripId(tripId: string, startTime: string, isRunStart: boolean): string {
  const extraTripId = formatRunId(tripId, startTime);
  return isRunStart ? formatRunId(extraTripId, startTime) : extraTripId;
}

export function compareRuns(first: NearestRun, second: NearestRun): number {
  return Math.abs(first.offsetSec) - Math.abs(second.offsetSec) || first.offsetSec - second.offsetSec;
}

/** Returns nothing unless the descriptor names a trip without `exact_times`, and a start time. */
export function findNearestRun(timetable: Timetable, descriptor: TripDescriptor): NearestRun | undefined {
  const { tripId = '', startTime = '' } = descriptor;
  const periods = timetable.headwayPeriodsByTripId.get(tripId);
  const timeSec = parseGtfsTime(startTime);
  if (!periods || timeSec === undefined) return undefined;

  return periods
    .map((period) => {
      const runStartSec = getNearestStartSec(period, timeSec);
      return {
        descriptor: { ...descriptor, startTime: formatGtfsTime(runStartSec) },
        extraTripId: formatExtraTripId(tripId, startTime, timeSec === runStartSec),
        offsetSec: timeSec - runStartSec,
        isWithinHeadway: Math.abs(timeSec - runStartSec) <= period.headwaySec,
      };
    })
    .sort(compareRuns)[0];
}

export function matchTripOrNearestRun(
  timetable: Timetable,
  descriptor: TripDescriptor,
): TripIndex | undefined {
  return matchTripIndex(timetable, findNearestRun(timetable, descriptor)?.descriptor ?? descriptor);
}
