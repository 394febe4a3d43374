import { isInBounds, MAX_REPORTED_POSITION_AGE_SEC, type BoundingBox, type TransitMode } from '@transit/core';
import type { QueryContext } from '../realtime/queryContext';
import { getCandidateLists, type CandidateTrip } from './candidateTrips';

function canBeInBounds({ shapeBounds, reportedCoordinate }: CandidateTrip, bounds: BoundingBox): boolean {
  if (reportedCoordinate && isInBounds(reportedCoordinate, bounds)) return true;
  if (!shapeBounds) return false;
  const { west, south, east, north } = shapeBounds;
  return west <= bounds.east && east >= bounds.west && south <= bounds.north && north >= bounds.south;
}

/** A recent report is drawn where it is, whereas an older one is advanced and can enter `bounds`. */
function isReportedOutside(
  { reportedCoordinate, startSec }: CandidateTrip,
  bounds: BoundingBox,
  nowSec: number,
): boolean {
  if (!reportedCoordinate || nowSec - startSec >= MAX_REPORTED_POSITION_AGE_SEC) return false;
  return !isInBounds(reportedCoordinate, bounds);
}

/** Returns a superset of the trips of `modes` whose vehicle is inside `bounds`, each trip once. */
export function findCandidateTrips(
  context: QueryContext,
  bounds: BoundingBox,
  modes: readonly TransitMode[],
): CandidateTrip[] {
  const { nowSec } = context;
  const isCandidate = (trip: CandidateTrip): boolean =>
    trip.startSec <= nowSec &&
    trip.endSec >= nowSec &&
    (trip.mode === null || modes.includes(trip.mode)) &&
    canBeInBounds(trip, bounds);

  const candidates = getCandidateLists(context).flatMap((list) => list.filter(isCandidate));
  const candidatesByKey = new Map(candidates.map((trip) => [trip.key, trip]));
  for (const trip of candidates) {
    if (isReportedOutside(trip, bounds, nowSec)) candidatesByKey.delete(trip.key);
  }
  return [...candidatesByKey.values()];
}
