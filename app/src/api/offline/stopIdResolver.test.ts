import { STOPS } from '../../../dev/fixtures/stops';
import { renderHookWithRuntime } from '../../../test/renderWithRuntime';
import { useDepartures } from '../hooks/useDepartures';
import { usePlan } from '../hooks/usePlan';
import { useStop } from '../hooks/useStop';

const PREVIOUS_LOUISE = { ...STOPS.louise, id: 'stib:previous-id' };

function openPreviousFavourite() {
  return renderHookWithRuntime(
    () => ({ stop: useStop(PREVIOUS_LOUISE.id), departures: useDepartures(PREVIOUS_LOUISE.id) }),
    { seedStorage: ({ favourites }) => favourites.addItem(PREVIOUS_LOUISE, 'Work') },
  );
}

it('opens a favourite whose stop id has changed', async () => {
  const app = await openPreviousFavourite();

  expect(app.getResult()).toMatchObject({
    stop: { data: { stop: STOPS.louise } },
    departures: { status: 'live' },
  });
});

it('stores the new id under the same label', async () => {
  const app = await openPreviousFavourite();

  expect(app.runtime.storage.favourites.items.get()).toMatchObject([{ label: 'Work', stop: STOPS.louise }]);
});

function planPreviousRoute() {
  return renderHookWithRuntime(() => usePlan({ from: STOPS.leuven, to: { stopId: PREVIOUS_LOUISE.id } }), {
    seedStorage: ({ savedRoutes }) =>
      savedRoutes.addItem({
        label: 'Work',
        origin: { type: 'currentLocation' },
        destination: { type: 'stop', stop: PREVIOUS_LOUISE },
      }),
  });
}

it('plans a saved route whose stop id has changed', async () => {
  const app = await planPreviousRoute();

  expect(app.getResult().status).toBe('live');
});

it('stores the new id in the saved route', async () => {
  const app = await planPreviousRoute();

  expect(app.runtime.storage.savedRoutes.items.get()).toMatchObject([
    { destination: { stop: STOPS.louise } },
  ]);
});
