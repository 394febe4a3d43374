import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDatabase, SqlRow, SqlStatement } from '../../src/services/sqlDatabase';

function selectRows<Row extends SqlRow>(file: Database, { sql, parameters }: SqlStatement): Row[] {
  const [result] = file.exec(sql, parameters);
  if (!result) return [];
  return result.values.map(
    (values) => Object.fromEntries(result.columns.map((name, index) => [name, values[index]])) as Row,
  );
}

/** Real SQLite (sql.js) on files in memory, which outlive a runtime as the phone's files do. */
export class FakeDatabases {
  /** Every statement of every transaction so far. */
  readonly writes: SqlStatement[] = [];
  /** Makes every transaction fail at its commit. */
  isDiskFull = false;
  private readonly filesByName = new Map<string, Database>();

  constructor(private readonly sqlJs: SqlJsStatic) {}

  readonly openDatabase = (fileName: string): SqlDatabase => {
    const file = this.getFile(fileName);
    return {
      queryRows: (statement) => selectRows(file, statement),
      queryRowsAsync: (statement) => Promise.resolve().then(() => selectRows(file, statement)),
      runTransaction: (statements) => this.runTransaction(file, statements),
      runTransactionAsync: (statements) =>
        Promise.resolve().then(() => this.runTransaction(file, statements)),
      deleteFile: () => {
        file.close();
        this.filesByName.delete(fileName);
      },
    };
  };

  /** Creates the file if it does not exist. */
  getFile(fileName: string): Database {
    const file = this.filesByName.get(fileName) ?? this.createFile();
    this.filesByName.set(fileName, file);
    return file;
  }

  /** Overwrites the file's bytes from `startOffset`. Takes effect when the file is next opened. */
  corruptFile(fileName: string, startOffset: number = 0): void {
    const bytes = this.getFile(fileName).export().fill(0xff, startOffset);
    this.filesByName.set(fileName, new this.sqlJs.Database(bytes));
  }

  /** A journal file and file locks would take most of a small transaction's time in sql.js. */
  private createFile(): Database {
    return new this.sqlJs.Database().run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  }

  private runTransaction(file: Database, statements: SqlStatement[]): void {
    this.writes.push(...statements);
    file.run('BEGIN');
    try {
      for (const { sql, parameters } of statements) file.run(sql, parameters);
      if (this.isDiskFull) throw new Error('database or disk is full');
      file.run('COMMIT');
    } catch (error) {
      file.run('ROLLBACK');
      throw error;
    }
  }
}
