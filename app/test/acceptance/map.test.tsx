import { screen } from '@testing-library/react-native';
import { BELGIUM_BOUNDS, isInBounds } from '@transit/core';
import { Dimensions } from 'react-native';
import { FIXTURE_NOW_SEC, getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { STOPS } from '../../dev/fixtures/stops';
import { buildDeparture, buildVehicle } from '../../dev/fixtures/tripBuilders';
import { getViewport } from '../../src/features/map/camera/viewport';
import { getFeatureProperties, renderStopSheet, renderStreetMap } from '../map/renderMap';
import { renderApp } from '../renderApp';
import { pressByLabel } from '../userActions';

it('Fresh install, first open', async () => {
  const app = await renderApp();
  app.services.location.promptResult = 'denied';

  await pressByLabel(app, 'Turn on');

  const frame = { ...Dimensions.get('window'), topInset: 0, bottomInset: 0 };
  const { bounds } = getViewport(app.services.map.getCamera(), frame);
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
  expect(isInBounds({ lat: BELGIUM_BOUNDS.north, lon: BELGIUM_BOUNDS.west }, bounds)).toBe(true);
  expect(isInBounds({ lat: BELGIUM_BOUNDS.south, lon: BELGIUM_BOUNDS.east }, bounds)).toBe(true);

  await pressByLabel(app, 'Favourites');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

it('Delay shown exactly', async () => {
  const departures = [buildDeparture({ scheduledTime: getFixtureTime('17:40'), delaySec: 185 })];

  await renderStopSheet({ data: { departures } });

  expect(screen.getByText('+3 min')).toBeOnTheScreen();
  expect(screen.getByText('17:43')).toBeOnTheScreen();
});

it('Estimated vehicle dimmed', async () => {
  const vehicle = buildVehicle({ positionSource: 'estimated' });
  const app = await renderStreetMap({ data: { vehicles: [vehicle] } });
  expect(getFeatureProperties(app, 'vehicles')).toMatchObject([
    { appearance: 'dimmed', fillColor: '#f6d1ce' },
  ]);

  await app.services.map.pressFeature('vehicles', vehicle.vehicleId);

  expect(await screen.findByText('calculated position')).toBeOnTheScreen();
});

it('Stale position downgraded', async () => {
  const app = await renderStreetMap({ data: { vehicles: [buildVehicle({ positionSource: 'reported' })] } });
  expect(getFeatureProperties(app, 'vehicles')).toMatchObject([{ appearance: 'bright' }]);

  const refreshSec = FIXTURE_NOW_SEC + 20;
  app.backend.data.vehicles = [buildVehicle({ positionSource: 'reported', timestamp: refreshSec - 150 })];
  await app.advanceTime(20_000);

  expect(getFeatureProperties(app, 'vehicles')).toMatchObject([{ appearance: 'dimmed' }]);
});

it('Offline mode', async () => {
  const app = await renderApp({ seedStorage: ({ favourites }) => favourites.addItem(STOPS.central, 'Work') });
  await app.setIsOnline(false);
  await app.restartApp();

  await pressByLabel(app, 'Favourites');
  await pressByLabel(app, /^Work/);

  expect(screen.getByText(/as of 17:36/)).toBeOnTheScreen();
  expect(screen.getByText('Oostende')).toBeOnTheScreen();

  await pressByLabel(app, 'Plan');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
