import { getIndexList } from '../arrays/indexLists';
import type { StopIndex } from './indexes';
import type { Timetable } from './timetable';
import type { TripTransferRule } from './timetableData';
import { isMatchingEnd, type TripAtStop } from './tripTransferRuleTable';

/** The rules of `transfers.txt` for a rider who alights from one trip at one stop. */
export class ArrivalRules {
  private readonly tripRules: TripTransferRule[];

  constructor(
    private readonly timetable: Timetable,
    private readonly from: TripAtStop,
  ) {
    this.tripRules = timetable.tripTransferRules.getRulesFrom(from);
  }

  /** Returns the `min_transfer_time` or `FORBIDDEN_TRANSFER_SEC` of the most specific rule that applies. */
  findMinTransferSec(to: TripAtStop): number | undefined {
    return (
      this.tripRules.find((rule) => isMatchingEnd(rule.to, to))?.minTransferSec ??
      this.timetable.findMinTransferSec(this.from.stopIndex, to.stopIndex)
    );
  }

  /** Returns the stops at which a rule ends, possibly more than once. */
  listDepartureStopIndexes(): StopIndex[] {
    return [
      ...getIndexList(this.timetable.data.transferRules.toStopIndexes, this.from.stopIndex),
      ...this.tripRules.flatMap(({ to }) => to.stopIndexes),
    ];
  }
}
