import { isInBounds, MAX_REPORTED_POSITION_AGE_SEC, type BoundingBox, type TransitMode } from '@transit/core';
import type { TripKey } from '../realtime/liveTrips/tripKey';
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
  const seenKeys = new Set<TripKey>();
  const candidates: CandidateTrip[] = [];
  for (const index of getCandidateIndexes(context)) {
    for (const trip of index.findIntersecting(bounds)) {
      const { key, startSec, endSec, mode } = trip;
      const isMatch = startSec <= nowSec && endSec >= nowSec && (mode === null || modes.includes(mode));
      if (!isMatch || seenKeys.has(key)) continue;
      seenKeys.add(key);
      if (!isReportedOutside(trip, bounds, nowSec)) candidates.push(trip);
    }
  }
  return candidates;
}
