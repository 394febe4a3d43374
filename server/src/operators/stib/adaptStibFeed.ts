import type { FeedStop, GtfsFeed, Translations } from '../../importer/gtfs/gtfsFeed';
import {
  getStopTranslations,
  labelFeed,
  localizeRouteNames,
  type LabelledFeed,
} from '../../importer/names/labelFeed';
import { toNormalCase } from '../../importer/names/normalCase';
import { splitPlatformCode } from '../../importer/names/platformCode';
import {
  createAliases,
  createBilingualNames,
  createMonolingualNames,
  type OfficialNames,
  type StopLabel,
} from '../../importer/names/stopLabel';
import type { NamingContext } from '../../importer/timetableAdapter';

const BRUSSELS_POSTCODE_PATTERN = /^1[0-2]\d\d$/;

function findBilingualNames(feedName: string, translations: Translations = {}): OfficialNames | null {
  const { fr = toNormalCase(feedName), nl } = translations;
  return nl ? createBilingualNames(fr, nl) : null;
}

function getStopLabel(feed: GtfsFeed, stop: FeedStop, { findLocality }: NamingContext): StopLabel {
  const translations = getStopTranslations(feed, stop);
  const postcode = findLocality(stop)?.postcode;
  // Flanders surrounds Brussels, so only the Dutch name is official at a stop outside the region.
  const isInFlanders = postcode !== undefined && !BRUSSELS_POSTCODE_PATTERN.test(postcode);
  const names =
    (isInFlanders ? null : findBilingualNames(stop.name, translations)) ??
    createMonolingualNames(translations.nl ?? translations.fr ?? toNormalCase(stop.name));
  return {
    ...names,
    aliases: createAliases(names, translations),
    locality: '',
    platformCode: splitPlatformCode(stop.name, stop.platformCode).platformCode,
  };
}

/**
 * STIB's names are abbreviated French capitals, and `translations.txt` has their full forms. A headsign without a
 * translation ("HEROS DEVIE FERMETURE BOIS") gives way to the trip's last stop.
 */
export function adaptStibFeed(feed: GtfsFeed, context: NamingContext): LabelledFeed {
  const labelledFeed = labelFeed(
    feed,
    (stop) => getStopLabel(feed, stop, context),
    (headsign) => findBilingualNames(headsign, feed.translations.get(headsign)),
  );
  return { ...labelledFeed, routes: localizeRouteNames(labelledFeed) };
}
