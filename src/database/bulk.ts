import { type Column, type SQL, sql } from 'drizzle-orm';

// SQLite binds at most 32,766 parameters to one statement.
export const MAX_ROWS_PER_INSERT = 500;

/** Like `inArray`, but binds one JSON parameter, so `values` can have any length. */
export function isOneOf(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
