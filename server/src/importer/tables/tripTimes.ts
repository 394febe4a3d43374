import { getDistanceMeters, type Coordinate } from '@transit/core';
import { formatGtfsTime } from '../../timetable/gtfsTime';
import { NO_TRAVELED_DISTANCE } from '../gtfs/gtfsFeed';
import { BLANK_TIME_SEC, type StopTimeRow } from './stopTimeStore';

interface StopTimeFault {
  lineNumber: number;
  cause: string;
}

/** Returns the first row that contradicts the other rows of its trip. */
export function findStopTimeFault(stopTimes: readonly StopTimeRow[]): StopTimeFault | undefined {
  let previousDepartureSec = 0;
  for (let position = 0; position < stopTimes.length; position++) {
    const { lineNumber, stopSequence, arrivalSec, departureSec } = stopTimes[position];
    if (position > 0 && stopSequence === stopTimes[position - 1].stopSequence) {
      return { lineNumber, cause: `stop_sequence ${stopSequence} occurs twice in the trip` };
    }
    if (arrivalSec === BLANK_TIME_SEC) {
      if (position > 0 && position < stopTimes.length - 1) continue;
      return { lineNumber, cause: 'arrival_time and departure_time are empty at the first or last stop' };
    }
    if (arrivalSec < previousDepartureSec) {
      return {
        lineNumber,
        cause: `arrival_time ${formatGtfsTime(arrivalSec)} is before the previous departure_time`,
      };
    }
    if (departureSec < arrivalSec) {
      return { lineNumber, cause: `departure_time ${formatGtfsTime(departureSec)} is before arrival_time` };
    }
    previousDepartureSec = departureSec;
  }
  return undefined;
}

function hasIncreasingDistances(stopTimes: readonly StopTimeRow[]): boolean {
  return stopTimes.every(
    ({ traveledDistance }, position) =>
      traveledDistance > (stopTimes[position - 1]?.traveledDistance ?? NO_TRAVELED_DISTANCE),
  );
}

/** Returns each stop's distance from the first, by `shape_dist_traveled` or else along straight lines. */
function measureDistances(stopTimes: readonly StopTimeRow[], stops: readonly Coordinate[]): number[] {
  if (hasIncreasingDistances(stopTimes))
    return stopTimes.map(({ traveledDistance }) => traveledDistance - stopTimes[0].traveledDistance);

  const coordinates = stopTimes.map(({ stopIndex }) => stops[stopIndex]);
  const distancesMeters = [0];
  for (let position = 1; position < stopTimes.length; position++) {
    distancesMeters.push(
      distancesMeters[position - 1] + getDistanceMeters(coordinates[position - 1], coordinates[position]),
    );
  }
  return distancesMeters;
}

/** Only the first and the last of `stopTimes` have times. */
function interpolateRange(stopTimes: readonly StopTimeRow[], stops: readonly Coordinate[]): void {
  const distances = measureDistances(stopTimes, stops);
  const lastPosition = stopTimes.length - 1;
  const startSec = stopTimes[0].departureSec;
  const secPerDistanceUnit = (stopTimes[lastPosition].arrivalSec - startSec) / (distances[lastPosition] || 1);
  for (let position = 1; position < lastPosition; position++) {
    const timeSec = startSec + Math.round(distances[position] * secPerDistanceUnit);
    stopTimes[position].arrivalSec = timeSec;
    stopTimes[position].departureSec = timeSec;
  }
}

/** Fills blank times in proportion to the distance between the stops. */
export function interpolateBlankTimes(stopTimes: readonly StopTimeRow[], stops: readonly Coordinate[]): void {
  let timedPosition = 0;
  for (let position = 1; position < stopTimes.length; position++) {
    if (stopTimes[position].arrivalSec === BLANK_TIME_SEC) continue;
    if (position > timedPosition + 1) interpolateRange(stopTimes.slice(timedPosition, position + 1), stops);
    timedPosition = position;
  }
}
