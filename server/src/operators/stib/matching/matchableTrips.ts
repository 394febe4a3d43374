import { MINUTE_SEC } from '@transit/core';
import { getTripKey, type TripKey } from '../../../realtime/liveTrips/tripKey';
import { findRunningTrips } from '../../../realtime/runningTrips';
import type { PatternIndex } from '../../../timetable/indexes';
import type { Timetable } from '../../../timetable/timetable';
import type { TripInstance } from '../../../timetable/tripTable';
import type { Line, LinePattern } from '../live/network';

const MIN_DELAY_SEC = -10 * MINUTE_SEC;

export const MAX_DELAY_SEC = 25 * MINUTE_SEC;

/** A trip instance that an observation can belong to. */
export interface MatchableTrip extends TripInstance {
  key: TripKey;
  patternIndex: PatternIndex;
  pattern: LinePattern;
  isMetro: boolean;
}

export function isMatchableDelay(delaySec: number): boolean {
  return delaySec >= MIN_DELAY_SEC && delaySec <= MAX_DELAY_SEC;
}

/** Returns the line's trips that, at a matchable delay, are under way between two epoch seconds. */
export function findMatchableTrips(
  timetable: Timetable,
  line: Line,
  fromSec: number,
  toSec: number,
): MatchableTrip[] {
  return [...line.patterns].flatMap(([patternIndex, pattern]) =>
    findRunningTrips(timetable, [patternIndex], fromSec - MAX_DELAY_SEC, toSec - MIN_DELAY_SEC).map(
      (instance) => ({
        ...instance,
        key: getTripKey(timetable, instance),
        patternIndex,
        pattern,
        isMetro: line.isMetro,
      }),
    ),
  );
}
