import { screen } from '@testing-library/react-native';
import { BELGIUM_BOUNDS, isInBounds, type PlanResponse } from '@transit/core';
import { Dimensions } from 'react-native';
import { buildAlert } from '../dev/fixtures/alerts';
import { FIXTURE_NOW_SEC, getFixtureTime } from '../dev/fixtures/fixtureTime';
import { buildJourney } from '../dev/fixtures/journeys';
import { saveFavourites } from '../dev/fixtures/savedData';
import { STOPS } from '../dev/fixtures/stops';
import { buildDeparture, buildVehicle } from '../dev/fixtures/tripBuilders';
import { getViewport } from '../src/features/map/camera/viewport';
import { getCardTitles, runAccessibilityAction } from './favourites/renderFavourites';
import { getFeatureProperties, renderSelection, renderStopSheet, renderStreetMap } from './map/renderMap';
import { renderPlanner } from './planner/renderPlanner';
import { renderApp } from './renderApp';
import { buildTestTrip } from './ride/buildTestTrip';
import { renderRide, updateTrip } from './ride/renderRide';
import { chooseSetting, deleteAllData, renderSettings } from './settings/renderSettings';
import { runServerScript } from './support/runServerScript';
import { pressByLabel, pressControl } from './userActions';

// React Native's Jest preset has a font scale of 2, so the other tests render the large-text layout.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

describe('Fresh install, first open', () => {
  async function denyLocation() {
    const app = await renderApp();
    app.services.location.promptResult = 'denied';
    await pressByLabel(app, 'Turn on');
    return app;
  }

  it('shows the whole country while location is off', async () => {
    const app = await denyLocation();

    const frame = { ...Dimensions.get('window'), topInset: 0, bottomInset: 0 };
    const { bounds } = getViewport(app.services.map.getCamera(), frame);
    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(isInBounds({ lat: BELGIUM_BOUNDS.north, lon: BELGIUM_BOUNDS.west }, bounds)).toBe(true);
    expect(isInBounds({ lat: BELGIUM_BOUNDS.south, lon: BELGIUM_BOUNDS.east }, bounds)).toBe(true);
  });

  it('has no favourites', async () => {
    const app = await denyLocation();

    await pressByLabel(app, 'Favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });
});

it('Delay shown exactly', async () => {
  const departures = [buildDeparture({ scheduledTime: getFixtureTime('17:40'), delaySec: 185 })];

  await renderStopSheet({ data: { departures } });

  expect(screen.getByText('+3 min')).toBeOnTheScreen();
  expect(screen.getByText('17:43')).toBeOnTheScreen();
});

describe('Estimated vehicle dimmed', () => {
  const vehicle = buildVehicle({ positionSource: 'estimated' });

  it('dims the marker', async () => {
    const app = await renderStreetMap({ data: { vehicles: [vehicle] } });

    expect(getFeatureProperties(app, 'vehicles')).toMatchObject([
      { appearance: 'dimmed', fillColor: '#f6d1ce' },
    ]);
  });

  it('says "calculated position" on the sheet', async () => {
    const app = await renderStreetMap({ data: { vehicles: [vehicle] } });

    await app.services.map.pressFeature('vehicles', vehicle.vehicleId);

    expect(await screen.findByText('calculated position')).toBeOnTheScreen();
  });
});

describe('Stale position downgraded', () => {
  it.each([
    { ageSec: 0, expectedAppearance: 'bright' },
    { ageSec: 150, expectedAppearance: 'dimmed' },
  ])(
    'draws a report that is $ageSec s old at a refresh as $expectedAppearance',
    async ({ ageSec, expectedAppearance }) => {
      const app = await renderStreetMap({
        data: { vehicles: [buildVehicle({ positionSource: 'reported' })] },
      });
      const refreshSec = FIXTURE_NOW_SEC + 20;
      app.backend.data.vehicles = [
        buildVehicle({ positionSource: 'reported', timestamp: refreshSec - ageSec }),
      ];

      await app.advanceTime(20_000);

      expect(getFeatureProperties(app, 'vehicles')).toMatchObject([{ appearance: expectedAppearance }]);
    },
  );
});

describe('Transfer at risk', () => {
  /** Renders the response of the server's planner for a journey from A to D at 09:30. */
  function renderServerPlan(plannerOptions: object) {
    const { serverTime, itineraries, routes, stops }: PlanResponse = runServerScript('planner/printPlan.ts', [
      JSON.stringify({ now: '09:30', ...plannerOptions }),
      JSON.stringify({ from: 'A', to: 'D' }),
    ]);
    return renderPlanner(buildJourney(stops[0], stops.at(-1)), {
      startTime: serverTime,
      data: { itineraries, routes, stops },
    });
  }

  it('on timetable times', async () => {
    const app = await renderServerPlan({
      timetable: `
        trip  A      B
        T1    09:45  10:00
        trip  C      D
        T2    10:03  10:20
        stop  C      B+222m`,
    });

    await pressControl(app, /^09:45 – 10:20, .*At risk/);

    expect(screen.getByText('At risk · 3 min short')).toBeOnTheScreen();
    expect(screen.getByText('3 min to change, 6 to walk (300 m)')).toBeOnTheScreen();
  });

  it('when 10:00 is a delayed arrival', async () => {
    const app = await renderServerPlan({
      timetable: `
        trip  A      B
        T1    09:35  09:50
        trip  C      D
        T2    10:03  10:20
        T3    10:33  10:50
        stop  C      B+222m`,
      tripUpdates: [{ tripId: 'T1', stops: { B: { delaySec: 600 } } }],
    });

    await pressControl(app, /^09:35 – 10:20, .*At risk/);

    expect(screen.getByText('At risk · 3 min short')).toBeOnTheScreen();
    expect(screen.getByText(/^If you miss it: .* at 10:33, arriving 10:50$/)).toBeOnTheScreen();
  });
});

describe('Alert one stop before alighting', () => {
  async function departPreviousStop() {
    const stops = { A: '17:34', B: '17:37', C: '17:45' };
    const trip = buildTestTrip({ stops, departedStop: 'A' }, FIXTURE_NOW_SEC);
    const app = await renderRide(trip, 'C', { data: { trips: [trip] } });
    await updateTrip(app, buildTestTrip({ stops, departedStop: 'B' }, FIXTURE_NOW_SEC));
    return app;
  }

  it('sends exactly one notification', async () => {
    const app = await departPreviousStop();

    await app.advanceTime(180_000);

    expect(app.services.notifications.delivered.get()).toMatchObject([{ title: 'Get off at the next stop' }]);
  });

  it('enters the alerted state', async () => {
    const app = await departPreviousStop();

    expect(app.runtime.storage.ride.value.get()?.state).toBe('alerted');
    expect(screen.getByText('Get off at the next stop')).toBeOnTheScreen();
  });
});

describe('Add and delete a favourite', () => {
  async function addFavourite() {
    const app = await renderSelection({ type: 'stop', stopId: STOPS.poelaert.id });
    await pressControl(app, 'Add to favourites');
    await pressControl(app, 'Favourites', 'tab');
    return app;
  }

  it('lists the added stop', async () => {
    await addFavourite();

    expect(getCardTitles()).toEqual(['Poelaert']);
  });

  it('has no deleted stop after a restart', async () => {
    const app = await addFavourite();

    await runAccessibilityAction(app, 'Poelaert', 'Delete');
    await app.restartApp();
    await pressControl(app, 'Favourites', 'tab');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('Language switch', () => {
  it.each([
    ['the French text', 'Ascenseur hors service'],
    ['the local stop name', 'Gent-Sint-Pieters'],
  ])('shows an alert with %s', async (_description, expectedText) => {
    const alert = buildAlert({
      header: { nl: 'Lift buiten dienst', fr: 'Ascenseur hors service' },
      stopIds: [STOPS.gentSintPieters.id],
    });
    const app = await renderSettings({ data: { alerts: [alert] } });

    await chooseSetting(app, 'Language', 'Français');
    await pressControl(app, 'Retour');
    await pressControl(app, 'Perturbations', 'tab');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Offline mode', () => {
  async function restartOffline() {
    const app = await renderApp({
      seedStorage: ({ favourites }) => favourites.addItem(STOPS.central, 'Work'),
    });
    await app.setIsOnline(false);
    await app.restartApp();
    return app;
  }

  it("shows a favourite's cached departures with their time", async () => {
    const app = await restartOffline();

    await pressByLabel(app, 'Favourites');
    await pressByLabel(app, /^Work/);

    expect(screen.getByText(/as of 17:36/)).toBeOnTheScreen();
    expect(screen.getByText('Oostende')).toBeOnTheScreen();
  });

  it('says that the planner needs a connection', async () => {
    const app = await restartOffline();

    await pressByLabel(app, 'Plan');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

it('Data sources credited', async () => {
  const app = await renderSettings({ isOnline: false });

  await pressControl(app, /^Data sources/);

  expect(screen.getByLabelText(/^NMBS/)).toHaveTextContent(/Source: NMBS\/SNCB – Open Data.*CC BY 4\.0/);
  expect(screen.getByLabelText(/^STIB/)).toHaveTextContent(/Source: STIB\/MIVB – Open Data.*CC BY 4\.0/);
  expect(screen.getByLabelText(/^De Lijn/)).toHaveTextContent(/Source: De Lijn – Open Data.*CC BY 4\.0/);
  expect(screen.getByLabelText(/^TEC/)).toHaveTextContent(/Source: TEC – Open Data.*CC BY 4\.0/);
});

it('Delete all local data', async () => {
  const app = await renderSettings({ seedStorage: saveFavourites });

  await deleteAllData(app);
  await app.restartApp();
  await pressControl(app, 'Back');
  await pressControl(app, 'Favourites', 'tab');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});
