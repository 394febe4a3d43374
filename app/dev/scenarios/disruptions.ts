import { screen } from '@testing-library/dom';
import { ALERTS } from '../fixtures/alerts';
import { LONG_ALERTS } from '../fixtures/longAlerts';
import { failNextRefresh } from './mapSetup';
import type { RootRoute, Scenario, ScenarioContext } from './scenario';

const route: RootRoute = { name: 'Tabs', params: { screen: 'Disruptions' } };
const { strike, manyLines, withoutPeriod, germanWithoutHeader, dutchOnly, linesOnly } = LONG_ALERTS;

async function chooseScope({ user, t }: ScenarioContext, scope: 'nearMe' | 'favourites'): Promise<void> {
  // With large text this opens the picker, and otherwise it is the selected segment.
  await user.press(t('alerts.scopes.everywhere'));
  // The Favourites tab would take a press by name.
  (await screen.findByRole('radio', { name: t(`alerts.scopes.${scope}`) })).click();
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    route,
    locationPermission: 'granted',
    data: { alerts: [ALERTS.interruption, ALERTS.detour, ALERTS.plannedStopMove] },
  },
  { name: 'long-text', route, data: { alerts: [strike, manyLines, withoutPeriod] } },
  { name: 'another-language', route, data: { alerts: [dutchOnly, germanWithoutHeader, withoutPeriod] } },
  {
    name: 'on-the-map',
    route,
    data: { alerts: [ALERTS.detour] },
    play: ({ user, t }) => user.press(t('alerts.showOnMap')),
  },
  {
    name: 'detail-with-lines-and-stops',
    route,
    data: { alerts: [manyLines] },
    async play({ user, t }) {
      await user.press(t('alerts.showOnMap'));
      await user.drag(t('alerts.detail.title'), { x: 0, y: -360 });
    },
  },
  {
    name: 'whole-line-on-the-map',
    route,
    data: { alerts: [linesOnly] },
    play: ({ user, t }) => user.press(t('alerts.showOnMap')),
  },
  {
    name: 'detail-of-a-whole-network',
    route,
    data: { alerts: [strike] },
    play: ({ user, t }) => user.press(t('alerts.showDetail')),
  },
  { name: 'none', route, data: { alerts: [] } },
  {
    name: 'none-for-filter',
    route,
    data: { alerts: [ALERTS.detour] },
    play: ({ user }) => user.press('NMBS/SNCB'),
  },
  {
    name: 'no-favourites',
    route,
    play: (context) => chooseScope(context, 'favourites'),
  },
  {
    name: 'location-blocked',
    route,
    locationPermission: 'blocked',
    play: (context) => chooseScope(context, 'nearMe'),
  },
  { name: 'loading', route, setUpServices: ({ backend }) => backend.setFailure('noResponse', 'alerts') },
  {
    name: 'reconnecting',
    route,
    async play({ user, services, t }) {
      await user.waitFor(t('alerts.showOnMap'));
      failNextRefresh(services);
      await user.waitFor(t('general.liveData.reconnecting'));
    },
  },
  {
    name: 'failed',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'alerts'),
    play: ({ user, t }) => user.waitFor(t('general.tryAgain')),
  },
  {
    name: 'offline',
    route,
    async play({ user, services, t }) {
      await user.waitFor(t('alerts.showOnMap'));
      services.connectivity.isOnline.set(false);
    },
  },
  { name: 'offline-without-cache', route, isOnline: false },
  { name: 'operator-down', route, data: { unavailableOperatorIds: ['delijn'] } },
  { name: 'operator-down-and-none', route, data: { alerts: [], unavailableOperatorIds: ['nmbs', 'tec'] } },
];
