import type { Itinerary } from '@transit/core';
import type { Journey } from '../../src/features/planner';
import { ITINERARIES } from '../fixtures/itineraries';
import { GENT_TO_LOUISE, LOCATION_TO_LEUVEN } from '../fixtures/journeys';
import {
  addDetourAlert,
  buildItineraryToLeuven,
  cancelLeg,
  PLANNER_ITINERARIES,
} from '../fixtures/plannerItineraries';
import type { Scenario } from './scenario';

function showItinerary(itinerary: Itinerary, journey: Journey = GENT_TO_LOUISE): Omit<Scenario, 'name'> {
  const params = { itineraryId: itinerary.id, journey };
  return {
    route: {
      name: 'Tabs',
      params: { screen: 'Plan', params: { screen: 'Itinerary', params, initial: false } },
    },
    data: { itineraries: [itinerary] },
  };
}

export const scenarios: Scenario[] = [
  { name: 'tight', ...showItinerary(ITINERARIES.tight) },
  { name: 'at-risk', ...showItinerary(ITINERARIES.atRisk) },
  { name: 'feasible', ...showItinerary(ITINERARIES.feasible) },
  {
    name: 'intermediate-stops',
    ...showItinerary(ITINERARIES.tight),
    runSteps: ({ user }) => user.pressElement('Eupen'),
  },
  { name: 'platform-change-and-alert', ...showItinerary(PLANNER_ITINERARIES.threeVehicles) },
  {
    name: 'new-alert',
    ...showItinerary(ITINERARIES.atRisk),
    async runSteps({ user, t, services: { backend, isInForeground } }) {
      await user.waitForElement(t('planner.detail.share'));
      backend.data.itineraries = [addDetourAlert(ITINERARIES.atRisk)];
      isInForeground.set(false);
      isInForeground.set(true);
      await user.waitForElement(t('planner.detail.newAlert'));
    },
  },
  { name: 'last-connection', ...showItinerary(buildItineraryToLeuven(24, true), LOCATION_TO_LEUVEN) },
  { name: 'staying-aboard', ...showItinerary(PLANNER_ITINERARIES.inSeatTransfer) },
  { name: 'cancelled', ...showItinerary(cancelLeg(ITINERARIES.tight, 0)) },
  {
    name: 'loading',
    ...showItinerary(ITINERARIES.tight),
    setUpServices: ({ backend }) => backend.setFailure('noResponse', 'itinerary'),
  },
  {
    name: 'offline-with-cache',
    ...showItinerary(ITINERARIES.tight),
    async runSteps({ user, services }) {
      await user.waitForElement('Eupen');
      services.connectivity.isOnline.set(false);
    },
  },
  { name: 'abroad', ...showItinerary(ITINERARIES.tight), deviceUtcOffsetSec: 0 },
  { name: 'needs-connection', ...showItinerary(ITINERARIES.tight), isOnline: false },
];
