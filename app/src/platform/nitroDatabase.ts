import {
  NitroSQLite,
  open,
  type BatchQueryCommand,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlDatabase, SqlRow, SqlStatement } from '../services/sqlDatabase';

function convertToCommand({ sql, parameters }: SqlStatement): BatchQueryCommand {
  return { query: sql, params: parameters };
}

function openConnection(name: string): NitroSQLiteConnection {
  try {
    return open({ name });
  } catch (error) {
    // The native connection outlives a reload of the JavaScript bundle.
    if (!String(error).includes('is already open')) throw error;
    NitroSQLite.native.close(name);
    return open({ name });
  }
}

export function openNitroDatabase(fileName: string): SqlDatabase {
  const connection = openConnection(fileName);
  // Android 12 and earlier give SQLite no temporary directory, so a large statement would fail.
  connection.execute('PRAGMA temp_store = MEMORY');

  return {
    queryRows: <Row extends SqlRow>({ sql, parameters }: SqlStatement) =>
      connection.execute<Row>(sql, parameters).rows._array,
    queryRowsAsync: async <Row extends SqlRow>({ sql, parameters }: SqlStatement) =>
      (await connection.executeAsync<Row>(sql, parameters)).rows._array,
    // The library runs a batch in one transaction.
    runTransaction(statements) {
      connection.executeBatch(statements.map(convertToCommand));
    },
    async runTransactionAsync(statements) {
      await connection.executeBatchAsync(statements.map(convertToCommand));
    },
    deleteFile: () => connection.delete(),
  };
}
