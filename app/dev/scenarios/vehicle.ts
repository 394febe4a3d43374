import { STOPS } from '../fixtures/stops';
import { THROUGH_TRAIN_TRIPS } from '../fixtures/throughTrain';
import type { TripFixture } from '../fixtures/tripBuilders';
import { skipStops } from '../fixtures/tripChanges';
import { TRIPS } from '../fixtures/trips';
import { failNextRefresh, getMapRoute } from './mapSetup';
import type { RootRoute, Scenario } from './scenario';

function getVehicleRoute({ trip }: TripFixture): RootRoute {
  return getMapRoute({ type: 'vehicle', tripId: trip.id, serviceDate: trip.serviceDate });
}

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
    startTime: '2026-03-24T17:55:00+01:00',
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
    async runSteps({ user, services, t }) {
      await user.waitForElement('Poelaert');
      failNextRefresh(services);
      await user.waitForElement(t('general.liveData.reconnecting'));
    },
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
    async runSteps({ user, services }) {
      await user.waitForElement('Poelaert');
      services.connectivity.isOnline.set(false);
    },
  },
  { name: 'offline-without-cache', route, isOnline: false },
  {
    name: 'operator-down',
    route: getVehicleRoute(TRIPS.bus38),
    data: { unavailableOperatorIds: ['stib'], vehicles: [] },
  },
];
