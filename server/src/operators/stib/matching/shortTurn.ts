import { getHeadsign, getStopName, splitSearchWords, type Headsigns } from '@transit/core';
import { createHeadsigns } from '../../../timetable/headsigns';
import type { StopPosition } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';
import type { MatchableTrip } from './matchableTrips';

/** A vehicle that ends before the last stop of its trip. */
export interface ShortTurn {
  headsigns: Headsigns;
  unreachedPositions: StopPosition[];
}

/** A single waiting time could belong to another vehicle. */
const MIN_PREDICTED_STOP_COUNT = 2;

/**
 * Finds a short turn when all the trip's waiting times name one of its earlier stops as their destination.
 * Any other destination is ignored, since most that differ from the headsign only abbreviate it.
 */
export function findShortTurn(
  { patterns, stops, trips }: Timetable,
  { tripIndex, patternIndex, pattern: { lastPosition } }: MatchableTrip,
  predictedStops: { position: StopPosition; destination: string }[],
): ShortTurn | undefined {
  if (predictedStops.length < MIN_PREDICTED_STOP_COUNT) return undefined;
  const lastStop = predictedStops[predictedStops.length - 1];
  if (predictedStops.some(({ destination }) => destination !== lastStop.destination)) return undefined;

  const destinationKey = splitSearchWords(lastStop.destination).join();
  const isDestination = (name: string): boolean => splitSearchWords(name).join() === destinationKey;
  if (isDestination(getHeadsign(trips.getHeadsigns(tripIndex), 'fr'))) return undefined;

  for (let position = lastStop.position; position < lastPosition; position++) {
    const names = stops.getNames(patterns.getStopIndex(patternIndex, position));
    if (!isDestination(getStopName(names, 'fr'))) continue;
    return {
      headsigns: createHeadsigns(names),
      unreachedPositions: Array.from(
        { length: lastPosition - position },
        (_, offset) => position + 1 + offset,
      ),
    };
  }
  return undefined;
}
