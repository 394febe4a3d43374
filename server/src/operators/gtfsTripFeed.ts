import type { FeedKind } from '@transit/core';
import { decodeTripFeed } from '../realtime/gtfs/decodeTripFeed';
import type { FeedEndpoint, LiveFeed } from '../realtime/liveFeed';
import { createIdMapper, getPortalFeedPath, type OperatorId } from './portal';

/** A position is out of date sooner than a delay, so positions get twice the share of the quota. */
const PORTAL_RESOURCES = {
  tripUpdates: { resource: 'rt/trip-update?format=protobuf', preferredIntervalSec: 60 },
  vehiclePositions: { resource: 'rt/vehicle-position?format=protobuf', preferredIntervalSec: 30 },
};

export function createPortalEndpoint(
  operatorId: OperatorId,
  kind: Exclude<FeedKind, 'alerts'>,
): FeedEndpoint {
  const { resource, preferredIntervalSec } = PORTAL_RESOURCES[kind];
  return {
    id: `${operatorId}.${kind}`,
    path: getPortalFeedPath(operatorId, resource),
    kinds: [kind],
    preferredIntervalSec,
  };
}

/** A GTFS Realtime feed of trip updates, vehicle positions or both. */
export function createGtfsTripFeed(operatorId: OperatorId, endpoint: FeedEndpoint): LiveFeed {
  return {
    id: endpoint.id,
    operatorId,
    endpoints: [endpoint],
    decodeBodies: (input) => {
      const content = decodeTripFeed(input, createIdMapper(operatorId));
      if (endpoint.kinds.includes('tripUpdates')) return { content };
      // A position feed can repeat the modifications of its vehicles, which would list those trips twice.
      return { content: { ...content, tripModifications: [] } };
    },
  };
}
