import { parseIsoTime, type Itinerary, type PlanResponse } from '@transit/core';
import { useItinerary } from '../../../api/hooks/useItinerary';
import type { ItineraryData } from './itineraryData';

/** Refreshes one itinerary of `plan` while it is visible, and returns its newest version. */
export function useLiveItinerary(
  plan: PlanResponse,
  itinerary: Itinerary,
  isVisible: boolean,
): ItineraryData {
  const { data } = useItinerary(itinerary.id, { isEnabled: isVisible });
  const isNewerThanPlan =
    data !== undefined && parseIsoTime(data.serverTime) >= parseIsoTime(plan.serverTime);
  const { routes, stops, alerts } = isNewerThanPlan ? data : plan;
  return { itinerary: isNewerThanPlan ? data.itinerary : itinerary, routes, stops, alerts };
}
