import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/platform/SqlConnection';
import type { DeviceHost } from './DeviceHost';
import type { DeviceStorage } from './deviceStorage';
import type { StandInContext } from './StandInContext';

const DATABASE_NAME = 'main';
const TRANSACTION_START = /^\s*begin\b/i;
const TRANSACTION_END = /^\s*(commit|rollback)\b(?!\s+to\b)/i;
const READ_ONLY_STATEMENT = /^\s*select\b/i;

export async function openSqliteDatabase(
  host: DeviceHost,
  storage: DeviceStorage,
): Promise<Database> {
  const sqlJs = await host.loadSqlJs();
  return new sqlJs.Database(storage.databases?.entries.get(DATABASE_NAME));
}

export function createSqlConnection(context: StandInContext): SqlConnection {
  const { storage, getDatabase, runCall } = context;
  let connection: Promise<Database> | undefined;
  let isInTransaction = false;

  async function openConnection(): Promise<Database> {
    const database = await getDatabase();
    // This rolls back a killed process's transaction.
    reopenDatabase(database);
    return database;
  }

  return {
    execute: async (statement, parameters) => {
      connection ??= runCall(openConnection);
      const database = await connection;

      return runCall(async () => {
        const rows = executeStatement(database, statement, parameters);
        isInTransaction = isInTransaction
          ? !TRANSACTION_END.test(statement)
          : TRANSACTION_START.test(statement);
        if (storage.databases && !isInTransaction && !READ_ONLY_STATEMENT.test(statement)) {
          await storage.databases.applyChanges([[DATABASE_NAME, reopenDatabase(database)]]);
        }
        return rows;
      });
    },
  };
}

function executeStatement(database: Database, sql: string, parameters: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(sql, parameters);
  try {
    const columnNames = statement.getColumnNames();
    // The phone's driver keys rows by column name, so it would return wrong values.
    if (new Set(columnNames).size < columnNames.length) {
      throw new Error(`Duplicate column names need aliases: columnNames=${columnNames.join(',')}`);
    }
    const rows: SqlValue[][] = [];
    while (statement.step()) {
      rows.push(statement.get() as SqlValue[]);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Closes and opens the file, which resets the pragmas. Returns the file's bytes. */
function reopenDatabase(database: Database): Uint8Array {
  const bytes = database.export();
  // In the normal mode, SQLite maps the WAL index into memory that sql.js never frees.
  database.run('PRAGMA locking_mode = EXCLUSIVE');
  return bytes;
}
