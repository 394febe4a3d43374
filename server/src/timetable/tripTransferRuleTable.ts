import { getOrInsert } from '../arrays/getOrInsert';
import type { StopIndex } from './indexes';
import type { TransferEnd, TripTransferRule } from './timetableData';

/** A trip at the member stop where a rider alights from it or boards it. An id that no rule names can be left out. */
export interface TripAtStop {
  stopIndex: StopIndex;
  tripId?: string;
  routeId?: string;
}

export function isMatchingEnd({ stopIndexes, tripId, routeId }: TransferEnd, trip: TripAtStop): boolean {
  const isSelected =
    tripId === undefined ? routeId === undefined || routeId === trip.routeId : tripId === trip.tripId;
  return isSelected && stopIndexes.includes(trip.stopIndex);
}

/** The rules of `transfers.txt` for particular trips or routes. */
export class TripTransferRuleTable {
  private readonly rulesByStop = new Map<StopIndex, TripTransferRule[]>();

  constructor(rules: readonly TripTransferRule[]) {
    for (const rule of rules) {
      for (const stopIndex of new Set([...rule.from.stopIndexes, ...rule.to.stopIndexes]))
        getOrInsert(this.rulesByStop, stopIndex, (): TripTransferRule[] => []).push(rule);
    }
  }

  /** Returns the stops at either end of any rule. */
  getStopIndexes(): Iterable<StopIndex> {
    return this.rulesByStop.keys();
  }

  hasRulesAt(stopIndex: StopIndex): boolean {
    return this.rulesByStop.has(stopIndex);
  }

  getEndsAt(stopIndex: StopIndex): TransferEnd[] {
    return (this.rulesByStop.get(stopIndex) ?? [])
      .flatMap(({ from, to }) => [from, to])
      .filter(({ stopIndexes }) => stopIndexes.includes(stopIndex));
  }

  /** Orders from the most to the least specific. */
  getRulesFrom(from: TripAtStop): TripTransferRule[] {
    return this.rulesByStop.get(from.stopIndex)?.filter((rule) => isMatchingEnd(rule.from, from)) ?? [];
  }
}
