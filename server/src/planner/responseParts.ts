import {
  parseIsoTime,
  type Alert,
  type Itinerary,
  type ItineraryResponse,
  type Language,
  type Leg,
  type PlanEndpoint,
  type TransitLeg,
} from '@transit/core';
import { getAlertReferences } from '../alerts/alertReferences';
import { findAlerts } from '../alerts/findAlerts';
import { createLiveResponse } from '../realtime/liveResponse';
import { findLiveTrip } from '../realtime/liveTrips/tripLookup';
import type { QueryContext } from '../realtime/queryContext';
import type { RouteIndex, StopIndex } from '../timetable/indexes';
import type { Timetable } from '../timetable/timetable';

function findLegAlerts(context: QueryContext, leg: TransitLeg, lang?: Language): Alert[] {
  const trip = findLiveTrip(context, leg.tripId, leg.serviceDate);
  if (!trip) return [];
  const stopIndexes = trip.stopTimes
    .filter(({ stopSequence }) => stopSequence >= leg.fromStopSequence && stopSequence <= leg.toStopSequence)
    .map(({ stopIndex }) => stopIndex);
  const timeRange = { fromSec: parseIsoTime(leg.depart), toSec: parseIsoTime(leg.arrive) };
  return findAlerts(context, { stopIndexes, trip, ...timeRange }, lang);
}

/** Sets `alertIds` on each transit leg, and returns each of those alerts once. */
function attachAlerts(context: QueryContext, legs: readonly Leg[], lang?: Language): Alert[] {
  const alertsById = new Map<string, Alert>();
  for (const leg of legs) {
    if (leg.mode === 'walk') continue;
    const alerts = findLegAlerts(context, leg, lang);
    leg.alertIds = alerts.map(({ id }) => id);
    for (const alert of alerts) alertsById.set(alert.id, alert);
  }
  return [...alertsById.values()].sort(
    (first, second) => Number(second.isOperatorWide) - Number(first.isOperatorWide),
  );
}

function getStopIds(leg: Leg): (string | null)[] {
  if (leg.mode === 'walk') return [leg.fromStopId, leg.toStopId, leg.fallbackDeparture?.stopId ?? null];
  return [leg.fromStopId, leg.toStopId, ...(leg.intermediateStopTimes ?? []).map(({ stopId }) => stopId)];
}

/** Includes the stop groups of member stops. */
function getStopIndexes(
  { stops }: Timetable,
  legs: readonly Leg[],
  endpoints: readonly PlanEndpoint[],
): StopIndex[] {
  return [
    ...endpoints.map((endpoint) => ('stopId' in endpoint ? endpoint.stopId : null)),
    ...new Set(legs.flatMap(getStopIds)),
  ].flatMap((stopId) => {
    const stopIndex = stopId ? stops.findIndex(stopId) : undefined;
    return stopIndex === undefined ? [] : [stopIndex, stops.getGroupIndex(stopIndex)];
  });
}

function getRouteIndexes({ routes }: Timetable, legs: readonly Leg[]): RouteIndex[] {
  return legs
    .flatMap((leg) => leg.routeId ?? leg.fallbackDeparture?.routeId ?? [])
    .flatMap((routeId) => routes.findIndex(routeId) ?? []);
}

/** Adds alerts to the legs of `itineraries`, and returns what a response holds besides them. */
export function createResponseParts(
  context: QueryContext,
  itineraries: readonly Itinerary[],
  { from, to, lang }: { from: PlanEndpoint; to: PlanEndpoint; lang?: Language },
): Omit<ItineraryResponse, 'itinerary'> {
  const { timetable } = context;
  const legs = itineraries.flatMap((itinerary) => itinerary.legs);
  const alerts = attachAlerts(context, legs, lang);
  const alertReferences = getAlertReferences(timetable, alerts);
  const routeIndexes = getRouteIndexes(timetable, legs);
  const operatorIds = timetable.routes.getRoutes(routeIndexes).map(({ operatorId }) => operatorId);
  return {
    ...createLiveResponse(context, operatorIds),
    alerts,
    routes: timetable.routes.getRoutes([...routeIndexes, ...alertReferences.routeIndexes]),
    stops: timetable.stops.getStops([
      ...getStopIndexes(timetable, legs, [from, to]),
      ...alertReferences.stopIndexes,
    ]),
  };
}
