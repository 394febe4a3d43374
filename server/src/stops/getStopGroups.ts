import type { AreaQuery, StopsResponse } from '@transit/core';
import type { Timetable } from '../timetable/timetable';

export function getStopGroups({ stops }: Timetable, { bbox, modes }: AreaQuery): StopsResponse {
  const stopIndexes = stops
    .findIndexesInBounds(bbox)
    .filter((stopIndex) => stops.isGroup(stopIndex) && stops.isServed(stopIndex, modes));
  return { stops: stops.getStops(stopIndexes) };
}
