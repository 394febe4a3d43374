import { FORWARD, type Path, type PathRide, type RangeQuery, type RangeStep } from './query';
import { createLimits, getQuerySpan, reverseSpan, type SearchSpan } from './searchLimits';
import { StagedSearch, type SearchLabels } from './stagedSearch';

/**
 * Finds the paths that are Pareto-optimal in departure, arrival and ride count, step by step.
 * A forward step finds the earliest arrivals, then the latest departure for each. The next step starts
 * just after the first of those departures, so sparse service costs no more steps than frequent service.
 */
export class RangeSearch {
  private readonly search: StagedSearch;
  private nextSpan: SearchSpan;
  /** The exact spans of the known paths that are still optimal at the start of the next step. */
  private pathSpans: SearchSpan[] = [];

  constructor(
    private readonly query: RangeQuery,
    private readonly labels: SearchLabels,
  ) {
    this.search = new StagedSearch(query, query.direction, labels);
    this.nextSpan = getQuerySpan(this.search.main.query);
  }

  findNextStep(): RangeStep | undefined {
    const { query } = this;
    const paths: Path[] = [];
    for (const { endSec, rideCount } of this.search.findTargetArrivals(this.nextSpan)) {
      if (this.pathSpans.some((span) => span.endSec === endSec)) continue;
      const pathSpan = this.postponeStart({
        startSec: this.nextSpan.startSec,
        endSec,
        maxRideCount: rideCount,
      });
      this.pathSpans.push(pathSpan);
      paths.push(this.findPath(pathSpan));
    }
    if (this.pathSpans.length === 0) return undefined;

    const firstStartSec = Math.min(...this.pathSpans.map(({ startSec }) => startSec));
    this.advancePast(firstStartSec);
    return { paths, searchedUntilSec: query.earliestDepartureSec + query.direction * firstStartSec };
  }

  /** A remaining path that is faster than every passed one stays optimal for its ride count and all higher ones. */
  private advancePast(startSec: number): void {
    const passedSpans = this.pathSpans.filter((span) => span.startSec === startSec);
    const passedEndSec = Math.min(...passedSpans.map(({ endSec }) => endSec));
    this.pathSpans = this.pathSpans.filter((span) => span.startSec > startSec);
    const fasterSpans = this.pathSpans.filter(({ endSec }) => endSec < passedEndSec);
    const maxRideCount = Math.min(
      this.query.maxRideCount,
      ...fasterSpans.map((span) => span.maxRideCount - 1),
    );
    this.nextSpan = { startSec: startSec + 1, endSec: this.nextSpan.endSec, maxRideCount };
  }

  private postponeStart(span: SearchSpan): SearchSpan {
    const limits = createLimits(reverseSpan(span), this.query.minSlackSec, this.labels.main);
    const [{ endSec }] = this.search.opposite.findTargetArrivals(this.labels.opposite, limits);
    return reverseSpan({ ...limits, endSec });
  }

  /** Always searches forwards: a rider takes the first vehicle that comes, not the last that still connects. */
  private findPath(pathSpan: SearchSpan): Path {
    const { direction, earliestDepartureSec, preferredSlackSec, minSlackSec } = this.query;
    const forwardSpan = direction === FORWARD ? pathSpan : reverseSpan(pathSpan);
    const preferredRides = this.findRides(forwardSpan, preferredSlackSec);
    return {
      departureSec: earliestDepartureSec + forwardSpan.startSec,
      arrivalSec: earliestDepartureSec + forwardSpan.endSec,
      rides: preferredRides.length > 0 ? preferredRides : this.findRides(forwardSpan, minSlackSec),
    };
  }

  private findRides(forwardSpan: SearchSpan, minSlackSec: number): PathRide[] {
    const { labels } = this;
    const isForward = this.query.direction === FORWARD;
    const forwardSearch = isForward ? this.search.main : this.search.opposite;
    const limits = createLimits(forwardSpan, minSlackSec, isForward ? labels.opposite : labels.main);
    const arrivals = forwardSearch.findTargetArrivals(labels.path, limits);
    return arrivals.flatMap(({ label }) => labels.path.getRides(label));
  }
}
