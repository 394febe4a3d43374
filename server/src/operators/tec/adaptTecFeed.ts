import { getOrInsert } from '../../arrays/getOrInsert';
import type { FeedStop, GtfsFeed } from '../../importer/gtfs/gtfsFeed';
import { labelFeed, type LabelledFeed } from '../../importer/names/labelFeed';
import { toNormalCase } from '../../importer/names/normalCase';
import { splitPlatformCode } from '../../importer/names/platformCode';
import {
  createAliases,
  createMonolingualNames,
  createStopLabel,
  type StopLabel,
} from '../../importer/names/stopLabel';
import type { NamingContext } from '../../importer/timetableAdapter';
import { formatLocality, getLocalityPrefix, indexSpellings } from './tecLocality';

/** TEC's own archives have no colour columns. */
const TEC_YELLOW = '#FFCD00';

/** Shorter words in capitals are abbreviations. */
const LONG_UPPER_CASE_PATTERN = /\p{Lu}[\p{Lu}-]{6,}(?!\p{Ll})/gu;

function listReferenceNames({ routes }: GtfsFeed, { railStations, localities }: NamingContext): string[] {
  return [
    ...[...railStations.values()].map(({ names }) => names.localName),
    ...localities.flatMap(({ municipality, village }) => [municipality.localName, village?.localName ?? '']),
    ...routes.map(({ longName }) => longName),
  ];
}

function getStopLabel(stop: FeedStop, getLocality: (prefix: string) => string): StopLabel {
  const { name, platformCode } = splitPlatformCode(stop.name, stop.platformCode);
  const prefix = getLocalityPrefix(name);
  const locality = getLocality(prefix);
  const names = createMonolingualNames(
    locality + name.slice(prefix.length).replace(LONG_UPPER_CASE_PATTERN, toNormalCase),
  );
  return createStopLabel(names, {
    aliases: createAliases(names, stop.translations),
    locality,
    platformCode,
  });
}

export function adaptTecFeed(feed: GtfsFeed, context: NamingContext): LabelledFeed {
  const spellings = indexSpellings(listReferenceNames(feed, context));
  const localitiesByPrefix = new Map<string, string>();
  const getLocality = (prefix: string): string =>
    getOrInsert(localitiesByPrefix, prefix, () => formatLocality(prefix, spellings));
  return {
    ...labelFeed(feed, (stop) => getStopLabel(stop, getLocality)),
    routes: feed.routes.map((route) => ({ ...route, color: route.color ?? TEC_YELLOW })),
  };
}
