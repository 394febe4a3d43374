import { listIndexes } from '../../arrays/listIndexes';
import type { PatternIndex, StopIndex } from '../../timetable/indexes';
import type { Shape } from '../../timetable/shape';
import type { Timetable } from '../../timetable/timetable';
import type { LiveStopTime } from '../liveTrips/liveTrip';

/** Returns the metres from the first to the last station, or nothing unless the shape passes all in that order. */
function findLengthMeters(
  { patterns, stops }: Timetable,
  patternIndex: PatternIndex,
  groupIndexes: readonly StopIndex[],
): number | undefined {
  const distancesMeters: number[] = [];
  for (const position of listIndexes(patterns.getStopCount(patternIndex))) {
    const groupIndex = stops.getGroupIndex(patterns.getStopIndex(patternIndex, position));
    const distanceMeters = patterns.findShapeDistanceMeters(patternIndex, position);
    if (groupIndex !== groupIndexes[distancesMeters.length] || distanceMeters === undefined) continue;
    distancesMeters.push(distanceMeters);
    if (distancesMeters.length === groupIndexes.length) return distanceMeters - distancesMeters[0];
  }
  return undefined;
}

/** Returns the shape of the scheduled train that takes the shortest way through all stations of an added one. */
export function findRailShape(timetable: Timetable, stopTimes: readonly LiveStopTime[]): Shape | undefined {
  const { patterns, stops } = timetable;
  const groupIndexes = stopTimes.map(({ stopIndex }) => stops.getGroupIndex(stopIndex));
  return stops
    .getMemberIndexes(groupIndexes[0])
    .flatMap((memberIndex) => [...patterns.getIndexesAtStop(memberIndex)])
    .filter((patternIndex) => patterns.getRoute(patternIndex).mode === 'rail')
    .flatMap((patternIndex) => {
      const shape = patterns.findShape(patternIndex);
      const lengthMeters = findLengthMeters(timetable, patternIndex, groupIndexes);
      return shape && lengthMeters !== undefined ? { shape, lengthMeters } : [];
    })
    .sort((first, second) => first.lengthMeters - second.lengthMeters)
    .at(0)?.shape;
}
