import { findCountdownMin, getTimeDisplay, type TimeDisplay } from '../../../ui/transit/timeDisplay';
import type { LegStop } from '../model/legStops';
import { isBeforeBoarding, type RideDisplay } from './rideDisplay';

/** Minutes below an hour, else the instant to show as a clock time. */
export type RideCountdown = { remainingMin: number } | { timeSec: number };

/** What the rider waits for: the departure until boarding, then the arrival. */
interface RideTarget {
  legStop: LegStop;
  time: TimeDisplay;
  /** null after arrival, and for a stop that is not served. */
  countdown: RideCountdown | null;
}

export function getArrivalDisplay({ scheduledArrival, arrivalDelaySec, status }: LegStop): TimeDisplay {
  return getTimeDisplay(scheduledArrival, arrivalDelaySec, status);
}

export function getDepartureDisplay({ scheduledDeparture, departureDelaySec, status }: LegStop): TimeDisplay {
  return getTimeDisplay(scheduledDeparture, departureDelaySec, status);
}

export function getRideTarget(display: RideDisplay): RideTarget {
  const isDeparture = isBeforeBoarding(display);
  const legStop = isDeparture ? display.boardingStop : display.alightingStop;
  const time = isDeparture ? getDepartureDisplay(legStop) : getArrivalDisplay(legStop);
  if (time.state === 'cancelled' || display.phase === 'arrived') return { legStop, time, countdown: null };

  // A vehicle can report that it is behind its timetable without having live times.
  const predictedSec = isDeparture ? legStop.predictedDepartureSec : legStop.predictedArrivalSec;
  const timeSec = time.state === 'scheduled' ? predictedSec : time.liveSec;
  const remainingMin = findCountdownMin(timeSec, display.nowSec);
  return { legStop, time, countdown: remainingMin === undefined ? { timeSec } : { remainingMin } };
}
