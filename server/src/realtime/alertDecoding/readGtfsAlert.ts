import { alertEffectSchema, type ActivePeriod, type Language, type TranslatedText } from '@transit/core';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { listIndexes } from '../../arrays/listIndexes';
import { findRouteTypeMode } from '../../timetable/routeType';
import type { Timetable } from '../../timetable/timetable';
import type { FeedAlert, InformedEntity } from '../alerts/feedAlert';
import { matchTripIndex } from '../apply/matchTrip';
import { findEpochSec, findNumber } from '../gtfs/feedMessage';
import { findPublicId, readTripDescriptor, type IdMapper } from '../gtfs/readTripDescriptor';
import { hashAlertContent } from './alertIds';
import { convertToPlainText, deriveHeader, mapTranslations } from './alertText';

export interface AlertEntity {
  /** Empty when the feed gives none. */
  id: string;
  alert: transit_realtime.IAlert;
}

export interface AlertSource {
  timetable: Timetable;
  operatorId: string;
  nowSec: number;
  /** The language of a text without a language tag. */
  defaultLanguage: Language;
  /** Converts any id of the feed. */
  getPublicId: IdMapper;
}

/** Every response with an alert includes its routes, so an alert on all buses counts as operator-wide. */
const MAX_ROUTE_COUNT_OF_TYPE = 100;

const effectSchema = alertEffectSchema.catch('UNKNOWN_EFFECT');

/** `nl-BE` and `NL` become `nl`. A tagged text takes precedence over an untagged one. */
function readTranslatedString(
  translatedString: transit_realtime.ITranslatedString | null | undefined,
  defaultLanguage: Language,
): TranslatedText {
  const translatedText: TranslatedText = {};
  for (const { language: languageTag, text } of translatedString?.translation ?? []) {
    const language = languageTag?.toLowerCase().match(/[a-z]{2,3}/)?.[0];
    if (language) translatedText[language] = text;
    else translatedText[defaultLanguage] ??= text;
  }
  return mapTranslations(translatedText, convertToPlainText);
}

/** An alert on a trip is shown for the trip's route. */
export function findSelectorRouteId(
  { routeId, trip }: transit_realtime.IEntitySelector,
  { timetable, getPublicId }: AlertSource,
): string | undefined {
  const { patterns, trips } = timetable;
  const tripIndex = trip ? matchTripIndex(timetable, readTripDescriptor(trip, getPublicId)) : undefined;
  if (tripIndex !== undefined) return patterns.getRoute(trips.getPatternIndex(tripIndex)).id;
  return findPublicId(routeId || trip?.routeId, getPublicId);
}

function listRouteIdsOfType(routeType: number, { timetable: { routes }, operatorId }: AlertSource): string[] {
  const mode = findRouteTypeMode(routeType);
  return routes
    .getRoutes(listIndexes(routes.count))
    .filter((route) => route.operatorId === operatorId && route.mode === mode)
    .map(({ id }) => id);
}

/** Returns nothing for an operator-wide selector. */
function readSelector(selector: transit_realtime.IEntitySelector, source: AlertSource): InformedEntity[] {
  const stopId = findPublicId(selector.stopId, source.getPublicId);
  if (selector.routeId || selector.trip) return [{ routeId: findSelectorRouteId(selector, source), stopId }];
  if (stopId) return [{ stopId }];
  const routeType = findNumber(selector, 'routeType');
  const routeIds = routeType === undefined ? [] : listRouteIdsOfType(routeType, source);
  return routeIds.length > MAX_ROUTE_COUNT_OF_TYPE ? [] : routeIds.map((routeId) => ({ routeId }));
}

/** `impact_period` and `communication_period` supersede the deprecated `active_period`. */
export function readActivePeriods(alert: transit_realtime.IAlert): ActivePeriod[] {
  const periods = [alert.impactPeriod, alert.communicationPeriod, alert.activePeriod].find(
    (ranges) => ranges?.length,
  );
  return (periods ?? []).map(({ start, end }) => ({
    activeFrom: findEpochSec(start) ?? null,
    activeTo: findEpochSec(end) ?? null,
  }));
}

export function readGtfsAlert({ id, alert }: AlertEntity, source: AlertSource): FeedAlert {
  const description = readTranslatedString(alert.descriptionText, source.defaultLanguage);
  const content = {
    header: {
      ...mapTranslations(description, deriveHeader),
      ...readTranslatedString(alert.headerText, source.defaultLanguage),
    },
    description,
    effect: effectSchema.parse(alert.effect && bindings.transit_realtime.Alert.Effect[alert.effect]),
    activePeriods: readActivePeriods(alert),
  };
  return {
    id: source.getPublicId(id || hashAlertContent(content)),
    informedEntities: (alert.informedEntity ?? []).flatMap((selector) => readSelector(selector, source)),
    ...content,
  };
}
