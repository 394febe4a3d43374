import { getOrInsert } from '../../arrays/getOrInsert';
import { NO_INDEX } from '../../arrays/indexLists';
import type { TripTransferRule } from '../../timetable/timetableData';
import { InputError } from '../files/inputError';
import type { FeedStop } from '../gtfs/gtfsFeed';

/** About 90 MB of routing data. */
const MAX_PAIR_COUNT = 5_000_000;

function getStationOrStopKey(stops: readonly FeedStop[], stopIndex: number): string {
  const { stationIndex } = stops[stopIndex];
  return stationIndex === NO_INDEX ? `stop ${stopIndex}` : `station ${stationIndex}`;
}

/**
 * The planner stores a transfer for each pair of the trips and routes that rules name at one station. Without a
 * limit, one archive could exhaust the memory of the import, and so block the other operators' updates.
 */
export function assertRulePairLimit(rules: readonly TripTransferRule[], stops: readonly FeedStop[]): void {
  const idsByStation = new Map<string, Set<string>>();
  for (const { stopIndexes, tripId, routeId } of rules.flatMap(({ from, to }) => [from, to])) {
    const id = tripId ?? routeId;
    if (id === undefined || stopIndexes.length === 0) continue;
    getOrInsert(idsByStation, getStationOrStopKey(stops, stopIndexes[0]), () => new Set<string>()).add(id);
  }
  const pairCount = [...idsByStation.values()].reduce((count, ids) => count + ids.size ** 2, 0);
  if (pairCount > MAX_PAIR_COUNT) {
    throw new InputError(
      `transfers.txt exceeds the limit of ${MAX_PAIR_COUNT} pairs of trips and routes with rules at one station`,
    );
  }
}
