import { act } from '@testing-library/react-native';
import type { FakeBackend } from '../../../dev/fakes/backend/fakeBackend';
import { STOPS } from '../../../dev/fixtures/stops';
import { renderHookWithRuntime } from '../../../test/renderWithRuntime';
import type { QueryOptions } from '../queryState';
import { useDepartures } from './useDepartures';

type Failure = Parameters<FakeBackend['setFailure']>[0];

async function renderDepartures({ failure = null, ...options }: QueryOptions & { failure?: Failure } = {}) {
  const app = await renderHookWithRuntime(() => useDepartures(STOPS.central.id, options), {
    setUpServices: ({ backend }) => {
      backend.setFailure('noResponse', 'operators');
      backend.setFailure(failure, 'departures');
    },
  });
  const getRequestCount = () => app.backend.getRequests('departures').length;
  const getRequestCountAfter = (durationMs: number) => app.advanceTime(durationMs).then(getRequestCount);
  return Object.assign(app, { getRequestCount, getRequestCountAfter });
}

describe('polling', () => {
  it('refreshes every 20 s', async () => {
    const { getRequestCountAfter } = await renderDepartures();

    expect([await getRequestCountAfter(19_900), await getRequestCountAfter(100)]).toEqual([1, 2]);
  });

  it('sends nothing for a hidden row', async () => {
    const { getRequestCountAfter } = await renderDepartures({ isEnabled: false });

    expect(await getRequestCountAfter(60_000)).toBe(0);
  });

  it('sends nothing in the background', async () => {
    const app = await renderDepartures();

    await app.setIsInForeground(false);

    expect(await app.getRequestCountAfter(60_000)).toBe(1);
  });

  it.each(['setIsInForeground', 'setIsOnline'] as const)(
    'refreshes at once after %s(true)',
    async (setState) => {
      const app = await renderDepartures();
      await app[setState](false);

      await app[setState](true);

      expect(app.getRequestCount()).toBe(2);
    },
  );

  it('starts no poll while a request is pending', async () => {
    const { getRequestCountAfter } = await renderDepartures({ failure: 'noResponse' });

    // The attempts start at 0, 10, 22 and 38 s. Polls would add requests at 20 and 40 s.
    expect(await getRequestCountAfter(45_000)).toBe(4);
  });

  it('stops after status 404', async () => {
    const app = await renderDepartures({ failure: 'notFound' });

    expect(await app.getRequestCountAfter(60_000)).toBe(1);
  });
});

describe('failures', () => {
  it('has the status notFound for an unknown stop', async () => {
    const app = await renderDepartures({ failure: 'notFound' });

    expect(app.getResult().status).toBe('notFound');
  });

  it.each([
    [7900, 'loading'],
    [8000, 'reconnecting'],
  ])('has, %d ms into a request without a response, the status %s', async (elapsedMs, expectedStatus) => {
    const app = await renderDepartures({ failure: 'noResponse' });

    await app.advanceTime(elapsedMs);

    expect(app.getResult().status).toBe(expectedStatus);
  });

  it.each([
    [2000, 2],
    [6000, 3],
    [14_000, 4],
  ])('retries at %d ms with request number %d', async (retryTimeMs, expectedCount) => {
    const { getRequestCountAfter } = await renderDepartures({ failure: 'serverError' });

    expect(await getRequestCountAfter(retryTimeMs - 100)).toBe(expectedCount - 1);
    expect(await getRequestCountAfter(100)).toBe(expectedCount);
  });

  it.each(['serverError', 'captivePortal', 'malformedBody'] as const)(
    'is unavailable after the last retry of a %s',
    async (failure) => {
      const app = await renderDepartures({ failure });

      await app.advanceTime(14_000);

      expect(app.getResult()).toMatchObject({ status: 'unavailable', data: undefined });
    },
  );

  it('stays unavailable while the next poll retries', async () => {
    const app = await renderDepartures({ failure: 'serverError' });

    expect(await app.getRequestCountAfter(35_000)).toBe(5);
    expect(app.getResult().status).toBe('unavailable');
  });

  it('recovers at the next poll', async () => {
    const app = await renderDepartures({ failure: 'serverError' });
    await app.advanceTime(14_000);

    app.backend.setFailure(null, 'departures');
    await app.advanceTime(20_000);

    expect(app.getResult().status).toBe('live');
  });
});

describe('the cached response', () => {
  it('shows offline after a restart, with the time of its response', async () => {
    const app = await renderDepartures();
    await app.setIsOnline(false);
    app.services.deviceClock.advanceTime(600_000);

    await app.restartApp();

    expect(app.getResult()).toMatchObject({
      status: 'offline',
      data: { serverTime: '2026-03-24T17:36:00+01:00' },
    });
  });

  it('is not shown while the first request is pending', async () => {
    const app = await renderDepartures();
    app.backend.setFailure('noResponse');

    await app.restartApp();

    expect(app.getResult().data).toBeUndefined();
  });

  it('is shown after the first request has timed out', async () => {
    const app = await renderDepartures();
    app.backend.setFailure('noResponse');
    await app.restartApp();

    await app.advanceTime(8000);

    expect(app.getResult().data).toBeDefined();
  });

  it('does not hide live data when it cannot be written', async () => {
    const app = await renderDepartures();
    app.services.databases.isDiskFull = true;

    await app.advanceTime(20_000);

    expect(app.getResult()).toMatchObject({
      status: 'live',
      data: { serverTime: '2026-03-24T17:36:20+01:00' },
    });
  });
});

it('shows no refresh indicator for a refresh while offline', async () => {
  const app = await renderDepartures();
  await app.setIsOnline(false);

  await act(() => app.getResult().refreshData());

  expect(app.getResult().isRefreshing).toBe(false);
});
