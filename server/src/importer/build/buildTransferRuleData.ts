import { getOrInsert } from '../../arrays/getOrInsert';
import { createIndexLists } from '../../arrays/indexLists';
import { formatPublicId } from '../../timetable/publicId';
import type { TransferEnd, TransferRuleData, TripTransferRule } from '../../timetable/timetableData';
import type { MergedFeed } from './operatorFeed';

/** Of several rules for one pair of stops, the last applies. */
export function buildTransferRuleData(feeds: readonly MergedFeed[], stopCount: number): TransferRuleData {
  const rulesByStop = new Map<number, Map<number, number>>();
  for (const { firstStopIndex, stopTransfers } of feeds) {
    for (const { fromStopIndexes, toStopIndexes, minTransferSec } of stopTransfers) {
      for (const fromStopIndex of fromStopIndexes) {
        const rules = getOrInsert(
          rulesByStop,
          firstStopIndex + fromStopIndex,
          () => new Map<number, number>(),
        );
        for (const toStopIndex of toStopIndexes) rules.set(firstStopIndex + toStopIndex, minTransferSec);
      }
    }
  }
  const ruleLists = Array.from({ length: stopCount }, (_, stopIndex) => [
    ...(rulesByStop.get(stopIndex) ?? []),
  ]);
  return {
    toStopIndexes: createIndexLists(ruleLists.map((rules) => rules.map(([toStopIndex]) => toStopIndex))),
    minTransferTimesSec: Int32Array.from(ruleLists.flat(), ([, minTransferSec]) => minTransferSec),
  };
}

/** Converts a feed's rules to public ids and the stop indexes of the timetable. */
export function buildTripTransferRules({
  operatorId,
  firstStopIndex,
  tripTransferRules,
}: MergedFeed): TripTransferRule[] {
  const convertEnd = ({ stopIndexes, tripId, routeId }: TransferEnd): TransferEnd => ({
    stopIndexes: stopIndexes.map((stopIndex) => firstStopIndex + stopIndex),
    tripId: tripId && formatPublicId(operatorId, tripId),
    routeId: routeId && formatPublicId(operatorId, routeId),
  });
  return tripTransferRules.map((rule) => ({ ...rule, from: convertEnd(rule.from), to: convertEnd(rule.to) }));
}
