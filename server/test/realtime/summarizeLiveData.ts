/** One-line forms of responses, so that a test compares with one expected string. */
import {
  formatClockTime,
  parseIsoTime,
  type DeparturesResponse,
  type StopTimeStatus,
  type TripResponse,
} from '@transit/core';
import { formatLocalId } from '../../dev/mockPortal/formats/feedIds';

function summarizeStatus(status: StopTimeStatus, delaySec: number | null): string {
  if (status !== 'live' || delaySec === null) return status;
  return delaySec < 0 ? String(delaySec) : `+${delaySec}`;
}

/** Returns each stop with its departure delay in seconds or its status: `A +300, B skipped`. */
export function summarizeStopTimes({ stopTimes }: TripResponse): string {
  return stopTimes
    .map(
      ({ stopId, status, departureDelaySec }) =>
        `${formatLocalId(stopId)} ${summarizeStatus(status, departureDelaySec)}`,
    )
    .join(', ');
}

/** Returns each trip with its scheduled time, and its delay in seconds or its status: `T1 10:00 +300`. */
export function summarizeDepartures({ departures }: DeparturesResponse): string {
  return departures
    .map(({ tripId, scheduledTime, status, delaySec }) =>
      [
        formatLocalId(tripId),
        formatClockTime(parseIsoTime(scheduledTime)),
        summarizeStatus(status, delaySec),
      ].join(' '),
    )
    .join(', ');
}
