import { STOPS } from '../../../dev/fixtures/stops';
import { renderHookWithRuntime } from '../../../test/renderWithRuntime';
import { useDepartures } from '../hooks/useDepartures';
import { usePlan } from '../hooks/usePlan';
import { useStop } from '../hooks/useStop';
import { findSuccessorStop } from './successorStop';

const PREVIOUS_LOUISE = { ...STOPS.louise, id: 'stib:previous-id' };
const LATITUDE_DEGREES_PER_METER = 1 / 111_200;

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

it('plans a saved route whose stop id has changed', async () => {
  const app = await renderHookWithRuntime(
    () => usePlan({ from: STOPS.leuven, to: { stopId: PREVIOUS_LOUISE.id } }),
    {
      seedStorage: ({ savedRoutes }) =>
        savedRoutes.addItem({
          label: 'Work',
          origin: { type: 'currentLocation' },
          destination: { type: 'stop', stop: PREVIOUS_LOUISE },
        }),
    },
  );

  expect(app.getResult().status).toBe('live');
  expect(app.runtime.storage.savedRoutes.items.get()).toMatchObject([
    { destination: { stop: STOPS.louise } },
  ]);
});

it.each([
  ['LOUIZA', 400, true],
  ['LOUIZA', 600, false],
  ['Toison d’Or', 30, true],
  ['Toison d’Or', 100, false],
])(
  'decides whether "%s" at %d m succeeds Louise / Louiza: %s',
  (localName, distanceMeters, expectedIsSuccessor) => {
    const lat = STOPS.louise.lat + distanceMeters * LATITUDE_DEGREES_PER_METER;
    const candidate = { ...STOPS.louise, localName, nameNl: null, nameFr: null, lat };

    expect(findSuccessorStop(PREVIOUS_LOUISE, [candidate]) === candidate).toBe(expectedIsSuccessor);
  },
);
