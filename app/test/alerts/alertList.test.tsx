import { screen } from '@testing-library/react-native';
import { ALERTS, buildAlert } from '../../dev/fixtures/alerts';
import { LONG_ALERTS } from '../../dev/fixtures/longAlerts';
import { ROUTES } from '../../dev/fixtures/routes';
import { STOPS } from '../../dev/fixtures/stops';
import { getFeatureIds } from '../map/renderMap';
import { renderTab } from '../renderApp';
import type { RenderOptions, TestApp } from '../renderWithRuntime';
import { pressControl } from '../userActions';

function renderAlerts(options: RenderOptions = {}) {
  return renderTab('Disruptions', options);
}

describe('filters', () => {
  const alerts = [
    buildAlert({ id: 'stib:1', header: { en: 'Works in Brussels' }, stopIds: [STOPS.bourse.id] }),
    buildAlert({
      id: 'delijn:1',
      header: { en: 'Works in Gent' },
      operatorIds: ['delijn'],
      stopIds: [STOPS.gentZuid.id],
    }),
  ];

  /** React Native's Jest preset has a font scale of 2, at which the scopes are in a picker. */
  async function chooseScope(app: TestApp, scopeName: string) {
    await pressControl(app, 'Everywhere');
    await pressControl(app, scopeName, 'radio');
  }

  function getListedTitles() {
    return screen.queryAllByText(/^Works in /).map(({ props }) => props.children);
  }

  it('start on Everywhere', async () => {
    await renderAlerts({ data: { alerts } });

    expect(getListedTitles()).toHaveLength(2);
  });

  it('do not prompt for the location permission at the start', async () => {
    const app = await renderAlerts({ data: { alerts } });

    expect(app.services.location.permission).toBe('undetermined');
  });

  it('start on Near me when the location is allowed', async () => {
    await renderAlerts({ data: { alerts }, locationPermission: 'granted' });

    expect(getListedTitles()).toEqual(['Works in Brussels']);
  });

  it.each([
    ['Near me', 'Works in Brussels'],
    ['Favourites', 'Works in Gent'],
  ])('narrow the list to %s', async (scopeName, expectedTitle) => {
    const app = await renderAlerts({
      data: { alerts },
      seedStorage: ({ favourites }) => favourites.addItem(STOPS.gentZuid),
    });

    await chooseScope(app, scopeName);

    expect(getListedTitles()).toEqual([expectedTitle]);
  });

  it('narrow the list to an operator', async () => {
    const app = await renderAlerts({ data: { alerts } });

    await pressControl(app, 'De Lijn', 'radio');

    expect(getListedTitles()).toEqual(['Works in Gent']);
  });

  it('use the new position on return to the app', async () => {
    const app = await renderAlerts({ data: { alerts }, locationPermission: 'granted' });
    await app.setIsInForeground(false);
    app.services.location.position.set({ ...STOPS.gentZuid, accuracyMeters: 12 });

    await app.setIsInForeground(true);

    expect(getListedTitles()).toEqual(['Works in Gent']);
  });

  it('offer the system settings when the location is blocked', async () => {
    const app = await renderAlerts({ locationPermission: 'blocked' });

    await chooseScope(app, 'Near me');
    await pressControl(app, 'Open settings');

    expect(app.services.openedUrls).toEqual(['app-settings:']);
  });
});

describe('a card', () => {
  it('reads as its visible text, in order', async () => {
    await renderAlerts({ data: { alerts: [ALERTS.plannedStopMove] } });

    expect(
      screen.getByLabelText(
        'Poelaert stop moves 80 m, Stop moved, STIB/MIVB, 92, 93, Board in front of number 67., Poelaert, From Mon 30 March, Show on map',
      ),
    ).toBeOnTheScreen();
  });

  it('highlights its stops on the map', async () => {
    const stopIds = [STOPS.bourse.id, STOPS.flagey.id];
    const app = await renderAlerts({ data: { alerts: [buildAlert({ stopIds })] } });

    await pressControl(app, /^Works/);

    expect(getFeatureIds(app, 'highlighted-stops')).toEqual(stopIds);
  });

  it('highlights the stops of its line when it names no stop', async () => {
    const alert = buildAlert({ routeIds: [ROUTES.bus95.id], stopIds: [] });
    const app = await renderAlerts({ data: { alerts: [alert] } });

    await pressControl(app, /^Works/);

    expect(getFeatureIds(app, 'highlighted-stops')).toEqual([STOPS.bourse.id, STOPS.royale.id]);
  });

  it('refers to its text when it has no period', async () => {
    await renderAlerts({ data: { alerts: [buildAlert({ activePeriods: [] })] } });

    expect(screen.getByText('See the text for dates')).toBeOnTheScreen();
  });

  it('is listed again after Back on the map', async () => {
    const app = await renderAlerts({ data: { alerts: [ALERTS.detour] } });
    await pressControl(app, /^Works/);

    await pressControl(app, 'Back');

    expect(screen.getByRole('tab', { name: 'Disruptions' })).toBeSelected();
  });

  it('opens its detail on the same tab when it names no line or stop', async () => {
    const app = await renderAlerts({ data: { alerts: [LONG_ALERTS.strike] } });

    await pressControl(app, /^Strike on Monday/);

    expect(screen.getByRole('heading', { name: 'Strike on Monday' })).toBeOnTheScreen();
  });
});

describe("an English rider's card of an alert that has only French text", () => {
  const alert = buildAlert({
    header: { fr: 'Travaux' },
    description: { fr: 'Le bus est dévié.' },
    effect: 'DETOUR',
  });

  it.each([
    ['the French description', 'Le bus est dévié.'],
    ['the name of that language', 'In French'],
    ['the effect in English', 'Detour'],
  ])('shows %s', async (_description, expectedText) => {
    await renderAlerts({ data: { alerts: [alert] } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('is refreshed every 5 minutes', async () => {
    const app = await renderAlerts({ data: { alerts: [] } });

    await app.advanceTime(301_000);

    expect(app.backend.getRequests('alerts')).toHaveLength(2);
  });

  it('stays with its time when the phone goes offline', async () => {
    const app = await renderAlerts({ data: { alerts: [ALERTS.detour] } });

    await app.setIsOnline(false);

    expect(screen.getByText('Offline · as of 17:36')).toBeOnTheScreen();
    expect(screen.getByText('Works: bus 71 is diverted')).toBeOnTheScreen();
  });

  it('names an operator whose alerts are missing', async () => {
    await renderAlerts({ data: { alerts: [ALERTS.detour], unavailableOperatorIds: ['tec'] } });

    expect(screen.getByText('No updates from TEC. This list may be incomplete.')).toBeOnTheScreen();
  });

  it('is replaced by an error state behind a captive portal', async () => {
    const app = await renderAlerts({ setUpServices: ({ backend }) => backend.setFailure('captivePortal') });

    await app.advanceTime(14_000);

    expect(screen.getByRole('heading', { name: 'Live data unavailable' })).toBeOnTheScreen();
  });
});
