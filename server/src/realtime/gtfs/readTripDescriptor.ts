import type { transit_realtime } from 'gtfs-realtime-bindings';
import { parseGtfsDate } from '../../timetable/gtfsTime';
import type { TripDescriptor } from '../feedContent';

/** Converts an id of the operator's feed to a public id. */
export type IdMapper = (feedId: string) => string;

/** The bindings read an absent string as empty. */
export function findPublicId(feedId: string | null | undefined, toPublicId: IdMapper): string | undefined {
  return feedId ? toPublicId(feedId) : undefined;
}

export function readTripDescriptor(
  trip: transit_realtime.ITripDescriptor,
  toPublicId: IdMapper,
): TripDescriptor {
  return {
    tripId: toPublicId(trip.tripId ?? ''),
    serviceDate: parseGtfsDate(trip.startDate?.trim() ?? ''),
    startTime: trip.startTime ? trip.startTime.trim().padStart('HH:MM:SS'.length, '0') : undefined,
    routeId: findPublicId(trip.routeId, toPublicId),
  };
}
