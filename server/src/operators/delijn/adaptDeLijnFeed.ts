import type { FeedRoute, FeedStop, GtfsFeed } from '../../importer/gtfs/gtfsFeed';
import { labelFeed, type LabelledFeed } from '../../importer/names/labelFeed';
import { splitPlatformCode } from '../../importer/names/platformCode';
import { createAliases, createMonolingualNames, type StopLabel } from '../../importer/names/stopLabel';

const WHITE = '#FFFFFF';

/** A name begins with its locality: one word, after an article in "De Panne" or "'s Gravenvoeren". */
const LOCALITY_PATTERN = /^(?:(?:De|Den|Het|La|Le|Ten|Ter|'s|'t) )?\S+(?= )/;

function getStopLabel({ translations }: GtfsFeed, stop: FeedStop): StopLabel {
  const { name, platformCode } = splitPlatformCode(stop.name, stop.platformCode);
  const names = createMonolingualNames(name);
  return {
    ...names,
    aliases: createAliases(names, translations.get(stop.name)),
    locality: LOCALITY_PATTERN.exec(name)?.[0] ?? '',
    platformCode,
  };
}

/** A route with a white `route_color` has its real colour in `route_text_color`. */
function restoreRouteColor(route: FeedRoute): FeedRoute {
  return route.color === WHITE && route.textColor
    ? { ...route, color: route.textColor, textColor: null }
    : route;
}

export function adaptDeLijnFeed(feed: GtfsFeed): LabelledFeed {
  const labelledFeed = labelFeed(feed, (stop) => getStopLabel(feed, stop), createMonolingualNames);
  return { ...labelledFeed, routes: feed.routes.map(restoreRouteColor) };
}
