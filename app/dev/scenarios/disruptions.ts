import { screen } from '@testing-library/dom';
import { ALERTS } from '../fixtures/alerts';
import { LONG_ALERTS } from '../fixtures/longAlerts';
import type { RootRoute, Scenario, ScenarioContext } from './scenario';
import { disconnectAfterLoad, failRefreshAfterLoad } from './support/connectionSteps';

const route: RootRoute = { name: 'Tabs', params: { screen: 'Disruptions' } };
const { strike, manyLines, withoutPeriod, germanWithoutHeader, dutchOnly, linesOnly } = LONG_ALERTS;

async function chooseScope({ user, t }: ScenarioContext, scope: 'nearMe' | 'favourites'): Promise<void> {
  // With large text this opens the picker, and otherwise it is the selected segment.
  await user.pressElement(t('alerts.scopes.everywhere'));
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
    runSteps: ({ user, t }) => user.pressElement(t('alerts.showOnMap')),
  },
  {
    name: 'detail-with-lines-and-stops',
    route,
    data: { alerts: [manyLines] },
    async runSteps({ user, t }) {
      await user.pressElement(t('alerts.showOnMap'));
      await user.dragElement(t('alerts.detail.title'), { x: 0, y: -360 });
    },
  },
  {
    name: 'whole-line-on-the-map',
    route,
    data: { alerts: [linesOnly] },
    runSteps: ({ user, t }) => user.pressElement(t('alerts.showOnMap')),
  },
  {
    name: 'detail-of-a-whole-network',
    route,
    data: { alerts: [strike] },
    runSteps: ({ user, t }) => user.pressElement(t('alerts.showDetail')),
  },
  { name: 'none', route, data: { alerts: [] } },
  {
    name: 'none-for-filter',
    route,
    data: { alerts: [ALERTS.detour] },
    runSteps: ({ user }) => user.pressElement('NMBS/SNCB'),
  },
  {
    name: 'no-favourites',
    route,
    runSteps: (context) => chooseScope(context, 'favourites'),
  },
  {
    name: 'location-blocked',
    route,
    locationPermission: 'blocked',
    runSteps: (context) => chooseScope(context, 'nearMe'),
  },
  { name: 'loading', route, setUpServices: ({ backend }) => backend.setFailure('noResponse', 'alerts') },
  {
    name: 'reconnecting',
    route,
    runSteps: (context) => failRefreshAfterLoad(context, context.t('alerts.showOnMap')),
  },
  {
    name: 'failed',
    route,
    setUpServices: ({ backend }) => backend.setFailure('serverError', 'alerts'),
    runSteps: ({ user, t }) => user.waitForElement(t('general.tryAgain')),
  },
  {
    name: 'offline',
    route,
    runSteps: (context) => disconnectAfterLoad(context, context.t('alerts.showOnMap')),
  },
  { name: 'offline-without-cache', route, isOnline: false },
  { name: 'operator-down', route, data: { unavailableOperatorIds: ['delijn'] } },
  { name: 'operator-down-and-none', route, data: { alerts: [], unavailableOperatorIds: ['nmbs', 'tec'] } },
];
