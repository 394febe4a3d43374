import { groupBy } from '../../arrays/groupBy';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import type { CsvRow } from '../files/csvRow';
import type { GtfsFeed, InSeatTransfer, StopTransfer } from '../gtfs/gtfsFeed';
import { getInteger, getReference, getText } from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import type { StopsTable } from './readStops';

const TRANSFER_TYPES = { minimumTime: 2, forbidden: 3, inSeat: 4, notInSeat: 5 };
const TRIP_AND_ROUTE_COLUMNS = ['from_trip_id', 'to_trip_id', 'from_route_id', 'to_route_id'];

function countStopPairs({ fromStopIndexes, toStopIndexes }: StopTransfer): number {
  return fromStopIndexes.length * toStopIndexes.length;
}

/** A time or a prohibition for particular trips or routes is ignored: it does not hold for the stop as a whole. */
export async function readTransfers(
  tables: GtfsTables,
  { stops, stopIndexesById, stationIndexesById }: StopsTable,
): Promise<Pick<GtfsFeed, 'stopTransfers' | 'inSeatTransfers'>> {
  const platformsByStation = groupBy(stops.keys(), (stopIndex) => stops[stopIndex].stationIndex);
  function getStopIndexes(row: CsvRow, column: string): number[] {
    const stationIndex = stationIndexesById.get(row.get(column));
    if (stationIndex === undefined) return [getReference(row, column, stopIndexesById)];
    return platformsByStation.get(stationIndex) ?? [];
  }

  const stopTransfers: StopTransfer[] = [];
  const inSeatTransfers: InSeatTransfer[] = [];
  await tables.readTable('transfers.txt', ['transfer_type'], (row) => {
    const type = Number(row.get('transfer_type'));
    const isForAllTrips = TRIP_AND_ROUTE_COLUMNS.every((column) => row.get(column) === '');
    if (type === TRANSFER_TYPES.inSeat || type === TRANSFER_TYPES.notInSeat) {
      inSeatTransfers.push({
        fromTripId: tables.getLocalId(getText(row, 'from_trip_id')),
        toTripId: tables.getLocalId(getText(row, 'to_trip_id')),
        isAllowed: type === TRANSFER_TYPES.inSeat,
      });
    } else if (isForAllTrips && (type === TRANSFER_TYPES.minimumTime || type === TRANSFER_TYPES.forbidden)) {
      stopTransfers.push({
        fromStopIndexes: getStopIndexes(row, 'from_stop_id'),
        toStopIndexes: getStopIndexes(row, 'to_stop_id'),
        minTransferSec:
          type === TRANSFER_TYPES.forbidden ? FORBIDDEN_TRANSFER_SEC : getInteger(row, 'min_transfer_time'),
      });
    }
  });
  stopTransfers.sort((first, second) => countStopPairs(second) - countStopPairs(first));
  return { stopTransfers, inSeatTransfers };
}
