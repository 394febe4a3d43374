/** Belgian Mobility Company's portal, which publishes the feeds of all four operators. */
import type { IdMapper } from '../realtime/gtfs/readTripDescriptor';
import { formatPublicId } from '../timetable/publicId';

export const PORTAL_ORIGIN_WITH_KEY = 'https://api-management-opendata-production.azure-api.net';
export const PORTAL_ORIGIN_WITHOUT_KEY = 'https://api-management-discovery-production.azure-api.net';
export const PORTAL_KEY_HEADER = 'bmc-partner-key';

export const OPERATOR_IDS = ['nmbs', 'stib', 'delijn', 'tec'] as const;
export type OperatorId = (typeof OPERATOR_IDS)[number];

/** Operator id → its name in the portal's paths and id prefixes. */
export const PORTAL_SLUGS: Record<OperatorId, string> = {
  nmbs: 'nmbssncb',
  stib: 'stibmivb',
  delijn: 'delijn',
  tec: 'tec',
};

/** Stops, trips, routes, services, shapes and alerts. */
const ID_PREFIX_PATTERN = new RegExp(`^(gs|gt|gr|gc|gw|rs):(${Object.values(PORTAL_SLUGS).join('|')}):`);

/** `gs:nmbssncb:8892007_8` becomes `8892007_8`. An id without a prefix is unchanged. */
export function stripPortalPrefix(feedId: string): string {
  return feedId.replace(ID_PREFIX_PATTERN, '');
}

/** Returns a function that converts an id in one of the operator's live feeds to a public id. */
export function createIdMapper(operatorId: OperatorId): IdMapper {
  return (feedId) => formatPublicId(operatorId, stripPortalPrefix(feedId.trim()));
}

export function getPortalFeedPath(operatorId: OperatorId, resource: string): string {
  return `/api/gtfs/feed/${PORTAL_SLUGS[operatorId]}/${resource}`;
}
