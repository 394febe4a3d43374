import { groupBy } from '../arrays/groupBy';
import type { PatternIndex, RouteIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';

function countTrips({ patterns }: Timetable, patternIndexes: readonly PatternIndex[]): number {
  return patternIndexes.reduce(
    (tripCount, patternIndex) => tripCount + patterns.getTripCount(patternIndex),
    0,
  );
}

/** Returns one route for each line at a stop, by descending trip count. De Lijn and NMBS have several routes per line. */
export function listLineRouteIndexes(timetable: Timetable, stopIndex: StopIndex): RouteIndex[] {
  const { patterns, stops } = timetable;
  const patternIndexes = new Set(
    stops.getMemberIndexes(stopIndex).flatMap((memberIndex) => [...patterns.getIndexesAtStop(memberIndex)]),
  );
  const patternIndexesByLine = groupBy([...patternIndexes], (patternIndex) => {
    const { operatorId, shortName } = patterns.getRoute(patternIndex);
    return `${operatorId} ${shortName}`;
  });
  return [...patternIndexesByLine.values()]
    .map((linePatternIndexes) => ({
      routeIndex: patterns.getRouteIndex(linePatternIndexes[0]),
      tripCount: countTrips(timetable, linePatternIndexes),
    }))
    .sort((first, second) => second.tripCount - first.tripCount)
    .map(({ routeIndex }) => routeIndex);
}
