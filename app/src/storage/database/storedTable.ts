import { atom, type ReadableAtom } from 'nanostores';
import type { SqlRow } from '../../services/sqlDatabase';
import { buildInsertStatements } from './insertStatement';
import type { UserDatabase, WriteResult } from './userDatabase';

export interface TableMapping<Value, Row extends SqlRow> {
  tableName: string;
  parseRows: (rows: Row[]) => Value;
  formatRows: (value: Value) => Row[];
}

export interface StoredTable<Value> {
  value: ReadableAtom<Value>;
  /** Replaces all rows in one transaction. `value` changes only if that succeeds. */
  saveValue: (value: Value) => WriteResult;
}

/** Keeps a small table in memory as one observable value. */
export function createStoredTable<Value, Row extends SqlRow>(
  database: UserDatabase,
  { tableName, parseRows, formatRows }: TableMapping<Value, Row>,
): StoredTable<Value> {
  const loadValue = (): Value =>
    database.readValue({ sql: `SELECT * FROM ${tableName} ORDER BY rowid` }, parseRows);
  const value = atom<Value>(loadValue());
  database.generation.listen(() => value.set(loadValue()));

  function saveValue(nextValue: Value): WriteResult {
    const result = database.runTransaction([
      { sql: `DELETE FROM ${tableName}` },
      ...buildInsertStatements(`INSERT INTO ${tableName}`, formatRows(nextValue)),
    ]);
    if (result === 'ok') value.set(nextValue);
    return result;
  }

  return { value, saveValue };
}
