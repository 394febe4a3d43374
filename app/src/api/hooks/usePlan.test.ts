import { act } from '@testing-library/react-native';
import { ITINERARIES } from '../../../dev/fixtures/itineraries';
import { STOPS } from '../../../dev/fixtures/stops';
import { renderHookWithRuntime } from '../../../test/renderWithRuntime';
import { usePlan } from './usePlan';

const { atRisk: earlier, feasible: initial, tight: later } = ITINERARIES;

async function renderPlan() {
  const app = await renderHookWithRuntime(
    () => usePlan({ from: { stopId: STOPS.gentSintPieters.id }, to: { stopId: STOPS.louise.id } }),
    { data: { earlierItineraries: [earlier], itineraries: [initial], laterItineraries: [initial, later] } },
  );
  async function callAction(name: 'loadEarlier' | 'loadLater' | 'refreshData') {
    await act(() => app.getResult()[name]());
    await app.advanceTime();
  }
  return Object.assign(app, { callAction });
}

it('plans once and does not poll', async () => {
  const app = await renderPlan();

  await app.advanceTime(120_000);

  expect(app.backend.getRequests('plan')).toHaveLength(1);
});

it('merges earlier and later pages in order, without repeating an itinerary', async () => {
  const app = await renderPlan();

  await app.callAction('loadLater');
  await app.callAction('loadEarlier');

  expect(app.getResult().data?.itineraries).toEqual([earlier, initial, later]);
});

it('drops the earlier page on a refresh', async () => {
  const app = await renderPlan();
  await app.callAction('loadEarlier');

  await app.callAction('refreshData');

  expect(app.getResult().data?.itineraries).toEqual([initial]);
});
