import { FORWARD, type Direction } from '../../raptor/query';
import { getDurationSec, isAtRisk, type Journey } from '../journeys/journey';

/** Returns a time that increases in the order of a search. */
export function getSearchOrderSec({ departureSec, arrivalSec }: Journey, direction: Direction): number {
  return direction === FORWARD ? departureSec : -arrivalSec;
}

export function sortInSearchOrder(journeys: readonly Journey[], direction: Direction): Journey[] {
  return journeys.toSorted(
    (first, second) =>
      getSearchOrderSec(first, direction) - getSearchOrderSec(second, direction) ||
      Number(isAtRisk(first)) - Number(isAtRisk(second)) ||
      getDurationSec(first) - getDurationSec(second),
  );
}
