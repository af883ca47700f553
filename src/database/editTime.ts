import { type Column, type SQL, sql } from 'drizzle-orm';

/** An edit is stamped after the version that it changes, even when this phone's clock is slow. */
export function getEditTime(updatedAt: Column, now: number): SQL {
  return sql`max(${now}, ${updatedAt} + 1)`;
}
