import type { SqlRow, SqlStatement } from '../../services/sqlDatabase';

/**
 * Returns one statement for all `rows`, or none if there is no row.
 * `command` and the column names are constants of the caller; only values are bound.
 */
export function buildInsertStatements(command: string, rows: readonly SqlRow[]): SqlStatement[] {
  const [firstRow] = rows;
  if (firstRow === undefined) return [];

  const columnNames = Object.keys(firstRow);
  const placeholders = `(${columnNames.map(() => '?').join()})`;
  const sql = `${command} (${columnNames.join()}) VALUES ${rows.map(() => placeholders).join()}`;
  return [{ sql, parameters: rows.flatMap((row) => Object.values(row)) }];
}
