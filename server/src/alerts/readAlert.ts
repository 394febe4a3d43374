import {
  findTranslation,
  type ActivePeriod,
  type Alert,
  type Language,
  type TranslatedText,
} from '@transit/core';
import { getString } from '../arrays/stringTable';
import type { AlertRecord } from '../realtime/alerts/alertData';
import type { AlertLocator } from './filterAlerts';

const UNBOUNDED_PERIOD: ActivePeriod = { activeFrom: null, activeTo: null };

function selectLanguage(translatedText: TranslatedText, lang: Language | undefined): TranslatedText {
  const translation = lang && findTranslation(translatedText, lang);
  return translation ? { [translation.language]: translation.text } : translatedText;
}

/** Reads an alert whose last active period ends after `timeSec`. With `lang`, texts have one language. */
export function readAlert({ table, alertIndex }: AlertLocator, timeSec: number, lang?: Language): Alert {
  const record = JSON.parse(getString(table.records, alertIndex)) as AlertRecord;
  const period = record.activePeriods.find(({ activeTo }) => activeTo === null || activeTo > timeSec);
  return {
    ...record,
    ...(period ?? UNBOUNDED_PERIOD),
    header: selectLanguage(record.header, lang),
    description: selectLanguage(record.description, lang),
  };
}
