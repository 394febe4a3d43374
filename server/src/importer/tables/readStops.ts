import { NO_INDEX } from '../../arrays/indexLists';
import type { FeedStop } from '../gtfs/gtfsFeed';
import {
  getCoordinate,
  getInteger,
  getNewId,
  getText,
  getWheelchairCode,
  normalizeName,
} from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import type { FieldTranslations } from './readTranslations';

const STOP_LOCATION_TYPE = 0;
const STATION_LOCATION_TYPE = 1;

export interface StopsTable {
  stops: FeedStop[];
  stations: FeedStop[];
  stopIndexesById: Map<string, number>;
  stationIndexesById: Map<string, number>;
  /** Stops and stations. */
  locationsById: Map<string, FeedStop>;
}

/** Entrances, pathway nodes and boarding areas are ignored. */
export async function readStops(
  tables: GtfsTables,
  nameTranslations: FieldTranslations,
): Promise<StopsTable> {
  const table: StopsTable = {
    stops: [],
    stations: [],
    stopIndexesById: new Map(),
    stationIndexesById: new Map(),
    locationsById: new Map(),
  };
  const parentIds: string[] = [];
  await tables.readTable('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    const locationType = row.get('location_type') ? getInteger(row, 'location_type') : STOP_LOCATION_TYPE;
    if (locationType > STATION_LOCATION_TYPE) return;

    const feedId = getNewId(row, 'stop_id', table.locationsById);
    const name = normalizeName(getText(row, 'stop_name'));
    const { lat, lon } = getCoordinate(row, 'stop_lat', 'stop_lon');
    const stop: FeedStop = {
      id: tables.getLocalId(feedId),
      name,
      translations: nameTranslations.getTranslations(name, nameTranslations.findRecordTranslations(feedId)),
      lat,
      lon,
      stationIndex: NO_INDEX,
      platformCode: row.get('platform_code'),
      wheelchairCode: getWheelchairCode(row, 'wheelchair_boarding'),
    };
    table.locationsById.set(feedId, stop);
    if (locationType === STATION_LOCATION_TYPE) {
      table.stationIndexesById.set(feedId, table.stations.push(stop) - 1);
    } else {
      table.stopIndexesById.set(feedId, table.stops.push(stop) - 1);
      parentIds.push(row.get('parent_station'));
    }
  });

  table.stops.forEach((stop, stopIndex) => {
    stop.stationIndex = table.stationIndexesById.get(parentIds[stopIndex]) ?? NO_INDEX;
    if (stop.stationIndex !== NO_INDEX)
      stop.wheelchairCode ||= table.stations[stop.stationIndex].wheelchairCode;
  });
  return table;
}
