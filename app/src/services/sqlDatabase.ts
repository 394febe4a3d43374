export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  /** Exactly one statement. */
  sql: string;
  parameters?: SqlValue[];
}

/** A SQLite connection. A synchronous method throws while an asynchronous call is pending. */
export interface SqlDatabase {
  queryRows<Row extends SqlRow>(statement: SqlStatement): Row[];
  queryRowsAsync<Row extends SqlRow>(statement: SqlStatement): Promise<Row[]>;
  /** Applies all `statements` or none. */
  runTransaction(statements: SqlStatement[]): void;
  runTransactionAsync(statements: SqlStatement[]): Promise<void>;
  /** Closes the connection and deletes its file. */
  deleteFile(): void;
}

export type OpenDatabase = (fileName: string) => SqlDatabase;
