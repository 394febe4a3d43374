/** These functions modify the stop times that they receive. */
import { isServed, type LiveStopTime } from '../liveTrips/liveTrip';
import { setLiveTimes } from './delays';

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

function raiseDecreasingTimes(stopTimes: readonly LiveStopTime[]): void {
  let previousSec = -Infinity;
  for (const stopTime of stopTimes) {
    stopTime.arrivalSec = Math.max(stopTime.arrivalSec, previousSec);
    stopTime.departureSec = Math.max(stopTime.departureSec, stopTime.arrivalSec);
    if (stopTime.status === 'live') setLiveTimes(stopTime, stopTime.arrivalSec, stopTime.departureSec);
    previousSec = stopTime.departureSec;
  }
}

/** Makes times non-decreasing. A stop without live data never changes a live time, and keeps its null delay. */
export function clampTimes(stopTimes: readonly LiveStopTime[]): void {
  const servedStopTimes = stopTimes.filter(isServed);
  shiftScheduledTimesBetweenLiveTimes(servedStopTimes);
  lowerScheduledTimesToNextLiveTime(servedStopTimes);
  raiseDecreasingTimes(servedStopTimes);
}
