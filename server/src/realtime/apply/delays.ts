/** Turns a trip's stop time updates into live times. These functions modify the stop times that they receive. */
import { HOUR_SEC } from '@transit/core';
import type { StopTimeEvent, StopTimeUpdate } from '../feedContent';
import { isServed, type LiveStopTime } from '../liveTrips/liveTrip';

/** A delay beyond these limits comes from a wrong date or clock at the producer. */
const MIN_DELAY_SEC = -HOUR_SEC;
const MAX_DELAY_SEC = 8 * HOUR_SEC;

export function findPlausibleDelaySec(delaySec: number | undefined): number | undefined {
  return delaySec !== undefined && delaySec > MIN_DELAY_SEC && delaySec <= MAX_DELAY_SEC
    ? delaySec
    : undefined;
}

function findEventDelaySec(event: StopTimeEvent | undefined, scheduledSec: number): number | undefined {
  return findPlausibleDelaySec(event?.timeSec === undefined ? event?.delaySec : event.timeSec - scheduledSec);
}

function setLiveTimes(stopTime: LiveStopTime, arrivalSec: number, departureSec: number): void {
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
  if (update?.relationship === 'skipped') {
    stopTime.status = 'skipped';
    return propagatedDelaySec;
  }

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

/** `stopTimes` and `updates` are both indexed by StopPosition. `tripDelaySec` applies until the first update. */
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

/**
 * De Lijn and NMBS send NO_DATA for most stops between two predictions. With their scheduled times, a late vehicle
 * would pass all those stops at the instant it leaves the last predicted one.
 */
function shiftScheduledTimesBetweenLiveTimes(stopTimes: readonly LiveStopTime[]): void {
  let previousLiveIndex = 0;
  stopTimes.forEach(({ arrivalDelaySec }, liveIndex) => {
    if (arrivalDelaySec === null) return;
    const shiftSec = Math.max(
      0,
      Math.min(stopTimes[previousLiveIndex].departureDelaySec ?? 0, arrivalDelaySec),
    );
    for (let index = previousLiveIndex + 1; index < liveIndex; index++) {
      stopTimes[index].arrivalSec += shiftSec;
      stopTimes[index].departureSec += shiftSec;
    }
    previousLiveIndex = liveIndex;
  });
}

function raiseDecreasingTimes(stopTimes: readonly LiveStopTime[]): void {
  let previousSec = -Infinity;
  for (const stopTime of stopTimes) {
    stopTime.arrivalSec = Math.max(stopTime.arrivalSec, previousSec);
    stopTime.departureSec = Math.max(stopTime.departureSec, stopTime.arrivalSec);
    if (stopTime.status === 'live') setLiveTimes(stopTime, stopTime.arrivalSec, stopTime.departureSec);
    previousSec = stopTime.departureSec;
  }
}

function lowerScheduledTimesToNextLiveTime(stopTimes: readonly LiveStopTime[]): void {
  let nextLiveSec = Infinity;
  for (const stopTime of stopTimes.toReversed()) {
    if (stopTime.status === 'live') {
      nextLiveSec = stopTime.arrivalSec;
    } else {
      stopTime.arrivalSec = Math.min(stopTime.arrivalSec, nextLiveSec);
      stopTime.departureSec = Math.min(stopTime.departureSec, nextLiveSec);
    }
  }
}

/** Makes times non-decreasing. A stop without live data never changes a live time, and keeps its null delay. */
export function clampTimes(stopTimes: readonly LiveStopTime[]): void {
  const servedStopTimes = stopTimes.filter(isServed);
  shiftScheduledTimesBetweenLiveTimes(servedStopTimes);
  lowerScheduledTimesToNextLiveTime(servedStopTimes);
  raiseDecreasingTimes(servedStopTimes);
}
