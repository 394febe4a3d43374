/** Checks a `/plan` response against the rules in docs/planner.md, using none of the planner's code. */
import {
  findWorstTransfer,
  getNightEndSec,
  parseIsoTime,
  type Itinerary,
  type PlanQuery,
  type PlanResponse,
} from '@transit/core';
import { isServed } from '../../src/realtime/liveTrips/liveTrip';
import type { QueryContext } from '../../src/realtime/queryContext';
import { findLegViolations, getLegStopTimes, listViolations } from './legViolations';

const MIN_SLACK_SEC = -300;
const MAX_NIGHT_WAIT_SEC = 5400;
const MIN_TRANSFER_SAVING_SEC = 180;
const [AT_RISK, TIGHT, FEASIBLE] = [0, 1, 2];
const SAFETY_BY_STATUS = { at_risk: AT_RISK, tight: TIGHT, feasible: FEASIBLE };

function summarizeItinerary(itinerary: Itinerary) {
  return {
    ...itinerary,
    departureSec: parseIsoTime(itinerary.departAt),
    arrivalSec: parseIsoTime(itinerary.arriveAt),
    walkMeters: itinerary.legs.reduce((sum, leg) => sum + (leg.walkMeters ?? 0), 0),
    safety: SAFETY_BY_STATUS[findWorstTransfer(itinerary)?.transferStatus ?? 'feasible'],
    transitLegs: itinerary.legs.filter((leg) => leg.mode !== 'walk'),
  };
}

type ItinerarySummary = ReturnType<typeof summarizeItinerary>;

function isDoublingBack(context: QueryContext, { transitLegs }: ItinerarySummary): boolean {
  const groupsByLeg = transitLegs.map((leg) =>
    getLegStopTimes(context, leg)
      .filter(isServed)
      .map(({ stopIndex }) => context.timetable.stops.getGroupIndex(stopIndex)),
  );
  return groupsByLeg.some((groups, legIndex) => {
    const earlierGroups = groupsByLeg.slice(0, legIndex).flat();
    const transferGroup = earlierGroups.at(-1) === groups[0] ? groups[0] : undefined;
    return groups.some((group) => group !== transferGroup && earlierGroups.includes(group));
  });
}

function isAllowedByTimetable({ legs }: ItinerarySummary): boolean {
  return legs
    .slice(1)
    .every((leg, index) => parseIsoTime(leg.scheduledDepart) >= parseIsoTime(legs[index].scheduledArrive));
}

function findItineraryViolations(
  context: QueryContext,
  query: PlanQuery,
  itinerary: ItinerarySummary,
  summaries: ItinerarySummary[],
): string[] {
  const timeSec = query.time ?? context.nowSec;
  const slacksSec = itinerary.legs.flatMap(({ slackSec }) => slackSec ?? []);
  const isLastResort =
    summaries.every(({ safety, transitLegs }) => safety === AT_RISK || transitLegs.length === 0) &&
    Math.min(...slacksSec) >= MIN_SLACK_SEC;
  const isTonight =
    itinerary.transitLegs.slice(0, 1).every(({ depart }) => parseIsoTime(depart) < getNightEndSec(timeSec)) &&
    Math.max(...slacksSec) <= MAX_NIGHT_WAIT_SEC;
  return listViolations({
    'an itinerary misses the requested time': query.arriveBy
      ? itinerary.arrivalSec > timeSec
      : itinerary.departureSec < timeSec,
    'the transfer count is wrong': itinerary.transfers !== slacksSec.length,
    'an itinerary doubles back': isDoublingBack(context, itinerary),
    'an itinerary is at risk without cause':
      itinerary.safety === AT_RISK && !isAllowedByTimetable(itinerary) && !isLastResort,
    'a last connection is not tonight': query.lastConnections && !isTonight,
    'a fallback does not leave after the missed trip': itinerary.legs.some(
      ({ fallbackDeparture }, index) =>
        fallbackDeparture &&
        parseIsoTime(fallbackDeparture.depart) <= parseIsoTime(itinerary.legs[index + 1].depart),
    ),
  });
}

function findPairViolations(itinerary: ItinerarySummary, other: ItinerarySummary): string[] {
  if (itinerary === other || itinerary.safety > other.safety) return [];
  const savedSec =
    Math.max(0, itinerary.departureSec - other.departureSec) +
    Math.max(0, other.arrivalSec - itinerary.arrivalSec);
  return listViolations({
    'an itinerary is dominated':
      savedSec === 0 && itinerary.transfers >= other.transfers && itinerary.walkMeters >= other.walkMeters,
    'a transfer saves under 3 minutes':
      savedSec < MIN_TRANSFER_SAVING_SEC && itinerary.transfers > other.transfers,
    'an itinerary is slower than walking':
      other.transitLegs.length === 0 &&
      itinerary.arrivalSec - itinerary.departureSec > other.arrivalSec - other.departureSec,
  });
}

function findListViolations(
  query: PlanQuery,
  { emptyReason }: PlanResponse,
  summaries: ItinerarySummary[],
): string[] {
  const viableSummaries = summaries.filter(
    ({ safety, transitLegs }) => safety !== AT_RISK && transitLegs.length > 0,
  );
  const expectedLastDepartures = query.lastConnections
    ? viableSummaries.slice(-1).map(({ departAt }) => departAt)
    : [];
  const lastDepartures = summaries
    .filter(({ isLastConnection }) => isLastConnection)
    .map(({ departAt }) => departAt);
  return listViolations({
    'there are more than five itineraries': summaries.length > 5,
    'the itineraries are not sorted': summaries
      .slice(1)
      .some(({ departureSec }, index) => departureSec < summaries[index].departureSec),
    'emptyReason does not match the itineraries': (emptyReason === null) === (summaries.length === 0),
    'the wrong itinerary is the last connection': lastDepartures.join() !== expectedLastDepartures.join(),
  });
}

export function findPlanViolations(
  context: QueryContext,
  query: PlanQuery,
  response: PlanResponse,
): string[] {
  const summaries = response.itineraries.map(summarizeItinerary);
  return [
    ...findListViolations(query, response, summaries),
    ...summaries.flatMap((itinerary) => [
      ...findLegViolations(context, itinerary, query.walkSpeedMps),
      ...findItineraryViolations(context, query, itinerary, summaries),
      ...summaries.flatMap((other) => findPairViolations(itinerary, other)),
    ]),
  ];
}
