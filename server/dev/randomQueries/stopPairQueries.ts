import { getDistanceMeters, MINUTE_SEC, type Coordinate } from '@transit/core';
import { listIndexes } from '../../src/arrays/listIndexes';
import type { StopIndex } from '../../src/timetable/indexes';
import type { TimeRange } from '../../src/timetable/timeRange';
import type { Timetable } from '../../src/timetable/timetable';
import { createRandomSource, getRandomInteger } from '../seededRandom';

/** About 200 m. */
const MAX_COORDINATE_OFFSET_DEGREES = 0.002;

export interface StopPairQuery {
  from: StopIndex;
  to: StopIndex;
  timeSec: number;
}

export interface QueryDistribution {
  seed: number;
  queryCount: number;
  range: TimeRange;
  maxDistanceMeters?: number;
}

export function getServedStopIndexes({ stops }: Timetable): StopIndex[] {
  return listIndexes(stops.count).filter((stopIndex) => stops.isServedMember(stopIndex));
}

/** Draws pairs of served member stops, and whole minutes of `range`, uniformly. */
export function createStopPairQueries(
  timetable: Timetable,
  distribution: QueryDistribution,
): StopPairQuery[] {
  const { seed, queryCount, range, maxDistanceMeters = Infinity } = distribution;
  const { stops } = timetable;
  const stopIndexes = getServedStopIndexes(timetable);
  const queries: StopPairQuery[] = [];
  for (let attempt = 0; queries.length < queryCount; attempt++) {
    const getFraction = createRandomSource(seed, attempt);
    const from = stopIndexes[getRandomInteger(getFraction('from'), 0, stopIndexes.length)];
    const to = stopIndexes[getRandomInteger(getFraction('to'), 0, stopIndexes.length)];
    if (getDistanceMeters(stops.getCoordinate(from), stops.getCoordinate(to)) > maxDistanceMeters) continue;
    const timeSec = getRandomInteger(getFraction('time'), range.startSec, range.endSec);
    queries.push({ from, to, timeSec: timeSec - (timeSec % MINUTE_SEC) });
  }
  return queries;
}

function formatNearbyCoordinate({ lat, lon }: Coordinate): string {
  const getFraction = createRandomSource(lat, lon);
  const getOffset = (label: string): number => (2 * getFraction(label) - 1) * MAX_COORDINATE_OFFSET_DEGREES;
  return `${(lat + getOffset('lat')).toFixed(3)},${(lon + getOffset('lon')).toFixed(3)}`;
}

/** Returns the `from` and `to` parameters of `/plan` for coordinates near the two stops. */
export function getCoordinateParameters(
  { stops }: Timetable,
  { from, to }: StopPairQuery,
): { from: string; to: string } {
  return {
    from: formatNearbyCoordinate(stops.getCoordinate(from)),
    to: formatNearbyCoordinate(stops.getCoordinate(to)),
  };
}
