import { act } from '@testing-library/react-native';
import { getBoundsAround } from '@transit/core';
import { useState } from 'react';
import { STOPS } from '../../../dev/fixtures/stops';
import { renderHookWithRuntime } from '../../../test/renderWithRuntime';
import { useNowSec } from '../useNowSec';
import { usePlaceSearch } from './usePlaceSearch';
import { useStations } from './useStations';
import { useStop } from './useStop';
import { useStopsInBounds } from './useStopsInBounds';
import { useVehicles } from './useVehicles';

async function renderWithArgument<Argument, Result>(
  useHook: (argument: Argument) => Result,
  initialArgument: Argument,
) {
  const app = await renderHookWithRuntime(() => {
    const [argument, setArgument] = useState(initialArgument);
    return { result: useHook(argument), setArgument };
  });
  async function setArgument(argument: Argument) {
    await act(() => app.getResult().setArgument(argument));
    await app.advanceTime(200);
  }
  return { ...app, setArgument, getResult: () => app.getResult().result };
}

describe('place search', () => {
  it('keeps the previous results until new ones arrive', async () => {
    const app = await renderWithArgument(usePlaceSearch, 'namur');
    app.backend.setFailure('noResponse');

    await app.setArgument('leuven');

    expect(app.getResult()).toMatchObject({ status: 'loading', data: { stops: [STOPS.namur] } });
  });

  it('searches the cached stops offline', async () => {
    const app = await renderWithArgument(usePlaceSearch, 'namur');
    await app.setIsOnline(false);

    await app.setArgument('leuven');

    expect(app.getResult()).toMatchObject({ status: 'offline', data: { places: [{ name: 'Leuven' }] } });
  });

  it('names the alias that an offline search matched', async () => {
    const app = await renderWithArgument(usePlaceSearch, '');
    await app.setIsOnline(false);

    await app.setArgument('gand dam');

    expect(app.getResult().data?.places).toMatchObject([
      { name: 'Gent-Dampoort', matchedAlias: 'Gand-Dampoort' },
    ]);
  });

  it('accepts text whose 200th code unit is half of an emoji', async () => {
    const app = await renderWithArgument(usePlaceSearch, `${'a'.repeat(199)}🚋`);

    expect(app.getResult().status).toBe('live');
  });
});

describe('the map view', () => {
  it('requests no vehicles again for a pan within one grid cell', async () => {
    const app = await renderWithArgument(useVehicles, { bounds: getBoundsAround(STOPS.bourse, 200) });

    await app.setArgument({ bounds: getBoundsAround(STOPS.deBrouckere, 200) });

    expect(app.backend.getRequests('vehicles')).toHaveLength(1);
  });

  it('shows stops as soon as their portion is downloaded', async () => {
    const app = await renderWithArgument(useStopsInBounds, getBoundsAround(STOPS.gentZuid, 100));

    expect(app.getResult()).toContainEqual(STOPS.gentZuid);
  });

  it('shows cached stations at start-up without waiting for the backend', async () => {
    const app = await renderHookWithRuntime(useStations);
    app.backend.setFailure('noResponse');

    await app.restartApp();

    expect(app.getResult()).toContainEqual(STOPS.namur);
  });
});

it('names a stop offline that was never opened', async () => {
  const app = await renderWithArgument(useStop, STOPS.central.id);
  await app.setIsOnline(false);

  await app.setArgument(STOPS.namur.id);

  expect(app.getResult().data?.stop).toEqual(STOPS.namur);
});

it.each([
  [59_000, 0],
  [60_000, 1],
])(
  're-renders for the time, %d ms after a whole minute, %d times',
  async (elapsedMs, expectedRenderCount) => {
    const useCountedNowSec = jest.fn(useNowSec);
    const app = await renderHookWithRuntime(useCountedNowSec, { startTime: '2026-03-24T17:36:00+01:00' });
    useCountedNowSec.mockClear();

    await app.advanceTime(elapsedMs);

    expect(useCountedNowSec).toHaveBeenCalledTimes(expectedRenderCount);
  },
);
