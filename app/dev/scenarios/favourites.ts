import { getFixtureTime } from '../fixtures/fixtureTime';
import { ITINERARIES } from '../fixtures/itineraries';
import { LOCATION_TO_LEUVEN } from '../fixtures/journeys';
import { cancelLeg } from '../fixtures/plannerItineraries';
import { saveFavourites, saveMaxFavourites } from '../fixtures/savedData';
import { buildStop, STOPS } from '../fixtures/stops';
import { buildDeparture } from '../fixtures/tripBuilders';
import { failNextRefresh } from './mapSetup';
import type { RootRoute, Scenario, ScenarioContext } from './scenario';

const route: RootRoute = { name: 'Tabs', params: { screen: 'Favourites' } };
const savedList = { route, seedStorage: saveFavourites };

async function chooseMenuAction({ user, t }: ScenarioContext, action: 'rename' | 'delete'): Promise<void> {
  await user.press(t('favourites.actions.menu', { label: 'Pool' }));
  await user.waitFor(t('favourites.actions.rename'));
  await user.press(t(`favourites.actions.${action}`));
}

export const scenarios: Scenario[] = [
  { name: 'list', ...savedList },
  { name: 'empty', route },
  { name: 'one-stop', route, seedStorage: ({ favourites }) => favourites.add(STOPS.poelaert) },
  {
    name: 'swipe',
    ...savedList,
    play: ({ user, t }) => user.drag(t('favourites.actions.menu', { label: 'Pool' }), { x: -150, y: 0 }),
  },
  {
    name: 'menu',
    route,
    seedStorage: saveMaxFavourites,
    play: ({ user }) => user.press(/(for|voor|pour) (Bourse|Beurs)/),
  },
  {
    name: 'filter',
    ...savedList,
    async play({ user, t }) {
      await user.press(t('favourites.actions.menu', { label: 'Work' }));
      await user.press(t('favourites.stop.filter'));
      await user.press(t('general.modes.rail'));
    },
  },
  { name: 'rename', ...savedList, play: (context) => chooseMenuAction(context, 'rename') },
  {
    name: 'invalid-label',
    ...savedList,
    async play(context) {
      await chooseMenuAction(context, 'rename');
      await context.user.type(context.t('general.label.name'), ' on Saturday mornings, with the children');
    },
  },
  { name: 'undo', ...savedList, play: (context) => chooseMenuAction(context, 'delete') },
  {
    name: 'limit-reached',
    route,
    seedStorage: saveMaxFavourites,
    play: ({ user, t }) => user.press(t('favourites.actions.add')),
  },
  {
    name: 'nothing-to-show',
    route,
    startTime: getFixtureTime('23:58'),
    data: { departures: [buildDeparture({ scheduledTime: getFixtureTime('29:12') })] },
    seedStorage({ favourites, savedRoutes }) {
      favourites.add(STOPS.central, 'Work');
      favourites.add(buildStop({ id: 'tec:removed', localName: 'Spa Casino', lat: 50.492, lon: 5.864 }));
      savedRoutes.add({ ...LOCATION_TO_LEUVEN, label: 'Campus' });
    },
  },
  {
    name: 'strike',
    route,
    data: {
      departures: [
        buildDeparture({ tripId: 'nmbs:1', scheduledTime: getFixtureTime('17:40'), status: 'cancelled' }),
        buildDeparture({ tripId: 'nmbs:2', scheduledTime: getFixtureTime('17:55'), status: 'cancelled' }),
        buildDeparture({ tripId: 'nmbs:3', scheduledTime: getFixtureTime('18:25') }),
      ],
      itineraries: [cancelLeg(ITINERARIES.feasible, 0)],
    },
    seedStorage: saveFavourites,
  },
  { name: 'loading', ...savedList, setUpServices: ({ backend }) => backend.setFailure('noResponse') },
  {
    name: 'reconnecting',
    ...savedList,
    async play({ user, services, t }) {
      await user.waitFor(t('planner.transfer.feasible'));
      failNextRefresh(services);
      await user.waitFor(t('general.liveData.reconnecting'));
    },
  },
  {
    name: 'unavailable',
    ...savedList,
    setUpServices: ({ backend }) => backend.setFailure('serverError'),
    play: ({ user, t }) => user.waitFor(t('general.retry')),
  },
  {
    name: 'offline',
    ...savedList,
    async play({ user, services, t }) {
      await user.waitFor(t('planner.transfer.feasible'));
      services.connectivity.isOnline.set(false);
    },
  },
  { name: 'offline-without-cache', ...savedList, isOnline: false },
  {
    name: 'operator-down',
    route,
    data: { unavailableOperatorIds: ['nmbs'], departures: [buildDeparture({ delaySec: null })] },
    seedStorage: ({ favourites }) => favourites.add(STOPS.central, 'Work'),
  },
];
