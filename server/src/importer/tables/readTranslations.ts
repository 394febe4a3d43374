import type { FeedStop, Translations } from '../gtfs/gtfsFeed';
import { normalizeName } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

const TRANSLATED_FIELDS = ['stop_name', 'trip_headsign', 'stop_headsign'];

/** Each resolves a `record_id`. */
interface RecordLookup {
  findStop: (stopId: string) => FeedStop | undefined;
  findTripHeadsign: (tripId: string) => string | undefined;
}

/**
 * Returns the translations by original text, and sets those of the stops that a `record_id` names.
 * A row with a `record_id` also translates other occurrences of its text, unless a row with a `field_value` does.
 */
export async function readTranslations(
  tables: GtfsTables,
  { findStop, findTripHeadsign }: RecordLookup,
): Promise<Map<string, Translations>> {
  const translationsByText = new Map<string, Translations>();
  await tables.readTable('translations.txt', ['translation'], (row) => {
    const fieldName = row.get('field_name');
    const translation = normalizeName(row.get('translation'));
    if (!TRANSLATED_FIELDS.includes(fieldName) || !translation) return;

    const [language] = row.get('language').toLowerCase().split('-');
    const entry = { [language]: translation };
    const stop = fieldName === 'stop_name' ? findStop(row.get('record_id')) : undefined;
    if (stop) stop.translations = { ...stop.translations, ...entry };

    const recordText = fieldName === 'trip_headsign' ? findTripHeadsign(row.get('record_id')) : stop?.name;
    const text = normalizeName(recordText ?? row.get('field_value'));
    const known = translationsByText.get(text);
    if (text) translationsByText.set(text, recordText ? { ...entry, ...known } : { ...known, ...entry });
  });
  return translationsByText;
}
