import { HOUR_SEC, MINUTE_SEC, type TransitMode } from '@transit/core';
import CheapRuler from 'cheap-ruler';
import type { SampleRoute } from './sampleNetwork';

export interface StopTimeOffsets {
  arrivalOffsetSec: number;
  departureOffsetSec: number;
}

const SPEED_MPS: Record<TransitMode, number> = { rail: 34, metro: 10, tram: 5, bus: 5 };
const TRAIN_ACCELERATION_SEC = 90;
const TRAIN_DWELL_SEC = 60;

const ruler = new CheapRuler(50.7, 'meters');

/** Returns the times of each stop in seconds after the trip's start, in whole minutes. */
export function getStopTimeOffsets({ mode, patternStops, segments }: SampleRoute): StopTimeOffsets[] {
  const offsets: StopTimeOffsets[] = [{ arrivalOffsetSec: 0, departureOffsetSec: 0 }];
  segments.forEach((segment, index) => {
    const isTrainStop = mode === 'rail' && !patternStops[index + 1].isPassingPoint;
    const runningSec =
      ruler.lineDistance(segment) / SPEED_MPS[mode] + (isTrainStop ? TRAIN_ACCELERATION_SEC : 0);
    const arrivalOffsetSec =
      offsets[index].departureOffsetSec + Math.ceil(runningSec / MINUTE_SEC) * MINUTE_SEC;
    offsets.push({
      arrivalOffsetSec,
      departureOffsetSec: arrivalOffsetSec + (isTrainStop ? TRAIN_DWELL_SEC : 0),
    });
  });
  return offsets;
}

/** `routeNumber` staggers the routes, so that those with one headway do not leave together. */
export function getStartTimesSec({ headwayMin, isNightLine }: SampleRoute, routeNumber: number): number[] {
  const [firstHour, lastHour] = isNightLine ? [24, 27] : [5, 24.5];
  const firstStartSec = firstHour * HOUR_SEC + ((routeNumber * 11) % headwayMin) * MINUTE_SEC;
  const headwaySec = headwayMin * MINUTE_SEC;
  const tripCount = Math.ceil((lastHour * HOUR_SEC - firstStartSec) / headwaySec);
  return Array.from({ length: tripCount }, (_, index) => firstStartSec + index * headwaySec);
}
