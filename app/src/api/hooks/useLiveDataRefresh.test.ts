import { act } from '@testing-library/react-native';
import { STOPS } from '../../../dev/fixtures/stops';
import { renderHookWithRuntime } from '../../../test/renderWithRuntime';
import { useDepartures } from './useDepartures';
import { useLiveDataRefresh } from './useLiveDataRefresh';

function useRefreshedDepartures() {
  useDepartures(STOPS.central.id);
  return useLiveDataRefresh();
}

it.each([
  { failure: 'noResponse', expectedIsRefreshing: true },
  { failure: 'serverError', expectedIsRefreshing: false },
  { failure: null, expectedIsRefreshing: false },
] as const)(
  'has isRefreshing $expectedIsRefreshing one second after a refresh with failure $failure',
  async ({ failure, expectedIsRefreshing }) => {
    const app = await renderHookWithRuntime(useRefreshedDepartures);
    app.backend.setFailure(failure);

    await act(() => app.getResult().refreshData());
    await app.advanceTime(1000);

    expect(app.getResult().isRefreshing).toBe(expectedIsRefreshing);
  },
);

it('stops refreshing when the connection drops during the request', async () => {
  const app = await renderHookWithRuntime(useRefreshedDepartures);
  app.backend.setFailure('noResponse');
  await act(() => app.getResult().refreshData());

  await app.setIsOnline(false);
  await app.advanceTime(60_000);

  expect(app.getResult().isRefreshing).toBe(false);
});
