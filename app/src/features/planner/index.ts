export type { Journey, JourneyForm } from './form/journeyForm';
export { useLiveItinerary } from './itinerary/useLiveItinerary';
export { ItineraryView } from './ItineraryView';
export { PlannerView } from './PlannerView';
export { ItinerarySummary } from './summary/ItinerarySummary';
