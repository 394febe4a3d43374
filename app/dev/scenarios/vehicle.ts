import { getFixtureTime } from '../fixtures/fixtureTime';
import { STOPS } from '../fixtures/stops';
import { THROUGH_TRAIN_TRIPS } from '../fixtures/throughTrain';
import { skipStops } from '../fixtures/tripChanges';
import { TRIPS } from '../fixtures/trips';
import type { Scenario } from './scenario';
import { disconnectAfterLoad, failRefreshAfterLoad } from './support/connectionSteps';
import { getMapRoute, getVehicleRoute } from './support/routes';

const route = getVehicleRoute(TRIPS.tram92);

export const scenarios: Scenario[] = [
  { name: 'calculated', route },
  { name: 'reported', route: getVehicleRoute(TRIPS.gentTramT1) },
  {
    name: 'from-a-stop',
    route: getMapRoute({ type: 'stop', stopId: STOPS.central.id, filter: { type: 'mode', mode: 'rail' } }),
    runSteps: ({ user }) => user.pressElement('Oostende'),
  },
  {
    name: 'several-stops-away',
    route: getMapRoute({ type: 'stop', stopId: STOPS.faider.id }),
    runSteps: ({ user }) => user.pressElement(/Fort-Jaco.*17:46/),
  },
  { name: 'no-position', route, data: { vehicles: [] } },
  { name: 'not-started', route: getVehicleRoute(TRIPS.trainToLiege) },
  { name: 'through-train', route: getVehicleRoute(TRIPS.trainToEupen), data: { trips: THROUGH_TRAIN_TRIPS } },
  { name: 'stops-skipped', route, data: { trips: [skipStops(TRIPS.tram92, [4, 5])] } },
  { name: 'cancelled', route: getVehicleRoute(TRIPS.trainToNivelles) },
  {
    name: 'finished',
    route,
    startTime: getFixtureTime('17:55'),
    data: { vehicles: [], trips: [{ ...TRIPS.tram92, lastDepartedStopSequence: 8 }] },
  },
  {
    name: 'earlier-stops',
    route,
    runSteps: ({ user, t }) => user.pressElement(t('vehicles.earlierStops', { count: 2 })),
  },
  { name: 'no-longer-listed', route, data: { trips: [] } },
  { name: 'loading', route, setUpServices: ({ backend }) => backend.setFailure('noResponse', 'trip') },
  {
    name: 'reconnecting',
    route,
    runSteps: (context) => failRefreshAfterLoad(context, 'Poelaert'),
  },
  {
    name: 'unavailable',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'trip', 'vehicles'),
    runSteps: ({ user, t }) => user.waitForElement(t('general.tryAgain')),
  },
  {
    name: 'offline',
    route,
    runSteps: (context) => disconnectAfterLoad(context, 'Poelaert'),
  },
  { name: 'offline-without-cache', route, isOnline: false },
  {
    name: 'operator-down',
    route: getVehicleRoute(TRIPS.bus38),
    data: { unavailableOperatorIds: ['stib'], vehicles: [] },
  },
];
