import { ROUTES } from '../../../../dev/fixtures/routes';
import type { DepartureItem } from '../row/departureItems';
import { selectNearbyItems } from './selectNearbyItems';

function buildBus(headsign: string, remainingMin: number) {
  return { route: ROUTES.bus95, headsign, display: { state: 'countdown', remainingMin } } as DepartureItem;
}

it('shows the other direction rather than the same one twice', () => {
  const items = [buildBus('Wiener', 2), buildBus('Wiener', 5), buildBus('Grand-Place', 6)];

  expect(selectNearbyItems(items)).toEqual([buildBus('Wiener', 2), buildBus('Grand-Place', 6)]);
});

it('leaves out a departure that the rider cannot reach even by running', () => {
  const walkSec = 600;

  expect(selectNearbyItems([buildBus('Wiener', 1), buildBus('Wiener', 7)], walkSec)).toEqual([
    buildBus('Wiener', 7),
  ]);
});

it('follows a cancelled departure with the next one that runs', () => {
  const cancelledBus = { ...buildBus('Wiener', 2), display: { state: 'cancelled' } } as DepartureItem;

  expect(selectNearbyItems([cancelledBus, buildBus('Wiener', 7)])).toEqual([
    cancelledBus,
    buildBus('Wiener', 7),
  ]);
});
