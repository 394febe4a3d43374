import type { VehiclePosition } from '@transit/core';
import type { MatchedReport } from '../realtime/apply/matchVehicleReports';
import { getShapeLocation } from '../timetable/shape';
import type { Timetable } from '../timetable/timetable';

export type Location = Pick<VehiclePosition, 'lat' | 'lon' | 'bearing'>;

/** Returns nothing for a report that only states the vehicle's progress. */
export function findReportedLocation(
  { trips, patterns }: Timetable,
  report: MatchedReport,
): Location | undefined {
  const { trip, coordinate, bearing = null, shapeDistanceMeters } = report;
  if (coordinate) return { lat: coordinate.lat, lon: coordinate.lon, bearing };
  if (trip.tripIndex === null || shapeDistanceMeters === undefined) return undefined;
  const shape = patterns.findShape(trips.getPatternIndex(trip.tripIndex));
  return shape && getShapeLocation(shape, shapeDistanceMeters);
}
