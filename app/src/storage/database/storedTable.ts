import { atom, type ReadableAtom } from 'nanostores';
import type { SqlRow } from '../../services/sqlDatabase';
import { buildInsertStatements } from './insertStatement';
import type { UserDatabase, WriteResult } from './userDatabase';

export interface TableMapping<Value, Row extends SqlRow> {
  tableName: string;
  /** Throws if a row is invalid. */
  parseRows: (rows: Row[]) => Value;
  formatRows: (value: Value) => Row[];
}

export interface StoredTable<Value> {
  value: ReadableAtom<Value>;
  /** Replaces all valid rows in one transaction. `value` changes only if that succeeds. */
  saveValue: (value: Value) => WriteResult;
  /** Deletes the invalid rows too. */
  deleteRows: () => WriteResult;
}

/**
 * Keeps a small table in memory as one observable value. An invalid row is left out of the value and stays in the
 * table, unless a saved row has its key.
 */
export function createStoredTable<Value, Row extends SqlRow>(
  database: UserDatabase,
  { tableName, parseRows, formatRows }: TableMapping<Value, Row>,
): StoredTable<Value> {
  const deleteStatement = { sql: `DELETE FROM ${tableName}` };
  let invalidRows: Row[] = [];

  function isValidRow(row: Row): boolean {
    try {
      parseRows([row]);
      return true;
    } catch {
      return false;
    }
  }

  function loadValue(): Value {
    const rows = database.readRows<Row>({ sql: `SELECT * FROM ${tableName} ORDER BY rowid` });
    invalidRows = rows.filter((row) => !isValidRow(row));
    return parseRows(rows.filter((row) => !invalidRows.includes(row)));
  }

  const value = atom<Value>(loadValue());
  database.generation.listen(() => value.set(loadValue()));

  function saveValue(nextValue: Value): WriteResult {
    const result = database.runTransaction([
      deleteStatement,
      ...buildInsertStatements(`INSERT INTO ${tableName}`, formatRows(nextValue)),
      ...buildInsertStatements(`INSERT OR IGNORE INTO ${tableName}`, invalidRows),
    ]);
    if (result === 'ok') value.set(nextValue);
    return result;
  }

  function deleteRows(): WriteResult {
    const result = database.runTransaction([deleteStatement]);
    if (result === 'ok') value.set(loadValue());
    return result;
  }

  return { value, saveValue, deleteRows };
}
