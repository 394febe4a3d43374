import { formatClockTime, getBoundsAround, getEpochSec } from '@transit/core';
import { FakeClock } from '../../../dev/fakes/fakeClock';
import { buildStop, STOPS } from '../../../dev/fixtures/stops';
import { createTestServices } from '../../../test/support/createTestServices';
import { ApiClient } from './apiClient';
import { isNotFoundError } from './apiError';
import { ServerClock } from './serverClock';

const POSITION = { lat: 50.846731, lon: 4.352467 };
const BOUNDS = getBoundsAround(POSITION, 100);

async function createClient(deviceTime = '2026-03-24T17:36:00+01:00') {
  const services = await createTestServices({ startTime: '2026-03-24T17:36:00+01:00' });
  const clock = new ServerClock(new FakeClock(deviceTime));
  return { services, backend: services.backend, clock, client: new ApiClient(services, clock) };
}

it.each([
  ['stops', (client: ApiClient) => client.getStops({ bounds: BOUNDS })],
  ['vehicles', (client: ApiClient) => client.getVehicles({ bounds: BOUNDS })],
  ['alerts', (client: ApiClient) => client.getAlerts({ bounds: BOUNDS }, 'en')],
])('widens the box of a request for %s to the grid', async (_endpoint, sendRequest) => {
  const { client, backend } = await createClient();

  await sendRequest(client);

  expect(backend.requests[0].searchParams.get('bbox')).toBe('4.34,50.84,4.36,50.86');
});

it('rounds planner coordinates to 3 decimals', async () => {
  const { client, backend } = await createClient();

  await client.getPlan({ from: POSITION, to: POSITION }, 'nl');

  expect(decodeURIComponent(backend.requests[0].search)).toBe('?from=50.847,4.352&to=50.847,4.352&lang=nl');
});

it('encodes a stop id with reserved characters', async () => {
  const { client, backend } = await createClient();
  const stop = buildStop({ id: 'tec:L+a*/b?#', localName: 'Amay Gare' });
  backend.data.stops = [stop];

  expect((await client.getStop(stop.id)).stop).toEqual(stop);
});

it("does not treat a captive portal's 404 as an unknown stop", async () => {
  const { client, services } = await createClient();
  services.fetch = async () => new Response('<h1>Not Found</h1>', { status: 404 });

  expect(await client.getStop(STOPS.central.id).catch(isNotFoundError)).toBe(false);
});

it('corrects a phone clock that is 10 minutes fast', async () => {
  const { client, clock } = await createClient('2026-03-24T17:46:00+01:00');

  await client.getOperators();

  expect(formatClockTime(getEpochSec(clock))).toBe('17:36');
});

it('does not move a correct clock because of a slow response', async () => {
  const { clock } = await createClient();
  const response = new Promise<{ serverTime: string }>((resolve) => {
    setTimeout(() => resolve({ serverTime: '2026-03-24T17:36:01+01:00' }), 7000);
  });

  await Promise.all([clock.correctOffset(response), jest.advanceTimersByTimeAsync(7000)]);

  expect(clock.offsetMs.get()).toBe(0);
});

it("requests alerts in the rider's language", async () => {
  const { client, backend } = await createClient();

  await client.getAlerts({}, 'fr');

  expect(backend.requests[0].searchParams.get('lang')).toBe('fr');
});
