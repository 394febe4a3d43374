import { groupBy } from '../../arrays/groupBy';
import type { FeedStop, GtfsFeed, StopTransfer } from '../../importer/gtfs/gtfsFeed';
import {
  getStopTranslations,
  labelFeed,
  localizeRouteNames,
  type LabelledFeed,
} from '../../importer/names/labelFeed';
import { toNormalCase } from '../../importer/names/normalCase';
import { splitPlatformCode } from '../../importer/names/platformCode';
import type { RailStation } from '../../importer/names/railStations';
import { createAliases, createMonolingualNames, type StopLabel } from '../../importer/names/stopLabel';
import type { NamingContext } from '../../importer/timetableAdapter';

/** `S8892007` is a station, `8892007_8` its platform 8, and `8892007` a call at an unknown platform. */
function findStationCode(stop: FeedStop): string | undefined {
  return /^S?(\d{7})(_|$)/.exec(stop.id)?.[1];
}

function getStopLabel(feed: GtfsFeed, stop: FeedStop, railStation: RailStation | undefined): StopLabel {
  const frenchName = toNormalCase(stop.name.replace(/ \([A-Z]{2}\)$/, ''));
  const names = railStation?.names ?? createMonolingualNames(frenchName);
  // The feed's English and German entries join the French and Dutch names, so they add nothing.
  const feedTranslations = railStation ? undefined : { nl: getStopTranslations(feed, stop).nl };
  return {
    ...names,
    aliases: createAliases(names, railStation?.translations, { fr: frenchName }, feedTranslations),
    locality: '',
    platformCode: splitPlatformCode(stop.name, stop.platformCode).platformCode,
  };
}

/**
 * NMBS states five minutes for most stations and nothing for Gent-Sint-Pieters. A station's platforms share one
 * coordinate, so without a rule a change would take no time.
 */
function createDefaultTransfers({ stops, stations, stopTransfers }: GtfsFeed): StopTransfer[] {
  const usualTransfers = [...groupBy(stopTransfers, ({ minTransferSec }) => minTransferSec).values()].find(
    (transfers) => transfers.length > stations.length / 2,
  );
  if (!usualTransfers) return [];

  const { minTransferSec } = usualTransfers[0];
  const platformsByStation = groupBy(stops.keys(), (stopIndex) => stops[stopIndex].stationIndex);
  return stations.map((_, stationIndex) => {
    const stopIndexes = platformsByStation.get(stationIndex) ?? [];
    return { fromStopIndexes: stopIndexes, toStopIndexes: stopIndexes, minTransferSec };
  });
}

/** NMBS states a station's transfer rules only on its stop without a platform. */
function extendTransfersToPlatforms(feed: GtfsFeed): Pick<GtfsFeed, 'stopTransfers' | 'tripTransferRules'> {
  const { stops, stopTransfers, tripTransferRules } = feed;
  const stopIndexesByCode = groupBy(stops.keys(), (stopIndex) => findStationCode(stops[stopIndex]));
  const getPlatforms = (stopIndex: number): number[] =>
    stopIndexesByCode.get(stops[stopIndex].id) ?? [stopIndex];
  const stationTransfers = stopTransfers.map((transfer) => ({
    ...transfer,
    fromStopIndexes: transfer.fromStopIndexes.flatMap(getPlatforms),
    toStopIndexes: transfer.toStopIndexes.flatMap(getPlatforms),
  }));
  return {
    stopTransfers: [...stationTransfers, ...stopTransfers],
    tripTransferRules: tripTransferRules.map(({ from, to, minTransferSec }) => ({
      from: { ...from, stopIndexes: from.stopIndexes.flatMap(getPlatforms) },
      to: { ...to, stopIndexes: to.stopIndexes.flatMap(getPlatforms) },
      minTransferSec,
    })),
  };
}

/** Every name in NMBS's feed is French, so the local names come from iRail's station list. */
export function adaptNmbsFeed(feed: GtfsFeed, { railStations }: NamingContext): LabelledFeed {
  // Some stations have an id such as `s-bredanl`, and the code only on their platforms.
  const platformsByStation = new Map(feed.stops.map((stop) => [feed.stations[stop.stationIndex], stop]));
  const labelledFeed = labelFeed(feed, (stop) => {
    const stationCode = findStationCode(platformsByStation.get(stop) ?? stop);
    return getStopLabel(feed, stop, railStations.get(stationCode ?? ''));
  });
  const { stopTransfers, tripTransferRules } = extendTransfersToPlatforms(feed);
  return {
    ...labelledFeed,
    routes: localizeRouteNames(labelledFeed),
    stopTransfers: [...createDefaultTransfers(feed), ...stopTransfers],
    tripTransferRules,
  };
}
