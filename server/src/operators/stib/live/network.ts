import { getOrInsert } from '../../../arrays/getOrInsert';
import { groupBy } from '../../../arrays/groupBy';
import { listIndexes } from '../../../arrays/listIndexes';
import type { PatternIndex, StopIndex, StopPosition } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';

export interface LinePattern {
  /** Point id → where the pattern serves it. A loop serves one point twice. */
  positionsByPointId: Map<string, StopPosition[]>;
  lastPosition: StopPosition;
  lastPointId: string;
}

export interface Line {
  routeIds: string[];
  isMetro: boolean;
  patterns: Map<PatternIndex, LinePattern>;
}

/** The timetable, indexed by the ids that STIB's live datasets use. */
export interface StibNetwork {
  /** The key is `route_short_name`. */
  lines: Map<string, Line>;
  stopIndexesByPointId: Map<string, StopIndex[]>;
}

const networkByTimetable = new WeakMap<Timetable, StibNetwork>();

/** A point id is a stop id without letter suffix or leading zeros: `0470F` and `0470` both give `470`. */
export function getPointId(stopId: string): string {
  return stopId.replace(/^stib:/, '').replace(/^0*(\d+)[A-Z]?$/, '$1');
}

function indexPattern({ patterns, stops }: Timetable, patternIndex: PatternIndex): LinePattern {
  const pointIds = Array.from({ length: patterns.getStopCount(patternIndex) }, (_, position) =>
    getPointId(stops.getId(patterns.getStopIndex(patternIndex, position))),
  );
  const lastPosition = pointIds.length - 1;
  return {
    positionsByPointId: groupBy(pointIds.keys(), (position) => pointIds[position]),
    lastPosition,
    lastPointId: pointIds[lastPosition],
  };
}

function indexLines(timetable: Timetable): Map<string, Line> {
  const { patterns } = timetable;
  const stibPatterns = patterns
    .getIndexesOfOperator('stib')
    .map((patternIndex) => ({ patternIndex, route: patterns.getRoute(patternIndex) }));

  const lines = new Map<string, Line>();
  for (const [lineId, linePatterns] of groupBy(stibPatterns, ({ route }) => route.shortName)) {
    lines.set(lineId, {
      routeIds: [...new Set(linePatterns.map(({ route }) => route.id))],
      isMetro: linePatterns[0].route.mode === 'metro',
      patterns: new Map(
        linePatterns.map(({ patternIndex }) => [patternIndex, indexPattern(timetable, patternIndex)]),
      ),
    });
  }
  return lines;
}

function indexStops({ stops }: Timetable): Map<string, StopIndex[]> {
  const stopIndexes = listIndexes(stops.count).filter(
    (stopIndex) => !stops.isGroup(stopIndex) && stops.getOperatorId(stopIndex) === 'stib',
  );
  return groupBy(stopIndexes, (stopIndex) => getPointId(stops.getId(stopIndex)));
}

/** Builds the index once per timetable. */
export function getStibNetwork(timetable: Timetable): StibNetwork {
  return getOrInsert(networkByTimetable, timetable, () => ({
    lines: indexLines(timetable),
    stopIndexesByPointId: indexStops(timetable),
  }));
}
