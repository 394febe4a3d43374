import type { Departure } from '@transit/core';
import { ALERTS } from '../fixtures/alerts';
import { getFixtureTime } from '../fixtures/fixtureTime';
import { ROUTES } from '../fixtures/routes';
import { getMemberStop, STOPS } from '../fixtures/stops';
import { buildDeparture, buildTrip, type TripFixture } from '../fixtures/tripBuilders';
import type { Scenario } from './scenario';
import { disconnectAfterLoad, failRefreshAfterLoad } from './support/connectionSteps';
import { getMapRoute } from './support/routes';

const route = getMapRoute({ type: 'stop', stopId: STOPS.central.id });

function buildTrain(headsign: string, clockTime: string, fields: Partial<Departure> = {}): Departure {
  return buildDeparture({
    tripId: `nmbs:${clockTime}`,
    headsign,
    scheduledTime: getFixtureTime(clockTime),
    ...fields,
  });
}

function buildBus(headsign: string, clockTime: string, delaySec?: number): TripFixture {
  return buildTrip({
    id: `stib:${clockTime}`,
    route: ROUTES.bus95,
    headsign,
    delaySec,
    stops: [
      [STOPS.royale, clockTime],
      [STOPS.petitSablon, '18:30'],
    ],
  });
}

export const scenarios: Scenario[] = [
  { name: 'departures', route, seedStorage: ({ favourites }) => favourites.addItem(STOPS.central) },
  {
    name: 'delays',
    route,
    data: {
      alerts: [],
      departures: [
        buildTrain('Leuven', '17:36', { delaySec: 20 }),
        buildTrain('Kortrijk', '17:40', { delaySec: -60 }),
        buildTrain('Oostende', '17:41', { delaySec: 185 }),
        buildTrain('Brussels Airport-Zaventem', '17:27', { delaySec: 1140 }),
        buildTrain('Nivelles', '17:47', { status: 'skipped' }),
        buildTrain('Namur', '18:45'),
      ],
    },
  },
  {
    name: 'platform-change',
    route,
    deviceUtcOffsetSec: 0,
    data: {
      alerts: [],
      departures: [
        buildTrain('Oostende', '17:40', { delaySec: 0, platformCode: '6' }),
        buildTrain('Liège-Guillemins', '17:39', { delaySec: 480, platformCode: '5' }),
      ],
    },
  },
  {
    name: 'alerts',
    route,
    data: { alerts: [ALERTS.detour, ALERTS.interruption] },
    runSteps: ({ user }) => user.pressElement('+1'),
  },
  { name: 'line-picker', route, runSteps: ({ user, t }) => user.pressElement(t('departures.filters.line')) },
  {
    name: 'side-of-the-road',
    route: getMapRoute({
      type: 'stop',
      stopId: STOPS.poelaert.id,
      filter: { type: 'memberStop', stopId: getMemberStop(STOPS.poelaert).id },
    }),
  },
  {
    name: 'long-bilingual-names',
    route: getMapRoute({ type: 'stop', stopId: STOPS.royale.id }),
    data: {
      trips: [
        buildBus('Cimetière de Bruxelles / Begraafplaats van Brussel', '17:38', 120),
        buildBus('Gare de l’Ouest / Weststation', '17:43', 0),
        buildBus('Héros / Helden', '17:47'),
        buildBus('Hôpital Militaire / Militair Hospitaal', '17:49', 360),
      ],
    },
  },
  {
    name: 'nothing-for-90-minutes',
    route,
    startTime: getFixtureTime('23:58'),
    data: { alerts: [], vehicles: [], departures: [buildTrain('Oostende', '29:12')] },
  },
  {
    name: 'later-departures',
    route,
    startTime: getFixtureTime('23:36'),
    data: {
      alerts: [],
      vehicles: [],
      departures: [
        buildTrain('Leuven', '23:52'),
        buildTrain('Oostende', '29:12'),
        buildTrain('Namur', '29:31'),
      ],
    },
    runSteps: ({ user, t }) => user.pressElement(t('departures.later.open')),
  },
  {
    name: 'all-cancelled',
    route,
    data: {
      alerts: [],
      departures: ['17:40', '18:10', '18:40'].map((time) =>
        buildTrain('Oostende', time, { status: 'cancelled' }),
      ),
    },
  },
  { name: 'no-longer-exists', route: getMapRoute({ type: 'stop', stopId: 'stib:removed' }) },
  { name: 'loading', route, setUpServices: ({ backend }) => backend.setFailure('noResponse', 'departures') },
  {
    name: 'reconnecting',
    route,
    runSteps: (context) => failRefreshAfterLoad(context, 'Herrmann-Debroux'),
  },
  {
    name: 'unavailable',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'departures', 'vehicles'),
    runSteps: ({ user, t }) => user.waitForElement(t('general.tryAgain')),
  },
  {
    name: 'offline',
    route,
    data: { alerts: [] },
    seedStorage: ({ favourites }) => favourites.addItem(STOPS.central),
    runSteps: (context) => disconnectAfterLoad(context, 'Herrmann-Debroux'),
  },
  { name: 'offline-without-cache', route, isOnline: false },
  {
    name: 'operator-down',
    route,
    data: {
      alerts: [],
      unavailableOperatorIds: ['nmbs'],
      departures: [buildTrain('Oostende', '17:40'), buildTrain('Namur', '17:52')],
    },
  },
];
