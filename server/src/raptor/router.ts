import { createDirectedQuery } from './directedQuery';
import { Labels } from './labels';
import { FORWARD, type Path, type RangeQuery, type RangeStep, type RouterQuery } from './query';
import { RangeSearch, type RangeLabels } from './rangeSearch';
import { RoundSearch } from './roundSearch';
import { createLimits, getQuerySpan } from './searchLimits';

/** Holds the search buffers, so each thread needs its own. */
export class Router {
  private readonly labels: RangeLabels;

  constructor(stopCount: number, maxRideCount: number) {
    this.labels = {
      main: new Labels(stopCount, maxRideCount),
      opposite: new Labels(stopCount, maxRideCount),
      path: new Labels(stopCount, maxRideCount),
    };
  }

  /** Returns the earliest arrival for each ride count that improves on fewer rides, fewest rides first. */
  findEarliestArrivals(query: RouterQuery): Omit<Path, 'departureSec'>[] {
    const labels = this.labels.main;
    const search = new RoundSearch(createDirectedQuery(query, FORWARD));
    search.boundLastRounds(Math.ceil(query.maxRideCount / 2));
    return search
      .findTargetArrivals(labels, createLimits(getQuerySpan(search.query), query.minSlackSec))
      .map(({ endSec, label }) => ({
        arrivalSec: query.earliestDepartureSec + endSec,
        rides: labels.getRides(label),
      }));
  }

  /** Yields the Pareto-optimal paths in the order of `query.direction`, for as long as the caller iterates. */
  *searchRange(query: RangeQuery): Generator<RangeStep> {
    const search = new RangeSearch(query, this.labels);
    for (let step = search.findNextStep(); step; step = search.findNextStep()) yield step;
  }
}
