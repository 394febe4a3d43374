import { buildStop, STOPS } from '../../dev/fixtures/stops';
import { createTestStorage } from '../../test/support/createTestStorage';
import type { FavouriteRepository } from './favouriteRepository';

async function createStorageWithFavourites(labels: string[]) {
  const storage = await createTestStorage();
  for (const label of labels) storage.favourites.addItem(buildStop({ id: `tec:${label}`, localName: label }));
  return { ...storage, items: storage.favourites.items.get() };
}

const getLabels = (favourites: FavouriteRepository) => favourites.items.get().map(({ label }) => label);

it('keeps the stop, trimmed label and filter of a favourite after a restart', async () => {
  const { favourites, reopenStorage } = await createTestStorage();

  favourites.addItem(STOPS.central, " Werk '); DROP TABLE settings; ");
  favourites.setFilter(favourites.items.get()[0].id, { type: 'mode', mode: 'metro' });

  expect(reopenStorage().favourites.items.get()).toMatchObject([
    { stop: STOPS.central, label: "Werk '); DROP TABLE settings;", filter: { type: 'mode', mode: 'metro' } },
  ]);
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
