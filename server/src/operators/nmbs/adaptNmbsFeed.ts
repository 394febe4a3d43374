import type { FeedStop, GtfsFeed } from '../../importer/gtfs/gtfsFeed';
import { labelFeed, localizeRouteNames, type LabelledFeed } from '../../importer/names/labelFeed';
import { toNormalCase } from '../../importer/names/normalCase';
import { splitPlatformCode } from '../../importer/names/platformCode';
import type { RailStation } from '../../importer/names/railStations';
import {
  createAliases,
  createMonolingualNames,
  createStopLabel,
  type StopLabel,
} from '../../importer/names/stopLabel';
import type { NamingContext } from '../../importer/timetableAdapter';
import { findStationCode } from './stationCode';
import { completeTransfers } from './stationTransfers';

/** Excludes placeholders (`TE BEPAL`, `????????`) and the three-digit numbers of yard tracks. */
const PLATFORM_CODE_PATTERN = /^([a-z]?\d{1,2}[a-z]?|[a-z])$/i;

function getStopLabel(stop: FeedStop, railStation: RailStation | undefined): StopLabel {
  const frenchName = toNormalCase(stop.name.replace(/ \([A-Z]{2}\)$/, ''));
  const names = railStation?.names ?? createMonolingualNames(frenchName);
  // The feed's English and German entries join the French and Dutch names, so they add nothing.
  const feedTranslations = railStation ? undefined : { nl: stop.translations.nl };
  const feedPlatformCode = PLATFORM_CODE_PATTERN.test(stop.platformCode) ? stop.platformCode : '';
  return createStopLabel(names, {
    aliases: createAliases(names, railStation?.translations, { fr: frenchName }, feedTranslations),
    locality: '',
    platformCode: splitPlatformCode(stop.name, feedPlatformCode).platformCode,
  });
}

/** Every name in NMBS's feed is French, so the local names come from iRail's station list. */
export function adaptNmbsFeed(feed: GtfsFeed, { railStations }: NamingContext): LabelledFeed {
  // Some stations have an id such as `s-bredanl`, and the code only on their platforms.
  const platformsByStation = new Map(feed.stops.map((stop) => [feed.stations[stop.stationIndex], stop]));
  const labelledFeed = labelFeed(feed, (stop) => {
    const stationCode = findStationCode(platformsByStation.get(stop) ?? stop);
    return getStopLabel(stop, railStations.get(stationCode ?? ''));
  });
  return { ...labelledFeed, ...completeTransfers(feed), routes: localizeRouteNames(labelledFeed) };
}
