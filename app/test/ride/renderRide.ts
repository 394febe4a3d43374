import type { Itinerary } from '@transit/core';
import { getFixtureSec } from '../../dev/fixtures/fixtureTime';
import type { TripFixture } from '../../dev/fixtures/tripBuilders';
import { TRIPS } from '../../dev/fixtures/trips';
import { renderVehicleSheet } from '../map/renderMap';
import { renderItinerary } from '../planner/renderPlanner';
import type { RenderOptions, TestApp } from '../renderWithRuntime';
import { pressByLabel } from '../userActions';

const POLL_INTERVAL_MS = 20_000;

export async function followFromVehicleSheet(app: TestApp, stopName: string) {
  await pressByLabel(app, 'Follow this ride');
  await pressByLabel(app, new RegExp(`^${stopName}, \\d\\d:\\d\\d$`));
}

/** The defaults follow tram 92 to Janson, five stops ahead. */
export async function renderRide(fixture = TRIPS.tram92, stopName = 'Janson', options: RenderOptions = {}) {
  const app = await renderVehicleSheet(fixture, { notificationPermission: 'granted', ...options });
  await followFromVehicleSheet(app, stopName);
  return app;
}

export async function renderJourney(itinerary: Itinerary) {
  const app = await renderItinerary(itinerary);
  app.services.notifications.permission = 'granted';
  await pressByLabel(app, 'Follow this journey');
  return app;
}

/** Serves `fixture` to the next poll, which with `clockTime` takes place after that time. */
export async function updateTrip(app: TestApp, fixture: TripFixture, clockTime?: string) {
  const { deviceClock } = app.services;
  if (clockTime) deviceClock.advanceTime(getFixtureSec(clockTime) * 1000 - deviceClock.getEpochMs());
  app.backend.data.trips = [fixture, ...app.backend.data.trips];
  await app.advanceTime(POLL_INTERVAL_MS);
}
