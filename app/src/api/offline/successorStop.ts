import { getCanonicalWord, getDistanceMeters, splitSearchWords, type Stop } from '@transit/core';
import type { StopSummary } from '../../storage/records';

export const MAX_SAME_NAME_DISTANCE_METERS = 500;
const MAX_RENAMED_DISTANCE_METERS = 50;

/** A key ignores case, accents and word order. */
function getNameKeys({ localName, nameNl, nameFr }: StopSummary): string[] {
  return [localName, nameNl, nameFr]
    .filter((name) => name !== null)
    .map((name) => splitSearchWords(name).map(getCanonicalWord).sort().join(' '));
}

/** Finds the stop that `previousStop` has become: the same id, else the same name, else the same position. */
export function findSuccessorStop(previousStop: StopSummary, candidates: readonly Stop[]): Stop | undefined {
  const previousNameKeys = getNameKeys(previousStop);
  const getDistance = (stop: Stop): number => getDistanceMeters(previousStop, stop);
  const nearbyStops = candidates
    .filter((stop) => getDistance(stop) <= MAX_SAME_NAME_DISTANCE_METERS)
    .sort((first, second) => getDistance(first) - getDistance(second));

  return (
    candidates.find((stop) => stop.id === previousStop.id) ??
    nearbyStops.find((stop) => getNameKeys(stop).some((nameKey) => previousNameKeys.includes(nameKey))) ??
    nearbyStops.find((stop) => getDistance(stop) <= MAX_RENAMED_DISTANCE_METERS)
  );
}
