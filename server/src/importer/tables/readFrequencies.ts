import { getOrInsert } from '../../arrays/getOrInsert';
import type { HeadwayPeriod } from '../../timetable/timetableData';
import type { CsvRow } from '../files/csvRow';
import { InputError } from '../files/inputError';
import { getInteger, getReference, getTimeSec, rejectField } from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import { dropTrip, type TripRow } from './readTrips';

const REQUIRED_COLUMNS = ['trip_id', 'start_time', 'end_time', 'headway_secs'];
const MAX_RUN_COUNT = 1_000_000;

interface FrequenciesTable {
  /** The start times of the runs of each trip. */
  startTimesByTrip: Map<TripRow, Set<number>>;
  headwayPeriods: HeadwayPeriod[];
}

export async function readFrequencies(
  tables: GtfsTables,
  tripRowsById: ReadonlyMap<string, TripRow>,
): Promise<FrequenciesTable> {
  const startTimesByTrip = new Map<TripRow, Set<number>>();
  const headwayPeriods: HeadwayPeriod[] = [];
  let runCount = 0;

  function addRow(row: CsvRow): void {
    const tripRow = getReference(row, 'trip_id', tripRowsById);
    const startSec = getTimeSec(row, 'start_time');
    const endSec = getTimeSec(row, 'end_time');
    const headwaySec = getInteger(row, 'headway_secs') || rejectField(row, 'headway_secs', 'is not positive');
    if (endSec <= startSec) rejectField(row, 'end_time', 'is not after start_time');

    runCount += Math.ceil((endSec - startSec) / headwaySec);
    if (runCount > MAX_RUN_COUNT)
      throw new InputError(`frequencies.txt exceeds the limit of ${MAX_RUN_COUNT} runs`);

    const startTimesSec = getOrInsert(startTimesByTrip, tripRow, () => new Set<number>());
    for (let timeSec = startSec; timeSec < endSec; timeSec += headwaySec) startTimesSec.add(timeSec);
    if (tripRow.trip && Number(row.get('exact_times')) !== 1)
      headwayPeriods.push({ tripId: tripRow.trip.id, startSec, endSec, headwaySec });
  }

  await tables.readTable('frequencies.txt', REQUIRED_COLUMNS, addRow, (badRow) =>
    dropTrip(tripRowsById, badRow),
  );
  return { startTimesByTrip, headwayPeriods };
}
