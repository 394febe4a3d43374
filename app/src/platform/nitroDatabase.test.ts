import { NitroSQLite } from 'react-native-nitro-sqlite';
import initSqlJs from 'sql.js';
import { FakeDatabases } from '../../dev/fakes/fakeDatabases';
import { setNitroDatabases } from '../../test/support/mockNitroModules';
import type { SqlDatabase } from '../services/sqlDatabase';
import { openNitroDatabase } from './nitroDatabase';

jest.mock('react-native-nitro-modules', () => require('../../test/support/mockNitroModules'));

const SELECT_NAMES = { sql: 'SELECT name FROM stops' };
const INSERT_ATH = { sql: 'INSERT INTO stops VALUES (?)', parameters: ['Ath'] };

let database: SqlDatabase;

beforeEach(async () => {
  jest.useRealTimers();
  setNitroDatabases(new FakeDatabases(await initSqlJs()));
  database = openNitroDatabase('test.sqlite');
  database.runTransaction([{ sql: 'CREATE TABLE stops (name TEXT UNIQUE)' }]);
});

afterEach(() => database.deleteFile());

it('reads what a transaction wrote', () => {
  database.runTransaction([INSERT_ATH]);

  expect(database.queryRows(SELECT_NAMES)).toEqual([{ name: 'Ath' }]);
});

it('reads and writes asynchronously', async () => {
  await database.runTransactionAsync([INSERT_ATH]);

  expect(await database.queryRowsAsync(SELECT_NAMES)).toEqual([{ name: 'Ath' }]);
});

it("rejects a failed transaction with SQLite's message", async () => {
  await expect(database.runTransactionAsync([INSERT_ATH, INSERT_ATH])).rejects.toThrow('UNIQUE constraint');
});

it('opens an empty file after deleting it directly after an asynchronous call', async () => {
  await database.runTransactionAsync([INSERT_ATH]);

  database.deleteFile();
  database = openNitroDatabase('test.sqlite');

  expect(() => database.queryRows(SELECT_NAMES)).toThrow('no such table');
});

it('keeps temporary data in memory', () => {
  const MEMORY_TEMP_STORE = 2;

  expect(database.queryRows({ sql: 'PRAGMA temp_store' })).toEqual([{ temp_store: MEMORY_TEMP_STORE }]);
});

it('opens a file that the previous JavaScript bundle left open', () => {
  NitroSQLite.native.open('reloaded.sqlite');

  expect(openNitroDatabase('reloaded.sqlite').queryRows({ sql: 'SELECT 1 AS one' })).toEqual([{ one: 1 }]);
});
