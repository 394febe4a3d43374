import {
  addDays,
  DEPARTURE_WINDOW_SEC,
  findTranslation,
  formatIsoTime,
  formatOperatorAttribution,
  getExpectedDepartureSec,
  isInBounds,
  OPERATOR_CREDITS,
  SOURCE_ATTRIBUTIONS,
} from '@transit/core';
import type * as Api from '@transit/core';
import { mergeById } from '../../../src/api/hooks/mergeById';
import type { BackendData } from '../../fixtures/backendData';
import { FIXTURE_DATE, getFixtureTime } from '../../fixtures/fixtureTime';

const TIMETABLE_DAY_COUNT = 19;

function keepBestLanguage(text: Api.TranslatedText, lang: Api.Language | undefined): Api.TranslatedText {
  const translation = lang && findTranslation(text, lang);
  return translation ? { [translation.language]: translation.text } : text;
}

/** Builds the response to one request from `data`. undefined means status 404. */
export class FixtureResponses {
  private readonly stops: Api.Stop[];
  private readonly sharedFields: Api.LiveResponse & Pick<Api.PlanResponse, 'routes' | 'stops'>;

  constructor(
    private readonly data: BackendData,
    private readonly nowSec: number,
  ) {
    const { routes, unavailableOperatorIds } = data;
    this.stops = mergeById([data.stops, ...data.trips.map(({ stops }) => stops).reverse(), data.stops]);
    this.sharedFields = {
      serverTime: formatIsoTime(nowSec),
      unavailableOperatorIds,
      routes,
      stops: this.stops,
    };
  }

  getStops({ bbox, modes }: Api.AreaQuery): Api.StopsResponse {
    const groups = this.stops.filter((stop) => stop.parentStationId === null && isInBounds(stop, bbox));
    return { stops: groups.filter((stop) => !modes || stop.modes.some((mode) => modes.includes(mode))) };
  }

  findStop(stopId: string): Api.StopResponse | undefined {
    const stop = this.stops.find(({ id }) => id === stopId);
    const routeIds = this.listDepartures(stopId).map(({ routeId }) => routeId);
    const members = this.stops.filter(({ parentStationId }) => parentStationId === stopId);
    return stop && { stop, members, routes: this.data.routes.filter(({ id }) => routeIds.includes(id)) };
  }

  getRouteStops({ routeIds }: Api.RouteStopsQuery): Api.StopsResponse {
    const groupIds = this.data.trips
      .filter(({ trip }) => routeIds.includes(trip.routeId))
      .flatMap(({ stops }) => stops.map(({ parentStationId }) => parentStationId));
    return {
      stops: [...new Set(groupIds)].flatMap((groupId) => this.stops.filter(({ id }) => id === groupId)),
    };
  }

  findDepartures(
    stopId: string,
    { time = this.nowSec, lang }: Api.DeparturesQuery,
  ): Api.DeparturesResponse | undefined {
    if (!this.findStop(stopId)) return undefined;
    const upcoming = this.listDepartures(stopId)
      .filter((departure) => getExpectedDepartureSec(departure) >= time)
      .sort((first, second) => getExpectedDepartureSec(first) - getExpectedDepartureSec(second));
    const departures = upcoming.filter(
      (departure) => getExpectedDepartureSec(departure) <= time + DEPARTURE_WINDOW_SEC,
    );
    const nextDeparture = departures.length === 0 ? (upcoming[0] ?? null) : null;
    const { alerts } = this.getAlerts({ stopIds: [stopId], lang });
    return { ...this.sharedFields, departures, nextDeparture, alerts };
  }

  findTrip(tripId: string, { lang }: Api.TripQuery): Api.TripResponse | undefined {
    const fixture = this.data.trips.find(({ trip }) => trip.id === tripId);
    if (!fixture) return undefined;
    const { continuationId } = fixture;
    const continuation = continuationId === undefined ? undefined : this.findTrip(continuationId, { lang });
    return {
      realtimeTimestamp: fixture.trip.status === 'scheduled' ? null : this.nowSec,
      ...fixture,
      ...this.sharedFields,
      continuations: continuation ? [continuation, ...continuation.continuations] : [],
      vehicle: this.data.vehicles.find((vehicle) => vehicle.tripId === tripId) ?? null,
      alerts: this.getAlerts({ lang }).alerts.filter(
        ({ routeIds, activeFrom }) =>
          routeIds.includes(fixture.trip.routeId) && (activeFrom ?? 0) <= this.nowSec,
      ),
    };
  }

  getVehicles({ bbox, modes }: Api.AreaQuery): Api.VehiclesResponse {
    const routeIds = this.data.routes
      .filter(({ mode }) => !modes || modes.includes(mode))
      .map(({ id }) => id);
    const vehicles = this.data.vehicles.filter(
      (vehicle) => isInBounds(vehicle, bbox) && routeIds.includes(vehicle.routeId),
    );
    return { ...this.sharedFields, vehicles };
  }

  getAlerts({ lang, operatorId, bbox, stopIds, cursor }: Api.AlertsQuery): Api.AlertsResponse {
    const matchingStopIds = this.stops
      .filter(
        (stop) =>
          (!bbox || isInBounds(stop, bbox)) &&
          (!stopIds || stopIds.includes(stop.parentStationId ?? stop.id)),
      )
      .map(({ id }) => id);
    const alerts = this.data.alerts
      .filter((alert) => !operatorId || alert.operatorIds.includes(operatorId))
      .filter(
        (alert) =>
          !(bbox ?? stopIds) ||
          alert.isOperatorWide ||
          alert.stopIds.some((id) => matchingStopIds.includes(id)),
      )
      .map((alert) => ({
        ...alert,
        header: keepBestLanguage(alert.header, lang),
        description: keepBestLanguage(alert.description, lang),
      }));
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + this.data.alertPageSize;
    const nextCursor = endIndex < alerts.length ? String(endIndex) : null;
    return { ...this.sharedFields, alerts: alerts.slice(startIndex, endIndex), nextCursor };
  }

  findPlan({ from, to, cursor, lastConnections, lang }: Api.PlanQuery): Api.PlanResponse | undefined {
    if ([from, to].some((endpoint) => 'stopId' in endpoint && !this.findStop(endpoint.stopId)))
      return undefined;
    const { itineraries, earlierItineraries, laterItineraries, emptyReason, firstMorningItinerary } =
      this.data;
    const pageItineraries = cursor === 'earlier' ? earlierItineraries : laterItineraries;
    const hasOtherPages = cursor === undefined && !lastConnections && itineraries.length > 0;
    return {
      ...this.sharedFields,
      itineraries: cursor === undefined ? itineraries : pageItineraries,
      earlierCursor: hasOtherPages ? 'earlier' : null,
      laterCursor: hasOtherPages ? 'later' : null,
      emptyReason,
      firstMorningItinerary,
      alerts: this.getAlerts({ lang }).alerts,
    };
  }

  findItinerary({ id, lang }: Api.ItineraryQuery): Api.ItineraryResponse | undefined {
    const { itineraries, earlierItineraries, laterItineraries, firstMorningItinerary } = this.data;
    const itinerary = [
      ...itineraries,
      ...earlierItineraries,
      ...laterItineraries,
      firstMorningItinerary,
    ].find((candidate) => candidate?.id === id);
    return itinerary
      ? { ...this.sharedFields, itinerary, alerts: this.getAlerts({ lang }).alerts }
      : undefined;
  }

  getOperators(): Api.OperatorsResponse {
    return {
      serverTime: this.sharedFields.serverTime,
      operators: OPERATOR_CREDITS.map((credit) => this.getOperator(credit)),
      attributions: [...SOURCE_ATTRIBUTIONS],
      snapshotVersion: this.data.snapshotVersion,
      importedAt: getFixtureTime('05:12'),
      firstServiceDate: FIXTURE_DATE,
      lastServiceDate: addDays(FIXTURE_DATE, TIMETABLE_DAY_COUNT),
    };
  }

  private getOperator(credit: Api.OperatorCredit): Api.Operator {
    const status = this.data.unavailableOperatorIds.includes(credit.id) ? 'down' : 'up';
    return {
      ...credit,
      attribution: formatOperatorAttribution(credit.displayName, FIXTURE_DATE),
      hasLivePositions: this.data.vehicles.some(
        ({ tripId, positionSource }) => tripId.startsWith(credit.id) && positionSource === 'reported',
      ),
      feeds: [{ operatorId: credit.id, kind: 'tripUpdates', status, ageSec: status === 'up' ? 0 : null }],
    };
  }

  private listDepartures(stopId: string): Api.Departure[] {
    const stopIds = this.stops
      .filter((stop) => [stop.id, stop.parentStationId].includes(stopId))
      .map(({ id }) => id);
    return this.data.departures.filter((departure) => stopIds.includes(departure.stopId));
  }
}
