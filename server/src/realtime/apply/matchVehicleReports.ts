import { BELGIUM_BOUNDS, DAY_SEC, getBelgianDate, isInBounds, type BoundingBox } from '@transit/core';
import type { Timetable } from '../../timetable/timetable';
import type { TripDescriptor, VehicleReport } from '../feedContent';
import { getTripKey, type TripIdentity, type TripKey } from '../liveTrips/tripKey';
import { assignReportsToRuns, type RunContext } from './headwayRuns';
import { matchTripInstance } from './matchTrip';

export type MatchedReport = Omit<VehicleReport, 'trip'> & { trip: TripIdentity; timestampSec: number };

export type VehicleTable = Map<TripKey, MatchedReport>;

/** Lines cross the border to Aachen, Breda and Luxembourg. A receiver without a fix reports 0,0. */
const BORDER_MARGIN_DEGREES = 1;
const PLAUSIBLE_BOUNDS: BoundingBox = {
  west: BELGIUM_BOUNDS.west - BORDER_MARGIN_DEGREES,
  south: BELGIUM_BOUNDS.south - BORDER_MARGIN_DEGREES,
  east: BELGIUM_BOUNDS.east + BORDER_MARGIN_DEGREES,
  north: BELGIUM_BOUNDS.north + BORDER_MARGIN_DEGREES,
};

/**
 * A trip that the timetable lacks may be one that the operator's trip update feed adds. Without a service date, it
 * can have begun yesterday or today.
 */
function listTripIdentities(
  timetable: Timetable,
  descriptor: TripDescriptor,
  feedTimestampSec: number,
): TripIdentity[] {
  const instance = matchTripInstance(timetable, descriptor, feedTimestampSec);
  if (instance) return [instance];
  const { tripId, serviceDate } = descriptor;
  if (tripId === undefined) return [];
  const serviceDates = serviceDate
    ? [serviceDate]
    : [getBelgianDate(feedTimestampSec - DAY_SEC), getBelgianDate(feedTimestampSec)];
  return serviceDates
    .flatMap((date) => timetable.calendar.findDay(date) ?? [])
    .map((serviceDay) => ({ tripIndex: null, serviceDay, overrides: { addedTripId: tripId } }));
}

/** Keeps the newest report of each trip instance. */
export function matchVehicleReports(
  context: RunContext,
  reports: readonly VehicleReport[],
  receivedAtSec: number,
): VehicleTable {
  const { timetable, feedTimestampSec } = context;
  const table: VehicleTable = new Map();
  for (const report of assignReportsToRuns(context, reports)) {
    if (report.coordinate && !isInBounds(report.coordinate, PLAUSIBLE_BOUNDS)) continue;
    const timestampSec = Math.min(report.timestampSec ?? feedTimestampSec, receivedAtSec);
    for (const identity of listTripIdentities(timetable, report.trip, feedTimestampSec)) {
      const key = getTripKey(timetable, identity);
      if (timestampSec >= (table.get(key)?.timestampSec ?? 0))
        table.set(key, { ...report, trip: identity, timestampSec });
    }
  }
  return table;
}
