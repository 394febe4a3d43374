import { DistinctStrings } from '../../arrays/distinctStrings';
import { NO_INDEX } from '../../arrays/indexLists';
import type { CsvRow } from '../files/csvRow';
import type { FeedHeadsign } from '../gtfs/gtfsFeed';
import { normalizeName } from './fieldValues';
import type { TranslationsTable } from './readTranslations';

/** Stores the headsigns of `trips.txt` and `stop_times.txt`, once for each text and its translations. */
export class HeadsignList {
  readonly values: FeedHeadsign[] = [];
  private readonly keys = new DistinctStrings();

  constructor(private readonly translationsTable: TranslationsTable) {}

  /** Returns the index in `values`, or `NO_INDEX` when the row has no headsign. */
  add(row: CsvRow, column: 'trip_headsign' | 'stop_headsign'): number {
    const value = row.get(column);
    if (value === '') return NO_INDEX;

    const field = this.translationsTable[column];
    const recordTranslations = field.findRecordTranslations(row.get('trip_id'), row.get('stop_sequence'));
    const index = this.keys.add(`${column} ${JSON.stringify(recordTranslations)} ${value}`);
    if (index === this.values.length) {
      const text = normalizeName(value);
      this.values.push({ text, translations: field.getTranslations(text, recordTranslations) });
    }
    return index;
  }
}
