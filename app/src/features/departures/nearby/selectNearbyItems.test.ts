import { ROUTES } from '../../../../dev/fixtures/routes';
import { selectNearbyItems } from './selectNearbyItems';

const NOW_SEC = 0;

function buildBus(headsign: string, remainingMin: number, state = 'countdown') {
  const time = { liveSec: NOW_SEC + remainingMin * 60 };
  return { route: ROUTES.bus95, headsign, display: { state, time } };
}

it('shows the other direction rather than the same one twice', () => {
  const items = [buildBus('Wiener', 2), buildBus('Wiener', 5), buildBus('Grand-Place', 6)];

  expect(selectNearbyItems(items, NOW_SEC)).toEqual([buildBus('Wiener', 2), buildBus('Grand-Place', 6)]);
});

it.each(['countdown', 'outdated'])(
  'omits a departure that the rider cannot reach even by running (%s)',
  (state) => {
    const items = [buildBus('Wiener', 1, state), buildBus('Wiener', 7, state)];
    const walkSec = 600;

    expect(selectNearbyItems(items, NOW_SEC, walkSec)).toEqual([buildBus('Wiener', 7, state)]);
  },
);

it('follows a cancelled departure with the next one that runs', () => {
  const items = [buildBus('Wiener', 2, 'cancelled'), buildBus('Wiener', 7)];

  expect(selectNearbyItems(items, NOW_SEC)).toEqual(items);
});
