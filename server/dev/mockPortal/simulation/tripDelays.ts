import type { TransitMode } from '@transit/core';
import type { Timetable } from '../../../src/timetable/timetable';
import type { TripInstance } from '../../../src/timetable/tripTable';
import type { RandomSource } from '../../seededRandom';
import type { SimulatedStopTime } from './simulatedTrip';

const ON_TIME_PROBABILITY = 0.35;
const MAX_EARLINESS_SEC = 45;
const MEAN_DELAY_SEC: Record<TransitMode, number> = { rail: 240, metro: 45, tram: 110, bus: 170 };
const MIN_VISIBLE_DELAY_SEC = 60;

/** The delay changes linearly from the first stop to the last. */
interface DelayRange {
  startDelaySec: number;
  endDelaySec: number;
}

export function getLateDelayRange(random: RandomSource, mode: TransitMode): DelayRange {
  const extraDelaySec = -Math.log(1 - random('endDelay')) * MEAN_DELAY_SEC[mode];
  // A train often inherits its delay from an earlier trip; other vehicles recover during the layover.
  const startShare = random('startDelay') * (mode === 'rail' ? 1 : 0.3);
  return {
    startDelaySec: MIN_VISIBLE_DELAY_SEC + extraDelaySec * startShare,
    endDelaySec: MIN_VISIBLE_DELAY_SEC + extraDelaySec,
  };
}

export function getDelayRange(random: RandomSource, mode: TransitMode): DelayRange {
  if (random('onTime') >= ON_TIME_PROBABILITY) return getLateDelayRange(random, mode);
  return { startDelaySec: 0, endDelaySec: mode === 'bus' ? -MAX_EARLINESS_SEC * random('earliness') : 0 };
}

/** Omits passing points, which no operator reports. */
export function buildDelayedStopTimes(
  { patterns, trips }: Timetable,
  { tripIndex, serviceDay }: TripInstance,
  { startDelaySec, endDelaySec }: DelayRange,
): SimulatedStopTime[] {
  const patternIndex = trips.getPatternIndex(tripIndex);
  const stopCount = patterns.getStopCount(patternIndex);
  const startTimeSec = trips.getDepartureTimeSec(tripIndex, 0);
  const durationSec = Math.max(1, trips.getDepartureTimeSec(tripIndex, stopCount - 1) - startTimeSec);
  const stopTimes: SimulatedStopTime[] = [];
  for (let position = 0; position < stopCount; position++) {
    if (!patterns.canBoard(patternIndex, position) && !patterns.canAlight(patternIndex, position)) continue;
    const scheduledArrivalSec = serviceDay.startSec + trips.getArrivalTimeSec(tripIndex, position);
    const departureTimeSec = trips.getDepartureTimeSec(tripIndex, position);
    const progress = (departureTimeSec - startTimeSec) / durationSec;
    const minDelaySec = (stopTimes.at(-1)?.departureSec ?? 0) - scheduledArrivalSec;
    const delaySec = Math.max(
      minDelaySec,
      Math.round(startDelaySec + (endDelaySec - startDelaySec) * progress),
    );
    stopTimes.push({
      stopIndex: patterns.getStopIndex(patternIndex, position),
      stopSequence: patterns.getStopSequence(patternIndex, position),
      shapeDistanceMeters: patterns.getShapeDistanceMeters(patternIndex, position),
      arrivalSec: scheduledArrivalSec + delaySec,
      departureSec: serviceDay.startSec + departureTimeSec + delaySec,
      delaySec,
      isSkipped: false,
      hasPlatformChange: false,
    });
  }
  return stopTimes;
}
