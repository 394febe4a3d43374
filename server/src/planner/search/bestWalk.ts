import { FORWARD } from '../../raptor/query';
import { getDurationSec, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import type { DirectWalk } from './directWalk';
import type { SearchResult } from './findJourneys';
import { hasOvernightWait, isOvernightWait } from './night';
import type { Cursor } from './paging';
import type { TimedWalk } from './plan';
import { WALK_PENALTY_FACTOR } from './routerInput';

/** A longer walk is offered only in place of a slower ride, and with the walk penalty. */
const MAX_SHORT_WALK_METERS = 3000;

/** Applies instead when the first ride is an overnight wait away. */
const MAX_NIGHT_WALK_METERS = 6000;

function getMaxWalkMeters({ direction, timeSec }: Cursor, journeys: readonly Journey[]): number {
  const departureSec = direction === FORWARD ? journeys.at(0)?.departureSec : undefined;
  const isNight = departureSec !== undefined && isOvernightWait(departureSec - timeSec, departureSec);
  return isNight ? MAX_NIGHT_WALK_METERS : MAX_SHORT_WALK_METERS;
}

/** Returns the walk when it arrives before every journey or, for an arrival time, leaves after every one. */
export function findBestWalk(
  { request }: JourneyContext,
  cursor: Cursor,
  directWalk: DirectWalk,
  { journeys, rejectedJourneys }: SearchResult,
): TimedWalk | undefined {
  const { direction, timeSec } = cursor;
  const bestJourneySec = Math.min(
    ...journeys.map(({ departureSec, arrivalSec }) =>
      direction === FORWARD ? arrivalSec - timeSec : timeSec - departureSec,
    ),
  );
  const slowestRideSec = Math.max(
    ...rejectedJourneys.filter((journey) => !hasOvernightWait(journey)).map(getDurationSec),
  );
  const maxShortWalkSec = Math.min(bestJourneySec, getMaxWalkMeters(cursor, journeys) / request.walkSpeedMps);
  const maxLongWalkSec = Math.min(bestJourneySec / (1 + WALK_PENALTY_FACTOR), slowestRideSec);
  const walkLength = directWalk.findWithin(Math.max(maxShortWalkSec, maxLongWalkSec));
  if (!walkLength) return undefined;
  return { ...walkLength, departureSec: direction === FORWARD ? timeSec : timeSec - walkLength.durationSec };
}
