import type { TripIndex } from '../../timetable/indexes';
import { formatRunId } from '../../timetable/publicId';
import type { Timetable } from '../../timetable/timetable';
import type { TripInstance } from '../../timetable/tripTable';
import type { TripDescriptor } from '../feedContent';
import { findTripInstance } from '../liveTrips/findTripInstance';
import { findTripByStartTime } from './findTripByStartTime';

/** With a `tripId`, `startTime` only selects a run of `frequencies.txt`: feeds have had it 12 hours off. */
export function matchTripIndex(timetable: Timetable, descriptor: TripDescriptor): TripIndex | undefined {
  const { trips } = timetable;
  const { tripId, startTime } = descriptor;
  if (tripId === undefined) return findTripByStartTime(timetable, descriptor);
  return (
    trips.findIndex(tripId) ??
    (startTime === undefined ? undefined : trips.findIndex(formatRunId(tripId, startTime)))
  );
}

export function matchTripInstance(
  timetable: Timetable,
  descriptor: TripDescriptor,
  feedTimestampSec: number,
): TripInstance | undefined {
  const tripIndex = matchTripIndex(timetable, descriptor);
  if (tripIndex === undefined) return undefined;
  return findTripInstance(timetable, tripIndex, descriptor.serviceDate, feedTimestampSec);
}
