import { createDirectedQuery, type DirectedQuery } from './directedQuery';
import { Labels } from './labels';
import {
  BACKWARD,
  FORWARD,
  type Path,
  type PathRide,
  type RangeQuery,
  type RouterQuery,
  type StopWalk,
} from './query';
import { RoundSearch, type SearchLimits, type TargetArrival } from './roundSearch';

export interface RangeStep {
  /** The paths that no earlier step returned. */
  paths: Path[];
  /** Every optimal path that departs by this epoch second is now known; backwards, every one arriving from it. */
  searchedUntilSec: number;
}

/** An optimal path's times in the direction of a range query. */
type PathTimes = Pick<SearchLimits, 'startSec' | 'endSec' | 'maxRideCount'>;

interface RangeSearch {
  query: RangeQuery;
  main: RoundSearch;
  opposite: RoundSearch;
}

function createLimits(times: PathTimes, minSlackSec: number, oppositeLabels?: Labels): SearchLimits {
  const { startSec, endSec, maxRideCount } = times;
  return { startSec, endSec, maxRideCount, minSlackSec, oppositeLabels };
}

function getMaxPenaltySec(walks: readonly StopWalk[]): number {
  return walks.reduce((maxSec, { penaltySec }) => Math.max(maxSec, penaltySec), 0);
}

function createQueryLimits(query: DirectedQuery, minSlackSec: number): SearchLimits {
  const startSec = query.startSec - getMaxPenaltySec(query.sourceWalks);
  const endSec = query.endSec + getMaxPenaltySec(query.targetWalks);
  return createLimits({ startSec, endSec, maxRideCount: query.maxRideCount }, minSlackSec);
}

function reverseTimes({ startSec, endSec, maxRideCount }: PathTimes): PathTimes {
  return { startSec: 0 - endSec, endSec: 0 - startSec, maxRideCount };
}

/** Holds the search buffers, so each thread needs its own. */
export class Router {
  private readonly mainLabels: Labels;
  private readonly oppositeLabels: Labels;
  private readonly pathLabels: Labels;

  constructor(stopCount: number, maxRideCount: number) {
    this.mainLabels = new Labels(stopCount, maxRideCount);
    this.oppositeLabels = new Labels(stopCount, maxRideCount);
    this.pathLabels = new Labels(stopCount, maxRideCount);
  }

  /** Returns the earliest arrival for each ride count that improves on fewer rides, fewest rides first. */
  findEarliestArrivals(query: RouterQuery): Omit<Path, 'departureSec'>[] {
    const search = new RoundSearch(createDirectedQuery(query, FORWARD));
    return search
      .findTargetArrivals(this.mainLabels, createQueryLimits(search.query, query.minSlackSec))
      .map(({ endSec, label }) => ({
        arrivalSec: query.earliestDepartureSec + endSec,
        rides: this.mainLabels.getRides(label),
      }));
  }

  /**
   * Yields the paths that are Pareto-optimal in departure, arrival and ride count, until the caller stops.
   * A forward step finds the earliest arrivals, then the latest departure for each. The next step starts
   * just after the first of those departures, so sparse service costs no more steps than frequent service.
   */
  *searchRange(query: RangeQuery): Generator<RangeStep> {
    const { direction } = query;
    const main = new RoundSearch(createDirectedQuery(query, direction));
    const opposite = new RoundSearch(createDirectedQuery(query, direction === FORWARD ? BACKWARD : FORWARD));
    const search = { query, main, opposite };
    const limits = createQueryLimits(main.query, query.minSlackSec);
    let knownTimes: PathTimes[] = [];

    for (;;) {
      const paths: Path[] = [];
      for (const arrival of main.findTargetArrivals(this.mainLabels, limits)) {
        if (knownTimes.some(({ endSec }) => endSec === arrival.endSec)) continue;
        const times = this.findLatestStart(search, limits.startSec, arrival);
        knownTimes.push(times);
        paths.push(this.findPath(search, times));
      }
      if (knownTimes.length === 0) return;

      const firstStartSec = Math.min(...knownTimes.map(({ startSec }) => startSec));
      yield { paths, searchedUntilSec: query.earliestDepartureSec + direction * firstStartSec };
      knownTimes = knownTimes.filter(({ startSec }) => startSec > firstStartSec);
      limits.startSec = firstStartSec + 1;
    }
  }

  private findLatestStart(
    { query, opposite }: RangeSearch,
    startSec: number,
    arrival: TargetArrival,
  ): PathTimes {
    const times = reverseTimes({ startSec, endSec: arrival.endSec, maxRideCount: arrival.rideCount });
    const limits = createLimits(times, query.minSlackSec, this.mainLabels);
    const [{ endSec }] = opposite.findTargetArrivals(this.oppositeLabels, limits);
    return reverseTimes({ ...times, endSec });
  }

  /** Always searches forwards: a rider takes the first vehicle that comes, not the last that still connects. */
  private findPath({ query, main, opposite }: RangeSearch, times: PathTimes): Path {
    const isForward = query.direction === FORWARD;
    const forwardSearch = isForward ? main : opposite;
    const forwardTimes = isForward ? times : reverseTimes(times);
    const backwardLabels = isForward ? this.oppositeLabels : this.mainLabels;
    const findRides = (slackSec: number): PathRide[] =>
      forwardSearch
        .findTargetArrivals(this.pathLabels, createLimits(forwardTimes, slackSec, backwardLabels))
        .flatMap(({ label }) => this.pathLabels.getRides(label));

    const preferredRides = findRides(query.preferredSlackSec);
    return {
      departureSec: query.earliestDepartureSec + forwardTimes.startSec,
      arrivalSec: query.earliestDepartureSec + forwardTimes.endSec,
      rides: preferredRides.length > 0 ? preferredRides : findRides(query.minSlackSec),
    };
  }
}
