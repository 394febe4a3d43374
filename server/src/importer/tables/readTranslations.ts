import type { Translations } from '../gtfs/gtfsFeed';
import { getText, normalizeName } from './fieldValues';
import type { GtfsTables } from './gtfsTables';

/** Each of these occurs in one table only, so `table_name` adds nothing. */
const TRANSLATED_FIELDS = ['stop_name', 'trip_headsign', 'stop_headsign'] as const;

/** The rows of `translations.txt` for one `field_name`. */
export class FieldTranslations {
  private readonly translationsByValue = new Map<string, Translations>();
  private readonly translationsByRecord = new Map<string, Translations>();

  addValueTranslations(fieldValue: string, translations: Translations): void {
    addTranslations(this.translationsByValue, normalizeName(fieldValue), translations);
  }

  addRecordTranslations(recordId: string, recordSubId: string, translations: Translations): void {
    addTranslations(this.translationsByRecord, getRecordKey(recordId, recordSubId), translations);
  }

  findRecordTranslations(recordId: string, recordSubId: string = ''): Translations | undefined {
    return this.translationsByRecord.get(getRecordKey(recordId, recordSubId));
  }

  /** `name` is normalized. In each language, the record's own translation takes precedence. */
  getTranslations(name: string, recordTranslations: Translations | undefined): Translations {
    return { ...this.translationsByValue.get(name), ...recordTranslations };
  }
}

export type TranslationsTable = Record<(typeof TRANSLATED_FIELDS)[number], FieldTranslations>;

/** `record_sub_id` is a `stop_sequence`, so "01" equals "1". */
function getRecordKey(recordId: string, recordSubId: string): string {
  return `${Number(recordSubId)} ${recordId}`;
}

function addTranslations(
  translationsByKey: Map<string, Translations>,
  key: string,
  translations: Translations,
): void {
  translationsByKey.set(key, { ...translationsByKey.get(key), ...translations });
}

export async function readTranslations(tables: GtfsTables): Promise<TranslationsTable> {
  const table: TranslationsTable = {
    stop_name: new FieldTranslations(),
    trip_headsign: new FieldTranslations(),
    stop_headsign: new FieldTranslations(),
  };
  await tables.readTable('translations.txt', ['translation'], (row) => {
    const rowFieldName = getText(row, 'field_name');
    const fieldName = TRANSLATED_FIELDS.find((name) => name === rowFieldName);
    const translation = normalizeName(row.get('translation'));
    if (!fieldName || !translation) return;

    const [language] = row.get('language').toLowerCase().split('-');
    const translations = { [language]: translation };
    const recordId = row.get('record_id');
    if (recordId) table[fieldName].addRecordTranslations(recordId, row.get('record_sub_id'), translations);
    else table[fieldName].addValueTranslations(row.get('field_value'), translations);
  });
  return table;
}
