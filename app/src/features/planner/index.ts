export { TransferNote } from './detail/TransferNote';
export type { Journey, JourneyForm } from './form/journeyForm';
export { getBoardingPlatform } from './itinerary/itineraryData';
export { useItineraryFormatters } from './itinerary/useItineraryFormatters';
export { useLiveItinerary } from './itinerary/useLiveItinerary';
export { ItineraryView } from './ItineraryView';
export { PlannerView } from './PlannerView';
export { ItinerarySummary } from './summary/ItinerarySummary';
