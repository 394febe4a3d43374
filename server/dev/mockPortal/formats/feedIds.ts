import type { transit_realtime } from 'gtfs-realtime-bindings';
import { PORTAL_SLUGS } from '../../../src/operators/portal';
import { formatGtfsTime } from '../../../src/timetable/gtfsTime';
import { getOperatorId } from '../../../src/timetable/publicId';
import type { Timetable } from '../../../src/timetable/timetable';
import type { TripInstance } from '../../../src/timetable/tripTable';
import { formatGtfsDate } from '../../gtfsValues';

const PORTAL_PREFIXES = { stop: 'gs', trip: 'gt', route: 'gr' };
const SLUGS_BY_OPERATOR_ID: Record<string, string> = PORTAL_SLUGS;

export type FeedIdFormatter = (publicId: string, kind: keyof typeof PORTAL_PREFIXES) => string;

/** Returns an id as the operator's own feeds write it. */
export function formatLocalId(publicId: string): string {
  return publicId.slice(getOperatorId(publicId).length + 1);
}

export const formatPortalId: FeedIdFormatter = (publicId, kind) =>
  `${PORTAL_PREFIXES[kind]}:${SLUGS_BY_OPERATOR_ID[getOperatorId(publicId)]}:${formatLocalId(publicId)}`;

/** `startTimeErrorSec` falsifies `start_time`, except where it identifies a run from `frequencies.txt`. */
export function buildTripDescriptor(
  { trips, patterns }: Timetable,
  { tripIndex, serviceDay }: TripInstance,
  formatId: FeedIdFormatter,
  startTimeErrorSec: number = 0,
): transit_realtime.ITripDescriptor {
  const [tripId, runStartTime] = trips.getId(tripIndex).split(/@(?=\d+:\d\d:\d\d$)/);
  return {
    tripId: formatId(tripId, 'trip'),
    routeId: formatId(patterns.getRoute(trips.getPatternIndex(tripIndex)).id, 'route'),
    startDate: formatGtfsDate(serviceDay.serviceDate),
    startTime: runStartTime ?? formatGtfsTime(trips.getDepartureTimeSec(tripIndex, 0) + startTimeErrorSec),
  };
}
