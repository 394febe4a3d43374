import { getLocalities, type AddressData } from '../places/addressData';
import { createLocalityFinder } from '../places/localityFinder';
import { Timetable } from '../timetable/timetable';
import { addRailShapes } from './addRailShapes';
import { buildTimetableData } from './build/buildTimetableData';
import type { GtfsFeed } from './gtfs/gtfsFeed';
import { addCityAliases, indexCityTranslations } from './names/cityAliases';
import type { RailStations } from './names/railStations';
import type { OsmData } from './osm/readOsmFile';
import { RailRouter } from './railShapes/railRouter';
import type { NamingContext, TimetableAdapter } from './timetableAdapter';

export interface ParsedSources {
  feeds: readonly { adapter: TimetableAdapter; feed: GtfsFeed }[];
  railStations?: RailStations;
  osm?: OsmData;
  addresses?: AddressData;
}

export function mergeFeeds({ feeds, railStations = new Map(), osm, addresses }: ParsedSources): Timetable {
  const context: NamingContext = {
    railStations,
    localities: addresses ? getLocalities(addresses) : [],
    findLocality: addresses ? createLocalityFinder(addresses) : () => undefined,
  };
  const railRouter = osm?.tracks && new RailRouter(osm.tracks);
  const cityTranslations = indexCityTranslations(railStations);
  const operatorFeeds = feeds.map(({ adapter, feed }) => {
    const labelledFeed = adapter.adaptFeed(railRouter ? addRailShapes(feed, railRouter) : feed, context);
    const stopLabels = labelledFeed.stopLabels.map((label) => addCityAliases(label, cityTranslations));
    return { ...labelledFeed, operatorId: adapter.operatorId, stopLabels };
  });
  return new Timetable(
    buildTimetableData(
      operatorFeeds,
      (coordinate) => context.findLocality(coordinate)?.municipality.localName ?? null,
    ),
  );
}
