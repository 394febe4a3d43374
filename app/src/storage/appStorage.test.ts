import { STOPS } from '../../dev/fixtures/stops';
import { createTestStorage } from '../../test/support/createTestStorage';
import type { PlaceEndpoint, RideFollow } from './records';

const CURRENT_LOCATION = { type: 'currentLocation' } as const;
const LEUVEN: PlaceEndpoint = { type: 'stop', stop: STOPS.leuven };
const ROUTE = { label: 'Home', origin: CURRENT_LOCATION, destination: LEUVEN };
const RIDE: RideFollow = {
  id: 'ride',
  tripId: 'stib:92',
  alightStopId: STOPS.janson.id,
  state: 'alerted',
  notifiedAt: 1_774_370_760_000,
  startedAt: 1_774_370_160_000,
  context: { legIndex: 1 },
};

function buildAddresses(count: number): PlaceEndpoint[] {
  return Array.from({ length: count }, (_, index) => {
    return {
      type: 'address',
      name: `Veldstraat ${index}`,
      municipality: 'Gent',
      lat: 51 + index / 1000,
      lon: 3.72,
    };
  });
}

describe('saved routes', () => {
  it('stores a reversed route', async () => {
    const { savedRoutes, reopenStorage } = await createTestStorage();
    savedRoutes.addItem(ROUTE);

    savedRoutes.reverseRoute(savedRoutes.items.get()[0].id);

    expect(reopenStorage().savedRoutes.items.get()).toMatchObject([
      { origin: LEUVEN, destination: CURRENT_LOCATION },
    ]);
  });

  it('rejects the same origin and destination twice', async () => {
    const { savedRoutes } = await createTestStorage();
    savedRoutes.addItem(ROUTE);

    expect(savedRoutes.addItem({ ...ROUTE, label: 'Other' })).toBe('duplicate');
  });

  it('accepts 30 routes and no more', async () => {
    const { savedRoutes } = await createTestStorage();

    const results = buildAddresses(31).map((origin) => savedRoutes.addItem({ ...ROUTE, origin }));

    expect(results.slice(-2)).toEqual(['ok', 'limitReached']);
  });
});

describe('recent searches', () => {
  it('moves a repeated search to the top', async () => {
    const { recentSearches, reopenStorage } = await createTestStorage();
    const [address] = buildAddresses(1);
    recentSearches.addItem(LEUVEN);
    recentSearches.addItem(address);

    recentSearches.addItem(LEUVEN);

    expect(reopenStorage().recentSearches.items.get()).toEqual([LEUVEN, address]);
  });

  it('keeps the latest ten', async () => {
    const { recentSearches } = await createTestStorage();
    const addresses = buildAddresses(11);

    addresses.forEach(recentSearches.addItem);

    expect(recentSearches.items.get()).toEqual(addresses.slice(1).reverse());
  });
});

describe('settings', () => {
  it('keeps a change after a restart', async () => {
    const { settings, reopenStorage } = await createTestStorage();

    settings.updateValues({ dimEstimated: false });

    expect(reopenStorage().settings.values.get()).toMatchObject({ dimEstimated: false, language: 'system' });
  });

  it('follows the system language', async () => {
    const { language, services } = await createTestStorage();

    services.systemLanguageTag.set('nl-BE');

    expect(language.get()).toBe('nl');
  });

  it("prefers the rider's language to that of the system", async () => {
    const { settings, language, services } = await createTestStorage();
    services.systemLanguageTag.set('nl-BE');

    settings.updateValues({ language: 'fr' });

    expect(language.get()).toBe('fr');
  });
});

it('keeps the followed ride after a restart', async () => {
  const { ride, reopenStorage } = await createTestStorage();

  ride.saveValue(RIDE);

  expect(reopenStorage().ride.value.get()).toEqual(RIDE);
});

describe('deleting all local data', () => {
  async function deleteFilledStorage() {
    const storage = await createTestStorage();
    storage.favourites.addItem(STOPS.central);
    storage.savedRoutes.addItem(ROUTE);
    storage.recentSearches.addItem(LEUVEN);
    storage.settings.updateValues({ language: 'fr' });
    storage.ride.saveValue(RIDE);
    await storage.deleteAll();
    return storage;
  }

  it.each(['favourites', 'savedRoutes', 'recentSearches'] as const)('empties %s', async (repositoryName) => {
    const storage = await deleteFilledStorage();

    expect(storage[repositoryName].items.get()).toEqual([]);
  });

  it('resets the settings', async () => {
    const { settings } = await deleteFilledStorage();

    expect(settings.values.get().language).toBe('system');
  });

  it('removes the ride', async () => {
    const { ride } = await deleteFilledStorage();

    expect(ride.value.get()).toBeNull();
  });

  it('empties the stop cache', async () => {
    const { deleteAll, stopPortions, stops } = await createTestStorage();
    await stopPortions.saveStops([STOPS.central], 'snapshot-1');

    await deleteAll();

    expect(await stops.findStations()).toEqual([]);
  });

  it("empties the map's cache", async () => {
    const { deleteAll, services } = await createTestStorage();

    await deleteAll();

    expect(services.map.getClearCacheCount()).toBe(1);
  });

  it('cancels the scheduled notification', async () => {
    const { deleteAll, services } = await createTestStorage();
    await services.notifications.scheduleNotification(
      { id: 'alighting', title: '', body: '', channelName: '' },
      60_000,
    );

    await deleteAll();

    expect(services.notifications.scheduled.get()).toEqual([]);
  });

  it("reports that the map's cache could not be deleted", async () => {
    const { deleteAll, services } = await createTestStorage();
    jest.spyOn(services.map, 'clearCache').mockRejectedValue(new Error('database is locked'));

    expect(await deleteAll()).toBe('writeFailed');
  });
});
