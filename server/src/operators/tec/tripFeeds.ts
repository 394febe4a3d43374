import { createGtfsTripFeed, createPortalEndpoint } from '../gtfsTripFeed';

export const TEC_TRIP_FEED = createGtfsTripFeed('tec', createPortalEndpoint('tec', 'tripUpdates'));

export const TEC_POSITION_FEED = createGtfsTripFeed('tec', createPortalEndpoint('tec', 'vehiclePositions'));
