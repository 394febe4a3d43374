/** The first 20 lines of each file in De Lijn's and TEC's own archives. Few of their ids refer to each other. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { NO_INDEX } from '../../src/arrays/indexLists';
import { createDiskFile } from '../../src/importer/files/inputFile';
import { GtfsTables } from '../../src/importer/tables/gtfsTables';
import { HeadsignList } from '../../src/importer/tables/headsignList';
import { readGtfsFeed } from '../../src/importer/tables/readGtfsFeed';
import { readRoutes } from '../../src/importer/tables/readRoutes';
import { readServices } from '../../src/importer/tables/readServices';
import { readShapes } from '../../src/importer/tables/readShapes';
import { readStops } from '../../src/importer/tables/readStops';
import { readStopTimes } from '../../src/importer/tables/readStopTimes';
import { readTranslations } from '../../src/importer/tables/readTranslations';
import { readTrips } from '../../src/importer/tables/readTrips';
import { stripPortalPrefix } from '../../src/operators/portal';
import { MAX_SERVICE_DATE } from '../import/importInMemory';
import { getReferencePath } from './referenceData';

const ROW_COUNT = 19;

async function openTables(operatorId: string) {
  const directory = getReferencePath(`captures/file-heads/${operatorId}`);
  const files = (await readdir(directory)).map((name) => createDiskFile(path.join(directory, name)));
  return new GtfsTables(files, stripPortalPrefix);
}

/** Resolves every id in a column, in place of the referenced rows that lie beyond line 20. */
async function resolveIds<Value>(
  tables: GtfsTables,
  fileName: string,
  column: string,
  createValue: () => Value,
) {
  const valuesById = new Map<string, Value>();
  await tables.readTable(fileName, [column], (row) => valuesById.set(row.get(column), createValue()));
  return valuesById;
}

async function readAllTables(operatorId: string) {
  const tables = await openTables(operatorId);
  const translationsTable = await readTranslations(tables);
  const referenced = {
    ...(await readStops(tables, translationsTable.stop_name)),
    ...(await readRoutes(tables)),
    ...(await readServices(tables, MAX_SERVICE_DATE)),
    ...(await readShapes(tables)),
    headsigns: new HeadsignList(translationsTable),
    routeIndexesById: await resolveIds(tables, 'trips.txt', 'route_id', () => 0),
    serviceIndexesById: await resolveIds(tables, 'trips.txt', 'service_id', () => 0),
    shapeIndexesById: await resolveIds(tables, 'trips.txt', 'shape_id', () => 0),
    stopIndexesById: await resolveIds(tables, 'stop_times.txt', 'stop_id', () => 0),
  };
  const tripRows = [...(await readTrips(tables, referenced)).values()];
  const createTripRow = () => ({ ...tripRows[0], lastStopTimeIndex: NO_INDEX });
  const tripRowsById = await resolveIds(tables, 'stop_times.txt', 'trip_id', createTripRow);
  const store = await readStopTimes(tables, { ...referenced, tripRowsById });
  const stopTimes = [...tripRowsById.values()].flatMap((tripRow) => store.getStopTimes(tripRow));
  return { ...referenced, tripRows, stopTimes, problems: tables.problemLog.problems };
}

describe.each([
  {
    operatorId: 'delijn',
    stop: { id: '507396', name: 'Sint-Andries Kerk', lat: 51.196936, wheelchairCode: 1 },
    route: { shortName: '209', mode: 'bus', color: '#FFFFFF', textColor: '#B59E6A' },
    stopTime: { lineNumber: 2, stopSequence: 13, departureSec: 17 * 3600 + 9 * 60 },
  },
  {
    operatorId: 'tec',
    stop: { id: 'Baegd741', name: 'GEROMPONT Avenue des Déportés 74', lat: 50.651957, lon: 4.890238 },
    route: { shortName: '5', mode: 'bus', color: null },
    stopTime: { lineNumber: 2, stopSequence: 1, departureSec: 10 * 3600 + 7 * 60 },
  },
])('the file heads of $operatorId', ({ operatorId, ...expected }) => {
  it('have no invalid row', async () => {
    const { problems } = await readAllTables(operatorId);

    expect(problems.examples).toEqual([]);
  });

  it('give a record for every row', async () => {
    const { stops, routes, tripRows, stopTimes } = await readAllTables(operatorId);

    expect([stops, routes, tripRows, stopTimes].map(({ length }) => length)).toEqual(
      Array(4).fill(ROW_COUNT),
    );
  });

  it('give the values of their first rows', async () => {
    const { stops, routes, stopTimes } = await readAllTables(operatorId);

    const stopTime = stopTimes.find(({ lineNumber }) => lineNumber === 2);

    expect({ stop: stops[0], route: routes[0], stopTime }).toMatchObject(expected);
  });

  it('are refused as an archive, because no trip is complete', async () => {
    await expect(readGtfsFeed(await openTables(operatorId), MAX_SERVICE_DATE)).rejects.toThrow(
      'no valid trip',
    );
  });
});
