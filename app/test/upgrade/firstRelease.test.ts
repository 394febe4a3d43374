import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FakeServiceOptions } from '../../dev/fakes/createFakeServices';
import { getFixtureTime } from '../../dev/fixtures/fixtureTime';
import { STOPS } from '../../dev/fixtures/stops';
import { CACHE_DATABASE_FILE_NAME } from '../../src/storage/database/cacheDatabase';
import { USER_DATABASE_FILE_NAME } from '../../src/storage/database/userDatabase';
import { createTestRuntime } from '../support/createTestRuntime';
import { createTestServices } from '../support/createTestServices';

function readSqlDump(fileName: string) {
  return readFileSync(path.join(__dirname, fileName), 'utf8');
}

/** Starts the app on the databases of the first release, by default offline so that nothing replaces them. */
async function startUpgradedApp(options: FakeServiceOptions = { isOnline: false }) {
  const services = await createTestServices({ startTime: getFixtureTime('10:03'), ...options });
  services.databases.getFile(USER_DATABASE_FILE_NAME).run(readSqlDump('userVersion1.sql'));
  services.databases.getFile(CACHE_DATABASE_FILE_NAME).run(readSqlDump('cacheVersion1.sql'));
  const runtime = createTestRuntime(services);
  await jest.advanceTimersByTimeAsync(1);
  return runtime;
}

describe("the rider's data", () => {
  it('keeps a favourite with its label and filter', async () => {
    const { storage } = await startUpgradedApp();

    expect(storage.favourites.items.get()).toMatchObject([
      { label: 'Work', stop: { localName: 'Gent-Sint-Pieters' }, filter: { type: 'mode', mode: 'rail' } },
    ]);
  });

  it('keeps a saved route', async () => {
    const { storage } = await startUpgradedApp();

    expect(storage.savedRoutes.items.get()).toMatchObject([
      {
        label: 'Home',
        origin: { stop: { localName: 'Gent-Dampoort' } },
        destination: { name: 'Veldstraat' },
      },
    ]);
  });

  it('keeps a recent search', async () => {
    const { storage } = await startUpgradedApp();

    expect(storage.recentSearches.items.get()).toMatchObject([{ name: 'Veldstraat' }]);
  });

  it('keeps the settings', async () => {
    const { storage } = await startUpgradedApp();

    expect(storage.settings.values.get()).toMatchObject({
      language: 'fr',
      appearance: 'dark',
      walkSpeedMps: 1.6,
    });
  });

  it('resumes a followed itinerary with its transfer', async () => {
    const { rideController } = await startUpgradedApp();

    expect(rideController.snapshot.get()).toMatchObject({
      state: 'following',
      ride: {
        itineraryResponse: { itinerary: { legs: [{ mode: 'rail' }, { mode: 'walk' }, { mode: 'rail' }] } },
      },
    });
  });
});

describe('the cache', () => {
  it('keeps the departures of a favourite', async () => {
    const { api } = await startUpgradedApp();

    const response = await api.resources.getDepartures(STOPS.gentSintPieters.id, 'fr').findSavedResponse();

    expect(response?.departures).toMatchObject([{ headsign: 'Oostende' }]);
  });

  it('keeps the lines of a stop', async () => {
    const { api } = await startUpgradedApp();

    const response = await api.resources.getStop(STOPS.gentSintPieters.id).findSavedResponse();

    expect(response?.routes).toMatchObject([{ shortName: 'IC' }]);
  });

  it('keeps the operators', async () => {
    const { api } = await startUpgradedApp();

    expect((await api.resources.getOperators().findSavedResponse())?.operators).toHaveLength(4);
  });

  it('keeps the stops searchable', async () => {
    const { storage } = await startUpgradedApp();

    expect(await storage.stops.searchStops('dampoort')).toMatchObject([{ localName: 'Gent-Dampoort' }]);
  });

  it('ranks the stations by importance after the first connection', async () => {
    const stops = [
      { ...STOPS.gentDampoort, importance: 55 },
      { ...STOPS.gentSintPieters, importance: 75 },
    ];

    const { storage } = await startUpgradedApp({ data: { stops, trips: [] } });

    expect(await storage.stops.searchStops('gent')).toMatchObject([
      { localName: 'Gent-Sint-Pieters' },
      { localName: 'Gent-Dampoort' },
    ]);
  });
});
