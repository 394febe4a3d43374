import { parseIsoTime, type Stop, type StopTime, type TripResponse } from '@transit/core';
import { getStop } from '../../../api/references';
import type { RideLeg } from './ride';

export interface LegStop extends StopTime {
  stop: Stop;
  predictedArrivalSec: number;
  predictedDepartureSec: number;
  isDeparted: boolean;
}

export function isServed({ status }: StopTime): boolean {
  return status !== 'skipped';
}

export function getArrivalSec({ scheduledArrival, arrivalDelaySec }: StopTime): number {
  return parseIsoTime(scheduledArrival) + (arrivalDelaySec ?? 0);
}

export function getDepartureSec({ scheduledDeparture, departureDelaySec }: StopTime): number {
  return parseIsoTime(scheduledDeparture) + (departureDelaySec ?? 0);
}

function isUpcoming({ lastDepartedStopSequence }: TripResponse, { stopSequence }: StopTime): boolean {
  return lastDepartedStopSequence === null || stopSequence > lastDepartedStopSequence;
}

/** A vehicle that is overdue at its next stop is taken to be as much later at every stop after it. */
function getOverdueSec(response: TripResponse): number {
  const nextStopTime = response.stopTimes.filter(isServed).find((stopTime) => isUpcoming(response, stopTime));
  return nextStopTime ? Math.max(0, parseIsoTime(response.serverTime) - getDepartureSec(nextStopTime)) : 0;
}

/**
 * Lists every stop of the leg's trip. Progress is that of the response, continued on its predicted times
 * from its `serverTime` to `atSec`.
 */
export function listLegStops({ response, respondedAtSec }: RideLeg, atSec = respondedAtSec): LegStop[] {
  const overdueSec = getOverdueSec(response);
  // Times would otherwise decrease where a delay ends at a stop without data.
  let earliestSec = -Infinity;

  return response.stopTimes.map((stopTime) => {
    const isAhead = isUpcoming(response, stopTime);
    const offsetSec = isAhead ? overdueSec : 0;
    const predictedArrivalSec = Math.max(earliestSec, getArrivalSec(stopTime) + offsetSec);
    const predictedDepartureSec = Math.max(predictedArrivalSec, getDepartureSec(stopTime) + offsetSec);
    if (isServed(stopTime)) earliestSec = predictedDepartureSec;
    return {
      ...stopTime,
      stop: getStop(response, stopTime.stopId),
      predictedArrivalSec,
      predictedDepartureSec,
      isDeparted: !isAhead || (isServed(stopTime) && predictedDepartureSec < atSec),
    };
  });
}

function getLegStop(leg: RideLeg, stopSequence: number, atSec?: number): LegStop {
  const legStop = listLegStops(leg, atSec).find((candidate) => candidate.stopSequence === stopSequence);
  if (!legStop) throw new Error(`stopSequence ${stopSequence} is not in trip ${leg.response.trip.id}`);
  return legStop;
}

export function getBoardingStop(leg: RideLeg, atSec?: number): LegStop {
  return getLegStop(leg, leg.boardStopSequence, atSec);
}

export function getAlightingStop(leg: RideLeg, atSec?: number): LegStop {
  return getLegStop(leg, leg.alightStopSequence, atSec);
}

/** Returns the last served stop before the alighting stop. The API omits passing points. */
export function findPreviousStop(leg: RideLeg): LegStop | undefined {
  return listLegStops(leg)
    .filter((legStop) => isServed(legStop) && legStop.stopSequence < leg.alightStopSequence)
    .at(-1);
}

/** Returns the stops after `boardStopSequence` at which the rider can still alight. */
export function listAlightingOptions(leg: RideLeg): LegStop[] {
  return listLegStops(leg)
    .filter(isServed)
    .filter(
      ({ canAlight, isDeparted, stopSequence }) =>
        canAlight && !isDeparted && stopSequence > leg.boardStopSequence,
    );
}
