import type { OperatorId } from '../../../src/operators/portal';
import type { PatternIndex } from '../../../src/timetable/indexes';
import type { Timetable } from '../../../src/timetable/timetable';

/** Everything that is simulated is a pure function of these settings and the time. */
export interface Simulation {
  timetable: Timetable;
  seed: number;
  /** The heaviest load: every running trip is late, has an update at every stop and reports its position. */
  delaysEveryTrip?: boolean;
  /** Replaces the usual share of cancelled trips, as on a strike day. TEC publishes an alert for each. */
  cancellationProbability?: number;
}

export function getOperatorPatternIndexes(
  { patterns, routes }: Timetable,
  operatorId: OperatorId,
): PatternIndex[] {
  return Array.from({ length: patterns.count }, (_, patternIndex) => patternIndex).filter(
    (patternIndex) => routes.getRoute(patterns.getRouteIndex(patternIndex)).operatorId === operatorId,
  );
}
