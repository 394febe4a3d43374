import {
  findTranslation,
  type ActivePeriod,
  type Alert,
  type Language,
  type TranslatedText,
} from '@transit/core';
import { getOrInsert } from '../arrays/getOrInsert';
import { getString } from '../arrays/stringTable';
import type { AlertRecord } from '../realtime/alerts/alertData';
import type { AlertLocator } from './filterAlerts';

const UNBOUNDED_PERIOD: ActivePeriod = { activeFrom: null, activeTo: null };

const recordsByTable = new WeakMap<AlertLocator['table'], AlertRecord[]>();

function getRecord({ table, alertIndex }: AlertLocator): AlertRecord {
  const records = getOrInsert(recordsByTable, table, (): AlertRecord[] => []);
  return (records[alertIndex] ??= JSON.parse(getString(table.records, alertIndex)) as AlertRecord);
}

function selectLanguage(translatedText: TranslatedText, lang: Language | undefined): TranslatedText {
  const translation = lang && findTranslation(translatedText, lang);
  return translation ? { [translation.language]: translation.text } : translatedText;
}

/** Reads an alert whose last active period ends after `timeSec`. With `lang`, texts have one language. */
export function readAlert(locator: AlertLocator, timeSec: number, lang?: Language): Alert {
  const record = getRecord(locator);
  const period = record.activePeriods.find(({ activeTo }) => activeTo === null || activeTo > timeSec);
  return {
    ...record,
    ...(period ?? UNBOUNDED_PERIOD),
    header: selectLanguage(record.header, lang),
    description: selectLanguage(record.description, lang),
  };
}
