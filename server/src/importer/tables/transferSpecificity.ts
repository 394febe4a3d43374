/** Where several rows of `transfers.txt` apply to one transfer, the most specific one holds. */
import type { TransferEnd, TripTransferRule } from '../../timetable/timetableData';
import type { StopTransfer } from '../gtfs/gtfsFeed';

/** One trip is more specific than two routes. */
const TRIP_SPECIFICITY = 3;
const ROUTE_SPECIFICITY = 1;

function countStopPairs({ fromStopIndexes, toStopIndexes }: StopTransfer): number {
  return fromStopIndexes.length * toStopIndexes.length;
}

function countStops({ from, to }: TripTransferRule): number {
  return from.stopIndexes.length + to.stopIndexes.length;
}

function getEndSpecificity({ tripId, routeId }: TransferEnd): number {
  if (tripId !== undefined) return TRIP_SPECIFICITY;
  return routeId === undefined ? 0 : ROUTE_SPECIFICITY;
}

/** Follows the ranking of the GTFS reference. */
function getSpecificity({ from, to }: TripTransferRule): number {
  return getEndSpecificity(from) + getEndSpecificity(to);
}

export function hasTripOrRoute(rule: TripTransferRule): boolean {
  return getSpecificity(rule) > 0;
}

/** Orders from the least to the most specific. */
export function compareStopTransfers(first: StopTransfer, second: StopTransfer): number {
  return countStopPairs(second) - countStopPairs(first);
}

/** Orders from the most to the least specific. */
export function compareTripTransferRules(first: TripTransferRule, second: TripTransferRule): number {
  return getSpecificity(second) - getSpecificity(first) || countStops(first) - countStops(second);
}
