import type { FeedStop, GtfsFeed, Translations } from '../../importer/gtfs/gtfsFeed';
import { labelFeed, localizeRouteNames, type LabelledFeed } from '../../importer/names/labelFeed';
import { toNormalCase } from '../../importer/names/normalCase';
import { splitPlatformCode } from '../../importer/names/platformCode';
import {
  createAliases,
  createBilingualNames,
  createMonolingualNames,
  createStopLabel,
  type OfficialNames,
  type StopLabel,
} from '../../importer/names/stopLabel';
import type { NamingContext } from '../../importer/timetableAdapter';

const BRUSSELS_POSTCODE_PATTERN = /^1[0-2]\d\d$/;

function findBilingualNames(feedName: string, translations: Translations): OfficialNames | null {
  const { fr = toNormalCase(feedName), nl } = translations;
  return nl ? createBilingualNames(fr, nl) : null;
}

function getStopLabel(stop: FeedStop, { findLocality }: NamingContext): StopLabel {
  const { translations } = stop;
  const postcode = findLocality(stop)?.postcode;
  // Flanders surrounds Brussels, so only the Dutch name is official at a stop outside the region.
  const isInFlanders = postcode !== undefined && !BRUSSELS_POSTCODE_PATTERN.test(postcode);
  const names =
    (isInFlanders ? null : findBilingualNames(stop.name, translations)) ??
    createMonolingualNames(translations.nl ?? translations.fr ?? toNormalCase(stop.name));
  return createStopLabel(names, {
    aliases: createAliases(names, translations),
    locality: '',
    platformCode: splitPlatformCode(stop.name, stop.platformCode).platformCode,
  });
}

/**
 * STIB's names are abbreviated French capitals, and `translations.txt` has their full forms. The trip's last stop
 * replaces a headsign that has no translation and names no stop ("HEROS DEVIE FERMETURE BOIS").
 */
export function adaptStibFeed(feed: GtfsFeed, context: NamingContext): LabelledFeed {
  const labelledFeed = labelFeed(
    feed,
    (stop) => getStopLabel(stop, context),
    () => null,
  );
  const headsignNames = feed.headsigns.map(
    ({ text, translations }, index) =>
      findBilingualNames(text, translations) ?? labelledFeed.headsignNames[index],
  );
  return { ...labelledFeed, headsignNames, routes: localizeRouteNames(labelledFeed) };
}
