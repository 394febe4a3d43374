import { BELGIAN_TIME_ZONE } from '@transit/core';
import { parseGtfsDate } from '../../timetable/gtfsTime';
import { InputError } from '../files/inputError';
import type { GtfsFeed } from '../gtfs/gtfsFeed';
import { countTripsByDate } from '../gtfs/feedStatistics';
import { collectPatterns } from './collectPatterns';
import { getDate, rejectField } from './fieldValues';
import type { GtfsTables } from './gtfsTables';
import { HeadsignList } from './headsignList';
import type { FeedProblems } from './problemLog';
import { readFrequencies } from './readFrequencies';
import { readRoutes } from './readRoutes';
import { readServices } from './readServices';
import { readShapes } from './readShapes';
import { readStops } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readTransfers } from './readTransfers';
import { readTranslations } from './readTranslations';
import { readTrips } from './readTrips';

/** An archive needs one table of each entry. */
const REQUIRED_TABLES = [
  ['stops.txt'],
  ['routes.txt'],
  ['trips.txt'],
  ['stop_times.txt'],
  ['calendar.txt', 'calendar_dates.txt'],
];

export interface ParsedFeed {
  feed: GtfsFeed;
  problems: FeedProblems;
}

async function checkTimeZone(tables: GtfsTables): Promise<void> {
  await tables.readTable('agency.txt', [], (row) => {
    if (row.get('agency_timezone') === BELGIAN_TIME_ZONE) return;
    rejectField(row, 'agency_timezone', `is not ${BELGIAN_TIME_ZONE}; times are read as Belgian time`);
  });
}

/** NMBS's archive starts up to a year before it is published, and has that date as its version. */
async function readDatasetDate(tables: GtfsTables): Promise<string | null> {
  let datasetDate: string | null = null;
  await tables.readTable('feed_info.txt', [], (row) => {
    if (row.get('feed_start_date') !== '') datasetDate = getDate(row, 'feed_start_date');
    datasetDate = parseGtfsDate(row.get('feed_version').replaceAll('-', '')) ?? datasetDate;
  });
  return datasetDate;
}

/** Throws an `InputError` when no trip in the tables is usable. */
export async function readGtfsFeed(tables: GtfsTables, maxServiceDate: string): Promise<ParsedFeed> {
  const missingNames = REQUIRED_TABLES.find((fileNames) => !fileNames.some((name) => tables.hasTable(name)));
  if (missingNames) throw new InputError(`${missingNames.join(' or ')} is missing`);

  const translationsTable = await readTranslations(tables);
  const headsigns = new HeadsignList(translationsTable);
  const stopsTable = await readStops(tables, translationsTable.stop_name);
  const referenced = {
    ...stopsTable,
    ...(await readRoutes(tables)),
    ...(await readServices(tables, maxServiceDate)),
    ...(await readShapes(tables)),
    headsigns,
  };
  const { stops, stations, routes, serviceDates, shapes } = referenced;
  const tripRowsById = await readTrips(tables, referenced);
  const stopTimeStore = await readStopTimes(tables, { ...referenced, tripRowsById });
  const { startTimesByTrip, headwayPeriods } = await readFrequencies(tables, tripRowsById);
  const feed: GtfsFeed = {
    datasetDate: await readDatasetDate(tables),
    stops,
    stations,
    routes,
    serviceDates,
    shapes,
    headsigns: headsigns.values,
    ...collectPatterns({ stops, tripRowsById, stopTimeStore, startTimesByTrip }, tables.problemLog),
    ...(await readTransfers(tables, stopsTable)),
    headwayPeriods,
  };
  await checkTimeZone(tables);

  const { problems } = tables.problemLog;
  if (countTripsByDate(feed).size === 0) {
    throw new InputError(
      ['no valid trip runs on any date', ...problems.examples, ...problems.omittedRoutes].join('; '),
    );
  }
  return { feed, problems };
}
