import { getFixtureTime } from '../fixtures/fixtureTime';
import { ITINERARIES } from '../fixtures/itineraries';
import { cancelLeg } from '../fixtures/itineraryChanges';
import { LOCATION_TO_LEUVEN } from '../fixtures/journeys';
import { saveFavourites, saveMaxFavourites } from '../fixtures/savedData';
import { buildStop, STOPS } from '../fixtures/stops';
import { buildDeparture } from '../fixtures/tripBuilders';
import type { RootRoute, Scenario, ScenarioContext } from './scenario';
import { disconnectAfterLoad, failRefreshAfterLoad } from './support/connectionSteps';

const route: RootRoute = { name: 'Tabs', params: { screen: 'Favourites' } };
const savedList = { route, seedStorage: saveFavourites };

async function chooseMenuAction({ user, t }: ScenarioContext, action: 'rename' | 'delete'): Promise<void> {
  await user.pressElement(t('favourites.actions.menu', { label: 'Pool' }));
  await user.waitForElement(t('favourites.actions.rename'));
  await user.pressElement(t(`favourites.actions.${action}`));
}

export const scenarios: Scenario[] = [
  { name: 'list', ...savedList },
  { name: 'empty', route },
  { name: 'one-stop', route, seedStorage: ({ favourites }) => favourites.addItem(STOPS.poelaert) },
  {
    name: 'swipe',
    ...savedList,
    runSteps: ({ user, t }) =>
      user.dragElement(t('favourites.actions.menu', { label: 'Pool' }), { x: -150, y: 0 }),
  },
  {
    name: 'menu',
    route,
    seedStorage: saveMaxFavourites,
    runSteps: ({ user }) => user.pressElement(/(for|voor|pour) (Bourse|Beurs)/),
  },
  {
    name: 'filter',
    ...savedList,
    async runSteps({ user, t }) {
      await user.pressElement(t('favourites.actions.menu', { label: 'Work' }));
      await user.pressElement(t('favourites.stop.filter'));
      await user.pressElement(t('general.modes.rail'));
    },
  },
  { name: 'rename', ...savedList, runSteps: (context) => chooseMenuAction(context, 'rename') },
  {
    name: 'invalid-label',
    ...savedList,
    async runSteps(context) {
      await chooseMenuAction(context, 'rename');
      await context.user.typeText(
        context.t('general.label.name'),
        ' on Saturday mornings, with the children',
      );
    },
  },
  { name: 'undo', ...savedList, runSteps: (context) => chooseMenuAction(context, 'delete') },
  {
    name: 'limit-reached',
    route,
    seedStorage: saveMaxFavourites,
    runSteps: ({ user, t }) => user.pressElement(t('favourites.actions.add')),
  },
  {
    name: 'nothing-to-show',
    route,
    startTime: getFixtureTime('23:58'),
    data: { departures: [buildDeparture({ scheduledTime: getFixtureTime('29:12') })] },
    seedStorage({ favourites, savedRoutes }) {
      favourites.addItem(STOPS.central, 'Work');
      favourites.addItem(buildStop({ id: 'tec:removed', localName: 'Spa Casino', lat: 50.492, lon: 5.864 }));
      savedRoutes.addItem({ ...LOCATION_TO_LEUVEN, label: 'Campus' });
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
    runSteps: (context) => failRefreshAfterLoad(context, context.t('planner.transfer.feasible')),
  },
  {
    name: 'unavailable',
    ...savedList,
    setUpServices: ({ backend }) => backend.setFailure('serverError'),
    runSteps: ({ user, t }) => user.waitForElement(t('general.retry')),
  },
  {
    name: 'offline',
    ...savedList,
    runSteps: (context) => disconnectAfterLoad(context, context.t('planner.transfer.feasible')),
  },
  { name: 'offline-without-cache', ...savedList, isOnline: false },
  {
    name: 'operator-down',
    route,
    data: { unavailableOperatorIds: ['nmbs'], departures: [buildDeparture({ delaySec: null })] },
    seedStorage: ({ favourites }) => favourites.addItem(STOPS.central, 'Work'),
  },
];
