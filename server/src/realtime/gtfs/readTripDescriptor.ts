import type { transit_realtime } from 'gtfs-realtime-bindings';
import { parseGtfsDate } from '../../timetable/gtfsTime';
import type { TripDescriptor } from '../feedContent';
import { findNumber } from './feedMessage';

/** Converts an id of the operator's feed to a public id. */
export type IdMapper = (feedId: string) => string;

/** The bindings read an absent string as empty. */
export function findPublicId(feedId: string | null | undefined, getPublicId: IdMapper): string | undefined {
  return feedId ? getPublicId(feedId) : undefined;
}

/** Pads the hours to two digits. */
export function readStartTime(startTime: string): string {
  return startTime.trim().padStart('HH:MM:SS'.length, '0');
}

/** `modified_trip` selects the timetable's trip that was modified. */
export function readTripDescriptor(
  descriptor: transit_realtime.ITripDescriptor,
  getPublicId: IdMapper,
): TripDescriptor {
  const { modifiedTrip } = descriptor;
  const { startDate, startTime } = modifiedTrip ?? descriptor;
  return {
    tripId: findPublicId(modifiedTrip?.affectedTripId ?? descriptor.tripId, getPublicId),
    serviceDate: parseGtfsDate(startDate?.trim() ?? ''),
    startTime: startTime ? readStartTime(startTime) : undefined,
    routeId: findPublicId(descriptor.routeId, getPublicId),
    directionId: findNumber(descriptor, 'directionId'),
  };
}
