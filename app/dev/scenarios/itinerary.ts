import type { Itinerary } from '@transit/core';
import type { Journey } from '../../src/features/planner';
import { ITINERARIES } from '../fixtures/itineraries';
import { addDetourAlert, cancelLeg } from '../fixtures/itineraryChanges';
import { buildItineraryToLeuven, PLANNER_ITINERARIES } from '../fixtures/plannerItineraries';
import { GENT_TO_LOUISE, LOCATION_TO_LEUVEN } from '../fixtures/journeys';
import type { Scenario } from './scenario';
import { disconnectAfterLoad, triggerRefresh } from './support/connectionSteps';

function buildSetup(itinerary: Itinerary, journey: Journey = GENT_TO_LOUISE): Omit<Scenario, 'name'> {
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
  { name: 'tight', ...buildSetup(ITINERARIES.tight) },
  { name: 'at-risk', ...buildSetup(ITINERARIES.atRisk) },
  { name: 'feasible', ...buildSetup(ITINERARIES.feasible) },
  {
    name: 'intermediate-stops',
    ...buildSetup(ITINERARIES.tight),
    runSteps: ({ user }) => user.pressElement('Eupen'),
  },
  { name: 'platform-change-and-alert', ...buildSetup(PLANNER_ITINERARIES.threeVehicles) },
  {
    name: 'new-alert',
    ...buildSetup(ITINERARIES.atRisk),
    async runSteps({ user, t, services }) {
      await user.waitForElement(t('planner.detail.share'));
      services.backend.data.itineraries = [addDetourAlert(ITINERARIES.atRisk)];
      triggerRefresh(services);
      await user.waitForElement(t('planner.detail.newAlert'));
    },
  },
  { name: 'last-connection', ...buildSetup(buildItineraryToLeuven(24, true), LOCATION_TO_LEUVEN) },
  { name: 'staying-aboard', ...buildSetup(PLANNER_ITINERARIES.inSeatTransfer) },
  { name: 'cancelled', ...buildSetup(cancelLeg(ITINERARIES.tight, 0)) },
  {
    name: 'loading',
    ...buildSetup(ITINERARIES.tight),
    setUpServices: ({ backend }) => backend.setFailure('noResponse', 'itinerary'),
  },
  {
    name: 'offline-with-cache',
    ...buildSetup(ITINERARIES.tight),
    runSteps: (context) => disconnectAfterLoad(context, 'Eupen'),
  },
  { name: 'abroad', ...buildSetup(ITINERARIES.tight), deviceUtcOffsetSec: 0 },
  { name: 'needs-connection', ...buildSetup(ITINERARIES.tight), isOnline: false },
];
