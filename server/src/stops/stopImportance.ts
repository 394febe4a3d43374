import type { StopIndex } from '../timetable/indexes';
import type { StopTable } from '../timetable/stopTable';

const IMPORTANCE_PER_TENFOLD_STOP_TIMES = 15;
/** A train carries far more riders than a bus, and riders name a station by its town. */
const RAIL_IMPORTANCE = 22;
/** A city's main station has the most platforms, even where a junction has as many trains. */
const IMPORTANCE_PER_RAIL_PLATFORM = 0.7;

/** Ranks a stop group among those that match a search text equally well. */
export function getStopImportance(stops: StopTable, groupIndex: StopIndex): number {
  const platformCount = stops
    .getMemberIndexes(groupIndex)
    .filter((index) => stops.isServed(index, ['rail'])).length;
  const railImportance =
    platformCount > 0 ? RAIL_IMPORTANCE + platformCount * IMPORTANCE_PER_RAIL_PLATFORM : 0;
  return (
    IMPORTANCE_PER_TENFOLD_STOP_TIMES * Math.log10(1 + stops.getDailyStopTimeCount(groupIndex)) +
    railImportance
  );
}
