import { getOrInsert } from '../../arrays/getOrInsert';
import { readStopTime, type LiveTripTable } from '../../realtime/liveTrips/liveTripTable';
import type { TripContext } from '../../realtime/liveTrips/tripLookup';
import type { StopIndex } from '../../timetable/indexes';
import type { Timetable } from '../../timetable/timetable';
import { getRoutingStopIndex } from './routingStop';

const stopIndexesByTable = new WeakMap<LiveTripTable, StopIndex[]>();

function scanTable(timetable: Timetable, table: LiveTripTable): StopIndex[] {
  const { stops } = timetable;
  const routingStopIndexes = new Set<StopIndex>();
  table.stopTimes.stopIndexes.forEach((stopIndex, row) => {
    if (!stops.isServed(stopIndex))
      routingStopIndexes.add(getRoutingStopIndex(timetable, readStopTime(table, row)));
  });
  return [...routingStopIndexes].filter((stopIndex) => !stops.isServed(stopIndex));
}

/** Returns the stops that only added or diverted trips serve, ascending. The snapshot has no footpaths for them. */
export function listLiveOnlyStops({ timetable, realtime }: TripContext): StopIndex[] {
  const stopIndexes = realtime.tripTables.flatMap((table) =>
    getOrInsert(stopIndexesByTable, table, () => scanTable(timetable, table)),
  );
  return [...new Set(stopIndexes)].sort((first, second) => first - second);
}
