import { MINUTE_SEC, parseIsoTime } from './belgianTime';
import type { Departure } from './schemas/departure';

/** The time range that one departures response covers. */
export const DEPARTURE_WINDOW_SEC = 90 * MINUTE_SEC;

/** Returns the time that decides which window lists `departure`. */
export function getExpectedDepartureSec({ scheduledTime, delaySec, assumedDelaySec }: Departure): number {
  return parseIsoTime(scheduledTime) + (delaySec ?? assumedDelaySec ?? 0);
}
