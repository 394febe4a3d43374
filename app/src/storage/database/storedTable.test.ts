import { GENT_TO_LOUISE } from '../../../dev/fixtures/journeys';
import { STOPS } from '../../../dev/fixtures/stops';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { USER_DATABASE_FILE_NAME } from './userDatabase';

/** Fills the tables, runs `updateSql` on the file, and opens it again. */
async function reopenAfterUpdate(updateSql: string) {
  const { favourites, savedRoutes, recentSearches, settings, services, reopenStorage } =
    await createTestStorage();
  favourites.addItem(STOPS.central, 'Work');
  favourites.addItem(STOPS.royale, 'Pool');
  favourites.addItem(STOPS.flagey, 'School');
  savedRoutes.addItem({ ...GENT_TO_LOUISE, label: 'Home' });
  savedRoutes.addItem({ ...GENT_TO_LOUISE, origin: { type: 'currentLocation' }, label: 'Shop' });
  recentSearches.addItem({ type: 'stop', stop: STOPS.namur });
  recentSearches.addItem({ type: 'stop', stop: STOPS.leuven });
  settings.updateValues({ language: 'fr', appearance: 'dark' });
  services.databases.getFile(USER_DATABASE_FILE_NAME).run(updateSql);
  const selectRows = (sql: string) => services.openDatabase(USER_DATABASE_FILE_NAME).queryRows({ sql });
  return { ...reopenStorage(), reopenStorage, selectRows };
}

describe.each(['{', 'null', '{"id":7}'])('a favourite with stop_json %s', (stopJson) => {
  const updateSql = `UPDATE favourite_stops SET stop_json = '${stopJson}' WHERE label = 'Work'`;

  it('is omitted from the list', async () => {
    const { favourites } = await reopenAfterUpdate(updateSql);

    expect(favourites.items.get()).toMatchObject([{ label: 'Pool' }, { label: 'School' }]);
  });

  it('stays in the table after a write', async () => {
    const { favourites, selectRows } = await reopenAfterUpdate(updateSql);

    favourites.addItem(STOPS.louise);

    expect(selectRows("SELECT stop_json FROM favourite_stops WHERE label = 'Work'")).toEqual([
      { stop_json: stopJson },
    ]);
  });

  it('does not change the position of a renamed favourite', async () => {
    const { favourites } = await reopenAfterUpdate(updateSql);

    favourites.renameItem(favourites.items.get()[0].id, 'Gym');

    expect(favourites.items.get()).toMatchObject([{ label: 'Gym' }, { label: 'School' }]);
  });

  it('is replaced when its stop is added again', async () => {
    const { favourites, reopenStorage } = await reopenAfterUpdate(updateSql);

    favourites.addItem(STOPS.central, 'Office');

    expect(reopenStorage().favourites.items.get()[2]).toMatchObject({ label: 'Office' });
  });
});

it('omits only the saved route with an invalid endpoint', async () => {
  const { savedRoutes } = await reopenAfterUpdate(
    `UPDATE saved_routes SET origin_json = '{"type":"stop"}' WHERE label = 'Home'`,
  );

  expect(savedRoutes.items.get()).toMatchObject([{ label: 'Shop' }]);
});

it('uses the default only for the invalid setting', async () => {
  const { settings } = await reopenAfterUpdate(
    `UPDATE settings SET value_json = '"sepia"' WHERE name = 'appearance'`,
  );

  expect(settings.values.get()).toMatchObject({ language: 'fr', appearance: 'system' });
});

it('has no ride when its row is invalid', async () => {
  const { ride } = await reopenAfterUpdate(
    "INSERT INTO ride_follows VALUES ('ride', 'T1', 'C', 'following', NULL, 0, '{')",
  );

  expect(ride.value.get()).toBeNull();
});

describe('an invalid recent search', () => {
  const updateSql = "UPDATE recent_searches SET endpoint_json = '[]' WHERE rowid = 1";

  it('is omitted from the list', async () => {
    const { recentSearches } = await reopenAfterUpdate(updateSql);

    expect(recentSearches.items.get()).toEqual([{ type: 'stop', stop: STOPS.namur }]);
  });

  it('is deleted when the rider clears the list', async () => {
    const { recentSearches, selectRows } = await reopenAfterUpdate(updateSql);

    recentSearches.clear();

    expect(selectRows('SELECT * FROM recent_searches')).toEqual([]);
  });
});
