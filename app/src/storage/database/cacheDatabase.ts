import { atom } from 'nanostores';
import { createTaskQueue } from '../../services/createTaskQueue';
import type { OpenDatabase, SqlDatabase, SqlRow, SqlStatement } from '../../services/sqlDatabase';
import { CACHE_MIGRATIONS } from './cacheMigrations';
import { migrateDatabase } from './migrate';

export const CACHE_DATABASE_FILE_NAME = 'cache.sqlite';

const CORRUPTION_MESSAGE_PATTERN = /malformed|not a database|no such (table|column)/;

function isCorruptionError(error: unknown): boolean {
  // A SyntaxError comes from a JSON column.
  return error instanceof SyntaxError || CORRUPTION_MESSAGE_PATTERN.test(String(error));
}

/**
 * Data that the backend can send again, so a damaged file is replaced by an empty one.
 * Statements run off the JavaScript thread.
 */
export class CacheDatabase {
  /** Increases each time the file is replaced by an empty one. */
  readonly generation = atom(0);
  private connection: SqlDatabase | null = null;
  // The file can be deleted only while no statement is pending.
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly openDatabase: OpenDatabase) {}

  /** Gives the result of `parseRows([])` when the cache cannot be read. */
  readValue<Row extends SqlRow, Value>(
    statement: SqlStatement,
    parseRows: (rows: Row[]) => Value,
  ): Promise<Value> {
    return this.runOperation(async (connection) =>
      parseRows(await connection.queryRowsAsync<Row>(statement)),
    ).catch(() => parseRows([]));
  }

  runTransaction(statements: SqlStatement[]): Promise<void> {
    return this.runOperation((connection) => connection.runTransactionAsync(statements));
  }

  resetFile(): Promise<void> {
    return this.runOperation(() => this.deleteFile());
  }

  private runOperation<Result>(
    operation: (connection: SqlDatabase) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      try {
        return await operation(this.connection ?? this.openConnection());
      } catch (error) {
        if (isCorruptionError(error)) this.deleteFile();
        throw error;
      }
    });
  }

  private openConnection(): SqlDatabase {
    const connection = this.openDatabase(CACHE_DATABASE_FILE_NAME);
    this.connection = connection;
    try {
      migrateDatabase(connection, CACHE_MIGRATIONS);
      return connection;
    } catch (error) {
      connection.deleteFile();
      this.connection = null;
      throw error;
    }
  }

  private deleteFile(): void {
    this.connection?.deleteFile();
    this.connection = null;
    this.generation.set(this.generation.get() + 1);
  }
}
