/** Decides whether and where the vehicle of one trip is drawn. */
import { findAgedPositionSource, getDistanceMeters, HOUR_SEC, type VehiclePosition } from '@transit/core';
import type { MatchedReport } from '../realtime/apply/matchVehicleReports';
import type { LiveTrip } from '../realtime/liveTrips/liveTrip';
import type { QueryContext } from '../realtime/queryContext';
import { getShapeLocation } from '../timetable/shape';
import { findReportedLocation, type Location } from './reportedLocation';
import {
  advanceDistance,
  findDistanceAtTime,
  findTripPath,
  projectOntoShape,
  type TripPath,
} from './tripPath';
import type { TripProgress } from './tripProgress';

const TERMINUS_RADIUS_METERS = 150;
const MAX_OVERDUE_SEC = HOUR_SEC;

export type VehicleLocation = Location & Pick<VehiclePosition, 'timestamp' | 'positionSource'>;

/** The timetable alone does not finish a trip whose vehicle is reported away from the terminus: it is late. */
function isFinished({ timetable, nowSec }: QueryContext, progress: TripProgress): boolean {
  const { servedStopTimes, departedCount, source, report } = progress;
  if (departedCount < servedStopTimes.length) return false;
  if (source !== 'scheduled' || !report?.coordinate) return true;
  const terminus = servedStopTimes[departedCount - 1];
  const distanceMeters = getDistanceMeters(
    report.coordinate,
    timetable.stops.getCoordinate(terminus.stopIndex),
  );
  return distanceMeters < TERMINUS_RADIUS_METERS || nowSec - terminus.arrivalSec > MAX_OVERDUE_SEC;
}

/** A bus that no feed mentions may never have left. A rail feed lists only some of the running trains. */
function isKnownToRun({ timetable, realtime }: QueryContext, trip: LiveTrip): boolean {
  if (trip.feedTimestampSec !== null) return true;
  const { mode, operatorId } = timetable.routes.getRoute(trip.routeIndex);
  return (
    mode === 'rail' &&
    realtime.feedStatuses.some(
      (feed) => feed.operatorId === operatorId && feed.kind === 'tripUpdates' && feed.status === 'up',
    )
  );
}

/** Searches the current segment first, because a shape can use one street in both directions. */
function findReportedDistance(
  path: TripPath,
  { departedCount }: TripProgress,
  report: MatchedReport,
): number | undefined {
  const { shape, distancesMeters } = path;
  if (!report.coordinate) return report.shapeDistanceMeters;
  return (
    projectOntoShape(
      shape,
      report.coordinate,
      distancesMeters[departedCount - 1],
      distancesMeters[departedCount],
    ) ?? projectOntoShape(shape, report.coordinate)
  );
}

function findAdvancedLocation(
  path: TripPath,
  progress: TripProgress,
  report: MatchedReport,
  nowSec: number,
): Location | undefined {
  const distanceMeters = findReportedDistance(path, progress, report);
  const runningSec = nowSec - Math.max(report.timestampSec, path.stopTimes[0].departureSec);
  if (distanceMeters === undefined || runningSec <= 0) return undefined;
  return getShapeLocation(path.shape, advanceDistance(path, distanceMeters, runningSec));
}

function locateByReport(
  { timetable, nowSec }: QueryContext,
  path: TripPath | undefined,
  progress: TripProgress,
  report: MatchedReport,
): VehicleLocation | undefined {
  const agedSource = findAgedPositionSource('reported', nowSec - report.timestampSec);
  if (agedSource === null) return undefined;
  const reportedLocation = findReportedLocation(timetable, report);
  if (!reportedLocation) return locateByTime(path, nowSec);

  const advancedLocation =
    path && agedSource === 'estimated' ? findAdvancedLocation(path, progress, report, nowSec) : undefined;
  const { lat, lon, bearing } = advancedLocation ?? reportedLocation;
  return {
    lat,
    lon,
    bearing,
    timestamp: report.timestampSec,
    positionSource: report.coordinate ? agedSource : 'estimated',
  };
}

function locateByTime(path: TripPath | undefined, nowSec: number): VehicleLocation | undefined {
  if (!path || nowSec < path.stopTimes[0].departureSec) return undefined;
  const distanceMeters = findDistanceAtTime(path, nowSec);
  if (distanceMeters === undefined) return undefined;
  const { lat, lon, bearing } = getShapeLocation(path.shape, distanceMeters);
  return { lat, lon, bearing, timestamp: nowSec, positionSource: 'estimated' };
}

/** A cancelled trip serves no stops, so it has no vehicle. */
export function locateVehicle(
  context: QueryContext,
  trip: LiveTrip,
  progress: TripProgress,
): VehicleLocation | undefined {
  if (progress.servedStopTimes.length < 2 || isFinished(context, progress)) return undefined;
  const path = findTripPath(context.timetable, trip, progress.servedStopTimes);
  if (progress.report) return locateByReport(context, path, progress, progress.report);
  return isKnownToRun(context, trip) ? locateByTime(path, context.nowSec) : undefined;
}
