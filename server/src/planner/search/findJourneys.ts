import { MIN_FEASIBLE_SLACK_SEC } from '@transit/core';
import type { Direction } from '../../raptor/query';
import type { TimeRange } from '../../timetable/timeRange';
import { createJourney } from '../journeys/createJourney';
import { isDoublingBack } from '../journeys/doublingBack';
import { hasForbiddenTransfer, type Journey } from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { DEFAULT_MAX_RIDE_COUNT, MAX_RIDE_COUNT } from '../journeys/plannerResources';
import { chooseTransferStops } from '../journeys/transferStops';
import { removeOutperformed } from './journeyComparison';
import { createRouterInput } from './routerInput';
import { getSearchOrderSec, sortInSearchOrder } from './searchOrder';

/** Ends a search whose results are all rejected, as between two stops that are quicker to walk. */
const MAX_STEP_COUNT = 30;

export interface JourneySearch {
  /** The earliest departure and the latest arrival. */
  range: TimeRange;
  /** `FORWARD` finds the first journeys in `range`, and `BACKWARD` the last. */
  direction: Direction;
  journeyCount: number;
  minSlackSec: number;
  isAcceptable: (journey: Journey) => boolean;
  /** Unlike an unacceptable journey, one that fails this test can still outperform others. */
  isRequested: (journey: Journey) => boolean;
}

export interface SearchResult {
  /** In the order of the search. */
  journeys: Journey[];
  /** The journeys that `isAcceptable` refused. */
  rejectedJourneys: Journey[];
  /** False when the search stopped before the end of its range. */
  isExhaustive: boolean;
}

export function findJourneysWithRideLimit(
  context: JourneyContext,
  search: JourneySearch,
  maxRideCount: number,
): SearchResult {
  const { direction, journeyCount, minSlackSec } = search;
  const { query, readRides } = createRouterInput(context, search.range, { maxRideCount, minSlackSec });
  const steps = context.router.searchRange({
    ...query,
    direction,
    preferredSlackSec: MIN_FEASIBLE_SLACK_SEC,
  });
  const acceptedJourneys: Journey[] = [];
  const rejectedJourneys: Journey[] = [];
  let journeys: Journey[] = [];
  let stepCount = 0;

  for (const { paths, searchedUntilSec } of steps) {
    for (const path of paths) {
      const rides = chooseTransferStops(context, readRides(path.rides), minSlackSec);
      if (isDoublingBack(context.timetable, rides)) continue;
      const journey = createJourney(context, rides);
      if (hasForbiddenTransfer(journey)) continue;
      (search.isAcceptable(journey) ? acceptedJourneys : rejectedJourneys).push(journey);
    }
    const requestedJourneys = removeOutperformed(acceptedJourneys, direction).filter(search.isRequested);
    journeys = sortInSearchOrder(requestedJourneys, direction).slice(0, journeyCount);
    // The search passes the last journey by one step, which can still find one that outperforms it.
    const isComplete =
      journeys.length === journeyCount &&
      getSearchOrderSec(journeys[journeyCount - 1], direction) < direction * searchedUntilSec;
    if (isComplete || ++stepCount === MAX_STEP_COUNT) {
      return { journeys, rejectedJourneys, isExhaustive: false };
    }
  }
  return { journeys, rejectedJourneys, isExhaustive: true };
}

export function findJourneys(context: JourneyContext, search: JourneySearch): SearchResult {
  const result = findJourneysWithRideLimit(context, search, DEFAULT_MAX_RIDE_COUNT);
  const needsMoreRides = result.journeys.length === 0 && result.isExhaustive;
  return needsMoreRides ? findJourneysWithRideLimit(context, search, MAX_RIDE_COUNT) : result;
}
