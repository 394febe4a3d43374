import type { AreaQuery, Stop, StopsResponse } from '@transit/core';
import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';
import type { Timetable } from '../timetable/timetable';
import { getStopImportance } from './stopImportance';

/** `importance` is rounded and limited to stations, so that a small timetable change keeps the response's ETag. */
function getStopGroup(stops: StopTable, groupIndex: StopIndex): Stop {
  const stop = stops.getStop(groupIndex);
  if (!stop.modes.includes('rail')) return stop;
  return { ...stop, importance: Math.round(getStopImportance(stops, groupIndex)) };
}

export function getStopGroups({ stops }: Timetable, { bbox, modes }: AreaQuery): StopsResponse {
  const stopIndexes = stops
    .findIndexesInBounds(bbox)
    .filter((stopIndex) => stops.isGroup(stopIndex) && stops.isServed(stopIndex, modes));
  return { stops: stopIndexes.map((stopIndex) => getStopGroup(stops, stopIndex)) };
}
