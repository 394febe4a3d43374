import { groupBy } from '../../arrays/groupBy';
import {
  FORBIDDEN_TRANSFER_SEC,
  type TransferEnd,
  type TripTransferRule,
} from '../../timetable/timetableData';
import type { CsvRow } from '../files/csvRow';
import type { GtfsFeed, InSeatTransfer, StopTransfer } from '../gtfs/gtfsFeed';
import { getInteger, getReference, getText, rejectField } from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import type { StopsTable } from './readStops';
import { assertRulePairLimit } from './transferRuleLimit';
import { hasTripOrRoute, compareStopTransfers, compareTripTransferRules } from './transferSpecificity';

const TRANSFER_TYPES = { recommended: 0, timed: 1, minimumTime: 2, forbidden: 3, inSeat: 4, notInSeat: 5 };

function getMinTransferSec(row: CsvRow, type: number): number {
  switch (type) {
    case TRANSFER_TYPES.recommended:
      return row.get('min_transfer_time') === '' ? 0 : getInteger(row, 'min_transfer_time');
    case TRANSFER_TYPES.timed:
      return 0;
    case TRANSFER_TYPES.minimumTime:
      return getInteger(row, 'min_transfer_time');
    case TRANSFER_TYPES.forbidden:
      return FORBIDDEN_TRANSFER_SEC;
    default:
      return rejectField(row, 'transfer_type', 'is not 0, 1, 2, 3, 4 or 5');
  }
}

export async function readTransfers(
  tables: GtfsTables,
  { stops, stopIndexesById, stationIndexesById }: StopsTable,
): Promise<Pick<GtfsFeed, 'stopTransfers' | 'tripTransferRules' | 'inSeatTransfers'>> {
  const platformsByStation = groupBy(stops.keys(), (stopIndex) => stops[stopIndex].stationIndex);
  function getStopIndexes(row: CsvRow, column: string): number[] {
    const stationIndex = stationIndexesById.get(row.get(column));
    if (stationIndex === undefined) return [getReference(row, column, stopIndexesById)];
    return platformsByStation.get(stationIndex) ?? [];
  }

  function findLocalId(row: CsvRow, column: string): string | undefined {
    return row.get(column) === '' ? undefined : tables.getLocalId(row.get(column));
  }
  function readEnd(row: CsvRow, prefix: 'from' | 'to'): TransferEnd {
    return {
      stopIndexes: getStopIndexes(row, `${prefix}_stop_id`),
      tripId: findLocalId(row, `${prefix}_trip_id`),
      routeId: findLocalId(row, `${prefix}_route_id`),
    };
  }

  const stopTransfers: StopTransfer[] = [];
  const tripTransferRules: TripTransferRule[] = [];
  const inSeatTransfers: InSeatTransfer[] = [];
  await tables.readTable('transfers.txt', ['transfer_type'], (row) => {
    const type = Number(row.get('transfer_type'));
    if (type === TRANSFER_TYPES.inSeat || type === TRANSFER_TYPES.notInSeat) {
      inSeatTransfers.push({
        fromTripId: tables.getLocalId(getText(row, 'from_trip_id')),
        toTripId: tables.getLocalId(getText(row, 'to_trip_id')),
        isAllowed: type === TRANSFER_TYPES.inSeat,
      });
      return;
    }

    // The stops are optional for a recommendation, which then restricts nothing.
    if (type === TRANSFER_TYPES.recommended && !(row.get('from_stop_id') && row.get('to_stop_id'))) return;

    const minTransferSec = getMinTransferSec(row, type);
    const rule = { from: readEnd(row, 'from'), to: readEnd(row, 'to'), minTransferSec };
    if (hasTripOrRoute(rule)) tripTransferRules.push(rule);
    else
      stopTransfers.push({
        fromStopIndexes: rule.from.stopIndexes,
        toStopIndexes: rule.to.stopIndexes,
        minTransferSec,
      });
  });
  assertRulePairLimit(tripTransferRules, stops);
  stopTransfers.sort(compareStopTransfers);
  tripTransferRules.sort(compareTripTransferRules);
  return { stopTransfers, tripTransferRules, inSeatTransfers };
}
