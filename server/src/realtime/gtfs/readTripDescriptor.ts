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

export function readTripDescriptor(
  trip: transit_realtime.ITripDescriptor,
  getPublicId: IdMapper,
): TripDescriptor {
  return {
    tripId: findPublicId(trip.tripId, getPublicId),
    serviceDate: parseGtfsDate(trip.startDate?.trim() ?? ''),
    startTime: trip.startTime ? trip.startTime.trim().padStart('HH:MM:SS'.length, '0') : undefined,
    routeId: findPublicId(trip.routeId, getPublicId),
    directionId: findNumber(trip, 'directionId'),
  };
}
