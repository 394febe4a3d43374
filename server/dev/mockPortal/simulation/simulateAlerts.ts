import { addDays, getBelgianDate, parseBelgianTime, type Route } from '@transit/core';
import type { OperatorId } from '../../../src/operators/portal';
import type { PatternIndex, RouteIndex, StopIndex } from '../../../src/timetable/indexes';
import type { Timetable } from '../../../src/timetable/timetable';
import { createRandomSource, getRandomInteger } from '../../seededRandom';
import type { Simulation } from './simulation';

const ALERT_KINDS = ['detour', 'plannedWorks', 'movedStop'] as const;
const ROUTE_WITH_ALERT_SHARE = 0.04;

export type AlertKind = (typeof ALERT_KINDS)[number];

/** Epoch seconds. */
export interface AlertPeriod {
  start: number;
  end: number;
}

export interface SimulatedAlert {
  /** Unique within the operator. */
  serialNumber: number;
  kind: AlertKind;
  route: Route;
  /** Consecutive member stops of the route. A moved stop has one. */
  stopIndexes: StopIndex[];
  activePeriods: AlertPeriod[];
}

/** Returns the operating hours from `firstDayOffset` to `lastDayOffset` days after `nowSec`. */
export function getDayRange(nowSec: number, firstDayOffset: number, lastDayOffset: number): AlertPeriod {
  const date = getBelgianDate(nowSec);
  return {
    start: parseBelgianTime(addDays(date, firstDayOffset), '05:00'),
    end: parseBelgianTime(addDays(date, lastDayOffset), '23:59'),
  };
}

/** Returns the pattern with the most trips of each route. */
function getMainPatternIndexes({ patterns }: Timetable, operatorId: OperatorId): PatternIndex[] {
  const patternIndexByRoute = new Map<RouteIndex, PatternIndex>(
    patterns
      .getIndexesOfOperator(operatorId)
      .sort((first, second) => patterns.getTripCount(first) - patterns.getTripCount(second))
      .map((patternIndex) => [patterns.getRouteIndex(patternIndex), patternIndex]),
  );
  return [...patternIndexByRoute.values()];
}

function getRandomSection(
  { patterns }: Timetable,
  patternIndex: PatternIndex,
  stopCount: number,
  fraction: number,
): StopIndex[] {
  const servedStopIndexes = patterns.getServedStopIndexes(patternIndex);
  const start = getRandomInteger(fraction, 0, Math.max(1, servedStopIndexes.length - stopCount + 1));
  return servedStopIndexes.slice(start, start + stopCount);
}

/** The seed selects the routes and stops. The periods follow the date, so that both current and planned ones always exist. */
export function simulateAlerts(
  { timetable, seed }: Simulation,
  operatorId: OperatorId,
  nowSec: number,
): SimulatedAlert[] {
  const candidates = getMainPatternIndexes(timetable, operatorId).map((patternIndex) => {
    const route = timetable.patterns.getRoute(patternIndex);
    const random = createRandomSource(seed, route.id);
    return { patternIndex, route, random, rank: random('disruptionRank') };
  });
  const alertCount = Math.max(ALERT_KINDS.length, Math.round(candidates.length * ROUTE_WITH_ALERT_SHARE));
  return candidates
    .sort((first, second) => first.rank - second.rank)
    .slice(0, alertCount)
    .map(({ patternIndex, route, random }, serialNumber) => {
      const kind = ALERT_KINDS[serialNumber % ALERT_KINDS.length];
      const dayCount = getRandomInteger(random('dayCount'), 2, 10);
      return {
        serialNumber,
        kind,
        route,
        stopIndexes: getRandomSection(
          timetable,
          patternIndex,
          kind === 'movedStop' ? 1 : 3,
          random('section'),
        ),
        activePeriods:
          kind === 'plannedWorks'
            ? [getDayRange(nowSec, dayCount, dayCount + 1), getDayRange(nowSec, dayCount + 7, dayCount + 8)]
            : [getDayRange(nowSec, -dayCount, dayCount)],
      };
    })
    .filter(({ stopIndexes }) => stopIndexes.length > 0);
}
