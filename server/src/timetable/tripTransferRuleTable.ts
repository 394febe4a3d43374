import { getOrInsert } from '../arrays/getOrInsert';
import type { StopIndex } from './indexes';
import type { TransferEnd, TripTransferRule } from './timetableData';

/** A trip at the member stop where a rider alights from it or boards it. */
export interface TripAtStop {
  stopIndex: StopIndex;
  tripId: string;
  routeId: string;
}

function isMatch({ stopIndexes, tripId, routeId }: TransferEnd, trip: TripAtStop): boolean {
  const isSelected =
    tripId === undefined ? routeId === undefined || routeId === trip.routeId : tripId === trip.tripId;
  return isSelected && stopIndexes.includes(trip.stopIndex);
}

/** The rules of `transfers.txt` for particular trips or routes. */
export class TripTransferRuleTable {
  private readonly rulesByArrivalStop = new Map<StopIndex, TripTransferRule[]>();

  constructor(rules: readonly TripTransferRule[]) {
    for (const rule of rules) {
      for (const stopIndex of rule.from.stopIndexes)
        getOrInsert(this.rulesByArrivalStop, stopIndex, (): TripTransferRule[] => []).push(rule);
    }
  }

  hasRulesFrom(stopIndex: StopIndex): boolean {
    return this.rulesByArrivalStop.has(stopIndex);
  }

  /** Returns the `min_transfer_time` or `FORBIDDEN_TRANSFER_SEC` of the most specific rule that applies. */
  findMinTransferSec(from: TripAtStop, to: TripAtStop): number | undefined {
    return this.rulesByArrivalStop
      .get(from.stopIndex)
      ?.find((rule) => isMatch(rule.from, from) && isMatch(rule.to, to))?.minTransferSec;
  }
}
