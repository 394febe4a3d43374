import { STOPS } from '../../../dev/fixtures/stops';
import { createTestStorage } from '../../../test/support/createTestStorage';
import { CACHE_DATABASE_FILE_NAME } from './cacheDatabase';
import { migrateDatabase } from './migrate';
import { USER_DATABASE_FILE_NAME } from './userDatabase';

const PAGE_SIZE_BYTES = 4096;

async function createFilledStorage() {
  const storage = await createTestStorage();
  storage.favourites.addItem(STOPS.central, 'Work');
  await storage.stopPortions.saveStops([STOPS.central], 'snapshot-1');
  return { ...storage, databases: storage.services.databases };
}

describe('migrations', () => {
  const FIRST_MIGRATION = {
    version: 1,
    statements: ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('kept')"],
  };
  const SELECT_NOTES = { sql: 'SELECT * FROM notes' };

  it('applies only the migrations after the stored version', async () => {
    const database = (await createTestStorage()).services.openDatabase('notes.sqlite');
    migrateDatabase(database, [FIRST_MIGRATION]);

    migrateDatabase(database, [FIRST_MIGRATION, { version: 2, statements: ['ALTER TABLE notes ADD color'] }]);

    expect(database.queryRows(SELECT_NOTES)).toEqual([{ text: 'kept', color: null }]);
  });

  it('rolls back a migration whose second statement fails', async () => {
    const database = (await createTestStorage()).services.openDatabase('notes.sqlite');
    const failingMigration = { version: 2, statements: ['DELETE FROM notes', 'NOT SQL'] };

    expect(() => migrateDatabase(database, [FIRST_MIGRATION, failingMigration])).toThrow('syntax error');
    expect(database.queryRows(SELECT_NOTES)).toEqual([{ text: 'kept' }]);
    expect(database.queryRows({ sql: 'PRAGMA user_version' })).toEqual([{ user_version: 1 }]);
  });
});

describe('a full disk', () => {
  it('reports the failed write', async () => {
    const { favourites, error, databases } = await createFilledStorage();
    databases.isDiskFull = true;

    expect(favourites.addItem(STOPS.louise)).toBe('writeFailed');
    expect(error.get()).toBe('writeFailed');
  });

  it('changes neither the visible nor the stored favourites', async () => {
    const { favourites, reopenStorage, databases } = await createFilledStorage();
    databases.isDiskFull = true;

    favourites.addItem(STOPS.louise);

    expect(favourites.items.get()).toMatchObject([{ label: 'Work' }]);
    expect(reopenStorage().favourites.items.get()).toMatchObject([{ label: 'Work' }]);
  });

  it('keeps the cached stops', async () => {
    const { stops, stopPortions, databases } = await createFilledStorage();
    databases.isDiskFull = true;

    await expect(stopPortions.saveStops([STOPS.leuven], 'snapshot-1')).rejects.toThrow('full');

    expect(await stops.findStations()).toEqual([STOPS.central]);
  });
});

describe.each([
  ['header', 0],
  ['tables', PAGE_SIZE_BYTES],
])('a cache file with corrupt %s', (_description, startOffset) => {
  it('reads as empty', async () => {
    const { reopenStorage, databases } = await createFilledStorage();
    databases.corruptFile(CACHE_DATABASE_FILE_NAME, startOffset);

    expect(await reopenStorage().stops.findStations()).toEqual([]);
  });

  it('accepts stops again after a read has detected the corruption', async () => {
    const { reopenStorage, databases } = await createFilledStorage();
    databases.corruptFile(CACHE_DATABASE_FILE_NAME, startOffset);
    const { stops, stopPortions } = reopenStorage();
    await stops.findStations();

    await stopPortions.saveStops([STOPS.leuven], 'snapshot-1');

    expect(await stops.findStations()).toEqual([STOPS.leuven]);
  });

  it('is rebuilt without losing a favourite', async () => {
    const { reopenStorage, databases } = await createFilledStorage();
    databases.corruptFile(CACHE_DATABASE_FILE_NAME, startOffset);

    await reopenStorage().stops.findStations();

    expect(reopenStorage().favourites.items.get()).toMatchObject([{ label: 'Work' }]);
  });
});

describe("the rider's database", () => {
  it('stays byte for byte the same when a newer app wrote it', async () => {
    const { reopenStorage, databases } = await createFilledStorage();
    const file = databases.getFile(USER_DATABASE_FILE_NAME).run('PRAGMA user_version = 99');
    const expectedBytes = Buffer.from(file.export());

    reopenStorage().favourites.addItem(STOPS.louise);

    expect(expectedBytes.equals(file.export())).toBe(true);
  });

  it('reports that a newer app wrote it', async () => {
    const { reopenStorage, databases } = await createFilledStorage();
    databases.getFile(USER_DATABASE_FILE_NAME).run('PRAGMA user_version = 99');

    expect(reopenStorage().error.get()).toBe('newerVersion');
  });

  it('is not overwritten after it could not be read', async () => {
    const { reopenStorage, databases } = await createFilledStorage();
    databases.corruptFile(USER_DATABASE_FILE_NAME, PAGE_SIZE_BYTES);

    const { favourites, error } = reopenStorage();

    expect(favourites.addItem(STOPS.louise)).toBe('writeFailed');
    expect(error.get()).toBe('unreadable');
  });

  it('accepts writes after corruption once the rider deletes all local data', async () => {
    const { reopenStorage, databases } = await createFilledStorage();
    databases.corruptFile(USER_DATABASE_FILE_NAME);
    const { favourites, deleteAll } = reopenStorage();

    await deleteAll();

    expect(favourites.addItem(STOPS.louise)).toBe('ok');
  });
});
