import { NO_INDEX } from '../../arrays/indexLists';
import { NO_DIRECTION_ID } from '../../timetable/timetableData';
import type { CsvRow } from '../files/csvRow';
import type { TripRecord } from '../gtfs/patternCollector';
import { describeField, getNewId, getReference, getWheelchairCode } from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import type { HeadsignList } from './headsignList';
import type { RoutesTable } from './readRoutes';
import type { ServicesTable } from './readServices';
import type { ShapesTable } from './readShapes';

export interface TripRow {
  lineNumber: number;
  /** null when the trip is dropped, for a bad row or an omitted route. */
  trip: TripRecord | null;
  /** The trip's latest entry in `StopTimeStore`, or `NO_INDEX`. */
  lastStopTimeIndex: number;
}

type ReferencedTables = RoutesTable & ServicesTable & ShapesTable & { headsigns: HeadsignList };

function getDirectionId(row: CsvRow): number {
  const directionId = parseFloat(row.get('direction_id'));
  return directionId === 0 || directionId === 1 ? directionId : NO_DIRECTION_ID;
}

function parseTrip(row: CsvRow, id: string, referenced: ReferencedTables): TripRecord {
  const routeIndex = getReference(row, 'route_id', referenced.routeIndexesById);
  const isTrain = referenced.routes[routeIndex].mode === 'rail';
  return {
    id,
    routeIndex,
    serviceIndex: getReference(row, 'service_id', referenced.serviceIndexesById),
    shapeIndex: referenced.shapeIndexesById.get(row.get('shape_id')) ?? NO_INDEX,
    headsignIndex: referenced.headsigns.add(row, 'trip_headsign'),
    trainNumber: isTrain ? row.get('trip_short_name') : '',
    blockId: isTrain ? row.get('block_id') : '',
    directionId: getDirectionId(row),
    wheelchairCode: getWheelchairCode(row, 'wheelchair_accessible'),
  };
}

/** Returns the rows by `trip_id`. */
export async function readTrips(
  tables: GtfsTables,
  referenced: ReferencedTables,
): Promise<Map<string, TripRow>> {
  const tripRowsById = new Map<string, TripRow>();
  await tables.readTable('trips.txt', ['trip_id', 'route_id', 'service_id'], (row) => {
    const feedId = getNewId(row, 'trip_id', tripRowsById);
    // The entry also exists for a bad row, so that its stop times are not reported again.
    const tripRow: TripRow = { lineNumber: row.lineNumber, trip: null, lastStopTimeIndex: NO_INDEX };
    tripRowsById.set(feedId, tripRow);
    if (referenced.omittedRouteIds.has(row.get('route_id'))) return;

    tripRow.trip = parseTrip(row, tables.getLocalId(feedId), referenced);
    if (tripRow.trip.shapeIndex === NO_INDEX && row.get('shape_id') !== '') {
      const cause = `${describeField(row, 'shape_id')} refers to no valid shape; the trip is kept without one`;
      tables.problemLog.addBadRow('trips.txt', row.lineNumber, cause);
    }
  });
  return tripRowsById;
}

/** Drops the trip that `badRow` names in its `trip_id`. */
export function dropTrip(tripRowsById: ReadonlyMap<string, TripRow>, badRow: CsvRow): void {
  const tripRow = tripRowsById.get(badRow.get('trip_id'));
  if (tripRow) tripRow.trip = null;
}
