import { createGtfsTripFeed, createPortalEndpoint } from '../gtfsTripFeed';

export const DELIJN_KEY_HEADER = 'Ocp-Apim-Subscription-Key';
export const DELIJN_DAILY_QUOTA = 864_000;

/** Mostly NO_DATA, and without positions. */
export const DELIJN_PORTAL_TRIP_FEED = createGtfsTripFeed(
  'delijn',
  createPortalEndpoint('delijn', 'tripUpdates'),
);

/** De Lijn's own API, the only source of its coordinates. */
export const DELIJN_OWN_TRIP_FEED = createGtfsTripFeed('delijn', {
  id: 'delijn.realtime',
  path: '/gtfs/v3/realtime?canceled=true&delay=true&position=true',
  kinds: ['tripUpdates', 'vehiclePositions'],
  preferredIntervalSec: 30,
});
