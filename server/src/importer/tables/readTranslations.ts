import type { Translations } from '../gtfs/gtfsFeed';
import { normalizeName } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

const TRANSLATED_FIELDS = ['stop_name', 'trip_headsign', 'stop_headsign'];

/** Returns the translations by original text. `findText` resolves a row that has a `record_id` for a `field_value`. */
export async function readTranslations(
  tables: GtfsTables,
  findText: (fieldName: string, recordId: string) => string | undefined,
): Promise<Map<string, Translations>> {
  const translationsByText = new Map<string, Translations>();
  await tables.readTable('translations.txt', ['translation'], (row) => {
    const fieldName = row.get('field_name');
    if (!TRANSLATED_FIELDS.includes(fieldName)) return;

    const text = normalizeName(findText(fieldName, row.get('record_id')) ?? row.get('field_value'));
    const translation = normalizeName(row.get('translation'));
    const [language] = row.get('language').toLowerCase().split('-');
    if (text && translation)
      translationsByText.set(text, { ...translationsByText.get(text), [language]: translation });
  });
  return translationsByText;
}
