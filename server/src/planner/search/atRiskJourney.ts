import { HOUR_SEC } from '@transit/core';
import { FORWARD } from '../../raptor/query';
import { isServed } from '../../realtime/liveTrips/liveTrip';
import type { TimeRange } from '../../timetable/timeRange';
import { createJourney } from '../journeys/createJourney';
import {
  getAlighting,
  getBoarding,
  hasForbiddenTransfer,
  isAtRisk,
  type Journey,
  type Ride,
} from '../journeys/journey';
import type { JourneyContext } from '../journeys/journeyContext';
import { DEFAULT_MAX_RIDE_COUNT } from '../journeys/plannerResources';
import { findRides, getRideReference } from '../journeys/rideReference';
import { SCHEDULED_STATE } from '../network/layerCache';
import { findJourneysWithRideLimit, type JourneySearch } from './findJourneys';
import { isOutperformed } from './journeyComparison';

/** The delay of a first vehicle that is allowed for when no viable journey shows the actual one. */
const ASSUMED_FIRST_DELAY_SEC = HOUR_SEC;
/** A journey at risk is not worth more rides than the viable ones have, or than this. */
const MIN_RIDE_COUNT_LIMIT = 3;

function isRunning(ride: Ride): boolean {
  return isServed(getBoarding(ride)) && isServed(getAlighting(ride));
}

/** Returns the journey on live times, unless a ride does not run or the journey has left `range`. */
function findLiveJourney(context: JourneyContext, { rides }: Journey, range: TimeRange): Journey | undefined {
  const references = rides.map((ride) => getRideReference(context.timetable, ride));
  const liveRides = findRides(context, references);
  if (!liveRides?.every(isRunning)) return undefined;
  const journey = createJourney(context, liveRides);
  return journey.departureSec >= range.startSec && journey.arrivalSec <= range.endSec ? journey : undefined;
}

/** Returns the part of the search's range that its results cover. */
function getCoveredRange({ range, direction, journeyCount }: JourneySearch, journeys: Journey[]): TimeRange {
  if (journeys.length < journeyCount) return range;
  return direction === FORWARD
    ? { ...range, endSec: Math.max(...journeys.map(({ arrivalSec }) => arrivalSec)) }
    : { ...range, startSec: Math.min(...journeys.map(({ departureSec }) => departureSec)) };
}

/** Starts earlier than the live search, because a late vehicle can be boarded after its scheduled time. */
function getScheduledRange(search: JourneySearch, viableJourneys: Journey[]): TimeRange {
  const { startSec, endSec } = getCoveredRange(search, viableJourneys);
  if (viableJourneys.length === 0) return { startSec: startSec - ASSUMED_FIRST_DELAY_SEC, endSec };
  const scheduledDeparturesSec = viableJourneys.map(
    ({ rides, access }) => getBoarding(rides[0]).scheduledDepartureSec - access.durationSec,
  );
  return { startSec: Math.min(startSec, ...scheduledDeparturesSec), endSec };
}

function getRideCountLimit(viableJourneys: Journey[]): number {
  if (viableJourneys.length === 0) return DEFAULT_MAX_RIDE_COUNT;
  return Math.max(MIN_RIDE_COUNT_LIMIT, ...viableJourneys.map(({ transfers }) => transfers.length + 1));
}

/**
 * Returns, on live times, the first journey that the timetable allows and a delay has put at risk.
 * One is enough: on a frequent line every small delay puts a transfer at risk, and such journeys would fill the page.
 * `viableJourneys` are the results of `search` on live times, none of which is at risk.
 */
export function findAtRiskJourney(
  context: JourneyContext,
  search: JourneySearch,
  viableJourneys: Journey[],
): Journey | undefined {
  const range = getScheduledRange(search, viableJourneys);
  if (!context.layerCache.hasUpdatedTrips(context.realtime, range)) return undefined;

  function isRequested(scheduledJourney: Journey): boolean {
    const journey = findLiveJourney(context, scheduledJourney, search.range);
    if (!journey || !isAtRisk(journey) || hasForbiddenTransfer(journey)) return false;
    if (viableJourneys.some((other) => isOutperformed(journey, other, search.direction))) return false;
    return search.isAcceptable(journey) && search.isRequested(journey);
  }
  const scheduledSearch = { ...search, range, journeyCount: 1, isRequested };
  const scheduledContext = { ...context, realtime: SCHEDULED_STATE };
  const scheduledJourney = findJourneysWithRideLimit(
    scheduledContext,
    scheduledSearch,
    getRideCountLimit(viableJourneys),
  ).journeys.at(0);
  return scheduledJourney && findLiveJourney(context, scheduledJourney, search.range);
}
