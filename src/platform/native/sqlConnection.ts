import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import type { SqlConnection, SqlValue } from '../SqlConnection';

const DATABASE_NAME = 'jobroll.sqlite';

function openConnection(): NitroSQLiteConnection {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!String(error).includes('is already open')) {
      throw error;
    }
    // The native connection outlives a reload of the JavaScript runtime.
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
}

export function createSqlConnection(): SqlConnection {
  let connection: NitroSQLiteConnection | undefined;

  return {
    async execute(statement, parameters) {
      connection ??= openConnection();
      const { rows, metadata = {} } = await connection.executeAsync<Record<string, SqlValue>>(
        statement,
        parameters,
      );
      // Rows and metadata come from unordered C++ maps, keyed by column name.
      const columns = Object.values(metadata).sort((left, right) => left.index - right.index);
      return rows._array.map((row) => columns.map(({ name }) => row[name] ?? null));
    },
  };
}
