import type { BoundingBox, TransitMode } from '@transit/core';
import { getDownOperatorIds } from '../realtime/liveResponse';
import type { QueryContext } from '../realtime/queryContext';
import type { StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';

function isServedBy(
  { patterns }: Timetable,
  stopIndex: StopIndex,
  operatorId: string,
  modes: readonly TransitMode[],
): boolean {
  return [...patterns.getIndexesAtStop(stopIndex)]
    .map((patternIndex) => patterns.getRoute(patternIndex))
    .some((route) => route.operatorId === operatorId && modes.includes(route.mode));
}

/** A rider in Gent is not told that the TEC feed is down. */
export function getDownOperatorIdsInBounds(
  { timetable, realtime }: QueryContext,
  bounds: BoundingBox,
  modes: readonly TransitMode[],
): string[] {
  const downOperatorIds = getDownOperatorIds(realtime);
  if (downOperatorIds.length === 0) return [];
  const stopIndexes = timetable.stops
    .findIndexesInBounds(bounds)
    .filter((stopIndex) => timetable.stops.isServed(stopIndex, modes));
  return downOperatorIds.filter((operatorId) =>
    stopIndexes.some((stopIndex) => isServedBy(timetable, stopIndex, operatorId, modes)),
  );
}
