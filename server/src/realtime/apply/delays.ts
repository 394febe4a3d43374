/** Turns a trip's stop time updates into live times. These functions modify the stop times that they receive. */
import { HOUR_SEC } from '@transit/core';
import type { StopTimeEvent, StopTimeUpdate } from '../feedContent';
import type { LiveStopTime } from '../liveTrips/liveTrip';

/** A delay beyond these limits comes from a wrong date or clock at the producer. */
const MIN_DELAY_SEC = -HOUR_SEC;
export const MAX_DELAY_SEC = 8 * HOUR_SEC;

export function findPlausibleDelaySec(delaySec: number | undefined): number | undefined {
  return delaySec !== undefined && delaySec > MIN_DELAY_SEC && delaySec <= MAX_DELAY_SEC
    ? delaySec
    : undefined;
}

export function findEventDelaySec(
  event: StopTimeEvent | undefined,
  scheduledSec: number,
): number | undefined {
  return findPlausibleDelaySec(event?.timeSec === undefined ? event?.delaySec : event.timeSec - scheduledSec);
}

export function setLiveTimes(stopTime: LiveStopTime, arrivalSec: number, departureSec: number): void {
  stopTime.status = 'live';
  stopTime.arrivalSec = arrivalSec;
  stopTime.departureSec = departureSec;
  stopTime.arrivalDelaySec = arrivalSec - stopTime.scheduledArrivalSec;
  stopTime.departureDelaySec = departureSec - stopTime.scheduledDepartureSec;
}

/** Returns the delay that propagates to the next stop. */
function applyStopTimeUpdate(
  stopTime: LiveStopTime,
  update: StopTimeUpdate | undefined,
  propagatedDelaySec: number | undefined,
): number | undefined {
  if (update?.relationship === 'noData') return undefined;
  if (update?.relationship === 'skipped') stopTime.status = 'skipped';
  if (stopTime.status === 'skipped') return propagatedDelaySec;

  const { scheduledArrivalSec, scheduledDepartureSec } = stopTime;
  const arrivalDelaySec = findEventDelaySec(update?.arrival, scheduledArrivalSec);
  const departureDelaySec =
    findEventDelaySec(update?.departure, scheduledDepartureSec) ?? arrivalDelaySec ?? propagatedDelaySec;
  if (departureDelaySec === undefined) return undefined;

  const departureSec = scheduledDepartureSec + departureDelaySec;
  const arrivalSec =
    arrivalDelaySec === undefined
      ? Math.min(scheduledArrivalSec + (propagatedDelaySec ?? departureDelaySec), departureSec)
      : scheduledArrivalSec + arrivalDelaySec;
  setLiveTimes(stopTime, arrivalSec, departureSec);
  return departureDelaySec;
}

/** `updates` is parallel to `stopTimes`. `tripDelaySec` applies until the first update. */
export function propagateDelays(
  stopTimes: readonly LiveStopTime[],
  updates: readonly (StopTimeUpdate | undefined)[],
  tripDelaySec: number | undefined,
): void {
  let delaySec = findPlausibleDelaySec(tripDelaySec);
  for (let position = 0; position < stopTimes.length; position++) {
    delaySec = applyStopTimeUpdate(stopTimes[position], updates[position], delaySec);
  }
}
