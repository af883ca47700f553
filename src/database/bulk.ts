import {
  type Column,
  getTableColumns,
  getTableName,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { SqlValue } from '../platform/SqlConnection';
import type { Executor } from './openDatabase';

// SQLite's limit for one statement.
const MAX_PARAMETER_COUNT = 32_766;

/** Keeps a drizzle insert into any table below MAX_PARAMETER_COUNT. */
export const MAX_ROWS_PER_INSERT = 500;

/** Like `inArray`, but binds one JSON parameter, so `values` can have any length. */
export function isOneOf(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

type ColumnValues = Record<string, unknown>;

/** The values of `rows` as one list, row after row. */
function getParameters<Row>(
  columns: [string, Column][],
  rows: Row[],
  deriveValues: (row: Row) => ColumnValues,
): SqlValue[] {
  const parameters: SqlValue[] = [];
  for (const row of rows) {
    const derivedValues = deriveValues(row);
    for (const [key, column] of columns) {
      const value = (row as ColumnValues)[key] ?? derivedValues[key] ?? null;
      parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
    }
  }
  return parameters;
}

/**
 * Inserts `rows`, replacing those with the same primary key. `deriveValues` returns the columns that
 * a row lacks. For hundreds of rows, drizzle takes longer to build this statement than it takes to run.
 */
export async function upsertRows<
  Table extends SQLiteTable,
  Row extends Partial<Table['$inferSelect']>,
>(
  executor: Executor,
  table: Table,
  rows: Row[],
  deriveValues: (row: Row) => Omit<Table['$inferSelect'], keyof Row>,
): Promise<void> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const columnNames = columns.map(([key]) => toSnakeCase(key));
  const placeholders = `(${columnNames.map(() => '?').join()})`;
  // REPLACE would delete the old row without running the table's delete trigger.
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);
  for (const batch of chunk(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    await executor.executeStatement(
      `INSERT INTO ${getTableName(table)} (${columnNames.join()})
        VALUES ${batch.map(() => placeholders).join()}
        ON CONFLICT DO UPDATE SET ${assignments.join()}`,
      getParameters(columns, batch, deriveValues),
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
