import type { DirectedQuery } from './directedQuery';
import type { Labels } from './labels';
import type { StopWalk } from './query';

/** Times are those of `DirectedLayer`, and include walk penalties. */
export interface SearchSpan {
  startSec: number;
  endSec: number;
  maxRideCount: number;
}

export interface SearchLimits extends SearchSpan {
  minSlackSec: number;
  /** A search in the opposite direction, from the target. Only times that connect with its results are kept. */
  oppositeLabels: Labels | undefined;
}

export function createLimits(span: SearchSpan, minSlackSec: number, oppositeLabels?: Labels): SearchLimits {
  const { startSec, endSec, maxRideCount } = span;
  return { startSec, endSec, maxRideCount, minSlackSec, oppositeLabels };
}

export function getMaxPenaltySec(walks: readonly StopWalk[]): number {
  return walks.reduce((maxSec, { penaltySec }) => Math.max(maxSec, penaltySec), 0);
}

/** Returns the span that contains every path of `query`. */
export function getQuerySpan(query: DirectedQuery): SearchSpan {
  return {
    startSec: query.startSec - getMaxPenaltySec(query.sourceWalks),
    endSec: query.endSec + getMaxPenaltySec(query.targetWalks),
    maxRideCount: query.maxRideCount,
  };
}

/** Returns the same span for the opposite direction. Unary minus could give −0, which V8 stores as floating point. */
export function reverseSpan({ startSec, endSec, maxRideCount }: SearchSpan): SearchSpan {
  return { startSec: 0 - endSec, endSec: 0 - startSec, maxRideCount };
}
