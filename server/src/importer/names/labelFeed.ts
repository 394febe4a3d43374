import type { FeedRoute, FeedStop, GtfsFeed } from '../gtfs/gtfsFeed';
import { toNormalCase } from './normalCase';
import { createMonolingualNames, type OfficialNames, type StopLabel } from './stopLabel';

export interface LabelledFeed extends GtfsFeed {
  /** Parallel to `stops`. */
  stopLabels: StopLabel[];
  /** Parallel to `stations`. */
  stationLabels: StopLabel[];
  /** Parallel to `headsigns`. Where an entry is null, the trip's last stop is shown. */
  headsignNames: (OfficialNames | null)[];
}

function indexLabelsByFeedName(
  stops: readonly FeedStop[],
  stopLabels: readonly StopLabel[],
): Map<string, StopLabel> {
  return new Map(stops.map(({ name }, stopIndex) => [name, stopLabels[stopIndex]]));
}

function getNormalCaseNames(headsign: string): OfficialNames {
  return createMonolingualNames(toNormalCase(headsign));
}

/** A headsign that is the name of a stop takes that stop's names; `getHeadsignNames` names the others. */
export function labelFeed(
  feed: GtfsFeed,
  getStopLabel: (stop: FeedStop) => StopLabel,
  getHeadsignNames: (headsign: string) => OfficialNames | null = getNormalCaseNames,
): LabelledFeed {
  const stopLabels = feed.stops.map(getStopLabel);
  const labelsByFeedName = indexLabelsByFeedName(feed.stops, stopLabels);
  return {
    ...feed,
    stopLabels,
    stationLabels: feed.stations.map(getStopLabel),
    headsignNames: feed.headsigns.map(({ text }) => labelsByFeedName.get(text) ?? getHeadsignNames(text)),
  };
}

/** Rewrites long names that list stop names, such as "Gand-Dampoort -- Eeklo", with the stops' local names. */
export function localizeRouteNames({ routes, stops, stopLabels }: LabelledFeed): FeedRoute[] {
  const labelsByFeedName = indexLabelsByFeedName(stops, stopLabels);
  return routes.map((route) => ({
    ...route,
    longName: route.longName
      .split(/ --? /)
      .map((feedName) => labelsByFeedName.get(feedName)?.localName ?? toNormalCase(feedName))
      .join(' - '),
  }));
}
