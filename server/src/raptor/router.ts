import { Labels } from './labels';
import { FORWARD, type Path, type RangeQuery, type RangeStep, type RouterQuery } from './query';
import { RangeSearch } from './rangeSearch';
import { getQuerySpan } from './searchLimits';
import { StagedSearch, type SearchLabels } from './stagedSearch';

/** Holds the search buffers, so each thread needs its own. */
export class Router {
  private readonly labels: SearchLabels;

  constructor(stopCount: number, maxRideCount: number) {
    this.labels = {
      main: new Labels(stopCount, maxRideCount),
      opposite: new Labels(stopCount, maxRideCount),
      path: new Labels(stopCount, maxRideCount),
    };
  }

  /** Returns the earliest arrival for each ride count that improves on fewer rides, fewest rides first. */
  findEarliestArrivals(query: RouterQuery): Omit<Path, 'departureSec'>[] {
    const search = new StagedSearch(query, FORWARD, this.labels);
    return Array.from(search.findTargetArrivals(getQuerySpan(search.main.query)), ({ endSec, label }) => ({
      arrivalSec: query.earliestDepartureSec + endSec,
      rides: this.labels.main.getRides(label),
    }));
  }

  /** Yields the Pareto-optimal paths in the order of `query.direction`, for as long as the caller iterates. */
  *searchRange(query: RangeQuery): Generator<RangeStep> {
    const search = new RangeSearch(query, this.labels);
    for (let step = search.findNextStep(); step; step = search.findNextStep()) yield step;
  }
}
