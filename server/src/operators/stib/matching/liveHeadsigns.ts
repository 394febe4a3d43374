import { getHeadsign, getStopName, splitSearchWords, type Headsigns } from '@transit/core';
import type { Timetable } from '../../../timetable/timetable';
import type { CandidateTrip } from './tripLocation';

/**
 * Returns headsigns for a vehicle that ends early: all its waiting times name one stop before the trip's last.
 * Any other destination is ignored, since most that differ from the headsign only abbreviate it.
 */
export function findLiveHeadsigns(
  { patterns, stops, trips }: Timetable,
  trip: CandidateTrip,
  predictedStops: { position: number; destination: string }[],
): Headsigns | undefined {
  const lastStop = predictedStops.at(-1);
  if (!lastStop || predictedStops.some(({ destination }) => destination !== lastStop.destination))
    return undefined;

  const destinationKey = splitSearchWords(lastStop.destination).join();
  const isDestination = (name: string): boolean => splitSearchWords(name).join() === destinationKey;
  if (isDestination(getHeadsign(trips.getHeadsigns(trip.tripIndex), 'fr'))) return undefined;

  for (let position = lastStop.position; position < trip.pattern.lastPosition; position++) {
    const names = stops.getNames(patterns.getStopIndex(trip.patternIndex, position));
    if (isDestination(getStopName(names, 'fr'))) {
      return { headsign: names.localName, headsignNl: names.nameNl, headsignFr: names.nameFr };
    }
  }
  return undefined;
}
