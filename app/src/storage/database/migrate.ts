import type { SqlDatabase } from '../../services/sqlDatabase';

export interface Migration {
  /** Stored as SQLite's `user_version`. A released migration never changes: add the next one. */
  version: number;
  statements: string[];
}

export class NewerDatabaseError extends Error {}

/** Applies each pending migration in its own transaction. Writes nothing to a newer database. */
export function migrateDatabase(database: SqlDatabase, migrations: readonly Migration[]): void {
  const [row] = database.queryRows<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const storedVersion = row?.user_version ?? 0;
  const latestVersion = Math.max(...migrations.map(({ version }) => version));
  if (storedVersion > latestVersion) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} exceeds the latest migration ${latestVersion}`,
    );
  }

  for (const { version, statements } of migrations) {
    if (version <= storedVersion) continue;
    database.runTransaction([...statements, `PRAGMA user_version = ${version}`].map((sql) => ({ sql })));
  }
}
