import { mergeFeeds, type ParsedSources } from '../../src/importer/mergeFeeds';
import { readRailStations, type RailStations } from '../../src/importer/names/railStations';
import { GtfsTables } from '../../src/importer/tables/gtfsTables';
import { readGtfsFeed, type ParsedFeed } from '../../src/importer/tables/readGtfsFeed';
import { stripPortalPrefix } from '../../src/operators/portal';
import { TIMETABLE_ADAPTERS } from '../../src/operators/timetableAdapters';
import type { Timetable } from '../../src/timetable/timetable';
import { createGtfsFiles, createMemoryFile, type GtfsTexts } from './gtfsFiles';

export const MAX_SERVICE_DATE = '2028-03-24';

export function parseGtfsFiles(files: Record<string, string>): Promise<ParsedFeed> {
  const inputFiles = Object.entries(files).map(([name, text]) => createMemoryFile(name, text));
  return readGtfsFeed(new GtfsTables(inputFiles, stripPortalPrefix), MAX_SERVICE_DATE);
}

/** `texts` replace files of the default feed of `createGtfsFiles`. */
export function parseGtfs(texts?: GtfsTexts): Promise<ParsedFeed> {
  return parseGtfsFiles(createGtfsFiles(texts));
}

/** Each row is `<station code>,<name>,<French>,<Dutch>,<English>`. */
export function parseRailStations(...rows: string[]): Promise<RailStations> {
  const header = 'URI,name,alternative-fr,alternative-nl,alternative-en';
  return readRailStations(createMemoryFile('rail-stations.csv', [header, ...rows].join('\n')));
}

/** Runs each operator's texts through the readers and that operator's adapter. */
export async function importGtfs(
  textsByOperator: Record<string, GtfsTexts>,
  otherSources: Omit<ParsedSources, 'feeds'> = {},
): Promise<Timetable> {
  const adapters = TIMETABLE_ADAPTERS.filter(({ operatorId }) => operatorId in textsByOperator);
  const feeds = await Promise.all(
    adapters.map(async (adapter) => ({ adapter, ...(await parseGtfs(textsByOperator[adapter.operatorId])) })),
  );
  return mergeFeeds({ feeds, ...otherSources });
}
