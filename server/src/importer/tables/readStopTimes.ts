import { IS_AVAILABLE_BY_PICKUP_TYPE } from '../../timetable/pickupType';
import { CAN_ALIGHT_FLAG, CAN_BOARD_FLAG } from '../../timetable/timetableData';
import type { CsvRow } from '../files/csvRow';
import {
  describeField,
  getInteger,
  getReference,
  getTimeSec,
  getTraveledDistance,
  rejectField,
} from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import type { HeadsignList } from './headsignList';
import { dropTrip, type TripRow } from './readTrips';
import { BLANK_TIME_SEC, StopTimeStore, type StopTimeRow } from './stopTimeStore';

const FILE_NAME = 'stop_times.txt';
const REQUIRED_COLUMNS = ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time'];

interface ReferencedTables {
  tripRowsById: ReadonlyMap<string, TripRow>;
  stopIndexesById: ReadonlyMap<string, number>;
  headsigns: HeadsignList;
}

function isAvailable(row: CsvRow, column: string): boolean {
  return (
    IS_AVAILABLE_BY_PICKUP_TYPE[Number(row.get(column))] ?? rejectField(row, column, 'is not 0, 1, 2 or 3')
  );
}

/** A GTFS-Flex row has a window instead of times, and needs a booking. */
function isOnDemand(row: CsvRow): boolean {
  return row.get('start_pickup_drop_off_window') !== '';
}

function findTimeSec(row: CsvRow, column: string): number | undefined {
  return row.get(column) === '' ? undefined : getTimeSec(row, column);
}

function parseStopTime(row: CsvRow, { stopIndexesById, headsigns }: ReferencedTables): StopTimeRow {
  const arrivalSec = findTimeSec(row, 'arrival_time');
  const departureSec = findTimeSec(row, 'departure_time');
  return {
    stopIndex: getReference(row, 'stop_id', stopIndexesById),
    stopSequence: getInteger(row, 'stop_sequence'),
    flags:
      (isAvailable(row, 'pickup_type') ? CAN_BOARD_FLAG : 0) |
      (isAvailable(row, 'drop_off_type') ? CAN_ALIGHT_FLAG : 0),
    headsignIndex: headsigns.add(row, 'stop_headsign'),
    arrivalSec: arrivalSec ?? departureSec ?? BLANK_TIME_SEC,
    departureSec: departureSec ?? arrivalSec ?? BLANK_TIME_SEC,
    traveledDistance: getTraveledDistance(row),
    lineNumber: row.lineNumber,
  };
}

export async function readStopTimes(
  tables: GtfsTables,
  referenced: ReferencedTables,
): Promise<StopTimeStore> {
  const { tripRowsById } = referenced;
  const store = new StopTimeStore();
  let previousTripId = '';
  let tripRow: TripRow | undefined;

  function addRow(row: CsvRow): void {
    const tripId = row.get('trip_id');
    // Most rows continue the previous row's trip, and comparing a long id is cheaper than hashing it.
    if (tripId !== previousTripId) tripRow = tripRowsById.get(tripId);
    previousTripId = tripId;
    if (!tripRow) {
      // Logged without an exception, because millions of rows can have this fault.
      tables.problemLog.addBadRow(
        FILE_NAME,
        row.lineNumber,
        `${describeField(row, 'trip_id')} is not in trips.txt`,
      );
    } else if (tripRow.trip && !isOnDemand(row)) {
      store.add(tripRow, parseStopTime(row, referenced));
    }
  }

  await tables.readTable(FILE_NAME, REQUIRED_COLUMNS, addRow, (badRow) => dropTrip(tripRowsById, badRow));
  return store;
}
