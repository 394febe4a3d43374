import type { FakeServiceOptions } from '../../dev/fakes/createFakeServices';
import { buildStop, STOPS } from '../../dev/fixtures/stops';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { createTestServices } from '../../test/support/createTestServices';
import { CACHE_DATABASE_FILE_NAME } from '../storage/database/cacheDatabase';

const HOUR_MS = 3_600_000;
const waitForSync = () => jest.advanceTimersByTimeAsync(1);

async function startRuntime(
  options: FakeServiceOptions = { data: { stops: [STOPS.central, STOPS.bourse], trips: [] } },
) {
  const services = await createTestServices(options);
  const runtime = createTestRuntime(services);

  async function resumeAfter(durationMs: number) {
    services.isInForeground.set(false);
    services.deviceClock.advanceTime(durationMs);
    services.backend.requests.length = 0;
    services.isInForeground.set(true);
    await waitForSync();
  }

  return { ...runtime, services, backend: services.backend, resumeAfter };
}

describe('the stop cache', () => {
  it('downloads the stations first', async () => {
    const { backend } = await startRuntime();

    await waitForSync();

    expect(backend.getRequests('stops')[0].searchParams.get('modes')).toBe('rail');
  });

  it('downloads the area in view directly after the stations', async () => {
    const { api, backend } = await startRuntime();
    api.stopDownloader.viewCenter = STOPS.liegeGuillemins;

    await waitForSync();

    expect(backend.getRequests('stops')[1].searchParams.get('bbox')).toBe('5.2,50.6,5.6,50.84');
  });

  it('includes a stop across the border', async () => {
    const breda = buildStop({ id: 'delijn:breda', localName: 'Breda Station', lat: 51.595, lon: 4.78 });
    const { storage } = await startRuntime({ data: { stops: [breda] } });

    await waitForSync();

    expect(await storage.stops.findById(breda.id)).toEqual(breda);
  });

  it.each([
    [23, []],
    [25, ['/operators']],
  ])('requests after %d hours with an unchanged timetable: %j', async (hourCount, expectedPaths) => {
    const { backend, resumeAfter } = await startRuntime();
    await waitForSync();

    await resumeAfter(hourCount * HOUR_MS);

    expect(backend.requests.map(({ pathname }) => pathname)).toEqual(expectedPaths);
  });

  it('adds and removes stops for a new timetable', async () => {
    const { backend, storage, resumeAfter } = await startRuntime();
    await waitForSync();
    Object.assign(backend.data, { snapshotVersion: 'snapshot-2', stops: [STOPS.central, STOPS.louise] });

    await resumeAfter(25 * HOUR_MS);

    expect(await storage.stops.searchStops('brussel')).toEqual([STOPS.central, STOPS.louise]);
  });

  describe('with a portion that the backend reports as not modified', () => {
    async function syncUnmodifiedPortions() {
      const { backend, services, storage, resumeAfter } = await startRuntime();
      services.fetch = async (url, options) =>
        new Response(await (await backend.fetch(url, options)).text(), { headers: { etag: '"1"' } });
      await waitForSync();
      backend.data.snapshotVersion = 'snapshot-2';
      const fetchMock = jest
        .fn(async () => new Response(null, { status: 304 }))
        .mockImplementationOnce(backend.fetch);
      services.fetch = fetchMock;
      await resumeAfter(25 * HOUR_MS);
      return { fetchMock, storage };
    }

    it('sends the stored ETag', async () => {
      const { fetchMock } = await syncUnmodifiedPortions();

      expect(fetchMock.mock.lastCall).toMatchObject([
        expect.any(String),
        { headers: { 'If-None-Match': '"1"' } },
      ]);
    });

    it('keeps its stops', async () => {
      const { storage } = await syncUnmodifiedPortions();

      expect(await storage.stops.searchStops('brussel')).toEqual([STOPS.central, STOPS.bourse]);
    });
  });

  it('resumes an interrupted download with the missing portions only', async () => {
    const { backend, services, resumeAfter } = await startRuntime();
    await waitForSync();
    services.databases
      .getFile(CACHE_DATABASE_FILE_NAME)
      .run('DELETE FROM stop_portions WHERE rowid IN (5, 6)');

    await resumeAfter(HOUR_MS);

    expect(backend.getRequests('stops')).toHaveLength(2);
  });

  it('is downloaded again after corruption', async () => {
    const { services, storage } = await startRuntime();
    await waitForSync();
    services.databases.getFile(CACHE_DATABASE_FILE_NAME).run("UPDATE stops SET stop_json = '{'");

    await storage.stops.findStations();
    await waitForSync();

    expect(await storage.stops.findStations()).toEqual([STOPS.central]);
  });
});

describe('favourites', () => {
  it('saves the departures of a new favourite that was never opened', async () => {
    const { api, storage } = await startRuntime();

    storage.favourites.addItem(STOPS.bourse);
    await waitForSync();

    expect(await api.resources.getDepartures(STOPS.bourse.id, 'en').findSavedResponse()).not.toBeNull();
  });

  it.each([
    [14, 0],
    [16, 1],
  ])('sends, after %d minutes, %d requests for departures', async (minuteCount, expectedRequestCount) => {
    const { backend, storage, resumeAfter } = await startRuntime();
    storage.favourites.addItem(STOPS.bourse);
    await waitForSync();

    await resumeAfter(minuteCount * 60_000);

    expect(backend.getRequests('departures')).toHaveLength(expectedRequestCount);
  });

  it('continues past a favourite whose stop no longer exists', async () => {
    const { api, storage } = await startRuntime();

    storage.favourites.addItem(STOPS.namur);
    storage.favourites.addItem(STOPS.bourse);
    await waitForSync();

    expect(await api.resources.getDepartures(STOPS.bourse.id, 'en').findSavedResponse()).not.toBeNull();
  });
});
