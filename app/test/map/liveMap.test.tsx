import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { screen } from '@testing-library/react-native';
import { GRAND_PLACE_POSITION } from '../../dev/fakes/fakeLocation';
import { FIXTURE_NOW_SEC } from '../../dev/fixtures/fixtureTime';
import { STOPS } from '../../dev/fixtures/stops';
import { buildVehicle } from '../../dev/fixtures/tripBuilders';
import { renderApp } from '../renderApp';
import { pressByLabel } from '../userActions';
import { getFeatureIds, getFeatureProperties, renderStreetMap } from './renderMap';

it('credits the base map', async () => {
  await renderApp();

  expect(screen.getByText('© OpenMapTiles © OpenStreetMap contributors')).toBeOnTheScreen();
});

it("lists the stops around the centre of the map, not around the rider's position", async () => {
  const app = await renderApp({ locationPermission: 'granted' });

  await app.services.map.moveCamera({ center: STOPS.gentZuid, zoom: 15 });
  await app.advanceTime();

  expect(await screen.findByRole('button', { name: 'Gent Zuid' })).toBeOnTheScreen();
});

describe('layers', () => {
  it('are valid for MapLibre', async () => {
    const app = await renderApp();

    expect(validateStyleMin(app.services.map.getOverlayStyle())).toEqual([]);
  });

  it('hold only stations and trains at country zoom', async () => {
    const app = await renderApp();

    expect(getFeatureIds(app, 'stations')).toContain(STOPS.namur.id);
    expect(getFeatureIds(app, 'stops')).toEqual([]);
    expect(getFeatureProperties(app, 'vehicles')).toMatchObject([{ label: 'IC' }, { label: 'IC' }]);
  });

  it('hold every stop at street zoom', async () => {
    const app = await renderStreetMap();

    expect(getFeatureIds(app, 'stops')).toContain(STOPS.poelaert.id);
  });

  it('come from the cache at start-up while the server does not respond', async () => {
    const app = await renderApp();
    app.backend.setFailure('noResponse');

    await app.restartApp();

    expect(getFeatureIds(app, 'stations')).toContain(STOPS.namur.id);
  });

  it('do not send the stops again when vehicles refresh and the clock ticks', async () => {
    const app = await renderStreetMap({ data: { vehicles: [buildVehicle({ lat: 50.839 })] } });
    const countStopRenders = () => ['stops', 'stations'].map(app.services.map.getSourceRenderCount);
    const expectedCounts = countStopRenders();

    app.backend.data.vehicles = [buildVehicle({ lat: 50.838 })];
    await app.advanceTime(60_000);

    expect(countStopRenders()).toEqual(expectedCounts);
  });
});

describe('vehicles', () => {
  it.each([
    { elapsedMs: 400, expectedLat: 50.8385, precisionDigits: 3.5 },
    { elapsedMs: 800, expectedLat: 50.838, precisionDigits: 10 },
  ])(
    'ease from 50.839 to $expectedLat in $elapsedMs ms',
    async ({ elapsedMs, expectedLat, precisionDigits }) => {
      const app = await renderStreetMap({ data: { vehicles: [buildVehicle({ lat: 50.839 })] } });
      app.backend.data.vehicles = [buildVehicle({ lat: 50.838 })];
      await app.advanceTime(20_000);

      await app.advanceTime(elapsedMs);

      const [, drawnLat] = app.services.map.getSource('vehicles').data.features[0].geometry.coordinates;
      expect(drawnLat).toBeCloseTo(expectedLat, precisionDigits);
    },
  );

  it('disappear once their position is more than 10 minutes old', async () => {
    const app = await renderStreetMap({
      data: { vehicles: [buildVehicle({ timestamp: FIXTURE_NOW_SEC - 595 })] },
    });

    await app.advanceTime(11_000);

    expect(getFeatureIds(app, 'vehicles')).toEqual([]);
  });

  it('keep an outline when estimated and dimming is off', async () => {
    const app = await renderStreetMap({
      data: { vehicles: [buildVehicle({ positionSource: 'estimated' })] },
      seedStorage: ({ settings }) => settings.updateValues({ dimEstimated: false }),
    });

    expect(getFeatureProperties(app, 'vehicles')).toMatchObject([{ appearance: 'outlined' }]);
  });

  it('grey out under the offline banner', async () => {
    const app = await renderStreetMap({ data: { vehicles: [buildVehicle({ positionSource: 'reported' })] } });

    await app.setIsOnline(false);

    expect(getFeatureProperties(app, 'vehicles')).toMatchObject([{ appearance: 'greyed' }]);
    expect(screen.getByText('Offline · no live data')).toBeOnTheScreen();
  });

  it('are not reported as not running while their operator is down', async () => {
    await renderApp({ data: { vehicles: [], unavailableOperatorIds: ['nmbs'] } });

    expect(screen.getByText('No live data from NMBS/SNCB')).toBeOnTheScreen();
    expect(screen.queryByText('No trains running right now')).toBeNull();
  });
});

describe('a style that fails to load', () => {
  async function renderFailedStyle() {
    const app = await renderApp();
    await app.services.map.failStyle();
    await app.advanceTime();
    return app;
  }

  it('is replaced by a plain background', async () => {
    const app = await renderFailedStyle();

    expect(app.services.map.getViewProps().mapStyle).toMatchObject({ layers: [{ type: 'background' }] });
  });

  it('leaves the stations as circles without text layers', async () => {
    const app = await renderFailedStyle();

    expect(app.services.map.getSource('stations').layers).toMatchObject([
      { type: 'circle', beforeId: undefined },
    ]);
    expect(getFeatureIds(app, 'stations')).toContain(STOPS.namur.id);
  });

  it('is loaded again from its banner', async () => {
    const app = await renderFailedStyle();

    await pressByLabel(app, 'Retry');

    expect(app.services.map.getViewProps().mapStyle).toBe(
      'https://backend.invalid/map/style.json?theme=light&lang=en',
    );
  });
});

describe('locate me', () => {
  it('centres on the rider', async () => {
    const app = await renderApp();

    await pressByLabel(app, 'Locate me');

    expect(app.services.map.getCamera().center.lon).toBeCloseTo(GRAND_PLACE_POSITION.lon, 5);
  });

  it('lists the departures near the rider', async () => {
    const app = await renderApp();

    await pressByLabel(app, 'Locate me');

    expect(await screen.findByLabelText(/^Bus 95, 8 min, Wiener/)).toBeOnTheScreen();
  });

  it('stays on the country for a rider who is abroad', async () => {
    const app = await renderApp();
    app.services.location.position.set({ lat: 48.88, lon: 2.35, accuracyMeters: 10 });

    await pressByLabel(app, 'Locate me');

    expect(screen.getByText('You are outside Belgium')).toBeOnTheScreen();
  });

  it('reports that no position arrives', async () => {
    const app = await renderApp();
    app.services.location.position.set(null);

    await pressByLabel(app, 'Locate me');
    await app.advanceTime(10_000);

    expect(screen.getByText(/^Can’t find your location/)).toBeOnTheScreen();
  });

  it('offers the system settings when the permission is blocked', async () => {
    const app = await renderApp({ locationPermission: 'blocked' });

    await pressByLabel(app, 'Change');

    expect(app.services.openedUrls).toEqual(['app-settings:']);
  });
});
