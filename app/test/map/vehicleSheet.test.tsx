import { fireEvent, screen } from '@testing-library/react-native';
import { FIXTURE_NOW_SEC } from '../../dev/fixtures/fixtureTime';
import { ROUTES } from '../../dev/fixtures/routes';
import { STOPS } from '../../dev/fixtures/stops';
import { THROUGH_TRAIN_TRIPS } from '../../dev/fixtures/throughTrain';
import { buildVehicle } from '../../dev/fixtures/tripBuilders';
import { skipStops } from '../../dev/fixtures/tripChanges';
import { TRIPS } from '../../dev/fixtures/trips';
import { THEMES } from '../../src/ui';
import * as timeDisplay from '../../src/ui/transit/timeDisplay';
import { pressByLabel } from '../userActions';
import { getFeatureProperties, renderSelection, renderStopSheet, renderVehicleSheet } from './renderMap';

it('opens from a departure', async () => {
  const app = await renderStopSheet();

  await pressByLabel(app, /^Train IC, .*Oostende/);

  expect(screen.getByText('Train 539 · NMBS/SNCB')).toBeOnTheScreen();
});

it('returns to its stop with Back', async () => {
  const app = await renderStopSheet();
  await pressByLabel(app, /^Train IC, .*Oostende/);

  await pressByLabel(app, 'Back');

  expect(screen.getByRole('heading', { name: STOPS.central.localName })).toBeOnTheScreen();
});

it.each([
  { ageSec: 60, expectedLabel: 'reported position' },
  { ageSec: 150, expectedLabel: 'calculated position' },
  { ageSec: 601, expectedLabel: 'no position' },
])('labels a report of $ageSec s ago "$expectedLabel"', async ({ ageSec, expectedLabel }) => {
  const vehicles = [buildVehicle({ positionSource: 'reported', timestamp: FIXTURE_NOW_SEC - ageSec })];

  await renderVehicleSheet(TRIPS.tram92, { data: { vehicles } });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('lists upcoming stops at their live time', async () => {
  await renderVehicleSheet(TRIPS.tram92);

  expect(screen.getByLabelText('17:41, (17:39), Poelaert, +2 min')).toBeOnTheScreen();
});

it('strikes out a skipped stop', async () => {
  await renderVehicleSheet(TRIPS.tram92, { data: { trips: [skipStops(TRIPS.tram92, [7])] } });

  expect(screen.getByText('Janson')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('hides the departed stops', async () => {
  await renderVehicleSheet(TRIPS.tram92);

  expect(screen.queryByText('Royale / Koning')).toBeNull();
});

it('shows the departed stops on request', async () => {
  await renderVehicleSheet(TRIPS.tram92);

  await fireEvent.press(screen.getByText('2 earlier stops'));

  expect(screen.getByText('Royale / Koning')).toBeOnTheScreen();
});

it("starts at the rider's stop while the vehicle is several stops before it", async () => {
  const { id: tripId, serviceDate } = TRIPS.tram92.trip;

  await renderSelection({ type: 'vehicle', tripId, serviceDate, riderStopSequence: 6 });

  expect(screen.getByText('3 stops before yours')).toBeOnTheScreen();
  expect(screen.queryByText('Poelaert')).toBeNull();
});

it.each([
  { trip: TRIPS.trainToLiege, expectedText: 'not started yet' },
  { trip: TRIPS.trainToNivelles, expectedText: 'This trip is cancelled' },
  { trip: { ...TRIPS.tram92, lastDepartedStopSequence: 8 }, expectedText: 'This trip has ended' },
])('says "$expectedText"', async ({ trip, expectedText }) => {
  await renderVehicleSheet(trip, { data: { trips: [trip] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('names the day of a trip that starts after today', async () => {
  await renderVehicleSheet(TRIPS.trainToLiege, { startTime: '2026-03-23T22:00:00+01:00' });

  expect(screen.getByText('This trip runs tomorrow')).toBeOnTheScreen();
});

it('says where a train continues under another number', async () => {
  await renderVehicleSheet(TRIPS.trainToEupen, { data: { trips: THROUGH_TRAIN_TRIPS } });

  expect(screen.getByText('Continues to Genk. You can stay on board.')).toBeOnTheScreen();
});

it('draws the route in grey behind the vehicle and in its colour ahead', async () => {
  const app = await renderVehicleSheet(TRIPS.tram92);

  const lines = getFeatureProperties(app, 'trip').filter(({ part }) => part === 'transit');

  expect(lines).toMatchObject([{ color: THEMES.light.colors.muted }, { color: ROUTES.tram92.color }]);
});

it('gives a white route a dark casing', async () => {
  const routes = [{ ...ROUTES.tram92, color: '#FFFFFF' }];

  const app = await renderVehicleSheet(TRIPS.tram92, { data: { routes } });

  expect(getFeatureProperties(app, 'trip')).toContainEqual({
    part: 'transit',
    color: '#FFFFFF',
    casingColor: THEMES.light.colors.secondary,
  });
});

it('renders no stop row again when only the vehicle has moved', async () => {
  const getRowTimeColor = jest.spyOn(timeDisplay, 'getTimeColor');
  const app = await renderVehicleSheet(TRIPS.tram92, { data: { vehicles: [buildVehicle({ lat: 50.839 })] } });
  const upcomingStopCount = 6;

  app.backend.data.vehicles = [buildVehicle({ lat: 50.838 })];
  await app.advanceTime(60_000);

  expect(getRowTimeColor).toHaveBeenCalledTimes(upcomingStopCount);
});

it('moves the camera with the vehicle', async () => {
  const app = await renderVehicleSheet(TRIPS.tram92, { data: { vehicles: [buildVehicle({ lat: 50.839 })] } });
  const previousLat = app.services.map.getCamera().center.lat;

  app.backend.data.vehicles = [buildVehicle({ lat: 50.838 })];
  await app.advanceTime(20_000);

  expect(app.services.map.getCamera().center.lat).toBeLessThan(previousLat);
});

it('leaves the camera where the rider has moved it', async () => {
  const app = await renderVehicleSheet(TRIPS.tram92, { data: { vehicles: [buildVehicle({ lat: 50.839 })] } });
  const riderCamera = { center: { lat: 50.82, lon: 4.37 }, zoom: 14 };
  await app.services.map.moveCamera(riderCamera);

  app.backend.data.vehicles = [buildVehicle({ lat: 50.838 })];
  await app.advanceTime(20_000);

  expect(app.services.map.getCamera()).toEqual(riderCamera);
});
