import { alertEffectSchema, type ActivePeriod, type Language, type TranslatedText } from '@transit/core';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { Timetable } from '../../timetable/timetable';
import type { FeedAlert, InformedEntity } from '../alerts/feedAlert';
import { findEpochSec } from '../gtfs/feedMessage';
import type { IdMapper } from '../gtfs/readTripDescriptor';
import { hashAlertContent } from './alertIds';
import { convertToPlainText, deriveHeader, mapTranslations } from './alertText';

export interface AlertEntity {
  /** Empty when the feed gives none. */
  id: string;
  alert: transit_realtime.IAlert;
}

export interface AlertSource {
  timetable: Timetable;
  nowSec: number;
  /** The language of a text without a language tag. */
  defaultLanguage: Language;
  /** Converts any id of the feed. */
  getPublicId: IdMapper;
}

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
  const tripIndex = trip?.tripId ? trips.findIndex(getPublicId(trip.tripId)) : undefined;
  if (tripIndex !== undefined) return patterns.getRoute(trips.getPatternIndex(tripIndex)).id;
  const feedRouteId = routeId || trip?.routeId;
  return feedRouteId ? getPublicId(feedRouteId) : undefined;
}

function readInformedEntities(
  { informedEntity }: transit_realtime.IAlert,
  source: AlertSource,
): InformedEntity[] {
  return (informedEntity ?? [])
    .filter(({ routeId, stopId, trip }) => routeId || stopId || trip)
    .map((selector) => ({
      routeId: findSelectorRouteId(selector, source),
      stopId: selector.stopId ? source.getPublicId(selector.stopId) : undefined,
    }));
}

export function readActivePeriods({ activePeriod }: transit_realtime.IAlert): ActivePeriod[] {
  return (activePeriod ?? []).map(({ start, end }) => ({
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
    informedEntities: readInformedEntities(alert, source),
    ...content,
  };
}
