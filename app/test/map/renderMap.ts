import { STOPS } from '../../dev/fixtures/stops';
import { TRIPS } from '../../dev/fixtures/trips';
import type { MapSelection } from '../../src/navigation/routes/paramLists';
import { renderApp, renderTab } from '../renderApp';
import type { RenderOptions, TestApp } from '../renderWithRuntime';

export function renderSelection(selection: MapSelection, options: RenderOptions = {}) {
  return renderTab('Map', options, { selection });
}

/** Opens the Stop sheet of Brussel-Centraal. */
export function renderStopSheet(options: RenderOptions = {}) {
  return renderSelection({ type: 'stop', stopId: STOPS.central.id }, options);
}

export function renderVehicleSheet({ trip } = TRIPS.tram92, options: RenderOptions = {}) {
  return renderSelection({ type: 'vehicle', tripId: trip.id, serviceDate: trip.serviceDate }, options);
}

/** Zooms in on Poelaert, which tram 92 is approaching. */
export async function renderStreetMap(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await app.services.map.moveCamera({ center: STOPS.poelaert, zoom: 15 });
  await app.advanceTime();
  return app;
}

export function getFeatureProperties(app: TestApp, sourceId: string) {
  return app.services.map.getSource(sourceId).data.features.map(({ properties }) => properties);
}

export function getFeatureIds(app: TestApp, sourceId: string) {
  return getFeatureProperties(app, sourceId).map(({ id }) => id);
}
