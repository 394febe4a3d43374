import { countDaysBetween, getBelgianDate, getNightEndSec } from '@transit/core';
import { findCountdownMin } from '../../../ui';

/** What a card says about its departure, besides the clock time. */
export type DepartureNote =
  { type: 'departed' | 'leavesNow' | 'otherDay' | 'none' } | { type: 'countdown'; remainingMin: number };

/** The hours up to the next 04:00 count as today. */
function isOnOtherDay(departSec: number, nowSec: number): boolean {
  const isTonight = departSec >= nowSec && departSec < getNightEndSec(nowSec);
  return !isTonight && getBelgianDate(departSec) !== getBelgianDate(nowSec);
}

/** Both arguments are whole minutes. */
export function getDepartureNote(departSec: number, nowSec: number): DepartureNote {
  if (departSec < nowSec) return { type: 'departed' };
  if (departSec === nowSec) return { type: 'leavesNow' };
  const remainingMin = findCountdownMin(departSec, nowSec);
  if (remainingMin !== undefined) return { type: 'countdown', remainingMin };
  return { type: isOnOtherDay(departSec, nowSec) ? 'otherDay' : 'none' };
}

/** Counts the days from the one that the card names, or else from today, to the arrival. */
export function getArrivalDayOffset(departSec: number, arriveSec: number, nowSec: number): number {
  const referenceSec = isOnOtherDay(departSec, nowSec) ? departSec : nowSec;
  return countDaysBetween(getBelgianDate(referenceSec), getBelgianDate(arriveSec));
}
