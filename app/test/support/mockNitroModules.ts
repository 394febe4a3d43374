import type { FakeDatabases } from '../../dev/fakes/fakeDatabases';
import type { SqlDatabase, SqlValue } from '../../src/services/sqlDatabase';

const connectionsByName: Record<string, SqlDatabase> = {};
let databases: FakeDatabases;

export function setNitroDatabases(fakeDatabases: FakeDatabases) {
  databases = fakeDatabases;
}

function execute(name: string, sql: string, parameters?: SqlValue[]) {
  return { results: connectionsByName[name].queryRows({ sql, parameters }) };
}

function executeBatch(name: string, commands: { query: string; params?: SqlValue[] }[]) {
  const statements = commands.map(({ query, params }) => ({ sql: query, parameters: params }));
  connectionsByName[name].runTransaction(statements);
}

/** nitro-sqlite's C++ objects, on sql.js. */
const hybridObject = {
  init: () => undefined,
  open(name: string) {
    if (name in connectionsByName) throw new Error(`Database ${name} is already open.`);
    connectionsByName[name] = databases.openDatabase(name);
  },
  close: (name: string) => delete connectionsByName[name],
  drop(name: string) {
    connectionsByName[name].deleteFile();
    delete connectionsByName[name];
  },
  execute,
  executeAsync: async (...parameters: Parameters<typeof execute>) => execute(...parameters),
  executeBatch,
  executeBatchAsync: async (...parameters: Parameters<typeof executeBatch>) => executeBatch(...parameters),
};

export const NitroModules = { createHybridObject: () => hybridObject };
