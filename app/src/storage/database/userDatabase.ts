import { atom } from 'nanostores';
import type { OpenDatabase, SqlDatabase, SqlRow, SqlStatement } from '../../services/sqlDatabase';
import { migrateDatabase, NewerDatabaseError } from './migrate';
import { USER_MIGRATIONS } from './userMigrations';

export const USER_DATABASE_FILE_NAME = 'user.sqlite';

export type WriteResult = 'ok' | 'writeFailed';

/** With `newerVersion` or `unreadable` the file is left as it is, and nothing can be saved. */
export type StorageError = 'writeFailed' | 'newerVersion' | 'unreadable';

/**
 * The rider's own data. It has a file of its own, so that rebuilding the cache cannot affect it.
 * Its tables are small, so access is synchronous and the first frame already has the settings.
 */
export class UserDatabase {
  readonly error = atom<StorageError | null>(null);
  /** Increases each time the file is replaced by an empty one. */
  readonly generation = atom(0);
  private connection: SqlDatabase | null = null;
  private blockingError: StorageError | null = null;

  constructor(private readonly openDatabase: OpenDatabase) {
    this.openConnection();
  }

  /** Returns no rows when the database cannot be read. */
  readRows<Row extends SqlRow>(statement: SqlStatement): Row[] {
    if (this.connection === null || this.blockingError !== null) return [];
    try {
      return this.connection.queryRows<Row>(statement);
    } catch {
      this.setBlockingError('unreadable');
      return [];
    }
  }

  runTransaction(statements: SqlStatement[]): WriteResult {
    if (this.connection === null || this.blockingError !== null) return this.reportWriteFailure();
    try {
      this.connection.runTransaction(statements);
      return 'ok';
    } catch {
      return this.reportWriteFailure();
    }
  }

  /** Deletes the file, because deleted rows stay readable in SQLite's free pages. */
  resetFile(): WriteResult {
    try {
      this.connection?.deleteFile();
    } catch {
      return this.reportWriteFailure();
    }
    this.connection = null;
    this.openConnection();
    this.generation.set(this.generation.get() + 1);
    return 'ok';
  }

  private openConnection(): void {
    try {
      this.connection = this.openDatabase(USER_DATABASE_FILE_NAME);
      migrateDatabase(this.connection, USER_MIGRATIONS);
      this.setBlockingError(null);
    } catch (error) {
      this.setBlockingError(error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable');
    }
  }

  private setBlockingError(error: StorageError | null): void {
    this.blockingError = error;
    this.error.set(error);
  }

  private reportWriteFailure(): WriteResult {
    this.error.set(this.blockingError ?? 'writeFailed');
    return 'writeFailed';
  }
}
