import type { FeedRoute, FeedStop, GtfsFeed } from '../../importer/gtfs/gtfsFeed';
import { indexCityTranslations } from '../../importer/names/cityAliases';
import { labelFeed, type LabelledFeed } from '../../importer/names/labelFeed';
import { splitPlatformCode } from '../../importer/names/platformCode';
import {
  createAliases,
  createMonolingualNames,
  createStopLabel,
  getSpellingKey,
  type StopLabel,
} from '../../importer/names/stopLabel';
import type { NamingContext } from '../../importer/timetableAdapter';

const WHITE = '#FFFFFF';

/** A name begins with its locality: one word, after an article in "De Panne" or "'s Gravenvoeren". */
const LOCALITY_PATTERN = /^(?:(?:De|Den|Het|La|Le|Ten|Ter|'s|'t) )?\S+(?= )/;

type LocalityNamer = (stop: FeedStop, prefix: string) => string;

/** De Lijn translates the towns of Wallonia. The namer returns Liège for the prefix Luik of a stop in Liège. */
function createLocalityNamer({ railStations, findLocality }: NamingContext): LocalityNamer {
  const cityTranslations = indexCityTranslations(railStations);
  const dutchNames = new Set([...cityTranslations.values()].map(({ nl }) => nl));
  return (stop, prefix) => {
    const municipality = dutchNames.has(prefix) ? findLocality(stop)?.municipality : undefined;
    // The Dutch name of a Brussels municipality is official.
    if (!municipality || municipality.nameNl !== null) return prefix;
    const isTranslated = cityTranslations.get(getSpellingKey(municipality.localName))?.nl === prefix;
    return isTranslated ? municipality.localName : prefix;
  };
}

function getStopLabel(stop: FeedStop, getLocalityName: LocalityNamer): StopLabel {
  const { name, platformCode } = splitPlatformCode(stop.name, stop.platformCode);
  const prefix = LOCALITY_PATTERN.exec(name)?.[0] ?? '';
  const locality = prefix && getLocalityName(stop, prefix);
  const names = createMonolingualNames(locality + name.slice(prefix.length));
  return createStopLabel(names, {
    aliases: createAliases(names, stop.translations),
    locality,
    platformCode,
  });
}

/** A route with a white `route_color` has its real colour in `route_text_color`. */
function restoreRouteColor(route: FeedRoute): FeedRoute {
  return route.color === WHITE && route.textColor
    ? { ...route, color: route.textColor, textColor: null }
    : route;
}

export function adaptDeLijnFeed(feed: GtfsFeed, context: NamingContext): LabelledFeed {
  const getLocalityName = createLocalityNamer(context);
  const labelledFeed = labelFeed(feed, (stop) => getStopLabel(stop, getLocalityName), createMonolingualNames);
  return { ...labelledFeed, routes: feed.routes.map(restoreRouteColor) };
}
