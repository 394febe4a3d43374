import { alertEffectSchema, type ActivePeriod, type Language, type TranslatedText } from '@transit/core';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import type { FeedAlert } from '../alerts/feedAlert';
import { findEpochSec } from '../gtfs/feedMessage';
import { hashAlertContent } from './alertIds';
import { convertToPlainText, deriveHeader, mapTranslations } from './alertText';
import { readInformedEntities, type SelectorSource } from './readInformedEntities';

export interface AlertEntity {
  /** Empty when the feed gives none. */
  id: string;
  alert: transit_realtime.IAlert;
}

export interface AlertSource extends SelectorSource {
  /** The language of a text without a language tag. */
  defaultLanguage: Language;
}

const effectSchema = alertEffectSchema.catch('UNKNOWN_EFFECT');

/** `nl-BE` and `NL` become `nl`. The first text of a language counts, and a tagged one before an untagged one. */
function readTranslatedString(
  translatedString: transit_realtime.ITranslatedString | null | undefined,
  defaultLanguage: Language,
): TranslatedText {
  const translatedText: TranslatedText = {};
  const untaggedText: TranslatedText = {};
  for (const { language: languageTag, text } of translatedString?.translation ?? []) {
    const language = languageTag?.toLowerCase().match(/[a-z]{2,3}/)?.[0];
    if (language) translatedText[language] ??= text;
    else untaggedText[defaultLanguage] ??= text;
  }
  return mapTranslations({ ...untaggedText, ...translatedText }, convertToPlainText);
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

/** An alert with a `communication_period` is shown only during it. */
export function isCommunicated({ communicationPeriod }: transit_realtime.IAlert, nowSec: number): boolean {
  if (!communicationPeriod?.length) return true;
  return communicationPeriod.some(
    ({ start, end }) =>
      (findEpochSec(start) ?? -Infinity) <= nowSec && nowSec < (findEpochSec(end) ?? Infinity),
  );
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
  const entityLists = (alert.informedEntity ?? []).map((selector) =>
    readInformedEntities(selector, content.activePeriods.length > 0, source),
  );
  const hasAgencySelector = entityLists.some((entities) => entities.length === 0);
  return {
    id: source.getPublicId(id || hashAlertContent(content)),
    informedEntities: hasAgencySelector ? [] : entityLists.flat(),
    ...content,
  };
}
