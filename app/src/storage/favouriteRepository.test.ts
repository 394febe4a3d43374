import { buildStop, STOPS } from '../../dev/fixtures/stops';
import { createTestStorage } from '../../test/support/createTestStorage';
import type { FavouriteRepository } from './favouriteRepository';
import type { DepartureFilter } from './records';

async function createStorageWithFavourites(labels: string[]) {
  const storage = await createTestStorage();
  for (const label of labels) storage.favourites.addItem(buildStop({ id: `tec:${label}`, localName: label }));
  return { ...storage, items: storage.favourites.items.get() };
}

const getLabels = (favourites: FavouriteRepository) => favourites.items.get().map(({ label }) => label);

it('keeps the stop of a favourite after a restart', async () => {
  const { favourites, reopenStorage } = await createTestStorage();

  favourites.addItem(STOPS.central);

  expect(reopenStorage().favourites.items.get()[0].stop).toEqual(STOPS.central);
});

it.each([
  ['  Office ', 'Office'],
  ["'); DROP TABLE settings;", "'); DROP TABLE settings;"],
])('stores the label "%s" as "%s"', async (label, expectedLabel) => {
  const { favourites, reopenStorage } = await createTestStorage();

  favourites.addItem(STOPS.central, label);

  expect(getLabels(reopenStorage().favourites)).toEqual([expectedLabel]);
});

it('trims a new label', async () => {
  const { favourites, items } = await createStorageWithFavourites(['A']);

  favourites.renameItem(items[0].id, '  Office ');

  expect(getLabels(favourites)).toEqual(['Office']);
});

it.each<DepartureFilter>([
  { type: 'mode', mode: 'metro' },
  { type: 'route', operatorId: 'stib', shortName: '71' },
  { type: 'memberStop', stopId: 'stib:8021' },
])('keeps a $type filter after a restart', async (filter) => {
  const { favourites, items, reopenStorage } = await createStorageWithFavourites(['A']);

  favourites.setFilter(items[0].id, filter);

  expect(reopenStorage().favourites.items.get()).toMatchObject([{ filter }]);
});

it('rejects a stop that is already a favourite', async () => {
  const { favourites } = await createTestStorage();
  favourites.addItem(STOPS.central);

  expect(favourites.addItem(STOPS.central, 'Work')).toBe('duplicate');
});

it('accepts 50 favourites and no more', async () => {
  const { favourites } = await createStorageWithFavourites(
    Array.from({ length: 49 }, (_, index) => `${index}`),
  );

  expect([favourites.addItem(STOPS.central), favourites.addItem(STOPS.louise)]).toEqual([
    'ok',
    'limitReached',
  ]);
});

it('accepts a stop whose name is longer than a label', async () => {
  const { items } = await createStorageWithFavourites(['Berchem-Sainte-Agathe / Sint-Agatha-Berchem']);

  expect(items).toHaveLength(1);
});

it('keeps the position of a renamed favourite', async () => {
  const { favourites, items } = await createStorageWithFavourites(['A', 'B', 'C']);

  favourites.renameItem(items[1].id, 'Home');

  expect(getLabels(favourites)).toEqual(['A', 'Home', 'C']);
});

it('refuses an empty new label', async () => {
  const { favourites, items } = await createStorageWithFavourites(['A']);

  expect(favourites.renameItem(items[0].id, '  ')).toBe('invalidLabel');
});

it.each([
  [-1, ['B', 'A', 'C']],
  [2, ['A', 'C', 'B']],
  [9, ['A', 'C', 'B']],
])('stores the order after moving the second favourite to index %d', async (targetIndex, expectedLabels) => {
  const { favourites, items, reopenStorage } = await createStorageWithFavourites(['A', 'B', 'C']);

  favourites.moveItem(items[1].id, targetIndex);

  expect(getLabels(reopenStorage().favourites)).toEqual(expectedLabels);
});

it('has no removed favourite after a restart', async () => {
  const { favourites, items, reopenStorage } = await createStorageWithFavourites(['A', 'B']);

  favourites.removeItem(items[0].id);

  expect(getLabels(reopenStorage().favourites)).toEqual(['B']);
});

it('restores a removed favourite at its position', async () => {
  const { favourites, items } = await createStorageWithFavourites(['A', 'B', 'C']);
  favourites.removeItem(items[1].id);

  favourites.restoreItem(items[1]);

  expect(favourites.items.get()).toEqual(items);
});

it('does not restore a favourite whose stop was starred again', async () => {
  const { favourites, items } = await createStorageWithFavourites(['A']);
  favourites.removeItem(items[0].id);
  favourites.addItem(items[0].stop);

  expect(favourites.restoreItem(items[0])).toBe('duplicate');
});
