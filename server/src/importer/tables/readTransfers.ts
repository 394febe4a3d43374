import { MINUTE_SEC } from '@transit/core';
import { groupBy } from '../../arrays/groupBy';
import { FORBIDDEN_TRANSFER_SEC } from '../../timetable/timetableData';
import type { CsvRow } from '../files/csvRow';
import type { GtfsFeed, InSeatTransfer, StopTransfer } from '../gtfs/gtfsFeed';
import { getInteger, getReference, getText, rejectField } from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import type { StopsTable } from './readStops';

const TRANSFER_TYPES = { recommended: 0, timed: 1, minimumTime: 2, forbidden: 3, inSeat: 4, notInSeat: 5 };
const TRIP_AND_ROUTE_COLUMNS = ['from_trip_id', 'to_trip_id', 'from_route_id', 'to_route_id'];

/** NMBS's usual time for a change. Its rows for particular trips allow less, so ignoring those is safe. */
const USUAL_TRANSFER_SEC = 5 * MINUTE_SEC;

function getMinTransferSec(row: CsvRow, type: number): number {
  switch (type) {
    case TRANSFER_TYPES.recommended:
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

function countStopPairs({ fromStopIndexes, toStopIndexes }: StopTransfer): number {
  return fromStopIndexes.length * toStopIndexes.length;
}

/** A rule for particular trips or routes is not applied. It is logged when the planner could break it. */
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
    if (type === TRANSFER_TYPES.inSeat || type === TRANSFER_TYPES.notInSeat) {
      inSeatTransfers.push({
        fromTripId: tables.getLocalId(getText(row, 'from_trip_id')),
        toTripId: tables.getLocalId(getText(row, 'to_trip_id')),
        isAllowed: type === TRANSFER_TYPES.inSeat,
      });
      return;
    }

    const minTransferSec = getMinTransferSec(row, type);
    const restrictingColumn = TRIP_AND_ROUTE_COLUMNS.find((column) => row.get(column) !== '');
    if (!restrictingColumn) {
      stopTransfers.push({
        fromStopIndexes: getStopIndexes(row, 'from_stop_id'),
        toStopIndexes: getStopIndexes(row, 'to_stop_id'),
        minTransferSec,
      });
    } else if (minTransferSec === FORBIDDEN_TRANSFER_SEC || minTransferSec > USUAL_TRANSFER_SEC) {
      rejectField(
        row,
        restrictingColumn,
        'limits the rule to some trips, which the planner does not support',
      );
    }
  });
  stopTransfers.sort((first, second) => countStopPairs(second) - countStopPairs(first));
  return { stopTransfers, inSeatTransfers };
}
