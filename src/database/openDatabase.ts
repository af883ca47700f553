import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '../platform/SqlConnection';
import type { Unsubscribe } from '../platform/Unsubscribe';
import { MIGRATIONS } from './migrations';

/** The reader or an open transaction. */
export interface Executor extends BaseSQLiteDatabase<'async', unknown> {
  /** Bypasses drizzle's query builder. */
  executeStatement: SqlConnection['execute'];
}

export interface Database {
  /** Waits for the open transaction, so using it inside one deadlocks. */
  reader: Executor;
  runTransaction: <Result>(work: (transaction: Executor) => Promise<Result>) => Promise<Result>;
  subscribeToCommits: (listener: () => void) => Unsubscribe;
}

function createExecutor(executeStatement: SqlConnection['execute']): Executor {
  const queryBuilder = drizzle(
    async (statement, parameters) => ({ rows: await executeStatement(statement, parameters) }),
    // drizzle reads `casing` from its third argument only. The second is the batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  return Object.assign(queryBuilder, { executeStatement });
}

async function applyMigrations(database: Database): Promise<void> {
  const rows = await database.reader.values<[number]>(sql`PRAGMA user_version`);
  const version = rows[0]?.[0] ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version=${version} is newer than this build's ${MIGRATIONS.length}`);
  }
  await database.runTransaction(async (transaction) => {
    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index >= version) {
        for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
          await transaction.run(sql.raw(statement));
        }
      }
    }
  });
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  const writer = createExecutor(connection.execute);

  const database: Database = {
    reader: createExecutor((statement, parameters) =>
      mutex.runExclusive(() => connection.execute(statement, parameters)),
    ),
    async runTransaction(work) {
      // There is one connection, so every statement of `writer` is inside the transaction.
      const result = await mutex.runExclusive(() => writer.transaction(() => work(writer)));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };

  await connection.execute('PRAGMA journal_mode = WAL', []);
  // Under WAL, the default of NORMAL can lose the last commits when the battery dies.
  await connection.execute('PRAGMA synchronous = FULL', []);
  // 16 MB. A pull writes all over the photo indexes, which outgrow the default of 2 MB.
  await connection.execute('PRAGMA cache_size = -16000', []);
  // Otherwise a multi-row statement copies each page that it changes to a temporary file.
  await connection.execute('PRAGMA temp_store = MEMORY', []);
  await applyMigrations(database);
  return database;
}
