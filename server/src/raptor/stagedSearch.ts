import { createDirectedQuery } from './directedQuery';
import type { Labels } from './labels';
import { reverseDirection, type Direction, type RouterQuery } from './query';
import { RoundSearch, type TargetArrival } from './roundSearch';
import { createLimits, reverseSpan, type SearchSpan } from './searchLimits';

// These values affect only speed.
const FIRST_STAGE_RIDE_COUNT = 3;
/** A path with fewer rides that takes longer than `MAX_GOOD_DURATION_SEC` is probably far from the best. */
const TYPICAL_RIDE_COUNT = 4;
const MAX_GOOD_DURATION_SEC = 4 * 3600;
const MAX_FIRST_OPPOSITE_DURATION_SEC = 3600;
const OPPOSITE_GROWTH_FACTOR = 1.35;
/** Applies from `MAX_GOOD_DURATION_SEC`. Below it the count shrinks with the area that the time can cover. */
const MAX_OPPOSITE_LABEL_COUNT = 400;

export interface SearchLabels {
  main: Labels;
  opposite: Labels;
  path: Labels;
}

/**
 * Gives the results of one `RoundSearch` at a fraction of its cost. Searches with few rides are small and
 * nearly always find the best time. What remains is to look for a better one with more rides, and two
 * searches that each cover part of that time, one from either end, reach far fewer stops than one.
 */
export class StagedSearch {
  readonly main: RoundSearch;
  readonly opposite: RoundSearch;

  constructor(
    private readonly query: RouterQuery,
    direction: Direction,
    private readonly labels: SearchLabels,
  ) {
    this.main = new RoundSearch(createDirectedQuery(query, direction));
    this.opposite = new RoundSearch(createDirectedQuery(query, reverseDirection(direction)));
  }

  /** The main labels describe each arrival until the caller asks for the next. */
  *findTargetArrivals(span: SearchSpan): Generator<TargetArrival> {
    const stage = { ...span, maxRideCount: Math.min(FIRST_STAGE_RIDE_COUNT, span.maxRideCount) };
    yield* this.runStage(stage);
    while (stage.maxRideCount < span.maxRideCount) {
      const hasGoodArrival = stage.endSec < Math.min(span.endSec, span.startSec + MAX_GOOD_DURATION_SEC);
      const isLastStage = hasGoodArrival || stage.maxRideCount === TYPICAL_RIDE_COUNT;
      stage.maxRideCount = isLastStage ? span.maxRideCount : stage.maxRideCount + 1;
      yield* this.runStage(stage, isLastStage ? this.exploreFromTarget(stage) : undefined);
    }
  }

  /** Lowers `stage.endSec` to just before each arrival. */
  private *runStage(stage: SearchSpan, oppositeLabels?: Labels): Generator<TargetArrival> {
    const limits = createLimits(stage, this.query.minSlackSec, oppositeLabels);
    for (const arrival of this.main.findTargetArrivals(this.labels.main, limits)) {
      stage.endSec = arrival.endSec - 1;
      yield arrival;
    }
  }

  /** Searches an ever longer part of `span` from its end, for as long as that is cheap. */
  private exploreFromTarget(span: SearchSpan): Labels {
    const labels = this.labels.opposite;
    const limits = createLimits(reverseSpan(span), this.query.minSlackSec);
    const spanSec = span.endSec - span.startSec;
    const maxLabelCount = MAX_OPPOSITE_LABEL_COUNT * Math.min(spanSec / MAX_GOOD_DURATION_SEC, 1) ** 2;
    let durationSec = Math.min(spanSec / 2, MAX_FIRST_OPPOSITE_DURATION_SEC);
    do {
      limits.endSec = limits.startSec + Math.floor(durationSec);
      this.opposite.findTargetArrivals(labels, limits);
      durationSec *= OPPOSITE_GROWTH_FACTOR;
    } while (labels.labelCount < maxLabelCount && durationSec < spanSec);
    labels.unexploredSec = this.opposite.endSec + 1;
    return labels;
  }
}
