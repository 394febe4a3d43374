import { addDays, getOperatorName } from '@transit/core';
import { openTileArchive } from '../../basemap/tileArchive';
import type { AddressData } from '../../places/addressData';
import { readAddresses } from '../addresses/readAddresses';
import { createDiskFile } from '../files/inputFile';
import { listZipFiles } from '../files/zipArchive';
import { readRailStations, type RailStations } from '../names/railStations';
import { readOsmFile, type OsmData } from '../osm/readOsmFile';
import { GtfsTables } from '../tables/gtfsTables';
import { readGtfsFeed, type ParsedFeed } from '../tables/readGtfsFeed';
import { findFeedRegression } from './feedRegression';
import type { Source } from './source';

const MAX_FUTURE_DAY_COUNT = 730;

export function createGtfsSource(
  operatorId: string,
  getLocalId: (feedId: string) => string,
  today: string,
): Source<ParsedFeed> {
  return {
    name: `gtfs/${operatorId}.zip`,
    degradation: `the timetable lacks ${getOperatorName(operatorId)}`,
    async parseFiles([archivePath]) {
      const tables = new GtfsTables(await listZipFiles(archivePath), getLocalId);
      return readGtfsFeed(tables, addDays(today, MAX_FUTURE_DAY_COUNT));
    },
    findRegression: ({ feed }, lastGood) => findFeedRegression(feed, lastGood.feed, today),
  };
}

export const RAIL_STATIONS_SOURCE: Source<RailStations> = {
  name: 'rail-stations.csv',
  degradation: 'all stations have their French names, and cities have no aliases',
  parseFiles: ([filePath]) => readRailStations(createDiskFile(filePath)),
};

export const OSM_SOURCE: Source<OsmData> = {
  name: 'streets.osm.pbf',
  degradation:
    'walks are estimated from straight lines, and a train without a shape in its feed has no position',
  parseFiles: ([filePath]) => readOsmFile(filePath),
};

export const ADDRESSES_SOURCE: Source<AddressData> = {
  name: 'addresses/',
  degradation: 'search finds no streets or addresses, and stops have no municipality',
  parseFiles: readAddresses,
};

/** The snapshot holds the file itself, so parsing only validates it. */
export const BASEMAP_SOURCE: Source<void> = {
  name: 'basemap.pmtiles',
  degradation: 'the map has no base map tiles',
  async parseFiles([archivePath]) {
    const archive = await openTileArchive(archivePath);
    await archive.close();
  },
};
