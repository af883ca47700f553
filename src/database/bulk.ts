import { type Column, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Executor } from './openDatabase';

// SQLite binds at most 32,766 parameters to one statement.
export const MAX_ROWS_PER_INSERT = 500;

/** Like `inArray`, but binds one JSON parameter, so `values` can have any length. */
export function isOneOf(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts `rows`, replacing those with the same primary key. Each batch is one JSON parameter,
 * which spares drizzle from building a placeholder for every value.
 */
export async function upsertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const keys = Object.keys(getTableColumns(table));
  const columnNames = sql.raw(keys.map(toSnakeCase).join(', '));
  const columnValues = sql.raw(
    keys.map((_, index) => `json_extract(fields, '$[${index}]')`).join(', '),
  );
  // REPLACE would delete the old row without running the table's delete trigger.
  const assignments = sql.raw(
    keys
      .map(toSnakeCase)
      .map((name) => `${name} = excluded.${name}`)
      .join(', '),
  );
  for (const batch of chunk(rows, MAX_ROWS_PER_INSERT)) {
    const json = JSON.stringify(batch.map((row) => keys.map((key) => row[key])));
    // Without a WHERE clause, SQLite parses ON as a join condition.
    // Reading the columns from materialized JSONB takes half the time of reading them from text.
    await executor.run(
      sql`WITH batch(fields) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(${json}))
        INSERT INTO ${table} (${columnNames}) SELECT ${columnValues} FROM batch
        WHERE true ON CONFLICT DO UPDATE SET ${assignments}`,
    );
  }
}

/**
 * Runs a `query` that selects `selection`. For thousands of rows, drizzle's own mapping takes longer
 * than the query.
 */
export async function selectRows<Row>(
  executor: Executor,
  selection: Record<keyof Row, Column>,
  query: SQLWrapper & PromiseLike<Row[]>,
): Promise<Row[]> {
  const columns = Object.entries<Column>(selection);
  const nullRow = Object.fromEntries(columns.map(([key]) => [key, null]));
  const rows = await executor.values<unknown[]>(query.getSQL());
  return rows.map((values) => {
    const row: Record<string, unknown> = { ...nullRow };
    columns.forEach(([key, column], index) => {
      if (values[index] !== null) {
        row[key] = column.mapFromDriverValue(values[index]);
      }
    });
    return row as Row;
  });
}
