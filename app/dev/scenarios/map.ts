import { getFixtureTime } from '../fixtures/fixtureTime';
import type { Scenario } from './scenario';
import { disconnectAfterLoad, failNextRefresh, failRefreshAfterLoad } from './support/connectionSteps';
import { getMapRoute } from './support/routes';

const NEARBY_HEADSIGN = 'Oostende';

export const scenarios: Scenario[] = [
  { name: 'location-not-asked' },
  { name: 'nearby', locationPermission: 'granted' },
  { name: 'location-refused', locationPermission: 'denied' },
  { name: 'location-blocked', locationPermission: 'blocked' },
  {
    name: 'location-approximate',
    locationPermission: 'granted',
    setUpServices: ({ location }) => location.position.set({ lat: 50.84, lon: 4.36, accuracyMeters: 1000 }),
  },
  {
    name: 'outside-belgium',
    locationPermission: 'granted',
    setUpServices: ({ location }) => location.position.set({ lat: 48.881, lon: 2.355, accuracyMeters: 12 }),
  },
  {
    name: 'style-failed',
    locationPermission: 'granted',
    setUpServices: (services) => {
      // The preview's own server has no map style.
      services.apiBaseUrl = window.location.origin;
    },
  },
  { name: 'nothing-running', startTime: getFixtureTime('27:10'), data: { vehicles: [] } },
  {
    name: 'no-stops-nearby',
    locationPermission: 'granted',
    setUpServices: ({ location }) => location.position.set({ lat: 50.09, lon: 5.41, accuracyMeters: 12 }),
  },
  {
    name: 'dimming-off',
    locationPermission: 'granted',
    seedStorage: ({ settings }) => settings.updateValues({ dimEstimated: false }),
  },
  {
    name: 'address',
    route: getMapRoute({
      type: 'address',
      address: {
        type: 'address',
        name: 'Rue de la Régence 30',
        municipality: 'Bruxelles',
        lat: 50.8393,
        lon: 4.3556,
      },
    }),
  },
  {
    name: 'loading',
    locationPermission: 'granted',
    setUpServices: ({ backend }) => backend.setFailure('noResponse', 'departures', 'vehicles'),
  },
  {
    name: 'reconnecting',
    locationPermission: 'granted',
    runSteps: (context) => failRefreshAfterLoad(context, NEARBY_HEADSIGN),
  },
  {
    name: 'unavailable',
    locationPermission: 'granted',
    async runSteps({ user, services, t }) {
      await user.waitForElement(NEARBY_HEADSIGN);
      failNextRefresh(services);
      await user.waitForElement(t('general.liveData.unavailable'));
    },
  },
  {
    name: 'offline',
    locationPermission: 'granted',
    runSteps: (context) => disconnectAfterLoad(context, NEARBY_HEADSIGN),
  },
  { name: 'offline-without-cache', locationPermission: 'granted', isOnline: false },
  { name: 'operator-down', data: { unavailableOperatorIds: ['nmbs'], vehicles: [] } },
];
