import { groupBy } from '../../arrays/groupBy';
import type { GtfsFeed, StopTransfer } from '../../importer/gtfs/gtfsFeed';
import { findStationCode } from './stationCode';

type FeedTransfers = Pick<GtfsFeed, 'stopTransfers' | 'tripTransferRules'>;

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
function extendTransfersToPlatforms(feed: GtfsFeed): FeedTransfers {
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

/** Returns the feed's transfer rules, completed so that they cover every platform of every station. */
export function completeTransfers(feed: GtfsFeed): FeedTransfers {
  const { stopTransfers, tripTransferRules } = extendTransfersToPlatforms(feed);
  return { stopTransfers: [...createDefaultTransfers(feed), ...stopTransfers], tripTransferRules };
}
