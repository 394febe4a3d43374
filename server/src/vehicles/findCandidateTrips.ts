import { isInBounds, MAX_REPORTED_POSITION_AGE_SEC, type BoundingBox, type TransitMode } from '@transit/core';
import type { QueryContext } from '../realtime/queryContext';
import { getCandidateIndexes, type CandidateTrip } from './candidateTrips';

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
  const candidates = getCandidateIndexes(context).flatMap((index) =>
    index
      .findIntersecting(bounds)
      .filter(
        ({ startSec, endSec, mode }) =>
          startSec <= nowSec && endSec >= nowSec && (mode === null || modes.includes(mode)),
      ),
  );
  const candidatesByKey = new Map(candidates.map((trip) => [trip.key, trip]));
  for (const trip of candidates) {
    if (isReportedOutside(trip, bounds, nowSec)) candidatesByKey.delete(trip.key);
  }
  return [...candidatesByKey.values()];
}
