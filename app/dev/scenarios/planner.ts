import { parseBelgianTime, type EmptyReason } from '@transit/core';
import { buildAlert } from '../fixtures/alerts';
import { getFixtureTime } from '../fixtures/fixtureTime';
import { ITINERARIES } from '../fixtures/itineraries';
import { cancelLeg } from '../fixtures/itineraryChanges';
import { buildItineraryToLeuven, PLANNER_ITINERARIES } from '../fixtures/plannerItineraries';
import { buildJourney, GENT_TO_LOUISE, LOCATION_TO_LEUVEN } from '../fixtures/journeys';
import { saveSearchSuggestions } from '../fixtures/savedData';
import { STOPS } from '../fixtures/stops';
import type { Scenario } from './scenario';
import { disconnectAfterLoad } from './support/connectionSteps';
import { getPlannerRoute } from './support/routes';

function buildEmptyPlan(emptyReason: EmptyReason): Scenario['data'] {
  return { itineraries: [], emptyReason };
}

const route = getPlannerRoute(GENT_TO_LOUISE);
const lastConnectionsRoute = getPlannerRoute({ ...LOCATION_TO_LEUVEN, time: { type: 'lastConnections' } });
const firstMorningItinerary = buildItineraryToLeuven(29);
const strike = buildAlert({
  isOperatorWide: true,
  operatorIds: ['nmbs'],
  header: {
    en: 'Strike: half of the trains run',
    nl: 'Staking: de helft van de treinen rijdt',
    fr: 'Grève\u00A0: un train sur deux circule',
  },
});

export const scenarios: Scenario[] = [
  { name: 'results', route },
  {
    name: 'last-connections',
    route: lastConnectionsRoute,
    startTime: getFixtureTime('21:48'),
    data: {
      itineraries: [buildItineraryToLeuven(22), buildItineraryToLeuven(23), buildItineraryToLeuven(24, true)],
      firstMorningItinerary,
    },
  },
  {
    name: 'cancelled-and-alerts',
    route,
    data: {
      itineraries: [PLANNER_ITINERARIES.threeVehicles, cancelLeg(ITINERARIES.feasible, 0), ITINERARIES.tight],
      alerts: [strike],
    },
  },
  { name: 'empty-form', route: getPlannerRoute() },
  {
    name: 'suggestions',
    route: getPlannerRoute(),
    seedStorage(storage) {
      saveSearchSuggestions(storage);
      storage.savedRoutes.addItem({ label: 'To the office', ...GENT_TO_LOUISE });
    },
  },
  { name: 'time-picker', route, runSteps: ({ user, t }) => user.pressElement(t('planner.form.leaveNow')) },
  {
    name: 'options',
    route,
    async runSteps({ user, t }) {
      await user.pressElement(t('planner.options.title'));
      await user.pressElement(t('general.modes.bus'));
    },
  },
  { name: 'save-route', route, runSteps: ({ user, t }) => user.pressElement(t('planner.savedRoute.save')) },
  {
    name: 'walking-is-quicker',
    route: getPlannerRoute(buildJourney(null, STOPS.deBrouckere)),
    data: { itineraries: [PLANNER_ITINERARIES.walkOnly] },
  },
  {
    name: 'nothing-more-tonight',
    route: lastConnectionsRoute,
    startTime: getFixtureTime('24:40'),
    data: { ...buildEmptyPlan('no_connection_tonight'), firstMorningItinerary },
  },
  {
    name: 'morning-results-at-night',
    route: getPlannerRoute(LOCATION_TO_LEUVEN),
    startTime: getFixtureTime('25:00'),
    data: { itineraries: [firstMorningItinerary, buildItineraryToLeuven(30)] },
  },
  { name: 'same-origin-and-destination', route: getPlannerRoute(buildJourney(STOPS.namur, STOPS.namur)) },
  { name: 'no-route', route, data: buildEmptyPlan('no_route') },
  { name: 'no-route-in-a-strike', route, data: { ...buildEmptyPlan('no_route'), alerts: [strike] } },
  {
    name: 'beyond-the-timetable',
    route: getPlannerRoute({
      ...GENT_TO_LOUISE,
      time: { type: 'arriveBy', timeSec: parseBelgianTime('2026-05-20', '09:00') },
    }),
    data: buildEmptyPlan('outside_timetable'),
  },
  { name: 'location-refused', route: getPlannerRoute(LOCATION_TO_LEUVEN), locationPermission: 'blocked' },
  { name: 'needs-connection', route: getPlannerRoute(buildJourney(null, STOPS.namur)), isOnline: false },
  { name: 'loading', route, setUpServices: ({ backend }) => backend.setFailure('noResponse', 'plan') },
  {
    name: 'reconnecting',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'itinerary'),
  },
  {
    name: 'live-data-unavailable',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'plan'),
    runSteps: ({ user, t }) => user.waitForElement(t('planner.states.unavailable.title')),
  },
  {
    name: 'offline-with-results',
    route,
    runSteps: (context) => disconnectAfterLoad(context, context.t('planner.results.earlier')),
  },
  { name: 'operator-down-abroad', route, data: { unavailableOperatorIds: ['stib'] }, deviceUtcOffsetSec: 0 },
];
