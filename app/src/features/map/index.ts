export { getItineraryFocus } from './paths/itineraryFeatures';
export { ItineraryOverlay } from './paths/ItineraryOverlay';
export { TransitMap } from './TransitMap';
